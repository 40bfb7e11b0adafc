import { useIsFocused } from '@react-navigation/native';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useProSummary } from '../../../hooks/useProSummary';
import { useFailureToast, useToast } from '../../../hooks/useToast';
import { restorePurchases } from '../../../repositories/billingRepository';
import {
  clearCache,
  useGetCacheSizeQuery,
} from '../../../repositories/cacheRepository';
import { selectWidgetProperty } from '../../../repositories/widgetRepository';
import type { GoogleAccount } from '../../../services/account';
import { describePurchaseOutcome } from '../../../services/purchaseOutcome';
import { formatSize } from '../../../services/sizeFormat';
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
  cacheSize: string | undefined;
  cacheClearing: AsyncAction<[]>;
}

function formatCacheSize(byteCount: number, locale: string): string {
  return byteCount === 0 ? 'Empty' : formatSize(byteCount, locale);
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { locale } = useDependencies();

  const restore = useAsyncAction(async () =>
    showToast(describePurchaseOutcome(await dispatch(restorePurchases()))),
  );
  const cacheClearing = useAsyncAction(async () => {
    await dispatch(clearCache());
    showToast('Cache cleared. Your history, watchlist and alerts are kept.');
  });
  useFailureToast(cacheClearing.failure);

  // Each time that `skip` turns false, the size is read again.
  const { data: cacheSize } = useGetCacheSizeQuery(undefined, {
    skip: !useIsFocused() || cacheClearing.isPending,
    refetchOnMountOrArgChange: true,
  });

  return {
    proSummary: useProSummary(),
    restore,
    accounts: useAppSelector(selectAccounts),
    widgetPropertyName: useAppSelector(selectWidgetProperty)?.name,
    appearance: useAppSelector(state => state.settings.appearance),
    chooseAppearance: appearance => dispatch(appearanceChosen(appearance)),
    cacheSize:
      cacheSize === undefined ? undefined : formatCacheSize(cacheSize, locale),
    cacheClearing,
  };
}
