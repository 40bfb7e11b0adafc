import { selectAccounts } from '../../store/accountsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProperty } from '../../store/selectors';
import type { Property } from '../../types';

interface RootViewModel {
  hasAccount: boolean;
  activeProperty: Property | undefined;
  /** When this changes, every open screen closes and the first route opens. */
  navigationKey: string;
}

export function useRootViewModel(): RootViewModel {
  const hasAccount = useAppSelector(state => selectAccounts(state).length > 0);
  const activeProperty = useAppSelector(selectActiveProperty);
  const activationCount = useAppSelector(
    state => state.navigation.activationCount,
  );
  return {
    hasAccount,
    activeProperty,
    navigationKey: [
      hasAccount,
      activeProperty !== undefined,
      activationCount,
    ].join(),
  };
}
