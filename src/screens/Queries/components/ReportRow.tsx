import { memo, type ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTextWidth } from '../../../hooks/useTextWidth';
import type { FixedReport } from '../../../navigation/types';
import { METRIC_LABELS, wrapRowDetails } from '../../../services/metricFormat';
import type { ListRequest } from '../../../services/rowList';
import type { PerformanceRow } from '../../../types';
import { formatRowKey } from '../services/dimensions';
import type { ShareScale } from '../services/rowShares';
import {
  type RowSummary,
  summarizeQuickWin,
  summarizeRow,
} from '../services/rowSummary';
import { RowFigures } from './RowFigures';
import { ShareBar } from './ShareBar';
import { WatchStar } from './WatchStar';

interface ReportRowProps {
  row: PerformanceRow;
  request: ListRequest;
  /** Passed on to the row's detail. */
  fixedReport: FixedReport | undefined;
  shareScale?: ShareScale;
  /** Leads with the position, as every row of Quick Wins does. */
  isNearPageOne?: boolean;
}

function createSpokenLabel(title: string, summary: RowSummary): string {
  return [
    title,
    `${METRIC_LABELS[summary.metric]} ${summary.valueText}`,
    summary.change?.spokenText,
    summary.details,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A row of any list. It opens its detail, under the list's filters. */
export const ReportRow = memo(function ReportRowContent({
  row,
  request,
  fixedReport,
  shareScale,
  isNearPageOne = false,
}: ReportRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = useDependencies();
  const { isNarrow } = useTextWidth();
  const { kind, dimension, filters, siteUrl } = request;
  const expression = row[dimension] ?? '';
  const title = formatRowKey(dimension, expression, siteUrl);
  const isLedByPosition = isNearPageOne || kind === 'quickWins';
  const summary = isLedByPosition
    ? summarizeQuickWin(row, request, locale)
    : summarizeRow(row, request, locale);
  return (
    <ListRow
      title={title}
      subtitle={isNarrow ? wrapRowDetails(summary.details) : summary.details}
      footer={shareScale && <ShareBar row={row} scale={shareScale} />}
      trailing={<RowFigures summary={summary} isQuickWin={isLedByPosition} />}
      action={
        kind === 'all' &&
        dimension === 'query' && <WatchStar query={expression} />
      }
      hasChevron={summary.previousText === undefined && dimension !== 'query'}
      accessibilityLabel={createSpokenLabel(title, summary)}
      onPress={() =>
        navigation.push('DimensionDetail', {
          filters: [...filters, { dimension, operator: 'equals', expression }],
          fixedReport,
          isQuickWin: kind === 'quickWins',
        })
      }
    />
  );
});
