import { isSameDay } from 'date-fns/isSameDay';
import type { TimeFormatter } from '../../../services/dates/timeFormat';
import { formatInteger } from '../../../services/metricFormat';
import type { Tone } from '../../../theme';
import type { Sitemap } from '../../../types';
import { formatCount } from './countFormat';
import type { Fact } from './fact';

const TYPE_LABELS: Record<string, string> = {
  sitemap: 'XML sitemap',
  urlList: 'Text list',
  rssFeed: 'RSS feed',
  atomFeed: 'Atom feed',
  patternSitemap: 'Pattern sitemap',
  notSitemap: 'Not a sitemap',
};

/** While a sitemap is pending, its errors and warnings are those of an older read. */
export function getSitemapBadge(
  { isPending, errors, warnings, lastDownloaded }: Sitemap,
  locale: string,
): { label: string; tone: Tone } {
  if (!isPending && errors > 0) {
    return { label: formatCount(errors, 'error', locale), tone: 'negative' };
  }
  if (!isPending && warnings > 0) {
    return { label: formatCount(warnings, 'warning', locale), tone: 'warning' };
  }
  return isPending || lastDownloaded === undefined
    ? { label: 'Pending', tone: 'neutral' }
    : { label: 'Success', tone: 'positive' };
}

export function describeSubmission(
  { lastSubmitted }: Sitemap,
  { formatDate }: TimeFormatter,
  currentTime: number,
): string {
  if (lastSubmitted === undefined) {
    return 'Found by Google';
  }
  const time = Date.parse(lastSubmitted);
  return `Submitted ${
    isSameDay(time, currentTime) ? 'today' : formatDate(time)
  }`;
}

export function listSitemapFacts(
  sitemap: Sitemap,
  { formatDateTime }: TimeFormatter,
  locale: string,
): Fact[] {
  const { lastDownloaded, lastSubmitted, isIndex, type = '' } = sitemap;

  function formatNonZero(count: number): string | undefined {
    return count > 0 ? formatInteger(count, locale) : undefined;
  }

  return [
    {
      label: 'Last read by Google',
      value: lastDownloaded
        ? formatDateTime(Date.parse(lastDownloaded))
        : 'Not yet',
    },
    {
      label: 'Submitted',
      value: lastSubmitted && formatDateTime(Date.parse(lastSubmitted)),
    },
    { label: 'Type', value: isIndex ? 'Sitemap index' : TYPE_LABELS[type] },
    { label: 'Images submitted', value: formatNonZero(sitemap.imageCount) },
    { label: 'Videos submitted', value: formatNonZero(sitemap.videoCount) },
    { label: 'News submitted', value: formatNonZero(sitemap.newsCount) },
  ];
}

/** "Google found 1 error and 2 warnings", or undefined if it found neither. */
export function describeGoogleFindings(
  { errors, warnings }: Sitemap,
  locale: string,
): string | undefined {
  const findings = [
    errors > 0 && formatCount(errors, 'error', locale),
    warnings > 0 && formatCount(warnings, 'warning', locale),
  ].filter(Boolean);
  return findings.length > 0
    ? `Google found ${findings.join(' and ')}`
    : undefined;
}
