import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { SpeedFieldData, SpeedVital } from '../../../types';
import { VITAL_THRESHOLDS } from '../services/speedMetrics';
import { createStyles } from '../styles/VitalsCard.styles';
import { MetricRow } from './MetricRow';

const SCOPE_ROWS = {
  page: {
    icon: 'file-document-outline',
    title: 'This page',
    subtitle:
      'Chrome visits in the last 28 days. Three in four were this fast or faster.',
  },
  site: {
    icon: 'web',
    title: 'The whole site',
    subtitle:
      'This page has too few Chrome visits, so these are the site’s last 28 days.',
  },
  none: {
    icon: 'account-off-outline',
    iconTone: 'neutral',
    title: 'No real-user data',
    subtitle: 'Google reports it only for sites with enough Chrome visits.',
  },
} as const;

interface VitalsCardProps {
  fieldData: SpeedFieldData | undefined;
}

export function VitalsCard({ fieldData }: VitalsCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scope = fieldData?.isSiteWide ? 'site' : 'page';

  function renderVital({
    metric,
    value,
    goodShare,
    poorShare,
  }: SpeedVital): ReactElement {
    const averageShare = Math.max(0, 1 - goodShare - poorShare);
    return (
      <MetricRow
        key={metric}
        metric={metric}
        value={value}
        thresholds={VITAL_THRESHOLDS[metric]}
        isDetailed
        note={`met by ${Math.round(goodShare * 100)}% of visits`}
      >
        <View style={styles.bar}>
          <View style={[styles.good, { flexGrow: goodShare }]} />
          <View style={[styles.average, { flexGrow: averageShare }]} />
          <View style={[styles.poor, { flexGrow: poorShare }]} />
        </View>
      </MetricRow>
    );
  }

  return (
    <SectionCard hasDividers>
      <ListRow {...SCOPE_ROWS[fieldData ? scope : 'none']} />
      {fieldData?.vitals.map(renderVital)}
    </SectionCard>
  );
}
