import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  formatMetric,
  formatRowDetails,
  wrapRowDetails,
} from '../../../services/metricFormat';
import type { Metrics } from '../../../types';
import { createStyles } from '../styles/MetricsRow.styles';

interface MetricsRowProps {
  title: string;
  metrics: Metrics;
  onPress?: () => void;
}

export function MetricsRow({
  title,
  metrics,
  onPress,
}: MetricsRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const { isNarrow } = useTextWidth();
  const details = formatRowDetails(metrics, locale);
  return (
    <ListRow
      title={title}
      subtitle={isNarrow ? wrapRowDetails(details) : details}
      trailing={
        <View style={styles.clicks}>
          <AppText size="item" weight="semibold" isTabular>
            {formatMetric('clicks', metrics.clicks, locale)}
          </AppText>
          <AppText size="caption" color="secondary">
            {metrics.clicks === 1 ? 'click' : 'clicks'}
          </AppText>
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
