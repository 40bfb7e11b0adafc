import { useMemo } from 'react';
import { useRefreshPropertiesQuery } from '../repositories/propertyRepository';
import { useAppSelector } from '../store/hooks';
import { selectAllProperties } from '../store/propertiesSlice';
import type { Property, Resource } from '../types';
import { useResource } from './useResource';

export function usePropertyList(accountId: string): Resource<Property[]> {
  const query = useRefreshPropertiesQuery({ accountId });
  const allProperties = useAppSelector(selectAllProperties);
  const fetchedAt = useAppSelector(
    state => state.properties[accountId]?.fetchedAt,
  );
  const properties = useMemo(
    () => allProperties.filter(property => property.accountId === accountId),
    [accountId, allProperties],
  );
  return useResource(
    query,
    fetchedAt === undefined ? undefined : properties,
    fetchedAt,
  );
}
