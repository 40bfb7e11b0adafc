import { useAppSelector } from '../../../store/hooks';

/** Undefined until the account's properties have been fetched. */
export function usePropertyCountLabel(accountId: string): string | undefined {
  const count = useAppSelector(
    state => state.properties[accountId]?.properties.length,
  );
  if (count === undefined) {
    return undefined;
  }
  return count === 1 ? '1 property' : `${count || 'No'} properties`;
}
