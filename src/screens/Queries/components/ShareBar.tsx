import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatDecimal } from '../../../services/metricFormat';
import type { Metrics } from '../../../types';
import type { ShareScale } from '../services/rowShares';
import { createStyles } from '../styles/ShareBar.styles';

interface ShareBarProps {
  row: Metrics;
  scale: ShareScale;
}

export function ShareBar({
  row,
  scale: { metric, maximum, total },
}: ShareBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const backgroundColor = useAppTheme().metricColors[metric];
  const { locale } = useDependencies();
  const width = (styles.bar.maxWidth * row[metric]) / maximum;
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { width, backgroundColor }]} />
      {total ? (
        <AppText size="caption" weight="medium" color="neutral" isTabular>
          {`${formatDecimal((row[metric] / total) * 100, locale, 1)}%`}
        </AppText>
      ) : null}
    </View>
  );
}
