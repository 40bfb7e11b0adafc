import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useSearchType,
  useShownOptions,
} from '../../../hooks/useReportOptions';
import { SEARCH_TYPE_LABELS } from '../../../services/searchTypes';

interface NoTrafficMessageProps {
  onRefresh: () => Promise<void>;
}

export function NoTrafficMessage({
  onRefresh,
}: NoTrafficMessageProps): ReactElement {
  const { searchType } = useShownOptions();
  const [, chooseSearchType] = useSearchType();
  const refresh = useAsyncAction(onRefresh);
  if (searchType === 'web') {
    return (
      <StatusMessage
        icon="chart-line"
        title="No search data yet"
        message="Google has no clicks or impressions for this property. A new one usually gets its first figures within a few days."
        action={{
          label: 'Check again',
          isLoading: refresh.isPending,
          onPress: refresh.runAction,
        }}
      />
    );
  }
  const label = SEARCH_TYPE_LABELS[searchType];
  return (
    <StatusMessage
      icon="chart-line"
      title={`No ${label} data`}
      message={`Google hasn’t shown this property in its ${label} results in the last 16 months.`}
      action={{
        label: 'Show Web results',
        onPress: () => chooseSearchType('web'),
      }}
    />
  );
}
