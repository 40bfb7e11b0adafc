import { describeChange } from '../services/changeFormat';
import { createSparklineScale } from '../services/chart/chartPaths';
import { getSparklineValues } from '../services/chart/chartSeries';
import {
  aggregatePeriod,
  type DailyHistory,
  hasTraffic,
} from '../services/dailyHistory';
import { formatDay } from '../services/dates/dayFormat';
import {
  type PeriodChoice,
  type ResolvedPeriods,
  resolvePeriods,
} from '../services/dates/periodChoice';
import { createPropertyLink } from '../services/deepLink';
import { formatMetric, METRIC_LABELS } from '../services/metricFormat';
import { computePeriodChange } from '../services/metrics';
import type { MetricName, Property } from '../types';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetMetric,
  type WidgetSnapshot,
} from './widgetSnapshot';

const WIDGET_PERIOD: PeriodChoice = {
  base: 'last7Days',
  stepCount: 0,
  comparison: 'previous',
  isComparing: true,
};
/** The small widget has room only for whole percentages. */
const CHANGE_FRACTION_DIGITS = 0;
const MISSING_METRIC: WidgetMetric = { value: '—', change: null };

function describeMetric(
  history: DailyHistory,
  metric: MetricName,
  { range, compareRange }: ResolvedPeriods,
  locale: string,
): { widgetMetric: WidgetMetric; spokenText: string } {
  const value = formatMetric(
    metric,
    aggregatePeriod(history, range)[metric],
    locale,
  );
  const spokenValue = `${METRIC_LABELS[metric]} ${value}`;
  const change =
    compareRange && computePeriodChange(history, metric, range, compareRange);
  if (!change) {
    return { widgetMetric: { value, change: null }, spokenText: spokenValue };
  }
  const { text, spokenText, tone } = describeChange(
    change,
    locale,
    CHANGE_FRACTION_DIGITS,
  );
  return {
    widgetMetric: { value, change: { label: text, tone } },
    spokenText: `${spokenValue}, ${spokenText}`,
  };
}

export function createWidgetSnapshot(
  property: Property,
  history: DailyHistory | undefined,
  locale: string,
): WidgetSnapshot {
  const emptySnapshot: WidgetSnapshot = {
    version: WIDGET_SNAPSHOT_VERSION,
    propertyName: property.name,
    periodLabel: 'No data yet',
    clicks: MISSING_METRIC,
    impressions: MISSING_METRIC,
    chartPoints: [],
    accessibilityLabel: `${property.name}, no data yet.`,
    deepLink: createPropertyLink(property),
  };
  if (history === undefined || !hasTraffic(history)) {
    return emptySnapshot;
  }

  const periods = resolvePeriods(WIDGET_PERIOD, history);
  const periodLabel = `7 days to ${formatDay(periods.range.endDate, locale)}`;
  const clicks = describeMetric(history, 'clicks', periods, locale);
  const impressions = describeMetric(history, 'impressions', periods, locale);
  const dailyClicks = getSparklineValues(history, 'clicks', periods.range);
  const scaleClicks = createSparklineScale(dailyClicks, [0, 1]);
  return {
    ...emptySnapshot,
    periodLabel,
    clicks: clicks.widgetMetric,
    impressions: impressions.widgetMetric,
    chartPoints: dailyClicks.map(count => scaleClicks(count ?? 0)),
    accessibilityLabel: `${property.name}, ${periodLabel}. ${clicks.spokenText}. ${impressions.spokenText}.`,
  };
}
