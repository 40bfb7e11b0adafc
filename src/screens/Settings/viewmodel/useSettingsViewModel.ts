import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useProSummary } from '../../../hooks/useProSummary';
import { useToast } from '../../../hooks/useToast';
import { restorePurchases } from '../../../repositories/billingRepository';
import { selectWidgetProperty } from '../../../repositories/widgetRepository';
import type { GoogleAccount } from '../../../services/account';
import { describePurchaseOutcome } from '../../../services/purchaseOutcome';
import { selectAccounts } from '../../../store/accountsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appearanceChosen } from '../../../store/settingsSlice';
import type { Appearance } from '../../../theme';

interface SettingsViewModel {
  /** Defined while the user has Pro. */
  proSummary: string | undefined;
  restore: AsyncAction<[]>;
  accounts: GoogleAccount[];
  widgetPropertyName: string | undefined;
  appearance: Appearance;
  chooseAppearance: (appearance: Appearance) => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const restore = useAsyncAction(async () =>
    showToast(describePurchaseOutcome(await dispatch(restorePurchases()))),
  );

  return {
    proSummary: useProSummary(),
    restore,
    accounts: useAppSelector(selectAccounts),
    widgetPropertyName: useAppSelector(selectWidgetProperty)?.name,
    appearance: useAppSelector(state => state.settings.appearance),
    chooseAppearance: appearance => dispatch(appearanceChosen(appearance)),
  };
}
