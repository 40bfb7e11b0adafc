import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { describeFailure } from '../../../services/failure';
import type { Tone } from '../../../theme';
import type { Sitemap } from '../../../types';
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
  /** Why a count is missing or old. */
  note: TonedText | undefined;
}

export function useSitemapSummaryViewModel(
  sitemap: Sitemap,
): SitemapSummaryViewModel {
  const property = useActivePropertyRef();
  const { locale } = useDependencies();
  const timeFormatter = useTimeFormatter();
  const submission = describeSubmission(
    sitemap,
    timeFormatter,
    useCurrentTime(),
  );
  const resource = useCoverage({ ...property, path: sitemap.path });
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
