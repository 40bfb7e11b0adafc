import { createContext, useContext, useMemo } from 'react';
import type { Property, PropertyRef } from '../types';

export const ActivePropertyContext = createContext<Property | undefined>(
  undefined,
);

/** For the tabs and their sheets, which are mounted only while a property is active. */
export function useActiveProperty(): Property {
  const property = useContext(ActivePropertyContext);
  if (property === undefined) {
    throw new Error('useActiveProperty requires an active property');
  }
  return property;
}

/** Use this in query arguments, where any further field would change the cache key. */
export function useActivePropertyRef(): PropertyRef {
  const { accountId, siteUrl } = useActiveProperty();
  return useMemo(() => ({ accountId, siteUrl }), [accountId, siteUrl]);
}
