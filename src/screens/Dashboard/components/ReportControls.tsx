import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SearchTypeButton } from '../../../components/SearchTypeButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  PRESET_LABELS,
  TRAILING_PRESETS,
} from '../../../services/periodPresets';
import { createStyles } from '../styles/ReportControls.styles';
import type { PeriodSegment } from '../viewmodel/useDashboardViewModel';

const SEGMENTS: { value: PeriodSegment; label: string }[] = [
  ...TRAILING_PRESETS.map(value => ({ value, label: PRESET_LABELS[value] })),
  { value: 'custom', label: 'Custom' },
];

interface ReportControlsProps {
  segment: PeriodSegment;
  onSegmentChange: (segment: PeriodSegment) => void;
}

export function ReportControls({
  segment,
  onSegmentChange,
}: ReportControlsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Period"
        options={SEGMENTS}
        value={segment}
        onChange={onSegmentChange}
        style={styles.segments}
      />
      <SearchTypeButton />
    </View>
  );
}
