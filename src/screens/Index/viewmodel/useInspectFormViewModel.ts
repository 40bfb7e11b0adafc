import { useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenProperty } from '../../../hooks/useOpenProperty';
import { FREE_INSPECTIONS_PER_DAY } from '../../../services/entitlement';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { initialInspectionChosen } from '../../../store/navigationSlice';
import { selectAllProperties } from '../../../store/propertiesSlice';
import type { Sitemap } from '../../../types';
import { NEEDS_CONNECTION } from '../services/actionFailures';
import { findPropertyOfUrl, parseUrlInput } from '../services/urlInput';
import { useInspectionAllowance } from './useInspections';

interface SwitchOffer {
  propertyName: string;
  /** Opens that property and inspects the URL there. */
  switchProperty: () => void;
}

interface InspectFormViewModel {
  text: string;
  changeText: (text: string) => void;
  error: string | undefined;
  hint: string | undefined;
  isOnline: boolean;
  submitForm: () => void;
  /** Defined when the refused URL belongs to another property of the user. */
  switchOffer: SwitchOffer | undefined;
}

function describeAllowance(allowance: number): string | undefined {
  return allowance === Infinity
    ? undefined
    : `${allowance} of ${FREE_INSPECTIONS_PER_DAY} free inspections left today`;
}

function useSwitchOffer(url: string | undefined): SwitchOffer | undefined {
  const dispatch = useAppDispatch();
  const openProperty = useOpenProperty();
  const { accountId } = useActivePropertyRef();
  const properties = useAppSelector(selectAllProperties);
  const property = url && findPropertyOfUrl(url, properties, accountId);
  if (!property) {
    return undefined;
  }
  return {
    propertyName: property.name,
    switchProperty() {
      openProperty(property);
      dispatch(initialInspectionChosen(url));
    },
  };
}

export function useInspectFormViewModel(
  sitemaps: Sitemap[],
): InspectFormViewModel {
  const navigation = useAppNavigation();
  const { siteUrl } = useActivePropertyRef();
  const isOnline = useIsOnline();
  const allowance = useInspectionAllowance();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<{ url?: string; error: string }>();

  function submitForm(): void {
    const input = parseUrlInput(text, siteUrl, sitemaps);
    if (input.error !== undefined) {
      setRefusal(input);
    } else if (isOnline) {
      navigation.navigate('Inspection', { url: input.url, maxAgeMs: 0 });
    }
  }

  return {
    text,
    changeText(newText) {
      setText(newText);
      setRefusal(undefined);
    },
    error: refusal?.error,
    hint: isOnline ? describeAllowance(allowance) : NEEDS_CONNECTION,
    isOnline,
    submitForm,
    switchOffer: useSwitchOffer(refusal?.url),
  };
}
