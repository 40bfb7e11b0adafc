import { getOrCreate } from '../getOrCreate';
import { API_ERRORS } from '../http/apiErrors';
import { ReplyError } from '../http/reply';
import { applyFilter } from './filters';
import { getIntervals, type Intervals } from './intervals';
import type { Model } from './model';
import {
  isAggregatedByPage,
  type ReportRequest,
  type SeriesDimension,
} from './request';
import {
  countClicks,
  countImpressions,
  sumPositions,
  type Series,
} from './series';

const MAX_ROWS_PER_DAY = 50_000;
/** A report with more rows than this exceeds the load quota. */
const MAX_ROW_COUNT = 2_000_000;

export interface Totals {
  /** A series of the group, which supplies its dimension values. */
  series: Series;
  groupKey: string;
  intervalKey: string;
  clicks: number;
  impressions: number;
  positionSum: number;
}

/** Spreads a day's impressions evenly when `dayIndex` is fractional. */
function countImpressionsAt(
  series: Series,
  { cumulativeVolume }: Model,
  dayIndex: number,
): number {
  const wholeIndex = Math.floor(dayIndex);
  const count = countImpressions(series, cumulativeVolume, wholeIndex);
  if (wholeIndex === dayIndex) {
    return count;
  }
  const dayCount =
    countImpressions(series, cumulativeVolume, wholeIndex + 1) - count;
  return count + Math.floor(dayCount * (dayIndex - wholeIndex) + series.phase);
}

/** Adds `series` to `group`, which has one element per interval. */
function addSeries(
  group: Totals[],
  series: Series,
  model: Model,
  intervals: Intervals,
  isByPage: boolean,
): void {
  let impressions = countImpressionsAt(series, model, intervals.startIndex);
  let clicks = countClicks(series, impressions);
  let positionSum = sumPositions(series, impressions);
  for (let index = 0; index < group.length; index += 1) {
    const totals = group[index];
    const nextImpressions = countImpressionsAt(
      series,
      model,
      intervals.endIndexes[index] ?? 0,
    );
    if (!totals || nextImpressions === impressions) {
      continue;
    }
    const nextClicks = countClicks(series, nextImpressions);
    const nextPositionSum = sumPositions(series, nextImpressions);
    totals.clicks += nextClicks - clicks;
    // By property, a results page counts once, at the site's best position.
    if (isByPage || series.isTopResult) {
      totals.impressions += nextImpressions - impressions;
      totals.positionSum += nextPositionSum - positionSum;
    }
    impressions = nextImpressions;
    clicks = nextClicks;
    positionSum = nextPositionSum;
  }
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

function compareByClicks(first: Totals, second: Totals): number {
  return (
    second.clicks - first.clicks ||
    (first.groupKey < second.groupKey
      ? -1
      : Number(first.groupKey !== second.groupKey))
  );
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
    addSeries(group, series, model, intervals, isByPage);
  }

  if (dimensions.length === 0) {
    return rows;
  }
  const dayCount =
    (intervals.endIndexes.at(-1) ?? intervals.startIndex) -
    intervals.startIndex;
  return rows
    .filter(row => row.impressions > 0)
    .sort(compareByClicks)
    .slice(0, dayCount * MAX_ROWS_PER_DAY);
}
