import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../../hooks/useDependencies';
import { useToday } from '../../../hooks/useToday';
import {
  type DailyHistory,
  getAvailablePeriod,
} from '../../../services/dailyHistory';
import { describeComparison } from '../../../services/dates/comparisonText';
import {
  formatDay,
  formatDayCount,
  formatPeriod,
} from '../../../services/dates/dayFormat';
import type { Day } from '../../../services/dates/days';
import {
  type PeriodChoice,
  resolvePeriod,
  resolvePeriods,
} from '../../../services/dates/periodChoice';
import {
  type ComparisonMode,
  createDraft,
  type DraftField,
  pickDay,
  setComparisonMode,
  setDraftBase,
  setFieldText,
  toPeriodChoice,
} from '../../../services/dates/periodDraft';
import {
  formatDayInput,
  readDayInput,
  readPeriodInput,
} from '../../../services/dates/periodInput';
import {
  type PeriodPreset,
  PRESET_LABELS,
} from '../../../services/dates/periodPresets';
import {
  countDays,
  hasOverlap,
  isSamePeriod,
} from '../../../services/dates/periods';
import type { ReportPeriod } from '../../../types';
import type { DateFieldProps } from '../DateField';
import type { RangeCalendarProps } from '../RangeCalendar';

interface PeriodShortcut {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

interface PeriodPickerViewModel {
  subtitle: string;
  presets: PeriodShortcut[];
  recentPeriods: PeriodShortcut[];
  getFieldProps: (field: DraftField) => Omit<DateFieldProps, 'label'>;
  calendar: RangeCalendarProps;
  comparisonMode: ComparisonMode;
  chooseComparisonMode: (mode: ComparisonMode) => void;
  summary: string;
  applyChoice: () => void;
}

export interface PeriodPickerOptions {
  history: DailyHistory;
  presets: readonly PeriodPreset[];
  savedChoice: PeriodChoice;
  recentPeriods: ReportPeriod[];
  onApply: (choice: PeriodChoice) => void;
}

export function usePeriodPickerViewModel({
  history,
  presets,
  savedChoice,
  recentPeriods,
  onApply,
}: PeriodPickerOptions): PeriodPickerViewModel {
  const { locale } = useDependencies();
  const today = useToday();
  const [draft, setDraft] = useState(() => createDraft(savedChoice, history));
  const [visibleDay, setVisibleDay] = useState(
    () => resolvePeriod(savedChoice, history).endDate,
  );
  // A half-typed date is not an error yet.
  const [isTyping, setIsTyping] = useState(false);

  const context = useMemo(
    () => ({ available: getAvailablePeriod(history), locale, today }),
    [history, locale, today],
  );
  const { available } = context;
  const results = {
    range: readPeriodInput(draft.range, context),
    compareRange: readPeriodInput(draft.compareRange, context),
  };
  const range = results.range.period;
  const choice = toPeriodChoice(draft, context);
  const periods = choice && resolvePeriods(choice, history);

  const chooseDay = useCallback(
    (day: Day) => {
      Keyboard.dismiss();
      setDraft(current => pickDay(current, day, context));
    },
    [context],
  );

  function chooseBase(base: PeriodChoice['base']): void {
    Keyboard.dismiss();
    setDraft(current => setDraftBase(current, base, history));
    setVisibleDay(resolvePeriod({ base, stepCount: 0 }, history).endDate);
  }

  function chooseComparisonMode(mode: ComparisonMode): void {
    setDraft(current => {
      const currentChoice = toPeriodChoice(current, context);
      const comparison =
        currentChoice && resolvePeriods(currentChoice, history).comparison;
      return setComparisonMode(current, mode, comparison?.period);
    });
  }

  function getFieldProps(field: DraftField): Omit<DateFieldProps, 'label'> {
    const { periodName, edge } = field;
    const result = results[periodName][edge];
    return {
      value: formatDayInput(draft[periodName][edge], context),
      placeholder: formatDay(today, locale, 'numeric'),
      error: isTyping ? undefined : result.error,
      isActive:
        draft.activeField.periodName === periodName &&
        draft.activeField.edge === edge,
      onFocus: () => {
        setDraft({ ...draft, activeField: field });
        setVisibleDay(result.day ?? visibleDay);
      },
      onChangeText: text => {
        setIsTyping(true);
        setDraft(setFieldText(draft, field, text));
        setVisibleDay(readDayInput({ text }, context).day ?? visibleDay);
      },
      onBlur: () => setIsTyping(false),
    };
  }

  function getSummary(): string {
    if (choice === undefined || periods === undefined) {
      return 'Enter valid dates above';
    }
    if (choice.isComparing) {
      return describeComparison(periods, locale, today);
    }
    const dates = formatPeriod(periods.range, locale, today);
    return `${formatDayCount(countDays(periods.range))}: ${dates}`;
  }

  function applyChoice(): void {
    setIsTyping(false);
    if (choice !== undefined) {
      onApply(choice);
    }
  }

  return {
    subtitle: `Final data through ${formatDay(
      history.latestFinalDate,
      locale,
    )}`,
    presets: presets.map(preset => ({
      label: PRESET_LABELS[preset],
      isSelected:
        draft.rangeChoice?.base === preset && draft.rangeChoice.stepCount === 0,
      onPress: () => chooseBase(preset),
    })),
    recentPeriods: recentPeriods
      .filter(period => hasOverlap(period, available))
      .map(period => ({
        label: formatPeriod(period, locale, today),
        isSelected: range !== undefined && isSamePeriod(period, range),
        onPress: () => chooseBase(period),
      })),
    getFieldProps,
    calendar: {
      visibleDay,
      available,
      latestFinalDate: history.latestFinalDate,
      range,
      compareRange:
        draft.comparisonMode === 'custom'
          ? results.compareRange.period
          : undefined,
      onVisibleDayChange: setVisibleDay,
      onDayPress: chooseDay,
    },
    comparisonMode: draft.comparisonMode,
    chooseComparisonMode,
    summary: getSummary(),
    applyChoice,
  };
}
