import type { ReportPeriod } from '../../types';
import type { DailyHistory } from '../dailyHistory';
import type { Day } from './days';
import {
  type ComparisonKind,
  getComparisonKind,
  type PeriodChoice,
  type RangeChoice,
  resolvePeriod,
  resolvePeriods,
} from './periodChoice';
import {
  type InputContext,
  type PeriodEdge,
  type PeriodInput,
  readDayInput,
  readPeriodInput,
  toPeriodInput,
} from './periodInput';

export type ComparisonMode = 'none' | ComparisonKind;
export type DraftPeriodName = 'range' | 'compareRange';

export interface DraftField {
  periodName: DraftPeriodName;
  edge: PeriodEdge;
}

/** The state of the period picker until the user applies it. */
export interface PeriodDraft extends Record<DraftPeriodName, PeriodInput> {
  /** What filled `range`. Null once the user has edited its dates. */
  rangeChoice: RangeChoice | null;
  comparisonMode: ComparisonMode;
  /** The field that the next tap on the calendar fills. */
  activeField: DraftField;
}

const FIRST_FIELD: DraftField = { periodName: 'range', edge: 'startDate' };

export function createDraft(
  choice: PeriodChoice,
  history: DailyHistory,
): PeriodDraft {
  const { base, stepCount, isComparing } = choice;
  const periods = resolvePeriods(choice, history);
  return {
    range: toPeriodInput(periods.range),
    compareRange: toPeriodInput(periods.comparison.period),
    rangeChoice: { base, stepCount },
    comparisonMode: isComparing ? getComparisonKind(choice) : 'none',
    activeField: FIRST_FIELD,
  };
}

/** Fills the range from a preset or a recent range. */
export function setDraftBase(
  draft: PeriodDraft,
  base: PeriodChoice['base'],
  history: DailyHistory,
): PeriodDraft {
  const rangeChoice = { base, stepCount: 0 };
  const range = toPeriodInput(resolvePeriod(rangeChoice, history));
  return { ...draft, range, rangeChoice, activeField: FIRST_FIELD };
}

/** A custom comparison starts from `suggestion`, and takes the calendar's taps. */
export function setComparisonMode(
  draft: PeriodDraft,
  comparisonMode: ComparisonMode,
  suggestion: ReportPeriod | undefined,
): PeriodDraft {
  if (comparisonMode !== 'custom') {
    return { ...draft, comparisonMode, activeField: FIRST_FIELD };
  }
  return {
    ...draft,
    comparisonMode,
    compareRange: suggestion ? toPeriodInput(suggestion) : draft.compareRange,
    activeField: { periodName: 'compareRange', edge: 'startDate' },
  };
}

function editPeriod(
  draft: PeriodDraft,
  activeField: DraftField,
  edits: Partial<PeriodInput>,
): PeriodDraft {
  const { periodName } = activeField;
  return {
    ...draft,
    [periodName]: { ...draft[periodName], ...edits },
    rangeChoice: periodName === 'range' ? null : draft.rangeChoice,
    activeField,
  };
}

export function setFieldText(
  draft: PeriodDraft,
  field: DraftField,
  text: string,
): PeriodDraft {
  return editPeriod(draft, field, { [field.edge]: { text } });
}

/** The first tap selects a single day; a second on a later day extends it. */
export function pickDay(
  draft: PeriodDraft,
  day: Day,
  context: InputContext,
): PeriodDraft {
  const { periodName, edge } = draft.activeField;
  const startDate = readDayInput(draft[periodName].startDate, context).day;
  if (edge === 'endDate' && startDate !== undefined && startDate <= day) {
    return editPeriod(
      draft,
      { periodName, edge: 'startDate' },
      { endDate: { day } },
    );
  }
  return editPeriod(
    draft,
    { periodName, edge: 'endDate' },
    { startDate: { day }, endDate: { day } },
  );
}

/** Returns undefined while a field that the choice needs has an error. */
export function toPeriodChoice(
  draft: PeriodDraft,
  context: InputContext,
): PeriodChoice | undefined {
  const { comparisonMode, rangeChoice } = draft;
  const range = readPeriodInput(draft.range, context).period;
  const comparisons: Record<
    ComparisonMode,
    PeriodChoice['comparison'] | undefined
  > = {
    none: 'previous',
    previous: 'previous',
    lastYear: 'lastYear',
    custom: readPeriodInput(draft.compareRange, context).period,
  };
  const comparison = comparisons[comparisonMode];
  if (range === undefined || comparison === undefined) {
    return undefined;
  }
  return {
    ...(rangeChoice ?? { base: range, stepCount: 0 }),
    comparison,
    isComparing: comparisonMode !== 'none',
  };
}
