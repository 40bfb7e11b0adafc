import { memo, type ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { PulseView } from './PulseView';
import { SectionCard } from './SectionCard';
import { createStyles } from './styles/Skeleton.styles';

const TITLE_WIDTHS: DimensionValue[] = ['70%', '55%', '80%', '62%'];

interface ListSkeletonProps {
  rowCount?: number;
  hasAvatars?: boolean;
}

export const ListSkeleton = memo(function ListSkeletonView({
  rowCount = 6,
  hasAvatars = false,
}: ListSkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionCard hasDividers accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <PulseView key={index} style={styles.row}>
          {hasAvatars && <View style={[styles.block, styles.avatar]} />}
          <View style={styles.texts}>
            <View
              style={[
                styles.block,
                styles.title,
                { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
              ]}
            />
            <View style={[styles.block, styles.subtitle]} />
          </View>
          <View style={[styles.block, styles.value]} />
        </PulseView>
      ))}
    </SectionCard>
  );
});
