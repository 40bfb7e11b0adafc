import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/DetailHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ChildSitemaps } from './components/ChildSitemaps';
import { CoverageCard } from './components/CoverageCard';
import { DeleteSitemapDialog } from './components/DeleteSitemapDialog';
import { ReasonList } from './components/ReasonList';
import { SitemapDetails } from './components/SitemapDetails';
import { SitemapMenu } from './components/SitemapMenu';
import { SitemapNotices } from './components/SitemapNotices';
import { SubmitSitemapSheet } from './components/SubmitSitemapSheet';
import { useSitemapViewModel } from './viewmodel/useSitemapViewModel';

export function SitemapScreen(): ReactElement {
  const viewModel = useSitemapViewModel();
  const {
    title,
    fileUrl,
    sitemap,
    coverage,
    submission,
    deletion,
    refreshScreen,
    openPages,
  } = viewModel;
  const menu = (
    <SitemapMenu
      title={title}
      fileUrl={fileUrl}
      isSubmitted={sitemap !== undefined}
      onRecount={refreshScreen}
      onResubmit={() => submission.openSheet(fileUrl)}
      onDelete={() => deletion.openDialog(fileUrl)}
    />
  );
  return (
    <ScreenLayout
      header={<DetailHeader title={title} actions={menu} />}
      onRefresh={refreshScreen}
    >
      <SitemapNotices
        sitemap={sitemap}
        coverage={coverage}
        onRecount={refreshScreen}
      />
      <CoverageCard
        sitemapRef={viewModel.sitemapRef}
        sitemap={sitemap}
        coverage={coverage}
        onStatePress={openPages}
      />
      <ReasonList
        reasons={coverage.data?.reasons ?? []}
        onPress={coverageState => openPages('not_indexed', coverageState)}
      />
      <ChildSitemaps
        files={coverage.data?.children ?? []}
        onPress={viewModel.openChild}
      />
      <SitemapDetails sitemap={sitemap} countedAt={coverage.data?.countedAt} />
      <SubmitSitemapSheet submission={submission} />
      <DeleteSitemapDialog deletion={deletion} />
    </ScreenLayout>
  );
}
