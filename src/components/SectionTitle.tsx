import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePeriodFormatter } from '../hooks/usePeriodFormatter';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { ReportPeriod } from '../types';
import { AppText } from './AppText';
import { createStyles } from './styles/SectionTitle.styles';

interface SectionTitleProps {
  title: string;
  /** Follows the title. For a section whose dates differ from the screen's. */
  period?: ReportPeriod;
  /** An IconButton or a compact text AppButton. */
  action?: ReactNode;
}

function PeriodSuffix({ period }: { period: ReportPeriod }): string {
  const formatPeriod = usePeriodFormatter();
  return `, ${formatPeriod(period)}`;
}

export function SectionTitle({
  title,
  period,
  action,
}: SectionTitleProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        size="caption"
        weight="semibold"
        color="secondary"
        style={styles.title}
      >
        {title}
        {period && <PeriodSuffix period={period} />}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}
