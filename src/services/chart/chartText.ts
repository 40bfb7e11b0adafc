import {
  type DayStyle,
  formatDay,
  formatPeriod,
  isYearImplied,
} from '../dates/dayFormat';
import type { Day } from '../dates/days';
import { isWholeMonths } from '../dates/periods';
import { formatMetric, METRIC_LABELS } from '../metricFormat';
import { isCountMetric } from '../metrics';
import {
  type ChartLine,
  type ChartPoint,
  type ChartSeries,
  getPointPeriod,
} from './chartSeries';

export interface PointDescription {
  dateText: string;
  valueText: string;
  /** Why the value is incomplete, such as "3 of 7 days". */
  note: string | undefined;
  comparisonText: string | undefined;
}

function formatPointDates(
  line: ChartLine,
  point: ChartPoint,
  dayStyle: DayStyle,
  { locale, today }: { locale: string; today: Day },
): string {
  const period = getPointPeriod(line, point);
  if (point.dayCount === 1 && isYearImplied(period.startDate, today)) {
    return formatDay(period.startDate, locale, dayStyle);
  }
  return isWholeMonths(period)
    ? formatDay(period.startDate, locale, 'monthAndYear')
    : formatPeriod(period, locale, today);
}

function getPointNote(point: ChartPoint): string | undefined {
  if (point.isUnfinished) {
    return 'Still counting';
  }
  return point.isPartial
    ? `${point.dayCount} of ${point.fullDayCount} days`
    : undefined;
}

/** Gives the real values of the point at `index`, never the scaled ones. */
export function describePoint(
  { metric, current, comparison }: ChartSeries,
  index: number,
  locale: string,
  today: Day,
): PointDescription | undefined {
  const context = { locale, today };
  const point = current.points[index];
  const comparisonPoint = comparison?.points[index];
  const formatValue = ({ value }: ChartPoint): string =>
    formatMetric(metric, value, locale, 'exact');
  const comparisonText =
    comparisonPoint &&
    [
      `vs ${formatValue(comparisonPoint)}`,
      comparisonPoint.dayCount === 1 ? 'on' : 'in',
      formatPointDates(comparison, comparisonPoint, 'short', context),
    ].join(' ');
  return (
    point && {
      dateText: formatPointDates(current, point, 'weekdayAndDay', context),
      valueText: formatValue(point),
      note: getPointNote(point),
      comparisonText,
    }
  );
}

/** Explains the marker on the chart of a single day. */
export function describeSingleDay(
  { current, isSingleDay }: ChartSeries,
  locale: string,
): string | undefined {
  return isSingleDay
    ? `${formatDay(current.period.endDate, locale)}, with the days before it`
    : undefined;
}

/** Explains the dotted part of the line, if it has one. */
export function describeProvisionalPoints({
  metric,
  grouping,
  current: { points },
}: ChartSeries): string | undefined {
  const isScaled = isCountMetric(metric) && grouping !== 'day';
  const suffix = isScaled ? `, scaled to a full ${grouping}` : '';
  if (points.some(point => point.isUnfinished)) {
    return isScaled ? `Incomplete${suffix}` : 'Google is still counting';
  }
  return points.some(point => point.isPartial)
    ? `Part of a ${grouping}${suffix}`
    : undefined;
}

/** The sentence that a screen reader speaks in place of the chart. */
export function summarizeChart(
  { metric, grouping, current }: ChartSeries,
  locale: string,
  today: Day,
): string {
  const periodText = formatPeriod(current.period, locale, today);
  const subject = `${METRIC_LABELS[metric]} by ${grouping}, ${periodText}`;
  const values = current.points
    .filter(point => !point.isPartial && !point.isUnfinished)
    .flatMap(point => point.value ?? []);
  if (values.length === 0) {
    return `${subject}: no complete ${grouping} has data.`;
  }
  const [first, last, lowest, highest] = [
    values[0],
    values[values.length - 1],
    Math.min(...values),
    Math.max(...values),
  ].map(value => formatMetric(metric, value ?? null, locale));
  return `${subject}: from ${first} to ${last}, lowest ${lowest}, highest ${highest}.`;
}
