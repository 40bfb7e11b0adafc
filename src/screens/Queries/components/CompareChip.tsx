import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { useDependencies } from '../../../hooks/useDependencies';
import {
  usePeriodChoice,
  useShownOptions,
} from '../../../hooks/useReportOptions';
import { useToday } from '../../../hooks/useToday';
import type { ComparedPeriods } from '../../../types';
import { formatComparisonCaption } from '../services/listNotes';

interface CompareChipProps {
  /** The chip is hidden without them. */
  periods: ComparedPeriods | undefined;
}

/** Switches the comparison that all tabs share, and names its dates. */
export function CompareChip({
  periods,
}: CompareChipProps): ReactElement | null {
  const [choice, choosePeriod] = usePeriodChoice();
  const isComparisonShown = useShownOptions().periodChoice.isComparing;
  const { locale } = useDependencies();
  const today = useToday();

  function toggleComparison(): void {
    choosePeriod({ ...choice, isComparing: !choice.isComparing });
  }

  if (periods === undefined) {
    return null;
  }
  if (!choice.isComparing) {
    return (
      <Chip icon="swap-horizontal" label="Compare" onPress={toggleComparison} />
    );
  }
  if (!isComparisonShown) {
    return (
      <Chip label="Compare" trailingIcon="close" onPress={toggleComparison} />
    );
  }
  const label =
    formatComparisonCaption(periods, locale, today) ??
    'Can’t compare these dates';
  return (
    <Chip
      label={label}
      accessibilityLabel={`Stop comparing: ${label}`}
      trailingIcon="close"
      onPress={toggleComparison}
    />
  );
}
