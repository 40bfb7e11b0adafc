import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatInspectedUrl } from '../services/urlFormat';
import { createStyles as createFactStyles } from '../styles/FactCard.styles';
import { createStyles } from '../styles/VerdictCard.styles';

const VALUE_WIDTHS = [140, 104, 52, 60, 56, 112];

interface InspectionSkeletonProps {
  url: string;
}

export function InspectionSkeleton({
  url,
}: InspectionSkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const factStyles = useThemedStyles(createFactStyles);
  const { tones } = useAppTheme();
  return (
    <>
      <SectionCard style={styles.card}>
        <View style={styles.header}>
          <ActivityIndicator
            aria-label="Inspecting"
            color={tones.accent.text}
          />
          <AppText size="caption" color="secondary" style={styles.age}>
            Usually takes 7 seconds
          </AppText>
        </View>
        <AppText size="heading" weight="bold">
          Asking Google…
        </AppText>
        <AppText size="label" color="secondary">
          {formatInspectedUrl(url)}
        </AppText>
      </SectionCard>
      <SectionCard hasDividers>
        {VALUE_WIDTHS.map(width => (
          <View key={width} style={factStyles.row}>
            <Skeleton width={76} height={14} />
            <Skeleton width={width} height={14} />
          </View>
        ))}
      </SectionCard>
    </>
  );
}
