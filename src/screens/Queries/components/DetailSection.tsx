import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { FailureBanner } from '../../../components/FailureBanner';
import { FreshnessBanner } from '../../../components/FreshnessBanner';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { FixedReport } from '../../../navigation/types';
import type { ListRequest } from '../../../services/rowList';
import type { Resource } from '../../../types';
import { DIMENSION_LABELS, getPluralNoun } from '../services/dimensions';
import { countCompetingPages, isNearPageOne } from '../services/pageInsights';
import { useRowList } from '../viewmodel/useRowList';
import { ReportRow } from './ReportRow';

const ROW_COUNT = 5;

interface DetailSectionProps {
  request: ListRequest;
  fixedReport: FixedReport | undefined;
  /** The section does not repeat what the screen already says about this. */
  trend: Resource<unknown>;
  /** Keeps only the queries that rank just off page one. */
  isQuickWin?: boolean;
}

/** The top rows of one dimension, under a detail's filters. */
export function DetailSection({
  request,
  fixedReport,
  trend,
  isQuickWin = false,
}: DetailSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { resource, request: shownRequest = request } = useRowList(request);
  const { dimension, filters, sort } = request;
  const noun = getPluralNoun(dimension);
  const allRows = resource.data?.rows;
  const rows = isQuickWin ? allRows?.filter(isNearPageOne) : allRows;
  const isPagesOfQuery =
    dimension === 'page' &&
    filters.some(filter => filter.dimension === 'query');
  const competingCount =
    isPagesOfQuery && allRows ? countCompetingPages(allRows) : 0;
  const title = isPagesOfQuery
    ? 'Pages ranking for it'
    : DIMENSION_LABELS[dimension].plural;
  const isAgeShown = trend.failure === undefined || trend.data === undefined;
  const isPeriodTooOld = trend.data === null;
  const isFailureShown =
    resource.failure && !rows && trend.failure && !trend.data;

  if (isPeriodTooOld || isFailureShown) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={isQuickWin ? 'Nearly ranks for' : title}
        period={resource.earlierPeriods?.range}
        action={
          <AppButton
            label="See all"
            accessibilityLabel={`See all ${noun}`}
            variant="text"
            isCompact
            onPress={() =>
              navigation.push('Breakdown', {
                dimension,
                filters,
                sort,
                fixedReport,
              })
            }
          />
        }
      />
      {isAgeShown && <FreshnessBanner resource={resource} />}
      {competingCount > 1 && (
        <NoticeBanner
          icon="call-split"
          message={`${competingCount} pages compete for this query`}
          detail="Merging them, or giving each its own topic, often ranks better."
        />
      )}
      {resource.isLoading && <ListSkeleton rowCount={3} />}
      {rows ? (
        <SectionCard hasDividers>
          {rows.slice(0, ROW_COUNT).map(row => (
            <ReportRow
              key={row[dimension]}
              row={row}
              request={shownRequest}
              fixedReport={fixedReport}
              isNearPageOne={isQuickWin}
            />
          ))}
          {rows.length === 0 && (
            <ListRow
              title={
                isQuickWin
                  ? 'None of its top queries is on page two'
                  : `No ${noun} in this period`
              }
              titleColor="secondary"
            />
          )}
        </SectionCard>
      ) : (
        <FailureBanner
          resource={resource}
          message={`Couldn’t load the ${noun}`}
        />
      )}
    </>
  );
}
