import { z } from 'zod';
import type { ReportPeriod } from '../../types';
import { type DailyHistory, getAvailablePeriod } from '../dailyHistory';
import {
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getYear,
  shiftByDays,
  shiftByMonths,
} from './days';
import { getMonthPeriod, getTrailingPeriod } from './periods';

export const TRAILING_PRESETS = [
  'last7Days',
  'last28Days',
  'last90Days',
] as const;

export const CALENDAR_PRESETS = [
  'latestDay',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'yearToDate',
  'last12Months',
  'allTime',
] as const;

export const ALL_PRESETS = [...TRAILING_PRESETS, ...CALENDAR_PRESETS];

export const zPeriodPreset = z.enum(ALL_PRESETS);

export type PeriodPreset = z.infer<typeof zPeriodPreset>;

export const PRESET_LABELS: Record<PeriodPreset, string> = {
  last7Days: '7 days',
  last28Days: '28 days',
  last90Days: '90 days',
  latestDay: 'Latest day',
  lastWeek: 'Last week',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  yearToDate: 'Year to date',
  last12Months: '12 months',
  allTime: 'All time',
};

/**
 * Presets are relative to the latest final day. `lastWeek` (Monday to Sunday)
 * and `lastMonth` are the latest that Google has finished. `thisMonth` is
 * returned whole, so that it steps by month; `resolvePeriod` clips it.
 */
export function getPresetPeriod(
  preset: PeriodPreset,
  history: DailyHistory,
): ReportPeriod {
  const endDate = history.latestFinalDate;
  const nextDay = shiftByDays(endDate, 1);
  switch (preset) {
    case 'last7Days':
      return getTrailingPeriod(endDate, 7);
    case 'last28Days':
      return getTrailingPeriod(endDate, 28);
    case 'last90Days':
      return getTrailingPeriod(endDate, 90);
    case 'latestDay':
      return getTrailingPeriod(endDate, 1);
    case 'lastWeek':
      return getTrailingPeriod(
        shiftByDays(endDate, -getWeekdayIndex(nextDay)),
        DAYS_PER_WEEK,
      );
    case 'thisMonth':
      return getMonthPeriod(endDate);
    case 'lastMonth':
      return getMonthPeriod(shiftByMonths(nextDay, -1));
    case 'yearToDate':
      return { startDate: `${getYear(endDate)}-01-01`, endDate };
    case 'last12Months':
      return { startDate: shiftByMonths(nextDay, -12), endDate };
    case 'allTime':
      return { startDate: getAvailablePeriod(history).startDate, endDate };
  }
}
