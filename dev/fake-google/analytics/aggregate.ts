import { getOrCreate } from '../getOrCreate';
import { API_ERRORS } from '../http/apiErrors';
import { ReplyError } from '../http/reply';
import { compareText } from './compareText';
import { applyFilter } from './filters';
import { getIntervals } from './intervals';
import type { Model } from './model';
import {
  isAggregatedByPage,
  type ReportRequest,
  type SeriesDimension,
} from './request';
import { addSeries, type Metrics, type Series } from './series';

const MAX_ROWS_PER_DAY = 50_000;
/** A report with more rows than this exceeds the load quota. */
const MAX_ROW_COUNT = 2_000_000;

export interface Totals extends Metrics {
  /** A series of the group, which supplies its dimension values. */
  series: Series;
  groupKey: string;
  intervalKey: string;
}

/** Returns null if `series` has no value for one of `dimensions`. */
function getGroupKey(
  series: Series,
  dimensions: SeriesDimension[],
): string | null {
  let key = '';
  for (const dimension of dimensions) {
    const value = series[dimension];
    if (value === null) {
      return null;
    }
    key = key === '' ? value : `${key}\n${value}`;
  }
  return key;
}

/**
 * Returns all rows of a report in Google's order. A report that is grouped by
 * time alone, or not at all, includes its rows without impressions.
 */
export function aggregateSeries(
  model: Model,
  request: ReportRequest,
): Totals[] {
  const intervals = getIntervals(model, request);
  const isByPage = isAggregatedByPage(request);
  const dimensions = request.dimensions.filter(
    dimension => dimension !== 'date' && dimension !== 'hour',
  );
  const groups = new Map<string, Totals[]>();
  const rows: Totals[] = [];

  for (const series of request.filters.reduce(applyFilter, model.series)) {
    const groupKey = getGroupKey(series, dimensions);
    if (groupKey === null) {
      continue;
    }
    const group = getOrCreate(groups, groupKey, () => {
      const groupRows = intervals.keys.map(intervalKey => ({
        series,
        groupKey,
        intervalKey,
        clicks: 0,
        impressions: 0,
        positionSum: 0,
      }));
      rows.push(...groupRows);
      return groupRows;
    });
    if (rows.length > MAX_ROW_COUNT) {
      throw new ReplyError(API_ERRORS.loadQuota);
    }
    addSeries(
      group,
      series,
      model.cumulativeVolume,
      intervals.boundaries,
      isByPage,
    );
  }

  if (dimensions.length === 0) {
    return rows;
  }
  const { boundaries } = intervals;
  const dayCount = Math.max(...boundaries) - Math.min(...boundaries);
  // Two stable sorts are faster than one: queries arrive in alphabetical order.
  return rows
    .filter(row => row.impressions > 0)
    .sort((first, second) => compareText(first.groupKey, second.groupKey))
    .sort((first, second) => second.clicks - first.clicks)
    .slice(0, dayCount * MAX_ROWS_PER_DAY);
}
