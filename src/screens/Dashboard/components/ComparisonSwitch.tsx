import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../../../components/AppText';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  type ComparisonKind,
  getComparisonKind,
} from '../../../services/dates/periodChoice';
import { createStyles } from '../styles/ComparisonSwitch.styles';

const COMPARISON_NAMES: Record<ComparisonKind, string> = {
  previous: 'previous period',
  lastYear: 'last year',
  custom: 'custom period',
};

interface ComparisonSwitchProps {
  /** Sets the label on two lines, beside the switch. */
  isCompact: boolean;
}

export function ComparisonSwitch({
  isCompact,
}: ComparisonSwitchProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [choice, choosePeriod] = usePeriodChoice();
  const comparisonName = COMPARISON_NAMES[getComparisonKind(choice)];
  const label = `Compare to ${comparisonName}`;
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        size={isCompact ? 'caption' : 'label'}
        color="secondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={isCompact ? styles.compactLabel : styles.label}
      >
        {isCompact ? `Compare to\n${comparisonName}` : label}
      </AppText>
      <ToggleSwitch
        label={label}
        value={choice.isComparing}
        onChange={isComparing => choosePeriod({ ...choice, isComparing })}
      />
    </View>
  );
}
