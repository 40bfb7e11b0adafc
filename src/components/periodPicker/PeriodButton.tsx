import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePeriodFormatter } from '../../hooks/usePeriodFormatter';
import { useShownOptions } from '../../hooks/useReportOptions';
import type { DailyHistory } from '../../services/dailyHistory';
import { resolvePeriod } from '../../services/dates/periodChoice';
import { ALL_PRESETS } from '../../services/dates/periodPresets';
import { Chip } from '../Chip';
import { PeriodPicker } from './PeriodPicker';

interface PeriodButtonProps {
  /** Turns the choice into dates. The button is hidden without it. */
  history: DailyHistory | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Prints the chosen dates and opens the PeriodPicker. */
export function PeriodButton({
  history,
  style,
}: PeriodButtonProps): ReactElement | null {
  const { periodChoice } = useShownOptions();
  const formatPeriod = usePeriodFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (history === undefined) {
    return null;
  }
  const label = formatPeriod(resolvePeriod(periodChoice, history));
  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        label={label}
        accessibilityLabel={`Date range: ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      {isPickerOpen && (
        <PeriodPicker
          history={history}
          presets={ALL_PRESETS}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
