import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { SectionCard } from './SectionCard';
import { Skeleton } from './Skeleton';
import { createStyles } from './styles/Skeleton.styles';

const TITLE_WIDTHS: DimensionValue[] = ['70%', '55%', '80%', '62%'];

interface ListSkeletonProps {
  rowCount?: number;
  hasAvatars?: boolean;
}

export function ListSkeleton({
  rowCount = 6,
  hasAvatars = false,
}: ListSkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionCard hasDividers accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatars && <Skeleton width={32} height={32} />}
          <View style={styles.texts}>
            <Skeleton
              width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
              height={14}
            />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={44} height={16} />
        </View>
      ))}
    </SectionCard>
  );
}
