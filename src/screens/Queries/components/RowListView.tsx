import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { CardRow } from '../../../components/CardRow';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { LongList } from '../../../components/LongList';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useDependencies } from '../../../hooks/useDependencies';
import { useScrollProps } from '../../../hooks/useScrollProps';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useToday } from '../../../hooks/useToday';
import type { PerformanceRow } from '../../../types';
import { describePartialList } from '../services/listNotes';
import { createShareScale } from '../services/rowShares';
import { createStyles } from '../styles/RowListView.styles';
import type { RowListViewModel } from '../viewmodel/useRowListViewModel';
import { ListFooter } from './ListFooter';
import { ListHeading } from './ListHeading';
import { ListPlaceholder } from './ListPlaceholder';
import { ReportRow } from './ReportRow';
import { SortSheet } from './SortSheet';

/** In screen heights before the last loaded row. */
const LOAD_MORE_THRESHOLD = 4;

interface RowListViewProps {
  viewModel: RowListViewModel;
  hasShareBars?: boolean;
  /** Controls above the rows. They scroll with the list. */
  children: ReactNode;
}

/** The list of every segment and breakdown. */
export function RowListView({
  viewModel,
  hasShareBars = false,
  children,
}: RowListViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps(viewModel.refreshList);
  const listRef = useRef<FlashListRef<PerformanceRow>>(null);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const { locale } = useDependencies();
  const today = useToday();
  const { resource, request, direction, fixedReport } = viewModel;
  const list = resource.data;
  const rowCount = list?.rows.length ?? 0;
  const shareScale = useMemo(
    () =>
      hasShareBars && list && request
        ? createShareScale(list, request)
        : undefined,
    [hasShareBars, list, request],
  );
  const partialNote =
    list && request && describePartialList(list, request, locale, today);
  const isAgeShown =
    !viewModel.hasNextPageFailed || resource.failure?.code === 'offline';
  const canLoadMore =
    list?.hasMore && !viewModel.isFetching && resource.failure === undefined;

  const contentKey = JSON.stringify([request, direction]);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [contentKey]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<PerformanceRow>) => (
      <CardRow isFirst={false} isLast={index === rowCount - 1}>
        {request && (
          <ReportRow
            row={item}
            request={request}
            fixedReport={fixedReport}
            shareScale={shareScale}
          />
        )}
      </CardRow>
    ),
    [fixedReport, request, rowCount, shareScale],
  );

  const header = (
    <View style={[styles.header, rowCount === 0 && styles.headerWithoutRows]}>
      {children}
      {isAgeShown && <FreshnessBanner resource={resource} />}
      {partialNote ? (
        <NoticeBanner
          tone="neutral"
          message="This list is partial"
          detail={partialNote}
        />
      ) : null}
      {list && request && rowCount > 0 && (
        <ListHeading
          list={list}
          request={request}
          onSortPress={() => setIsSortSheetVisible(true)}
        />
      )}
    </View>
  );

  return (
    <>
      <LongList
        {...scrollProps}
        ref={listRef}
        data={list?.rows}
        renderItem={renderItem}
        onEndReached={canLoadMore ? viewModel.loadMoreRows : undefined}
        onEndReachedThreshold={LOAD_MORE_THRESHOLD}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListPlaceholder viewModel={viewModel} />}
        ListFooterComponent={<ListFooter viewModel={viewModel} />}
      />
      {/* The heading unmounts while the list reloads, so it cannot own the sheet. */}
      {request?.sort && (
        <SortSheet
          isVisible={isSortSheetVisible}
          sort={request.sort}
          searchType={request.searchType}
          onChange={viewModel.chooseSort}
          onClose={() => setIsSortSheetVisible(false)}
        />
      )}
    </>
  );
}
