import { z } from 'zod';
import type { ReportPeriod } from '../../types';
import { type DailyHistory, getAvailablePeriod } from '../dailyHistory';
import { getLaterDay } from './days';
import { getPresetPeriod, zPeriodPreset } from './periodPresets';
import {
  containsDay,
  countDays,
  countMonths,
  getLastYearPeriod,
  getPreviousPeriod,
  isWholeMonths,
  shiftPeriodByDays,
  shiftPeriodByMonths,
} from './periods';

export const zFixedPeriod = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});

export const zPeriodChoice = z.object({
  /** A preset moves with new data; fixed dates stay. */
  base: z.union([zPeriodPreset, zFixedPeriod]),
  /** How often the arrows have stepped `base`; negative is back. */
  stepCount: z.int(),
  comparison: z.union([z.enum(['previous', 'lastYear']), zFixedPeriod]),
  isComparing: z.boolean(),
});

/** What the user chose. It yields dates only together with a history. */
export type PeriodChoice = z.infer<typeof zPeriodChoice>;

export type RangeChoice = Pick<PeriodChoice, 'base' | 'stepCount'>;

export const DEFAULT_PERIOD_CHOICE: PeriodChoice = {
  base: 'last28Days',
  stepCount: 0,
  comparison: 'previous',
  isComparing: false,
};

export type ComparisonKind = 'previous' | 'lastYear' | 'custom';
export type StepDirection = -1 | 1;

export interface Comparison {
  period: ReportPeriod;
  /** A change may be shown only when this is `available`. */
  status: 'available' | 'unfinished' | 'beforeHistory';
}

export interface ResolvedPeriods {
  range: ReportPeriod;
  /** Set only while the comparison is switched on and available. */
  compareRange: ReportPeriod | undefined;
  /** The chosen comparison, whether or not it is switched on. */
  comparison: Comparison;
}

function getSteppedPeriod(
  { base, stepCount }: RangeChoice,
  history: DailyHistory,
): ReportPeriod {
  const isPreset = typeof base === 'string';
  const period = isPreset ? getPresetPeriod(base, history) : base;
  // 28 days can equal February and 90 days a quarter; both still step by days.
  const hasFixedLength = base === 'last28Days' || base === 'last90Days';
  return isWholeMonths(period) && !hasFixedLength
    ? shiftPeriodByMonths(period, stepCount * countMonths(period))
    : shiftPeriodByDays(period, stepCount * countDays(period));
}

/**
 * Returns the chosen dates without the days that `history` knows nothing about,
 * and for a preset without unfinished days. A period of which no day would
 * remain is returned unchanged.
 */
export function resolvePeriod(
  choice: RangeChoice,
  history: DailyHistory,
): ReportPeriod {
  const period = getSteppedPeriod(choice, history);
  const startDate = getLaterDay(period.startDate, history.knownSince);
  const lastAllowedDate =
    typeof choice.base === 'string'
      ? history.latestFinalDate
      : getAvailablePeriod(history).endDate;
  const endDate =
    period.endDate > lastAllowedDate ? history.latestFinalDate : period.endDate;
  return startDate <= endDate ? { startDate, endDate } : period;
}

export function getComparisonKind({
  comparison,
}: PeriodChoice): ComparisonKind {
  return typeof comparison === 'string' ? comparison : 'custom';
}

function getComparisonPeriod(
  comparison: PeriodChoice['comparison'],
  range: ReportPeriod,
): ReportPeriod {
  if (comparison === 'previous') {
    return getPreviousPeriod(range);
  }
  return comparison === 'lastYear' ? getLastYearPeriod(range) : comparison;
}

function getComparisonStatus(
  periods: ReportPeriod[],
  history: DailyHistory,
): Comparison['status'] {
  if (periods.some(period => period.endDate > history.latestFinalDate)) {
    return 'unfinished';
  }
  if (periods.some(period => period.startDate < history.knownSince)) {
    return 'beforeHistory';
  }
  return 'available';
}

export function resolvePeriods(
  choice: PeriodChoice,
  history: DailyHistory,
): ResolvedPeriods {
  const range = resolvePeriod(choice, history);
  const period = getComparisonPeriod(choice.comparison, range);
  const status = getComparisonStatus([range, period], history);
  const isCompared = choice.isComparing && status === 'available';
  return {
    range,
    compareRange: isCompared ? period : undefined,
    comparison: { period, status },
  };
}

/** Identifies `choice`. Unlike a preset's dates, it stays the same on the next day. */
export function createPeriodKey({
  base,
  stepCount,
  comparison,
  isComparing,
}: PeriodChoice): string {
  return JSON.stringify([base, stepCount, isComparing && comparison]);
}

export function stepChoice(
  choice: PeriodChoice,
  direction: StepDirection,
): PeriodChoice {
  return { ...choice, stepCount: choice.stepCount + direction };
}

/** Returns false when the step would move beyond the available data. */
export function canStepChoice(
  choice: PeriodChoice,
  direction: StepDirection,
  history: DailyHistory,
): boolean {
  const available = getAvailablePeriod(history);
  const period = getSteppedPeriod(stepChoice(choice, direction), history);
  if (direction === -1) {
    return period.endDate >= available.startDate;
  }
  return (
    period.startDate <= history.latestFinalDate ||
    containsDay(available, period.endDate)
  );
}
