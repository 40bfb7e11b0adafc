import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsPro } from '../../../hooks/useIsPro';
import { FREE_INSPECTIONS_PER_DAY } from '../../../services/entitlement';
import {
  countPagesToCheck,
  type PageCheck,
  type SitemapRef,
} from '../../../services/pageCheck';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  pageCheckEnded,
  pageCheckStarted,
  selectPageCheck,
} from '../../../store/pageChecksSlice';
import type { SitemapCoverage } from '../../../types';
import { NEEDS_CONNECTION } from '../services/actionFailures';
import {
  describeCheckOffer,
  describeTimeLeft,
} from '../services/checkProgress';
import { useInspectionAllowance } from './useInspections';

interface PageCheckViewModel {
  /** The running or paused check. */
  check: PageCheck | undefined;
  /** The time left, or how a paused check resumes. */
  statusText: string;
  /** Undefined when no page needs a check. */
  offer: { label: string; note?: string } | undefined;
  isOnline: boolean;
  isLocked: boolean;
  startCheck: () => void;
  stopCheck: () => void;
}

export function usePageCheckViewModel(
  sitemap: SitemapRef,
  coverage: SitemapCoverage,
): PageCheckViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { locale } = useDependencies();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const allowance = useInspectionAllowance();
  const stored = useAppSelector(state => selectPageCheck(state, sitemap));
  // At the free limit the offer returns, and the stored check awaits a purchase.
  const isShown =
    stored?.sitemap.childPath === sitemap.childPath &&
    stored?.pause?.failure.code !== 'free_limit_reached';
  const check = isShown ? stored : undefined;
  const remainingCount = check?.remainingCount ?? countPagesToCheck(coverage);
  const { label, note } = describeCheckOffer(coverage, allowance, locale);

  function getStatusText(): string {
    if (!isOnline) {
      return 'Paused · you’re offline';
    }
    if (check?.pause) {
      return isPro ? 'Resumes automatically' : 'Paused';
    }
    return describeTimeLeft(
      isPro
        ? remainingCount
        : Math.min(remainingCount, FREE_INSPECTIONS_PER_DAY),
      coverage.remainingAllowance,
    );
  }

  function startCheck(): void {
    const checkedCount = check?.checkedCount ?? 0;
    dispatch(pageCheckStarted({ sitemap, checkedCount, remainingCount }));
    if (allowance === 0) {
      navigation.navigate('Paywall');
    }
  }

  return {
    check,
    statusText: getStatusText(),
    offer:
      remainingCount > 0
        ? { label, note: isOnline ? note : NEEDS_CONNECTION }
        : undefined,
    isOnline,
    isLocked: allowance === 0,
    startCheck,
    stopCheck: () => dispatch(pageCheckEnded(sitemap)),
  };
}
