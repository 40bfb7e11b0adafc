import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { FailureBanner } from '../../../components/FailureBanner';
import { UpgradeRow } from '../../../components/UpgradeRow';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useToday } from '../../../hooks/useToday';
import { describeHiddenClicks, isLimitedByPlan } from '../services/listNotes';
import { createStyles } from '../styles/RowListView.styles';
import type { RowListViewModel } from '../viewmodel/useRowListViewModel';

interface ListFooterProps {
  viewModel: RowListViewModel;
}

export function ListFooter({
  viewModel,
}: ListFooterProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const today = useToday();
  const { resource, request, history } = viewModel;
  const list = resource.data;
  if (list === undefined || request === undefined) {
    return null;
  }
  const note =
    history && describeHiddenClicks(list, request, history, { locale, today });
  return (
    <View style={styles.footer}>
      {list.hasMore && (
        <FailureBanner
          resource={{ ...resource, refreshData: viewModel.loadMoreRows }}
          message="Couldn’t load more rows"
        />
      )}
      {list.hasMore && resource.failure === undefined && (
        <AppButton
          variant="text"
          label={viewModel.isFetching ? 'Loading more' : 'Show more'}
          isLoading={viewModel.isFetching}
          onPress={viewModel.loadMoreRows}
        />
      )}
      {isLimitedByPlan(list, request) && (
        <UpgradeRow
          title={`That’s your top ${request.topRowCount}`}
          message={`${request.search ? 'Search' : 'See'} every query with Pro`}
        />
      )}
      {note ? (
        <AppText size="caption" color="secondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
