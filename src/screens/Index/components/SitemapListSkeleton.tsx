import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/SitemapRow.styles';

const TITLE_WIDTHS = [150, 120, 170];

export function SitemapListSkeleton(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <SectionTitle title="Sitemaps" />
      <SectionCard
        hasDividers
        accessible
        role="progressbar"
        aria-label="Loading sitemaps"
      >
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={width} height={16} />
            <Skeleton width={100} />
            <Skeleton height={6} />
            <View style={styles.figures}>
              <Skeleton width={96} height={18} />
              <Skeleton width={104} height={18} />
            </View>
          </View>
        ))}
      </SectionCard>
    </>
  );
}
