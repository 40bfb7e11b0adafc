import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { describeFailure } from '../../../services/failure';
import type { PerformanceReport, Resource } from '../../../types';
import { useDrillDownViewModel } from '../viewmodel/useDrillDownViewModel';
import { MetricsRow } from './MetricsRow';

interface TopQueriesProps {
  resource: Resource<PerformanceReport>;
  /** False while the screen's own banner already says that data is cached. */
  isAgeShown: boolean;
}

export function TopQueries({
  resource,
  isAgeShown,
}: TopQueriesProps): ReactElement {
  const { openQuery, openAllQueries } = useDrillDownViewModel();
  const recoveryAction = useRecoveryAction(resource);
  const { data, failure, isLoading } = resource;
  return (
    <>
      <SectionTitle
        title="Top queries"
        period={resource.earlierPeriods?.range}
        action={
          <AppButton
            label="See all"
            accessibilityLabel="See all queries"
            variant="text"
            isCompact
            onPress={openAllQueries}
          />
        }
      />
      {isAgeShown && <FreshnessBanner resource={resource} />}
      {isLoading && <ListSkeleton rowCount={5} />}
      {failure && !data && (
        <NoticeBanner
          tone="neutral"
          message="Couldn’t load the queries"
          detail={describeFailure(failure)}
          action={recoveryAction}
        />
      )}
      {data && (
        <SectionCard hasDividers>
          {data.rows.map(({ query = '', ...metrics }) => (
            <MetricsRow
              key={query}
              title={query}
              metrics={metrics}
              onPress={() => openQuery(query)}
            />
          ))}
          {data.rows.length === 0 && (
            <ListRow
              title="No queries in this period"
              subtitle="Google hides rare queries and keeps the others for 16 months. Try a longer or later period."
            />
          )}
        </SectionCard>
      )}
    </>
  );
}
