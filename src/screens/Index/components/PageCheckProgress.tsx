import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { PageCheck } from '../../../services/pageCheck';
import { describeActionFailure } from '../services/actionFailures';
import { describeCheckProgress } from '../services/checkProgress';
import { createStyles } from '../styles/PageCheckProgress.styles';

interface PageCheckProgressProps {
  check: PageCheck;
  fileName: string | undefined;
  statusText: string;
  onResume: () => void;
  onStop: () => void;
}

export function PageCheckProgress({
  check,
  fileName,
  statusText,
  onResume,
  onStop,
}: PageCheckProgressProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { tones } = useAppTheme();
  const { locale } = useDependencies();
  const isOnline = useIsOnline();
  const { checkedCount, remainingCount, pause } = check;
  const recoveryAction = useRecoveryAction({
    failure: pause?.failure,
    refreshData: async () => onResume(),
  });
  const totalCount = checkedCount + remainingCount;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        {pause || !isOnline ? (
          <AppIcon name="pause-circle-outline" color="accent" />
        ) : (
          <ActivityIndicator aria-hidden color={tones.accent.text} />
        )}
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText size="label" weight="semibold">
            {describeCheckProgress(check, locale)}
            {fileName !== undefined && ` in ${fileName}`}
          </AppText>
          <AppText size="caption" color="secondary">
            {statusText}
          </AppText>
        </View>
        <AppButton variant="tonal" isCompact label="Stop" onPress={onStop} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Pages checked"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={checkedCount}
        style={styles.track}
      >
        <View style={[styles.fill, { flexGrow: checkedCount }]} />
        <View style={{ flexGrow: remainingCount }} />
      </View>
      {pause && (
        <NoticeBanner
          {...describeActionFailure(pause.failure, 'Could not check')}
          action={isOnline ? recoveryAction : undefined}
          style={styles.footerBanner}
        />
      )}
    </View>
  );
}
