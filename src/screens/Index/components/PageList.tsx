import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../../components/CardRow';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { LongList } from '../../../components/LongList';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ResourceView } from '../../../components/ResourceView';
import { useScrollProps } from '../../../hooks/useScrollProps';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getNextStep } from '../services/coverageReasons';
import { createStyles } from '../styles/PageList.styles';
import type { SitemapPagesViewModel } from '../viewmodel/useSitemapPagesViewModel';
import { NoPagesMessage } from './NoPagesMessage';
import { PageRow } from './PageRow';

interface PageListProps {
  viewModel: SitemapPagesViewModel;
}

export function PageList({ viewModel }: PageListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { pages, state, coverageState, search, fileUrl } = viewModel;
  const rows = pages.data ?? [];
  return (
    <LongList
      {...useScrollProps(pages.refreshData)}
      data={rows}
      keyExtractor={page => page.url}
      onEndReached={viewModel.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          <FreshnessBanner resource={pages} style={styles.banner} />
          {coverageState !== undefined && (
            <NoticeBanner
              tone="accent"
              icon="lightbulb-on-outline"
              message="Next step"
              detail={getNextStep(coverageState)}
              style={styles.banner}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <ResourceView resource={pages}>
          {() => <NoPagesMessage state={state} search={search} />}
        </ResourceView>
      }
      ListFooterComponent={
        viewModel.hasMore ? (
          <View style={styles.footer}>
            {pages.failure ? (
              <FreshnessBanner resource={pages} />
            ) : (
              <ListSkeleton rowCount={2} />
            )}
          </View>
        ) : null
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <PageRow
            page={item}
            baseUrl={fileUrl}
            isReasonShown={
              state === 'not_indexed' && coverageState === undefined
            }
          />
        </CardRow>
      )}
    />
  );
}
