import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Tile } from '../../../components/Tile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { StoredSpeedRun } from '../../../types';
import { formatRunUrl, STRATEGY_LABELS } from '../services/runText';
import { rateScore } from '../services/speedMetrics';
import { useRunPolling } from '../viewmodel/useRunProgress';

const TILE_SIZE = 36;

interface HistoryRowProps {
  run: StoredSpeedRun;
}

function RunTile({ run: { score, status } }: HistoryRowProps): ReactElement {
  const { tones } = useAppTheme();
  if (status === 'running') {
    return (
      <Tile size={TILE_SIZE} backgroundColor={tones.accent.background}>
        <ActivityIndicator color={tones.accent.text} />
      </Tile>
    );
  }
  if (score === undefined) {
    return (
      <IconTile icon="alert-circle-outline" tone="neutral" size={TILE_SIZE} />
    );
  }
  const { tone } = rateScore(score);
  return (
    <Tile size={TILE_SIZE} backgroundColor={tones[tone].background}>
      <AppText size="label" weight="bold" color={tone} allowFontScaling={false}>
        {score}
      </AppText>
    </Tile>
  );
}

export function HistoryRow({ run }: HistoryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime } = useTimeFormatter();
  useRunPolling(run);
  const title = formatRunUrl(run.url);
  const details = `${STRATEGY_LABELS[run.strategy]} · ${formatDateTime(
    run.startedAt,
  )}`;
  const outcome = {
    done: `Score ${run.score}`,
    failed: 'Failed',
    running: 'Testing',
  }[run.status];
  return (
    <ListRow
      leading={<RunTile run={run} />}
      title={title}
      subtitle={run.status === 'done' ? details : `${details} · ${outcome}`}
      accessibilityLabel={`${title}, ${outcome}, ${details}`}
      onPress={() => navigation.navigate('SpeedReport', { runId: run.id })}
    />
  );
}
