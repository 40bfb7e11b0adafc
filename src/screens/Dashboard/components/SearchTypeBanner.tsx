import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import {
  useSearchType,
  useShownOptions,
} from '../../../hooks/useReportOptions';
import { SEARCH_TYPE_LABELS } from '../../../services/searchTypes';

/** Names any search type but Web, also while there is no report. */
export function SearchTypeBanner(): ReactElement | null {
  const { searchType } = useShownOptions();
  const [chosenType, chooseSearchType] = useSearchType();
  if (searchType === 'web') {
    return null;
  }
  return (
    <NoticeBanner
      tone="accent"
      icon="filter-outline"
      message={`${SEARCH_TYPE_LABELS[searchType]} results`}
      action={{
        label: 'Show Web',
        isLoading: chosenType === 'web',
        onPress: () => chooseSearchType('web'),
      }}
    />
  );
}
