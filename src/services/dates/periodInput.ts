import type { ReportPeriod } from '../../types';
import { formatDay } from './dayFormat';
import { type DayResult, parseTypedDay } from './dayInput';
import type { Day } from './days';

export type PeriodEdge = keyof ReportPeriod;

/** A date field holds a day that was picked, or text that was typed. */
export type DayInput = { day: Day } | { text: string };
export type PeriodInput = Record<PeriodEdge, DayInput>;

export interface InputContext {
  /** The days that have data. */
  available: ReportPeriod;
  locale: string;
  today: Day;
}

export interface PeriodResult extends Record<PeriodEdge, DayResult> {
  /** Undefined while either field has an error. */
  period: ReportPeriod | undefined;
}

export function toPeriodInput(period: ReportPeriod): PeriodInput {
  return {
    startDate: { day: period.startDate },
    endDate: { day: period.endDate },
  };
}

/** Spells out typed text that is a date, which shows how it was understood. */
export function formatDayInput(
  input: DayInput,
  { locale, today }: InputContext,
): string {
  if ('day' in input) {
    return formatDay(input.day, locale, 'medium');
  }
  const { day } = parseTypedDay(input.text, locale, today);
  return day === undefined ? input.text : formatDay(day, locale, 'medium');
}

export function readDayInput(
  input: DayInput,
  { available, locale, today }: InputContext,
): DayResult {
  if ('day' in input) {
    return input;
  }
  const result = parseTypedDay(input.text, locale, today);
  if (result.day && result.day < available.startDate) {
    const firstDay = formatDay(available.startDate, locale, 'medium');
    return { error: `There is no data before ${firstDay}.` };
  }
  if (result.day && result.day > available.endDate) {
    const lastDay = formatDay(available.endDate, locale, 'medium');
    return { error: `There is no data after ${lastDay}.` };
  }
  return result;
}

export function readPeriodInput(
  input: PeriodInput,
  context: InputContext,
): PeriodResult {
  const startDate = readDayInput(input.startDate, context);
  const endDate = readDayInput(input.endDate, context);
  if (startDate.day === undefined || endDate.day === undefined) {
    return { startDate, endDate, period: undefined };
  }
  if (endDate.day < startDate.day) {
    const error = 'The end date is before the start date.';
    return { startDate, endDate: { error }, period: undefined };
  }
  return {
    startDate,
    endDate,
    period: { startDate: startDate.day, endDate: endDate.day },
  };
}
