import type { ReactElement } from 'react';
import { CsvButton } from '../../components/CsvButton';
import { DetailHeader } from '../../components/DetailHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDependencies } from '../../hooks/useDependencies';
import type { PageIndexState } from '../../types';
import { PageList } from './components/PageList';
import { ReasonFilter } from './components/ReasonFilter';
import { formatCount } from './services/countFormat';
import { useSitemapPagesViewModel } from './viewmodel/useSitemapPagesViewModel';

const STATE_OPTIONS: { value: PageIndexState; label: string }[] = [
  { value: 'indexed', label: 'Indexed' },
  { value: 'not_indexed', label: 'Not indexed' },
  { value: 'unchecked', label: 'Unchecked' },
];

export function SitemapPagesScreen(): ReactElement {
  const { locale } = useDependencies();
  const viewModel = useSitemapPagesViewModel();
  const { state, reasons, coverageState, search, pageCount } = viewModel;
  const toolbar = (
    <>
      <SegmentedControl
        label="Pages"
        options={STATE_OPTIONS}
        value={state}
        onChange={viewModel.chooseState}
      />
      <SearchField
        label="Search pages"
        placeholder={`Search ${
          pageCount ? formatCount(pageCount, 'page', locale) : 'pages'
        }`}
        value={viewModel.searchText}
        onChangeText={viewModel.changeSearchText}
      />
      {reasons.length > 0 && (
        <ReasonFilter
          reasons={reasons}
          value={coverageState}
          onChange={viewModel.chooseReason}
        />
      )}
    </>
  );
  return (
    <ScreenLayout
      header={
        <DetailHeader
          title={viewModel.title}
          actions={<CsvButton source={viewModel.csvSource} />}
        />
      }
      toolbar={toolbar}
      isScrollable={false}
    >
      {/* The key returns the list to its top when the filter changes. */}
      <PageList
        key={[state, coverageState, search].join()}
        viewModel={viewModel}
      />
    </ScreenLayout>
  );
}
