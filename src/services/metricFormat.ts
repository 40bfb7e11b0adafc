import { weakMapMemoize } from '@reduxjs/toolkit';
import type { MetricName, Metrics } from '../types';

type NumberFormatter = (value: number, locale: string) => string;

/** `short` is for cards and rows, `exact` for readouts, `axis` for gridlines. */
type MetricStyle = 'short' | 'exact' | 'axis';

const MISSING_VALUE = '—';
const EXACT_COUNT_LIMIT = 100_000;
const COUNT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

// Constructing an Intl.NumberFormat is slow on Hermes.
const getNumberFormat = weakMapMemoize(
  (locale: string, minimumDigits: number, maximumDigits: number) =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: minimumDigits,
      maximumFractionDigits: maximumDigits,
    }),
);

export function formatDecimal(
  value: number,
  locale: string,
  fractionDigits: number,
): string {
  return getNumberFormat(locale, fractionDigits, fractionDigits).format(value);
}

export function formatInteger(value: number, locale: string): string {
  return formatDecimal(value, locale, 0);
}

function formatWithoutTrailingZeros(value: number, locale: string): string {
  return getNumberFormat(locale, 0, 2).format(value);
}

/** Keeps three significant digits: 386K, 1.25M. */
function abbreviateCount(value: number, locale: string): string {
  const rounded = Number(value.toPrecision(3));
  const unit = COUNT_UNITS.find(({ size }) => rounded >= size);
  return unit
    ? formatWithoutTrailingZeros(rounded / unit.size, locale) + unit.suffix
    : formatInteger(value, locale);
}

const COUNT_FORMATTERS: Record<MetricStyle, NumberFormatter> = {
  short: (value, locale) =>
    value < EXACT_COUNT_LIMIT
      ? formatInteger(value, locale)
      : abbreviateCount(value, locale),
  exact: formatInteger,
  axis: abbreviateCount,
};

const METRIC_FORMATTERS: Record<
  MetricName,
  Record<MetricStyle, NumberFormatter>
> = {
  clicks: COUNT_FORMATTERS,
  impressions: COUNT_FORMATTERS,
  ctr: {
    short: (value, locale) => `${formatDecimal(value * 100, locale, 1)}%`,
    exact: (value, locale) => `${formatDecimal(value * 100, locale, 2)}%`,
    axis: (value, locale) =>
      `${formatWithoutTrailingZeros(value * 100, locale)}%`,
  },
  position: {
    short: (value, locale) => formatDecimal(value, locale, 1),
    exact: (value, locale) => formatDecimal(value, locale, 2),
    axis: formatWithoutTrailingZeros,
  },
};

export const METRIC_LABELS: Record<MetricName, string> = {
  clicks: 'Clicks',
  impressions: 'Impressions',
  ctr: 'CTR',
  position: 'Avg. position',
};

/** Returns "—" for a null `value`. */
export function formatMetric(
  metric: MetricName,
  value: number | null,
  locale: string,
  style: MetricStyle = 'short',
): string {
  return value === null
    ? MISSING_VALUE
    : METRIC_FORMATTERS[metric][style](value, locale);
}

function formatMetricWithUnit(
  metric: MetricName,
  value: number,
  locale: string,
): string {
  const text = formatMetric(metric, value, locale);
  const texts = {
    clicks: `${text} ${value === 1 ? 'click' : 'clicks'}`,
    impressions: `${text} ${value === 1 ? 'impression' : 'impressions'}`,
    ctr: `${text}\u00a0CTR`,
    position: `Pos.\u00a0${text}`,
  };
  return texts[metric];
}

/** "6,120 impressions · 2.3% CTR · Pos. 8.4", without a metric that has no value. */
export function formatRowDetails(
  metrics: Metrics,
  locale: string,
  metricNames: MetricName[] = ['impressions', 'ctr', 'position'],
): string {
  return metricNames
    .flatMap(metric => {
      const value = metrics[metric];
      return value === null ? [] : formatMetricWithUnit(metric, value, locale);
    })
    .join(' · ');
}

/** Breaks a `formatRowDetails` text after its first metric, so that no line ends in a separator. */
export function wrapRowDetails(details: string): string {
  return details.replace(' · ', '\n');
}
