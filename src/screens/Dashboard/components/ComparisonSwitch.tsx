import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../../../components/AppText';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  type ComparisonKind,
  getComparisonKind,
} from '../../../services/periodChoice';
import { createStyles } from '../styles/ComparisonSwitch.styles';

const COMPARISON_NAMES: Record<ComparisonKind, string> = {
  previous: 'previous period',
  lastYear: 'last year',
  custom: 'custom period',
};

export function ComparisonSwitch(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [choice, choosePeriod] = usePeriodChoice();
  const comparisonName = COMPARISON_NAMES[getComparisonKind(choice)];
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        size="caption"
        color="secondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {`Compare to\n${comparisonName}`}
      </AppText>
      <ToggleSwitch
        label={`Compare to ${comparisonName}`}
        value={choice.isComparing}
        onChange={isComparing => choosePeriod({ ...choice, isComparing })}
      />
    </View>
  );
}
