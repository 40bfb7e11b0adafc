import { useMemo, useState } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';
import {
  usePeriodChoice,
  useSearchType,
} from '../../../hooks/useReportOptions';
import { useToday } from '../../../hooks/useToday';
import type { Grouping } from '../../../services/buckets';
import type { ChartSeries } from '../../../services/chartSeries';
import {
  type DailyHistory,
  getAvailablePeriod,
} from '../../../services/dailyHistory';
import { formatPeriod } from '../../../services/dayFormat';
import {
  buildTrendSeries,
  type MetricSummary,
  summarizeMetric,
} from '../../../services/metricSummary';
import type { ResolvedPeriods } from '../../../services/periodChoice';
import { hasOverlap } from '../../../services/periods';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { MetricName } from '../../../types';
import { getPeriodNote } from '../services/dashboardSummary';

interface PerformanceViewModel {
  /** False when the chosen dates lie wholly outside the property's data. */
  hasData: boolean;
  availableDates: string;
  showLatestDays: () => void;
  summaries: MetricSummary[];
  isUnfinished: boolean;
  note: string | undefined;
  series: ChartSeries;
  chooseMetric: (metric: MetricName) => void;
  chooseGrouping: (grouping: Grouping) => void;
}

export function usePerformanceViewModel(
  history: DailyHistory,
  periods: ResolvedPeriods,
): PerformanceViewModel {
  const { locale } = useDependencies();
  const today = useToday();
  const [searchType] = useSearchType();
  const [choice, choosePeriod] = usePeriodChoice();
  const [chosenMetric, chooseMetric] = useState<MetricName>('clicks');
  const [chosenGrouping, chooseGrouping] = useState<Grouping>();
  const { range } = periods;
  const metric = getSupportedMetrics(searchType).includes(chosenMetric)
    ? chosenMetric
    : 'clicks';

  const summaries = useMemo(
    () =>
      getSupportedMetrics(searchType).map(name =>
        summarizeMetric(history, name, periods, locale),
      ),
    [history, locale, periods, searchType],
  );

  const series = useMemo(
    () => buildTrendSeries(history, metric, periods, chosenGrouping),
    [chosenGrouping, history, metric, periods],
  );

  const available = getAvailablePeriod(history);
  const { isComparing } = choice;
  return {
    hasData: hasOverlap(range, available),
    availableDates: formatPeriod(available, locale, today),
    showLatestDays: () =>
      choosePeriod({ ...choice, base: 'last28Days', stepCount: 0 }),
    summaries,
    isUnfinished: range.endDate > history.latestFinalDate,
    note: getPeriodNote(history, periods, { isComparing, locale, today }),
    series,
    chooseMetric,
    chooseGrouping,
  };
}
