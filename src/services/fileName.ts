import type { ReportScope } from './reportScope';

const UNSAFE_NAME_CHARACTERS = /[\s"%*/:<>?\\|]+/g;
/** Leaves room for the suffix within the 255 bytes of a file name. */
const MAX_SUBJECT_LENGTH = 40;

/** `example.com/blog` and `top queries.csv` give `example.com-blog-top-queries.csv`. */
export function createFileName(subject: string, suffix: string): string {
  const prefix = [...subject].slice(0, MAX_SUBJECT_LENGTH).join('');
  return `${prefix}-${suffix}`.replace(UNSAFE_NAME_CHARACTERS, '-');
}

export function createExportTitle(
  contentName: string,
  { searchType, range }: Pick<ReportScope, 'searchType' | 'range'>,
): string {
  return `${searchType} ${contentName} ${range.startDate} to ${range.endDate}`;
}
