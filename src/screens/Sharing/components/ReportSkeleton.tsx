import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/ReportImage.styles';

export function ReportSkeleton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionCard
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <Skeleton width="35%" />
      <Skeleton width="65%" height={24} />
      <Skeleton height={112} />
      <Skeleton height={160} />
      <Skeleton height={140} />
    </SectionCard>
  );
}
