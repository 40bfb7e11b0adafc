import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { FailureBanner } from '../../../components/FailureBanner';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { LongList } from '../../../components/LongList';
import { SearchTypeButton } from '../../../components/SearchTypeButton';
import { StatusMessage } from '../../../components/StatusMessage';
import { useScrollProps } from '../../../hooks/useScrollProps';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/RowListView.styles';
import type { WatchlistViewModel } from '../viewmodel/useWatchlistViewModel';
import { ComparisonCaption } from './ComparisonCaption';
import { NoMatchMessage } from './NoMatchMessage';
import { UnsupportedMessage } from './UnsupportedMessage';
import { WatchCard } from './WatchCard';

interface WatchlistViewProps {
  viewModel: WatchlistViewModel;
  onAddKeywords: () => void;
  onClearFilter: () => void;
}

export function WatchlistView({
  viewModel,
  onAddKeywords,
  onClearFilter,
}: WatchlistViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps(viewModel.refreshList);
  const { matches, resource } = viewModel;

  function renderPlaceholder(): ReactElement {
    if (!viewModel.isSupported) {
      return <UnsupportedMessage />;
    }
    if (!viewModel.isEmpty) {
      return <NoMatchMessage onClear={onClearFilter} />;
    }
    return (
      <StatusMessage
        icon="star-outline"
        title="Nothing watched yet"
        message="Star any query to follow its position here, or add keywords that you want to rank for."
        action={{ label: 'Type or paste keywords', onPress: onAddKeywords }}
      />
    );
  }

  return (
    <LongList
      {...scrollProps}
      data={matches}
      keyExtractor={({ query }) => query}
      renderItem={({ item }) => (
        <WatchCard
          watchedQuery={item}
          range={viewModel.periods?.range}
          isLoading={viewModel.isLoading}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, styles.headerWithoutRows]}>
          <ChipRow>
            <SearchTypeButton />
            {matches.length > 0 && viewModel.periods && (
              <ComparisonCaption periods={viewModel.periods} />
            )}
          </ChipRow>
          <FreshnessBanner resource={resource} />
          {matches.length > 0 && resource.data === undefined && (
            <FailureBanner
              resource={resource}
              message="Couldn’t load the figures"
            />
          )}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}
