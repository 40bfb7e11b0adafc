import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type {
  ComparisonMode,
  DraftPeriodName,
} from '../../services/dates/periodDraft';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SheetPanel } from '../overlay/SheetPanel';
import { SectionTitle } from '../SectionTitle';
import { SegmentedControl } from '../SegmentedControl';
import { DateField } from './DateField';
import { RangeCalendar } from './RangeCalendar';
import { createStyles } from './styles/PeriodPicker.styles';
import {
  type PeriodPickerOptions,
  usePeriodPickerViewModel,
} from './viewmodel/usePeriodPickerViewModel';

const COMPARISON_OPTIONS: { value: ComparisonMode; label: string }[] = [
  { value: 'none', label: 'Nothing' },
  { value: 'previous', label: 'Previous' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'custom', label: 'Custom' },
];

interface PeriodPickerPanelProps extends PeriodPickerOptions {
  onClose: () => void;
}

export function PeriodPickerPanel({
  onClose,
  ...options
}: PeriodPickerPanelProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const viewModel = usePeriodPickerViewModel(options);

  function renderFields(
    periodName: DraftPeriodName,
    startLabel: string,
    endLabel: string,
  ): ReactElement {
    return (
      <View style={styles.fields}>
        <DateField
          label={startLabel}
          {...viewModel.getFieldProps({ periodName, edge: 'startDate' })}
        />
        <DateField
          label={endLabel}
          {...viewModel.getFieldProps({ periodName, edge: 'endDate' })}
        />
      </View>
    );
  }

  return (
    <SheetPanel
      title="Date range"
      subtitle={viewModel.subtitle}
      onClose={onClose}
      footer={
        <>
          <AppText
            aria-live="polite"
            size="caption"
            color="secondary"
            style={styles.summary}
          >
            {viewModel.summary}
          </AppText>
          <AppButton label="Apply" onPress={viewModel.applyChoice} />
        </>
      }
    >
      <ChipRow>
        {viewModel.presets.map(preset => (
          <Chip key={preset.label} {...preset} />
        ))}
      </ChipRow>
      {viewModel.recentPeriods.length > 0 && (
        <ChipRow>
          {viewModel.recentPeriods.map(period => (
            <Chip key={period.label} icon="history" {...period} />
          ))}
        </ChipRow>
      )}
      {renderFields('range', 'Start', 'End')}
      {viewModel.comparisonMode === 'custom' &&
        renderFields('compareRange', 'Compare from', 'Compare until')}
      <RangeCalendar {...viewModel.calendar} />
      <View style={styles.comparison}>
        <SectionTitle title="Compare with" />
        <SegmentedControl
          label="Compare with"
          options={COMPARISON_OPTIONS}
          value={viewModel.comparisonMode}
          onChange={viewModel.chooseComparisonMode}
        />
      </View>
    </SheetPanel>
  );
}
