import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { StoredSpeedRun } from '../../../types';
import { formatRunUrl, STRATEGY_LABELS } from '../services/runText';
import { createStyles } from '../styles/RunCard.styles';

interface RunHeadingProps {
  run: StoredSpeedRun;
  title: string;
  leading: ReactNode;
  /** Shown below the run's strategy and age. */
  children?: ReactNode;
}

export function RunHeading({
  run,
  title,
  leading,
  children,
}: RunHeadingProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatAge } = useTimeFormatter();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.headingTexts}>
        <AppText
          role="heading"
          aria-live="polite"
          size="title"
          weight="semibold"
        >
          {title}
        </AppText>
        <AppText size="label" numberOfLines={3} selectable style={styles.url}>
          {formatRunUrl(run.url)}
        </AppText>
        <AppText size="caption" color="secondary">
          {`${STRATEGY_LABELS[run.strategy]} · ${formatAge(run.startedAt)}`}
        </AppText>
        {children && <View style={styles.headingFooter}>{children}</View>}
      </View>
    </View>
  );
}
