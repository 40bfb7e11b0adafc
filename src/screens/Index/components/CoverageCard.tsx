import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { SitemapRef } from '../../../services/pageCheck';
import type {
  PageIndexState,
  Resource,
  Sitemap,
  SitemapCoverage,
} from '../../../types';
import {
  explainCounts,
  getIndexedFigure,
  getKnownCounts,
  getTotalFigure,
  getUnknownFigure,
  isCounting,
} from '../services/sitemapCounts';
import { createStyles } from '../styles/CoverageCard.styles';
import { CoverageBar } from './CoverageBar';
import { CoverageLegend } from './CoverageLegend';
import { PageCheckPanel } from './PageCheckPanel';

interface CoverageCardProps {
  sitemapRef: SitemapRef;
  sitemap: Sitemap | undefined;
  coverage: Resource<SitemapCoverage>;
  onStatePress: (state: PageIndexState) => void;
}

export function CoverageCard({
  sitemapRef,
  sitemap,
  coverage,
  onStatePress,
}: CoverageCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { tones } = useAppTheme();
  const { locale } = useDependencies();
  const counts = getKnownCounts(coverage.data);
  const indexed =
    getIndexedFigure(counts, locale, sitemap?.indexed) ??
    getUnknownFigure(coverage);
  const total = getTotalFigure(counts, locale, sitemap?.submitted);
  const caption = [
    indexed.value && indexed.label,
    total && `${total.value} ${total.label}`,
  ]
    .filter(Boolean)
    .join(' of ');
  return (
    <SectionCard style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.headline}>
          <AppText size={indexed.value ? 'display' : 'title'} weight="bold">
            {indexed.value ?? indexed.label}
          </AppText>
          <AppText size="label" color="secondary">
            {caption}
          </AppText>
        </View>
        {counts && isCounting(coverage) && (
          <ActivityIndicator
            aria-label="Counting again"
            color={tones.accent.text}
          />
        )}
      </View>
      <CoverageBar
        counts={counts}
        isCounting={isCounting(coverage)}
        style={styles.bar}
      />
      {counts && (
        <>
          <CoverageLegend counts={counts} onPress={onStatePress} />
          <AppText size="caption" color="secondary">
            {explainCounts(counts, locale, sitemap?.submitted)}
          </AppText>
          <PageCheckPanel sitemapRef={sitemapRef} coverage={counts} />
        </>
      )}
    </SectionCard>
  );
}
