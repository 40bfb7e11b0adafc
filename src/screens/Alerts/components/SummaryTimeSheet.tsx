import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppPressable } from '../../../components/AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../../../components/AppText';
import { ModalSheet } from '../../../components/overlay/ModalSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  formatHour,
  formatTimeOfDay,
  type TimeOfDay,
} from '../services/summaryTime';
import { createStyles } from '../styles/SummaryTimeSheet.styles';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_OPTIONS = [
  { value: 0, label: ':00' },
  { value: 15, label: ':15' },
  { value: 30, label: ':30' },
  { value: 45, label: ':45' },
];

interface SummaryTimeSheetProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function SummaryTimeSheet({
  initialTime,
  onSave,
  onClose,
}: SummaryTimeSheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const [time, setTime] = useState(initialTime);
  return (
    <ModalSheet
      isVisible
      title="Summary time"
      subtitle="In your phone’s time zone"
      onClose={onClose}
      footer={
        <>
          <SegmentedControl
            label="Minutes"
            options={MINUTE_OPTIONS}
            value={time.minute}
            onChange={minute => setTime({ ...time, minute })}
          />
          <AppButton
            label={`Set to ${formatTimeOfDay(time, locale)}`}
            onPress={() => {
              onSave(time);
              onClose();
            }}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Hour" style={styles.hours}>
        {HOURS.map(hour => (
          <AppPressable
            key={hour}
            role="radio"
            aria-checked={hour === time.hour}
            onPress={() => setTime({ ...time, hour })}
            style={[styles.hour, hour === time.hour && styles.selectedHour]}
          >
            <AppText
              size="label"
              weight="medium"
              color={hour === time.hour ? 'onPrimary' : 'primary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {formatHour(hour, locale)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </ModalSheet>
  );
}
