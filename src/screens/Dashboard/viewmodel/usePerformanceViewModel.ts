import { useDeferredValue, useMemo, useState } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { useToday } from '../../../hooks/useToday';
import type { Grouping } from '../../../services/chart/buckets';
import type { ChartSeries } from '../../../services/chart/chartSeries';
import type { DailyHistory } from '../../../services/dailyHistory';
import type { ResolvedPeriods } from '../../../services/dates/periodChoice';
import {
  buildTrendSeries,
  type MetricSummary,
  summarizeMetric,
} from '../../../services/metricSummary';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { MetricName } from '../../../types';
import { getPeriodNote } from '../services/dashboardSummary';

interface PerformanceViewModel {
  summaries: MetricSummary[];
  isUnfinished: boolean;
  note: string | undefined;
  series: ChartSeries;
  metric: MetricName;
  chooseMetric: (metric: MetricName) => void;
  chooseGrouping: (grouping: Grouping) => void;
}

export function usePerformanceViewModel(
  history: DailyHistory,
  periods: ResolvedPeriods,
): PerformanceViewModel {
  const { locale } = useDependencies();
  const today = useToday();
  const { periodChoice, searchType } = useShownOptions();
  const { isComparing } = periodChoice;
  const [chosenMetric, chooseMetric] = useState<MetricName>('clicks');
  const [chosenGrouping, chooseGrouping] = useState<Grouping>();
  const { range } = periods;

  function resolveMetric(metric: MetricName): MetricName {
    return getSupportedMetrics(searchType).includes(metric) ? metric : 'clicks';
  }

  // The selected card paints before the chart, which names its own metric.
  const chartMetric = resolveMetric(useDeferredValue(chosenMetric));

  const summaries = useMemo(
    () =>
      getSupportedMetrics(searchType).map(name =>
        summarizeMetric(history, name, periods, locale),
      ),
    [history, locale, periods, searchType],
  );

  const series = useMemo(
    () => buildTrendSeries(history, chartMetric, periods, chosenGrouping),
    [chartMetric, chosenGrouping, history, periods],
  );

  return {
    summaries,
    isUnfinished: range.endDate > history.latestFinalDate,
    note: getPeriodNote(history, periods, { isComparing, locale, today }),
    series,
    metric: resolveMetric(chosenMetric),
    chooseMetric,
    chooseGrouping,
  };
}
