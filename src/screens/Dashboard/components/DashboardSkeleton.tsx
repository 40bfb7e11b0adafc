import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getSupportedMetrics } from '../../../services/searchTypes';
import { createStyles } from '../styles/PerformanceSection.styles';

export function DashboardSkeleton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { searchType } = useShownOptions();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <Skeleton width={160} height={28} />
      <View style={styles.cards}>
        {getSupportedMetrics(searchType).map(metric => (
          <SectionCard key={metric} style={styles.skeletonCard}>
            <Skeleton width="50%" />
            <Skeleton width="72%" height={27} />
            <Skeleton width="40%" height={15} />
          </SectionCard>
        ))}
      </View>
      <SectionCard style={styles.skeleton}>
        <Skeleton width="35%" height={16} />
        <Skeleton height={176} />
      </SectionCard>
    </View>
  );
}
