import type { ReactElement } from 'react';
import { CsvButton } from '../../components/CsvButton';
import { DetailHeader } from '../../components/DetailHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { CompareChip } from './components/CompareChip';
import { FilterChips } from './components/FilterChips';
import { LockedScreen } from './components/LockedScreen';
import { RowListView } from './components/RowListView';
import { SearchBar } from './components/SearchBar';
import { DIMENSION_LABELS } from './services/dimensions';
import { useBreakdownViewModel } from './viewmodel/useBreakdownViewModel';

export function BreakdownScreen(): ReactElement {
  const viewModel = useBreakdownViewModel();
  const { dimension, dimensions, filters, list } = viewModel;
  if (viewModel.isLocked) {
    return <LockedScreen title={SCREEN_TITLES.Breakdown} feature="breakdown" />;
  }
  const toolbar = (
    <>
      {dimensions.length > 1 && (
        <SegmentedControl
          label="Break down by"
          options={dimensions.map(value => ({
            value,
            label: DIMENSION_LABELS[value].singular,
          }))}
          value={dimension}
          onChange={viewModel.chooseDimension}
        />
      )}
      <SearchBar viewModel={list} dimension={dimension} />
    </>
  );
  const actions = <CsvButton source={list.csvSource} />;
  return (
    <ScreenLayout
      header={
        <DetailHeader title={SCREEN_TITLES.Breakdown} actions={actions} />
      }
      toolbar={toolbar}
      isScrollable={false}
    >
      <RowListView viewModel={list} hasShareBars>
        <FilterChips filters={filters} fixedReport={list.fixedReport}>
          <CompareChip periods={list.request} />
        </FilterChips>
      </RowListView>
    </ScreenLayout>
  );
}
