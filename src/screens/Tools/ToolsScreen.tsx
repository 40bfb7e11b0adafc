import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../components/CardRow';
import { LongList } from '../../components/LongList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import type { StoredSpeedRun } from '../../types';
import { HistoryRow } from './components/HistoryRow';
import { NoRunsMessage } from './components/NoRunsMessage';
import { RunCard } from './components/RunCard';
import { SpeedForm } from './components/SpeedForm';
import { createStyles } from './styles/ToolsScreen.styles';
import { useSpeedFormViewModel } from './viewmodel/useSpeedFormViewModel';
import { useSpeedRuns } from './viewmodel/useSpeedRuns';

interface ToolsOverviewProps {
  latestRun: StoredSpeedRun | undefined;
  onUrlReceived: () => void;
}

function ToolsOverview({
  latestRun,
  onUrlReceived,
}: ToolsOverviewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const form = useSpeedFormViewModel(onUrlReceived);
  return (
    <View style={styles.overview}>
      <SpeedForm form={form} />
      {latestRun ? (
        <>
          <RunCard run={latestRun} isSummary />
          <SectionTitle title="History" />
        </>
      ) : (
        <NoRunsMessage form={form} />
      )}
    </View>
  );
}

export function ToolsScreen(): ReactElement {
  const runs = useSpeedRuns();
  const listRef = useRef<FlashListRef<StoredSpeedRun>>(null);
  return (
    <ScreenLayout
      header={<TabHeader title={SCREEN_TITLES.Tools} />}
      isScrollable={false}
    >
      <LongList
        {...useScrollProps()}
        ref={listRef}
        data={runs}
        keyExtractor={run => run.id}
        ListHeaderComponent={
          <ToolsOverview
            latestRun={runs[0]}
            onUrlReceived={() => listRef.current?.scrollToTop()}
          />
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === runs.length - 1}>
            <HistoryRow run={item} />
          </CardRow>
        )}
      />
    </ScreenLayout>
  );
}
