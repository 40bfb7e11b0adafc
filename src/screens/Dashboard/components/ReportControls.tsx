import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodPicker } from '../../../components/periodPicker/PeriodPicker';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { DailyHistory } from '../../../services/dailyHistory';
import {
  CALENDAR_PRESETS,
  PRESET_LABELS,
  TRAILING_PRESETS,
} from '../../../services/dates/periodPresets';
import type { ReportPeriod } from '../../../types';
import { createStyles } from '../styles/ReportControls.styles';
import {
  type PeriodSegment,
  useReportControlsViewModel,
} from '../viewmodel/useReportControlsViewModel';
import { ComparisonSwitch } from './ComparisonSwitch';
import { PeriodStepper } from './PeriodStepper';
import { SearchTypeBanner } from './SearchTypeBanner';

/** At the default text size, a narrower screen needs a third row. */
const TWO_ROW_MIN_WIDTH = 360;

const SEGMENTS: { value: PeriodSegment; label: string }[] = [
  ...TRAILING_PRESETS.map(value => ({ value, label: PRESET_LABELS[value] })),
  { value: 'custom', label: 'Custom' },
];

interface ReportControlsProps {
  history: DailyHistory | undefined;
  /** Undefined while there is no report to step or compare. */
  range: ReportPeriod | undefined;
}

export const ReportControls = memo(function ReportControlsView({
  history,
  range,
}: ReportControlsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const viewModel = useReportControlsViewModel();
  const isNarrow = useTextWidth().textWidth < TWO_ROW_MIN_WIDTH;
  return (
    <>
      <SearchTypeBanner />
      <SegmentedControl
        label="Period"
        options={SEGMENTS}
        value={viewModel.segment}
        onChange={viewModel.chooseSegment}
      />
      {history && range && (
        <View style={[styles.periodControls, !isNarrow && styles.row]}>
          <View style={[styles.stepper, !isNarrow && styles.stepperInRow]}>
            <PeriodStepper
              history={history}
              range={range}
              onDatesPress={viewModel.openPicker}
            />
          </View>
          <ComparisonSwitch isCompact={!isNarrow} />
        </View>
      )}
      {viewModel.isPickerOpen && history && (
        <PeriodPicker
          history={history}
          presets={CALENDAR_PRESETS}
          onClose={viewModel.closePicker}
        />
      )}
    </>
  );
});
