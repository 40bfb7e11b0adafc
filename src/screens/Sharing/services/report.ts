import type { ChartSeries } from '../../../services/chart/chartSeries';
import { createCsvTable, type CsvTable } from '../../../services/csv';
import {
  aggregatePeriod,
  type DailyHistory,
  getAvailablePeriod,
  hasTraffic,
} from '../../../services/dailyHistory';
import { formatDay, formatPeriod } from '../../../services/dates/dayFormat';
import { type Day, shiftByDays } from '../../../services/dates/days';
import type { ResolvedPeriods } from '../../../services/dates/periodChoice';
import { countDays, hasOverlap } from '../../../services/dates/periods';
import { createMetricColumns } from '../../../services/metricColumns';
import {
  buildTrendSeries,
  type MetricSummary,
  summarizeMetric,
} from '../../../services/metricSummary';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { ReportPeriod, SearchType } from '../../../types';

export interface ReportSource {
  propertyName: string;
  searchType: SearchType;
  history: DailyHistory;
  periods: ResolvedPeriods;
}

/** What the shared image shows. Its dates have their year, since it outlives the day. */
export interface Report extends ReportSource {
  periodLabel: string;
  /** What a reader must know to interpret the figures. */
  note: string | undefined;
  summaries: MetricSummary[];
  series: ChartSeries;
}

function getReportNote(
  { history, periods: { range, compareRange } }: ReportSource,
  locale: string,
): string | undefined {
  if (range.endDate > history.latestFinalDate) {
    return `Figures after ${formatDay(
      history.latestFinalDate,
      locale,
    )} are not final yet`;
  }
  if (compareRange === undefined) {
    return undefined;
  }
  const dates = formatPeriod(compareRange, locale);
  return countDays(range) === countDays(compareRange)
    ? `Compared with ${dates}`
    : `Compared by daily average with ${dates}`;
}

/** Returns undefined when the property has no data in the period. */
export function createReport(
  source: ReportSource,
  locale: string,
): Report | undefined {
  const { history, periods, searchType } = source;
  if (
    !hasTraffic(history) ||
    !hasOverlap(periods.range, getAvailablePeriod(history))
  ) {
    return undefined;
  }
  return {
    ...source,
    periodLabel: formatPeriod(periods.range, locale),
    note: getReportNote(source, locale),
    summaries: getSupportedMetrics(searchType).map(metric =>
      summarizeMetric(history, metric, periods, locale),
    ),
    series: buildTrendSeries(history, 'clicks', periods),
  };
}

function listDays(period: ReportPeriod): Day[] {
  return Array.from({ length: countDays(period) }, (_, index) =>
    shiftByDays(period.startDate, index),
  );
}

export function createDailyTable({
  history,
  periods,
  searchType,
}: ReportSource): CsvTable {
  return createCsvTable(listDays(periods.range), [
    { header: 'Date', getCell: day => day },
    ...createMetricColumns<Day>(searchType, day =>
      aggregatePeriod(history, { startDate: day, endDate: day }),
    ),
    {
      header: 'Status',
      getCell: day =>
        day > history.latestFinalDate ? 'Still counting' : 'Final',
    },
  ]);
}
