import type { TimeFormatter } from '../../../services/dates/timeFormat';
import type { SitemapFailureReason } from '../../../types';
import type { Notice } from './actionFailures';
import type { PageCounts } from './sitemapCounts';

const FAILURE_TEXTS: Record<SitemapFailureReason, Notice> = {
  unreachable: {
    message: 'File unreachable',
    detail: 'Check that the site is up and that its certificate is valid.',
  },
  timeout: {
    message: 'File too slow to download',
    detail: 'Try again later, or split it into smaller sitemaps.',
  },
  http_error: {
    message: 'File unreachable',
    detail: 'Check that the file exists and that no firewall blocks it.',
  },
  too_many_redirects: {
    message: 'File redirects too often',
    detail: 'Submit the address at which the redirects end.',
  },
  blocked_address: {
    message: 'File isn’t public',
    detail: 'Only sitemaps on the public internet can be counted.',
  },
  not_sitemap: {
    message: 'Not a sitemap',
    detail: 'The file must be an XML or text sitemap, or an RSS or Atom feed.',
  },
  malformed: {
    message: 'File is damaged',
    detail: 'Its content is broken or cut short. Generate the sitemap again.',
  },
  invalid_urls: {
    message: 'No valid addresses',
    detail: 'Each entry must be a full address that starts with https://.',
  },
  outside_property: {
    message: 'Lists another site’s pages',
    detail: 'No page in the file is in this property. Check https and www.',
  },
  nested_index: {
    message: 'Index inside an index',
    detail: 'Google doesn’t follow it. Submit this index on its own.',
  },
  file_too_large: {
    message: 'Larger than 50 MB',
    detail: 'That’s over Google’s limit. Split it into smaller sitemaps.',
  },
  too_many_urls: {
    message: 'More than 50,000 pages',
    detail: 'That’s over Google’s limit. Split it into smaller sitemaps.',
  },
  index_too_large: {
    message: 'More than 1,000,000 pages',
    detail: 'Submit its sitemaps one by one to have each of them counted.',
  },
  internal: {
    message: 'Counting failed',
    detail: 'Something went wrong on Rankline’s server. Try again.',
  },
};

/** Names the failure of the latest count, if any, and the date of the counts that remain. */
export function describeFailedCount(
  { failure, countedAt }: PageCounts,
  { formatDate }: TimeFormatter,
): Notice | undefined {
  if (failure === undefined) {
    return undefined;
  }
  const { message, detail } = FAILURE_TEXTS[failure.reason];
  const status = failure.httpStatus ? ` (error ${failure.httpStatus})` : '';
  const date = countedAt
    ? ` · Counts from ${formatDate(Date.parse(countedAt))}`
    : '';
  return { message: message + status + date, detail };
}
