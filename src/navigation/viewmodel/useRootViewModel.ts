import { selectAccounts } from '../../store/accountsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProperty } from '../../store/selectors';
import type { Property } from '../../types';
import type { RootStackParamList } from '../types';

interface RootViewModel {
  hasAccount: boolean;
  activeProperty: Property | undefined;
  /** When this changes, every open screen closes and the first route opens. */
  navigationKey: string;
  mainParams: RootStackParamList['Main'];
}

function createInspectionParams(url: string): RootStackParamList['Main'] {
  return {
    screen: 'IndexTab',
    params: {
      screen: 'Inspection',
      params: { url, maxAgeMs: 0 },
      initial: false,
    },
  };
}

export function useRootViewModel(): RootViewModel {
  const hasAccount = useAppSelector(state => selectAccounts(state).length > 0);
  const activeProperty = useAppSelector(selectActiveProperty);
  const { activationCount, initialInspectionUrl } = useAppSelector(
    state => state.navigation,
  );
  return {
    hasAccount,
    activeProperty,
    navigationKey: [
      hasAccount,
      activeProperty !== undefined,
      activationCount,
    ].join(),
    mainParams: initialInspectionUrl
      ? createInspectionParams(initialInspectionUrl)
      : undefined,
  };
}
