import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DetailHeader } from '../../components/DetailHeader';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ResourceView } from '../../components/ResourceView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionCard } from '../../components/SectionCard';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import type { ReportLink } from '../../types';
import { LinkDialog } from './components/LinkDialog';
import { LinkRow } from './components/LinkRow';
import { useReportLinksViewModel } from './viewmodel/useReportLinksViewModel';

export function ReportLinksScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const viewModel = useReportLinksViewModel();
  const { accountEmail, links, linkToRevoke, revocation } = viewModel;

  function renderLinks(activeLinks: ReportLink[]): ReactElement {
    if (activeLinks.length === 0) {
      return (
        <StatusMessage
          icon="link-variant"
          title="No active links"
          message={`Links that you share from ${accountEmail} are listed here until they expire.`}
          action={{ label: 'Share a report', onPress: goBack }}
        />
      );
    }
    return (
      <>
        <AppText size="label" weight="medium" color="secondary">
          {accountEmail}
        </AppText>
        <SectionCard hasDividers>
          {activeLinks.map(link => (
            <LinkRow
              key={link.id}
              link={link}
              onRevoke={() => viewModel.requestRevocation(link)}
            />
          ))}
        </SectionCard>
        <AppText size="caption" color="secondary">
          Anyone with a link can see its report until it expires or you revoke
          it.
        </AppText>
      </>
    );
  }

  return (
    <ScreenLayout
      header={<DetailHeader title={SCREEN_TITLES.ReportLinks} />}
      onRefresh={links.refreshData}
    >
      <FreshnessBanner resource={links} />
      <ResourceView
        resource={links}
        skeleton={<ListSkeleton rowCount={3} hasAvatars />}
      >
        {renderLinks}
      </ResourceView>
      {linkToRevoke && (
        <LinkDialog
          isDestructive
          title="Revoke this link?"
          message={`The report for ${linkToRevoke.propertyName}, ${linkToRevoke.periodLabel}, is deleted from our server, and its link stops working.`}
          confirmLabel="Revoke"
          request={revocation}
          onConfirm={() => revocation.runAction(linkToRevoke)}
          onCancel={viewModel.cancelRevocation}
        />
      )}
    </ScreenLayout>
  );
}
