import {
  aggregatePeriod,
  type DailyHistory,
  findLastDayBeforeSilence,
  getUnfinishedPeriod,
} from '../../../services/dailyHistory';
import { describeComparison } from '../../../services/dates/comparisonText';
import { formatDay, isYearImplied } from '../../../services/dates/dayFormat';
import { type Day, shiftByDays } from '../../../services/dates/days';
import type { ResolvedPeriods } from '../../../services/dates/periodChoice';
import { countDays } from '../../../services/dates/periods';
import type { Metrics } from '../../../types';

export interface UnfinishedDay extends Metrics {
  day: Day;
}

export function listUnfinishedDays(history: DailyHistory): UnfinishedDay[] {
  const period = getUnfinishedPeriod(history);
  if (period === null) {
    return [];
  }
  return Array.from({ length: countDays(period) }, (_, index) => {
    const day = shiftByDays(period.startDate, index);
    return {
      day,
      ...aggregatePeriod(history, { startDate: day, endDate: day }),
    };
  });
}

/** Judges by `fetchDay`, so that a phone which is offline reports no silence. */
export function describeSilence(
  history: DailyHistory,
  fetchDay: Day,
  locale: string,
): string | undefined {
  const lastDay = findLastDayBeforeSilence(history, fetchDay);
  if (lastDay === null) {
    return undefined;
  }
  const style = isYearImplied(lastDay, fetchDay) ? 'short' : 'medium';
  const date = formatDay(lastDay, locale, style);
  return `Google has reported nothing since ${date}`;
}

/** Returns what a reader must know about the cards that the chart's title omits. */
export function getPeriodNote(
  history: DailyHistory,
  periods: ResolvedPeriods,
  {
    isComparing,
    locale,
    today,
  }: { isComparing: boolean; locale: string; today: Day },
): string | undefined {
  const { range, compareRange } = periods;
  if (range.endDate > history.latestFinalDate) {
    const lastFinalDay = formatDay(history.latestFinalDate, locale);
    const suffix = isComparing ? ', so no change is shown' : '';
    return `Google is still counting the days after ${lastFinalDay}${suffix}.`;
  }
  const dayCount = countDays(range);
  const isPlainComparison =
    compareRange && dayCount > 1 && dayCount === countDays(compareRange);
  if (isComparing && !isPlainComparison) {
    return describeComparison(periods, locale, today);
  }
  const firstDay = formatDay(history.firstDate, locale, 'medium');
  return range.startDate < history.firstDate
    ? `Google’s data starts on ${firstDay}.`
    : undefined;
}
