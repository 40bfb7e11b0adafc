import { useMemo } from 'react';
import { isReportExpected } from '../../services/property';
import { useAppSelector } from '../../store/hooks';
import { selectAllProperties } from '../../store/propertiesSlice';
import type { Property } from '../../types';
import type { SheetOption } from '../overlay/OptionSheet';

const nameCollator = new Intl.Collator();

/** The properties that have reports, by name. With several accounts, each names its own. */
export function usePropertyOptions(): SheetOption<Property>[] {
  const properties = useAppSelector(selectAllProperties);
  const accounts = useAppSelector(state => state.accounts);
  return useMemo(() => {
    const hasSeveralAccounts = Object.keys(accounts).length > 1;
    return properties
      .filter(isReportExpected)
      .sort((first, second) => nameCollator.compare(first.name, second.name))
      .map(property => ({
        value: property,
        label: property.name,
        description: hasSeveralAccounts
          ? accounts[property.accountId]?.email
          : undefined,
      }));
  }, [accounts, properties]);
}
