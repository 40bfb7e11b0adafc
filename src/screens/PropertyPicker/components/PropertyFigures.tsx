import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { Sparkline } from '../../../components/chart/Sparkline';
import { Skeleton } from '../../../components/Skeleton';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { isReportExpected } from '../../../services/property';
import type { PropertyOverview } from '../services/pickerItems';
import { createStyles } from '../styles/PropertyFigures.styles';

interface PropertyFiguresProps {
  overview: PropertyOverview;
  hasSparkline: boolean;
}

export function PropertyFigures({
  overview: { property, summary, failure },
  hasSparkline,
}: PropertyFiguresProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, statusColors } = useAppTheme();
  if (property.permissionLevel === 'unverified') {
    return <Badge label="Verify" tone="accent" />;
  }
  if (summary === undefined) {
    return failure || !isReportExpected(property) ? (
      <AppText color="secondary">—</AppText>
    ) : (
      <View style={[styles.figures, styles.skeleton]}>
        <Skeleton width={52} height={14} />
        <Skeleton width={36} height={10} />
      </View>
    );
  }
  const tone = summary.change?.tone ?? 'neutral';
  return (
    <>
      {hasSparkline && (
        <Sparkline
          values={summary.sparklineValues}
          color={tone === 'neutral' ? colors.textSecondary : statusColors[tone]}
          width={44}
          height={22}
          style={styles.sparkline}
        />
      )}
      <View style={styles.figures}>
        <AppText size="item" weight="semibold" isTabular>
          {summary.valueText}
        </AppText>
        {summary.change && (
          <ChangeBadge variant="text" change={summary.change} />
        )}
      </View>
    </>
  );
}
