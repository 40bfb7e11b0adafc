import { type ReactElement, useState } from 'react';
import { CsvButton } from '../../components/CsvButton';
import { IconButton } from '../../components/IconButton';
import { PropertyHeader } from '../../components/PropertyHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { KeywordSheet } from './components/KeywordSheet';
import { LockedView } from './components/LockedView';
import { RowListView } from './components/RowListView';
import { SearchBar } from './components/SearchBar';
import { SegmentControls } from './components/SegmentControls';
import { WatchlistView } from './components/WatchlistView';
import {
  type QueriesSegment,
  useQueriesViewModel,
} from './viewmodel/useQueriesViewModel';

const SEGMENTS: { value: QueriesSegment; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'movers', label: 'Movers' },
  { value: 'quickWins', label: 'Quick Wins' },
  { value: 'watchlist', label: 'Watchlist' },
];

export function QueriesScreen(): ReactElement {
  const viewModel = useQueriesViewModel();
  const { segment, lockedSegment, subject, list, watchlist } = viewModel;
  const [isKeywordSheetVisible, setIsKeywordSheetVisible] = useState(false);
  const isWatchlist = segment === 'watchlist';

  const actions = (
    <>
      {isWatchlist && (
        <IconButton
          icon="plus"
          label="Add keywords"
          color="onPrimary"
          onPress={() => setIsKeywordSheetVisible(true)}
        />
      )}
      <CsvButton
        source={isWatchlist ? watchlist.csvSource : list.csvSource}
        color="onPrimary"
      />
    </>
  );

  function renderContent(): ReactElement {
    if (lockedSegment) {
      return <LockedView feature={lockedSegment} />;
    }
    if (isWatchlist) {
      return (
        <WatchlistView
          viewModel={watchlist}
          onAddKeywords={() => setIsKeywordSheetVisible(true)}
          onClearFilter={() => list.searchState.changeText('')}
        />
      );
    }
    return (
      <RowListView viewModel={list}>
        <SegmentControls viewModel={viewModel} />
      </RowListView>
    );
  }

  return (
    <>
      <ScreenLayout
        header={<PropertyHeader actions={!lockedSegment && actions} />}
        toolbar={
          <>
            <SegmentedControl
              label="List"
              options={SEGMENTS}
              value={viewModel.chosenSegment}
              onChange={viewModel.chooseSegment}
            />
            {!lockedSegment && (
              <SearchBar viewModel={list} dimension={subject?.dimension} />
            )}
          </>
        }
        isScrollable={lockedSegment !== undefined}
      >
        {renderContent()}
      </ScreenLayout>
      <KeywordSheet
        isVisible={isKeywordSheetVisible}
        onClose={() => setIsKeywordSheetVisible(false)}
      />
    </>
  );
}
