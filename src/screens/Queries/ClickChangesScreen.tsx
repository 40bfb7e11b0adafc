import type { ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { CsvButton } from '../../components/CsvButton';
import { DetailHeader } from '../../components/DetailHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DirectionChips } from './components/DirectionChips';
import { LockedScreen } from './components/LockedScreen';
import { RowListView } from './components/RowListView';
import { SearchBar } from './components/SearchBar';
import { useClickChangesViewModel } from './viewmodel/useClickChangesViewModel';

export function ClickChangesScreen(): ReactElement {
  const viewModel = useClickChangesViewModel();
  const { title, options, subject, list } = viewModel;
  if (viewModel.isLocked) {
    return <LockedScreen title={title} feature="movers" />;
  }
  return (
    <ScreenLayout
      header={
        <DetailHeader
          title={title}
          actions={<CsvButton source={list.csvSource} />}
        />
      }
      toolbar={
        <>
          {options.length > 1 && (
            <SegmentedControl
              label="List"
              options={options}
              value={subject}
              onChange={viewModel.chooseSubject}
            />
          )}
          <SearchBar viewModel={list} dimension={subject.dimension} />
        </>
      }
      isScrollable={false}
    >
      <RowListView viewModel={list}>
        <ChipRow>
          <DirectionChips
            choice={viewModel}
            counts={list.resource.data?.moverCounts}
          />
        </ChipRow>
      </RowListView>
    </ScreenLayout>
  );
}
