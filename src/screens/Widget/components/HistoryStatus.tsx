import type { ReactElement } from 'react';
import { FailureBanner } from '../../../components/FailureBanner';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useHistory } from '../../../hooks/useHistory';
import type { Property, SearchType } from '../../../types';

interface HistoryStatusProps {
  property: Property;
  searchType: SearchType;
}

/** Updates the property's history, and says so while it is missing or stale. */
export function HistoryStatus({
  property,
  searchType,
}: HistoryStatusProps): ReactElement {
  const history = useHistory(property, searchType);
  const { accountId } = property;
  return (
    <>
      {history.isLoading && (
        <NoticeBanner
          tone="accent"
          icon="sync"
          message="Loading the figures…"
        />
      )}
      {!history.data && (
        <FailureBanner
          resource={history}
          message="Couldn’t load the figures"
          accountId={accountId}
        />
      )}
      <FreshnessBanner resource={history} accountId={accountId} />
    </>
  );
}
