import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  PRESET_LABELS,
  TRAILING_PRESETS,
} from '../../../services/periodPresets';
import { createStyles } from '../styles/ReportControls.styles';
import type { PeriodSegment } from '../viewmodel/useDashboardViewModel';
import { ComparisonSwitch } from './ComparisonSwitch';
import { SearchTypeBanner } from './SearchTypeBanner';

/** At the default text size, a narrower screen needs a third row. */
const TWO_ROW_MIN_WIDTH = 360;

const SEGMENTS: { value: PeriodSegment; label: string }[] = [
  ...TRAILING_PRESETS.map(value => ({ value, label: PRESET_LABELS[value] })),
  { value: 'custom', label: 'Custom' },
];

interface ReportControlsProps {
  segment: PeriodSegment;
  onSegmentChange: (segment: PeriodSegment) => void;
  /** A PeriodStepper. Undefined while there is no report to step or compare. */
  stepper: ReactElement | undefined;
}

export function ReportControls({
  segment,
  onSegmentChange,
  stepper,
}: ReportControlsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < TWO_ROW_MIN_WIDTH;
  return (
    <>
      <SearchTypeBanner />
      <SegmentedControl
        label="Period"
        options={SEGMENTS}
        value={segment}
        onChange={onSegmentChange}
      />
      {stepper && (
        <View style={[styles.periodControls, !isNarrow && styles.row]}>
          <View style={[styles.stepper, !isNarrow && styles.stepperInRow]}>
            {stepper}
          </View>
          <ComparisonSwitch isCompact={!isNarrow} />
        </View>
      )}
    </>
  );
}
