import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { PeriodButton } from '../../components/periodPicker/PeriodButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { UpgradeRow } from '../../components/UpgradeRow';
import { useTextWidth } from '../../hooks/useTextWidth';
import { DetailSection } from './components/DetailSection';
import { FilterChips } from './components/FilterChips';
import { LockedScreen } from './components/LockedScreen';
import { PageActions } from './components/PageActions';
import { TrendCards } from './components/TrendCards';
import { UnsupportedMessage } from './components/UnsupportedMessage';
import { WatchStar } from './components/WatchStar';
import { useDetailViewModel } from './viewmodel/useDetailViewModel';

const HEADER_BUTTONS_WIDTH = 100;
const AVERAGE_TITLE_CHARACTER_WIDTH = 9.5;

/** The detail of a query, a page, a country or a device. */
export function DimensionDetailScreen(): ReactElement {
  const viewModel = useDetailViewModel();
  const { title, subject, report, trend, quickWinRequest } = viewModel;
  const { textWidth } = useTextWidth();
  const isTitleTruncated =
    title.length * AVERAGE_TITLE_CHARACTER_WIDTH >
    textWidth - HEADER_BUTTONS_WIDTH;
  const isQuery = subject.dimension === 'query';
  const header = (
    <DetailHeader
      title={title}
      actions={isQuery && <WatchStar query={subject.expression} />}
    />
  );
  const sectionProps = {
    fixedReport: report.fixedReport,
    trend,
  };

  if (viewModel.isLocked) {
    return <LockedScreen title={title} feature="breakdown" />;
  }
  if (!viewModel.isSupported) {
    return (
      <ScreenLayout header={header}>
        <UnsupportedMessage />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} onRefresh={viewModel.refreshDetail}>
      {isQuery && isTitleTruncated && (
        <AppText selectable size="label" color="secondary">
          {title}
        </AppText>
      )}
      {subject.dimension === 'page' && <PageActions url={subject.expression} />}
      <FilterChips
        filters={viewModel.filters}
        subject={subject}
        fixedReport={report.fixedReport}
      >
        <PeriodButton history={report.history.data} />
      </FilterChips>
      <FreshnessBanner resource={trend} />
      {quickWinRequest && (
        <DetailSection request={quickWinRequest} isQuickWin {...sectionProps} />
      )}
      <TrendCards resource={trend} metrics={viewModel.metrics} />
      {viewModel.sectionRequests.map(request => (
        <DetailSection
          key={request.dimension}
          request={request}
          {...sectionProps}
        />
      ))}
      {!viewModel.isPro && (
        <UpgradeRow
          title="Where it ranks"
          message="Its pages, countries and devices, with Pro"
        />
      )}
    </ScreenLayout>
  );
}
