import type { ListRequest, RowList } from '../../../services/rowList';

/** What the share bars of one list are measured against. */
export interface ShareScale {
  metric: 'clicks' | 'impressions';
  /** The value that fills a bar. */
  maximum: number;
  /** The sum over all rows. Undefined until the server has read them. */
  total: number | undefined;
}

/** Uses impressions for a list that is sorted by them or has no clicks. */
export function createShareScale(
  { rows, totals }: RowList,
  { sort }: ListRequest,
): ShareScale {
  const metric =
    sort?.metric === 'impressions' || totals?.clicks === 0
      ? 'impressions'
      : 'clicks';
  return {
    metric,
    maximum: rows.reduce((maximum, row) => Math.max(maximum, row[metric]), 1),
    total: totals?.[metric],
  };
}
