import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { describeFailure } from '../../../services/failure';
import type { StoredSpeedRun } from '../../../types';
import { describeProgress } from '../services/runProgress';
import { createStyles } from '../styles/RunCard.styles';
import { useElapsedSeconds, useRunPolling } from '../viewmodel/useRunProgress';
import { Gauge } from './Gauge';
import { RunHeading } from './RunHeading';

interface ProgressCardProps {
  run: StoredSpeedRun;
}

export function ProgressCard({ run }: ProgressCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, tones } = useAppTheme();
  const polling = useRunPolling(run);
  const recoveryAction = useRecoveryAction(polling, run.accountId);
  const { fraction, timeText, hint } = describeProgress(
    useElapsedSeconds(run.startedAt),
  );
  const { failure } = polling;
  const gauge = (
    <Gauge
      role="progressbar"
      aria-label="Speed test"
      fraction={fraction}
      color={failure ? colors.textDisabled : tones.accent.text}
    >
      <AppText
        size="title"
        weight="semibold"
        isTabular
        allowFontScaling={false}
      >
        {timeText}
      </AppText>
    </Gauge>
  );
  return (
    <SectionCard hasDividers>
      <RunHeading
        run={run}
        title={failure ? 'Waiting for the result' : 'Testing…'}
        leading={gauge}
      />
      <View style={styles.body}>
        <AppText size="label" color="secondary">
          {failure
            ? 'The test carries on without your phone. Its result appears once the app can fetch it.'
            : hint}
        </AppText>
        {failure && failure.code !== 'offline' && (
          <NoticeBanner
            message={describeFailure(failure)}
            action={recoveryAction}
          />
        )}
      </View>
    </SectionCard>
  );
}
