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
import { useAppDispatch } from '../../../store/hooks';
import {
  pageCheckEnded,
  pageCheckStarted,
} from '../../../store/pageChecksSlice';
import type { SitemapCoverage } from '../../../types';
import { NEEDS_CONNECTION } from '../services/actionFailures';
import {
  type CheckOffer,
  describeCheckOffer,
  describeTimeLeft,
} from '../services/checkProgress';
import { formatUrlInProperty } from '../services/urlFormat';
import { useInspectionAllowance } from './useInspections';
import { usePageCheck } from './usePageCheck';

interface PageCheckViewModel {
  /** The running or paused check. */
  check: PageCheck | undefined;
  /** Set if `check` is that of another file of the index. */
  otherFileName: string | undefined;
  /** The time left, or how a paused check resumes. */
  statusText: string;
  /** Undefined when no page needs a check. */
  offer: CheckOffer | undefined;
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
  const check = usePageCheck(sitemap);
  const checkedSitemap = check?.sitemap ?? sitemap;
  const { siteUrl, path, childPath } = checkedSitemap;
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
    dispatch(
      pageCheckStarted({
        sitemap: checkedSitemap,
        checkedCount: check?.checkedCount ?? 0,
        remainingCount,
      }),
    );
    if (allowance === 0) {
      navigation.navigate('Paywall');
    }
  }

  return {
    check,
    otherFileName:
      childPath === sitemap.childPath
        ? undefined
        : formatUrlInProperty(childPath ?? path, siteUrl),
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
