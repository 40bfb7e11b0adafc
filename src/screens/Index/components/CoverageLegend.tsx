import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatInteger } from '../../../services/metricFormat';
import type { PageIndexState } from '../../../types';
import {
  PAGE_STATE_ORDER,
  PAGE_STATES,
  type PageCounts,
} from '../services/sitemapCounts';
import { createStyles as createBarStyles } from '../styles/CoverageBar.styles';
import { createStyles } from '../styles/CoverageLegend.styles';

interface CoverageLegendProps {
  counts: PageCounts;
  onPress: (state: PageIndexState) => void;
}

export function CoverageLegend({
  counts,
  onPress,
}: CoverageLegendProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const barStyles = useThemedStyles(createBarStyles);
  const { locale } = useDependencies();
  return (
    <View style={styles.legend}>
      {PAGE_STATE_ORDER.map(state => {
        const { label, countKey } = PAGE_STATES[state];
        const count = formatInteger(counts[countKey], locale);
        return (
          <AppPressable
            key={state}
            feedback="highlight"
            aria-label={`${label}: ${count}`}
            onPress={() => onPress(state)}
            style={styles.row}
          >
            <View style={[styles.dot, barStyles[state]]} />
            <AppText size="item" style={styles.label}>
              {label}
            </AppText>
            <AppText size="item" weight="semibold" isTabular>
              {count}
            </AppText>
            <AppIcon name="chevron-right" style={styles.chevron} />
          </AppPressable>
        );
      })}
    </View>
  );
}
