import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { SectionCard } from '../../../components/SectionCard';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { StoredSpeedRun } from '../../../types';
import { describeRunFailure } from '../services/speedFailures';
import { createStyles } from '../styles/RunCard.styles';
import { useRerunAction } from '../viewmodel/useRunStarter';
import { RunHeading } from './RunHeading';

interface FailureCardProps {
  run: StoredSpeedRun;
  hasRerunButton: boolean;
}

export function FailureCard({
  run,
  hasRerunButton,
}: FailureCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const rerunAction = useRerunAction(run);
  const { title, advice } = describeRunFailure(run.failureReason);
  return (
    <SectionCard hasDividers>
      <RunHeading
        run={run}
        title={title}
        leading={
          <IconTile icon="alert-circle-outline" tone="negative" size={48} />
        }
      />
      <View style={styles.body}>
        <AppText size="label" color="secondary">
          {advice}
        </AppText>
        {hasRerunButton && (
          <AppButton variant="tonal" isCompact {...rerunAction} />
        )}
      </View>
    </SectionCard>
  );
}
