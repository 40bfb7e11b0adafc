import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { describeFailure } from '../../../services/failure';
import type { Tone } from '../../../theme';
import type { Sitemap } from '../../../types';
import { describeCheckProgress } from '../services/checkProgress';
import { formatCount } from '../services/countFormat';
import {
  type Figure,
  getIndexedFigure,
  getKnownCounts,
  getTotalFigure,
  getUnknownFigure,
  isCounting,
  type PageCounts,
} from '../services/sitemapCounts';
import { describeSubmission, getSitemapBadge } from '../services/sitemapFacts';
import { describeFailedCount } from '../services/sitemapFailures';
import { formatUrlInProperty } from '../services/urlFormat';
import { useCoverage } from './useCoverage';
import { usePageCheck } from './usePageCheck';

interface TonedText {
  label: string;
  tone: Tone;
}

interface SitemapSummaryViewModel {
  title: string;
  subtitle: string;
  badge: TonedText;
  counts: PageCounts | undefined;
  isCounting: boolean;
  indexed: Figure;
  total: Figure | undefined;
  /** Why a count is missing or old, or the progress of a check. */
  note: TonedText | undefined;
}

export function useSitemapSummaryViewModel(
  sitemap: Sitemap,
): SitemapSummaryViewModel {
  const property = useActivePropertyRef();
  const { locale } = useDependencies();
  const isOnline = useIsOnline();
  const timeFormatter = useTimeFormatter();
  const submission = describeSubmission(
    sitemap,
    timeFormatter,
    useCurrentTime(),
  );
  const sitemapRef = { ...property, path: sitemap.path };
  const check = usePageCheck(sitemapRef);
  const resource = useCoverage(sitemapRef);
  const { data: coverage, failure } = resource;
  const counts = getKnownCounts(coverage);
  const childCount = coverage?.children.length ?? 0;

  function getNote(): TonedText | undefined {
    const failedCount =
      coverage && describeFailedCount(coverage, timeFormatter);
    if (failedCount) {
      return { label: failedCount.message, tone: 'warning' };
    }
    if (counts === undefined && failure !== undefined) {
      return { label: describeFailure(failure), tone: 'warning' };
    }
    if (check !== undefined) {
      const status = check.pause || !isOnline ? 'Paused' : 'Running';
      return {
        label: `${describeCheckProgress(check, locale)} · ${status}`,
        tone: 'accent',
      };
    }
    return sitemap.lastDownloaded === undefined
      ? { label: 'Google hasn’t read it yet', tone: 'neutral' }
      : undefined;
  }

  return {
    title: formatUrlInProperty(sitemap.path, property.siteUrl),
    subtitle:
      childCount > 0
        ? `${formatCount(childCount, 'sitemap', locale)} · ${submission}`
        : submission,
    badge: getSitemapBadge(sitemap, locale),
    counts,
    isCounting: isCounting(resource),
    indexed:
      getIndexedFigure(coverage, locale, sitemap.indexed) ??
      getUnknownFigure(resource),
    total: getTotalFigure(coverage, locale, sitemap.submitted),
    note: getNote(),
  };
}
