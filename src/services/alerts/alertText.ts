import type {
  Alert,
  AlertRanking,
  AlertSummary,
  AlertTraffic,
} from '../../types';
import { describeChange } from '../changeFormat';
import { formatDay, formatPeriod } from '../dates/dayFormat';
import type { Day } from '../dates/days';
import { formatInteger, formatMetric, formatRowDetails } from '../metricFormat';
import { computeChange } from '../metrics';

interface AlertText {
  title: string;
  detail: string;
}

function preventLineBreaks(text: string): string {
  // Without a word joiner, a line may break after a dash.
  return text.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060');
}

function describeTraffic(
  { clicks, averageClicks, isUsual }: AlertTraffic,
  day: Day,
  locale: string,
): AlertText {
  const verb = clicks < averageClicks ? 'fell' : 'rose';
  const percent = (Math.abs(clicks - averageClicks) * 100) / averageClicks;
  const count = formatMetric('clicks', clicks, locale);
  const average = formatMetric('clicks', averageClicks, locale);
  const dayText = formatDay(day, locale);
  const weekday = formatDay(day, locale, 'weekday');
  const note = isUsual ? `, usual for a ${weekday}` : '';
  return {
    title: `Clicks ${verb} ${formatInteger(percent, locale)}%${note}`,
    detail: `${count} on ${dayText}, against an average of ${average}`,
  };
}

function describeRanking(
  { query, previousPosition }: AlertRanking,
  day: Day,
  locale: string,
): AlertText {
  const previous = formatMetric('position', previousPosition, locale);
  return {
    // LRM, FSI and PDI keep a right-to-left query from reordering the sentence.
    title: `\u200e“\u2068${query}\u2069” reached position\u00a01`,
    detail: `Up from ${previous} · ${formatDay(day, locale)}`,
  };
}

/** "Wed, Jan 6" or "Dec 31 – Jan 6" */
export function formatSummaryPeriod(
  { period }: AlertSummary,
  locale: string,
): string {
  return period.startDate === period.endDate
    ? formatDay(period.endDate, locale, 'weekdayAndDay')
    : formatPeriod(period, locale, period.endDate);
}

/** "336 clicks (↑ 12.0%)", with the change against the week before. */
export function formatSummaryMetric(
  { current, weekBefore }: AlertSummary,
  metric: 'clicks' | 'impressions',
  locale: string,
): string {
  const count = formatRowDetails(current, locale, [metric]);
  const change =
    weekBefore && computeChange(metric, current[metric], weekBefore[metric]);
  return preventLineBreaks(
    change ? `${count} (${describeChange(change, locale).text})` : count,
  );
}

function describeSummary(
  summary: AlertSummary,
  name: string,
  locale: string,
): AlertText {
  const period = formatSummaryPeriod(summary, locale);
  return {
    title: `${name} for ${preventLineBreaks(period)}`,
    detail: [
      formatSummaryMetric(summary, 'clicks', locale),
      formatSummaryMetric(summary, 'impressions', locale),
    ].join(', '),
  };
}

export function describeAlert(alert: Alert, locale: string): AlertText {
  const { type, date, traffic, ranking, summary } = alert;
  if (traffic) {
    return describeTraffic(traffic, date, locale);
  }
  if (ranking) {
    return describeRanking(ranking, date, locale);
  }
  if (summary) {
    const name = type === 'weekly' ? 'Weekly digest' : 'Daily summary';
    return describeSummary(summary, name, locale);
  }
  return {
    title: 'Checks without your phone were paused',
    detail: 'Open Rankline at least every 14 days to keep them running.',
  };
}
