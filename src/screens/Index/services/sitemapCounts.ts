import { formatInteger } from '../../../services/metricFormat';
import type {
  ChildSitemap,
  PageIndexState,
  Resource,
  SitemapCoverage,
} from '../../../types';
import { formatCount } from './countFormat';

/** The counts of a sitemap or of a child. They are unknown without `countedAt`. */
export type PageCounts = Omit<ChildSitemap, 'path'> & {
  children?: ChildSitemap[];
};

/** A number and the words after it. Without `value`, `label` stands alone. */
export interface Figure {
  value?: string;
  label: string;
}

export const PAGE_STATE_ORDER: PageIndexState[] = [
  'indexed',
  'not_indexed',
  'unchecked',
];

export const PAGE_STATES = {
  indexed: { label: 'Indexed', countKey: 'indexedCount' },
  not_indexed: { label: 'Not indexed', countKey: 'notIndexedCount' },
  unchecked: { label: 'Not checked yet', countKey: 'uncheckedCount' },
} as const;

export function getKnownCounts<Counts extends PageCounts>(
  counts: Counts | undefined,
): Counts | undefined {
  return counts?.countedAt === undefined ? undefined : counts;
}

/**
 * The count is a lower bound, marked "+", while a page is unchecked or a child
 * is unread. `googleCount` takes precedence. Undefined if neither is known.
 */
export function getIndexedFigure(
  counts: PageCounts | undefined,
  locale: string,
  googleCount?: number,
): Figure | undefined {
  if (googleCount) {
    return { value: formatInteger(googleCount, locale), label: 'indexed' };
  }
  if (counts?.countedAt === undefined) {
    return undefined;
  }
  const { indexedCount, uncheckedCount, children = [] } = counts;
  const isLowerBound =
    uncheckedCount > 0 || children.some(child => child.countedAt === undefined);
  if (isLowerBound && indexedCount === 0) {
    return { label: 'Not checked yet' };
  }
  return {
    value: formatInteger(indexedCount, locale) + (isLowerBound ? '+' : ''),
    label: 'indexed',
  };
}

/** Google reports 0 for a file that it has not read, so that is never shown. */
export function getTotalFigure(
  counts: PageCounts | undefined,
  locale: string,
  submittedCount?: number,
): Required<Figure> | undefined {
  if (submittedCount) {
    return { value: formatInteger(submittedCount, locale), label: 'submitted' };
  }
  return counts?.countedAt === undefined
    ? undefined
    : { value: formatInteger(counts.urlCount, locale), label: 'in the file' };
}

export function isCounting({
  data,
  failure,
}: Resource<SitemapCoverage>): boolean {
  return failure === undefined && (data?.status ?? 'pending') === 'pending';
}

/** Stands in for the indexed figure while no count is known. */
export function getUnknownFigure(coverage: Resource<SitemapCoverage>): Figure {
  return { label: isCounting(coverage) ? 'Counting…' : 'Couldn’t count' };
}

/** "902+ of 1,010 indexed" */
export function summarizeChild(
  child: ChildSitemap,
  locale: string,
): string | undefined {
  const indexed = getIndexedFigure(child, locale);
  if (indexed === undefined) {
    return undefined;
  }
  return indexed.value === undefined
    ? `${formatCount(child.urlCount, 'page', locale)} · ${indexed.label}`
    : `${indexed.value} of ${formatInteger(child.urlCount, locale)} indexed`;
}

/** Explains the method, and any difference from the `submittedCount` of Google. */
export function explainCounts(
  { urlCount, skippedCount, children }: SitemapCoverage,
  locale: string,
  submittedCount?: number,
): string {
  const sentences = [
    'Counts pages that appeared in search in the last 28 days or passed an inspection.',
  ];
  const unreadCount = children.filter(child => !child.countedAt).length;
  const listedCount = urlCount + skippedCount;
  if (unreadCount > 0) {
    const unread = formatCount(unreadCount, 'sitemap', locale);
    sentences.push(`Leaves out ${unread} that couldn’t be read.`);
  } else if (submittedCount && submittedCount !== listedCount) {
    const listed = formatCount(listedCount, 'page', locale);
    const submitted = formatInteger(submittedCount, locale);
    sentences.push(
      `The file now lists ${listed}; Google last read ${submitted}.`,
    );
  }
  if (skippedCount > 0) {
    const skipped = formatCount(skippedCount, 'page', locale);
    sentences.push(
      `Leaves out ${skipped} outside this property or with an invalid address.`,
    );
  }
  return sentences.join(' ');
}
