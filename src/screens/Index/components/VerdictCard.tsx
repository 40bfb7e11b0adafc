import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { Inspection } from '../../../types';
import { formatInspectedUrl } from '../services/urlFormat';
import { createStyles } from '../styles/VerdictCard.styles';
import { VERDICTS } from './verdicts';

interface VerdictCardProps {
  inspection: Inspection;
  /** A newer result is on its way. */
  isInspecting: boolean;
}

export function VerdictCard({
  inspection: { url, verdict, checkedAt },
  isInspecting,
}: VerdictCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { statusColors, tones } = useAppTheme();
  const { formatAge } = useTimeFormatter();
  const { title, tone, icon } = VERDICTS[verdict];
  return (
    <SectionCard tint={tone} style={styles.card}>
      <View style={styles.header}>
        <AppIcon
          name={icon}
          size={36}
          style={[styles.icon, { color: statusColors[tone] }]}
        />
        {isInspecting && (
          <ActivityIndicator aria-hidden color={tones.neutral.text} />
        )}
        <AppText
          aria-live="polite"
          size="caption"
          color="neutral"
          style={styles.age}
        >
          {isInspecting
            ? 'Checking again…'
            : `Checked ${formatAge(Date.parse(checkedAt))}`}
        </AppText>
      </View>
      <AppText role="heading" size="heading" weight="bold">
        {title}
      </AppText>
      <AppText size="label" color="neutral" selectable>
        {formatInspectedUrl(url)}
      </AppText>
    </SectionCard>
  );
}
