import type { TimeFormatter } from '../../../services/dates/timeFormat';
import { isSameUrl } from '../../../services/pageUrl';
import type { Inspection } from '../../../types';
import { formatCoverageState } from './coverageReasons';
import type { Fact } from './fact';
import { formatFullUrl } from './urlFormat';

type FactValue = Omit<Fact, 'label'>;

const UNKNOWN: FactValue = { value: 'Not known yet', tone: 'neutral' };

const CRAWLERS: Record<string, FactValue> = {
  MOBILE: { value: 'Mobile' },
  DESKTOP: { value: 'Desktop' },
};

const ROBOTS_STATES: Record<string, FactValue> = {
  ALLOWED: { value: 'Allowed' },
  DISALLOWED: { value: 'Blocked', tone: 'negative' },
};

const INDEXING_STATES: Record<string, FactValue> = {
  INDEXING_ALLOWED: { value: 'Allowed' },
  BLOCKED_BY_META_TAG: { value: 'Blocked by a noindex tag', tone: 'negative' },
  BLOCKED_BY_HTTP_HEADER: {
    value: 'Blocked by a noindex header',
    tone: 'negative',
  },
  BLOCKED_BY_ROBOTS_TXT: { value: 'Blocked by robots.txt', tone: 'negative' },
};

function describeCanonical(canonicalUrl: string, pageUrl: string): string {
  return isSameUrl(canonicalUrl, pageUrl)
    ? 'Same as this URL'
    : formatFullUrl(canonicalUrl);
}

/** The page's own canonical is listed only where it differs from Google's. */
function listCanonicalFacts({
  url,
  googleCanonical,
  userCanonical,
}: Inspection): Fact[] {
  const googleFact = {
    label: 'Google’s canonical',
    ...(googleCanonical
      ? { value: describeCanonical(googleCanonical, url) }
      : UNKNOWN),
  };
  if (!userCanonical || isSameUrl(userCanonical, googleCanonical ?? url)) {
    return [googleFact];
  }
  return [
    googleFact,
    { label: 'Your canonical', value: describeCanonical(userCanonical, url) },
  ];
}

export function listInspectionFacts(
  inspection: Inspection,
  { formatDateTime }: TimeFormatter,
): Fact[] {
  const {
    coverageState,
    lastCrawlTime,
    crawledAs = '',
    robotsTxtState = '',
    indexingState = '',
  } = inspection;
  return [
    { label: 'Coverage', value: formatCoverageState(coverageState) },
    {
      label: 'Last crawl',
      value: lastCrawlTime
        ? formatDateTime(Date.parse(lastCrawlTime))
        : 'Never',
    },
    { label: 'Crawled as', ...(CRAWLERS[crawledAs] ?? UNKNOWN) },
    { label: 'robots.txt', ...(ROBOTS_STATES[robotsTxtState] ?? UNKNOWN) },
    { label: 'Indexing', ...(INDEXING_STATES[indexingState] ?? UNKNOWN) },
    ...listCanonicalFacts(inspection),
  ];
}
