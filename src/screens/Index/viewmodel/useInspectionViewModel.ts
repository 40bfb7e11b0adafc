import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { inspectUrl } from '../../../repositories/inspectionRepository';
import { isSameUrl, parsePageUrl } from '../../../services/pageUrl';
import { isUrlInProperty } from '../../../services/propertyUrl';
import { useAppDispatch } from '../../../store/hooks';
import type { FailureCode, Inspection, Resource } from '../../../types';
import { useInspectionLookup } from './useInspectionLookup';
import { useInspectionAllowance, useRecentInspections } from './useInspections';

interface InspectionViewModel {
  url: string;
  /** Its `refreshData` inspects the URL again. */
  inspection: Resource<Inspection>;
  isInspecting: boolean;
  openPaywall: () => void;
  testPageSpeed: () => void;
}

/** Returns why `url` cannot be inspected now, without a request. */
function useRefusalCode(url: string): FailureCode | undefined {
  const { siteUrl } = useActivePropertyRef();
  const isOnline = useIsOnline();
  const allowance = useInspectionAllowance();
  if (!isUrlInProperty(url, siteUrl)) {
    return 'url_outside_property';
  }
  if (!isOnline) {
    return 'offline';
  }
  return allowance === 0 ? 'free_limit_reached' : undefined;
}

export function useInspectionViewModel(): InspectionViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const property = useActivePropertyRef();
  const currentTime = useCurrentTime();
  const { url: urlText, maxAgeMs = millisecondsInDay } =
    useRouteParams<'Inspection'>();
  const url = parsePageUrl(urlText)?.href ?? urlText;
  const inspections = useRecentInspections();
  const stored = useMemo(
    () => inspections.find(inspection => isSameUrl(inspection.url, url)),
    [inspections, url],
  );
  const fetchedAt = stored && Date.parse(stored.checkedAt);
  // The server's clock may be ahead of the phone's.
  const isFresh =
    fetchedAt !== undefined && Math.abs(currentTime - fetchedAt) < maxAgeMs;
  const refusalCode = useRefusalCode(url);
  const request = useAsyncAction(() => dispatch(inspectUrl(property, url)));
  // A refused inspection stays due, so it runs after a purchase or once online.
  const [isDue, setIsDue] = useState(!isFresh);
  const isLookingUp = useInspectionLookup({
    url,
    isNeeded: !isFresh && maxAgeMs >= millisecondsInDay,
    onFound: () => setIsDue(false),
  });
  const needsInspection = isDue && !isLookingUp;

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  function attemptInspection(): void {
    setIsDue(refusalCode !== undefined);
    if (refusalCode === undefined) {
      request.runAction();
    } else if (refusalCode === 'free_limit_reached' && navigation.isFocused()) {
      openPaywall();
    }
  }

  const attemptIfDue = useEffectEvent(() => {
    if (needsInspection) {
      attemptInspection();
    }
  });
  useEffect(() => attemptIfDue(), [refusalCode, isLookingUp]);

  const failure =
    needsInspection && refusalCode
      ? { code: refusalCode, message: `inspection of ${url} was refused` }
      : request.failure;

  return {
    url,
    inspection: {
      data: stored,
      fetchedAt,
      failure,
      isLoading: stored === undefined && failure === undefined,
      refreshData: async () => attemptInspection(),
    },
    isInspecting: isLookingUp || request.isPending,
    openPaywall,
    testPageSpeed: () =>
      navigation.navigate('ToolsTab', {
        screen: 'Tools',
        params: { url },
        pop: true,
      }),
  };
}
