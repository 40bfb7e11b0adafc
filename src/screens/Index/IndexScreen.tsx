import type { ReactElement } from 'react';
import { CsvButton } from '../../components/CsvButton';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { PropertyHeader } from '../../components/PropertyHeader';
import { ResourceView } from '../../components/ResourceView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { useActiveProperty } from '../../hooks/useActiveProperty';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getPropertyKind } from '../../services/property';
import { DeleteSitemapDialog } from './components/DeleteSitemapDialog';
import { InspectForm } from './components/InspectForm';
import { RecentInspections } from './components/RecentInspections';
import { SitemapListSkeleton } from './components/SitemapListSkeleton';
import { SitemapSection } from './components/SitemapSection';
import { SubmitSitemapSheet } from './components/SubmitSitemapSheet';
import { useIndexViewModel } from './viewmodel/useIndexViewModel';

function ProfileIndex(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout header={<PropertyHeader />}>
      <StatusMessage
        icon="account-box-outline"
        title="This is a creator profile"
        message="URL inspection and sitemaps are for websites."
        action={{
          label: 'Switch property',
          onPress: () => navigation.navigate('PropertyPicker'),
        }}
      />
    </ScreenLayout>
  );
}

function WebsiteIndex(): ReactElement {
  const {
    list,
    sitemaps,
    inspections,
    submission,
    deletion,
    csvSource,
    refreshScreen,
  } = useIndexViewModel();
  const csvButton = <CsvButton source={csvSource} color="onPrimary" />;
  return (
    <ScreenLayout
      header={<PropertyHeader actions={csvButton} />}
      onRefresh={refreshScreen}
    >
      <FreshnessBanner resource={list} />
      <InspectForm sitemaps={list.data?.sitemaps ?? []} />
      <ResourceView resource={list} skeleton={<SitemapListSkeleton />}>
        {() => (
          <SitemapSection
            sitemaps={sitemaps}
            onSubmit={submission.openSheet}
            onDelete={deletion.openDialog}
          />
        )}
      </ResourceView>
      <RecentInspections inspections={inspections} />
      <SubmitSitemapSheet submission={submission} />
      <DeleteSitemapDialog deletion={deletion} />
    </ScreenLayout>
  );
}

export function IndexScreen(): ReactElement {
  const { siteUrl } = useActiveProperty();
  return getPropertyKind(siteUrl) === 'profile' ? (
    <ProfileIndex />
  ) : (
    <WebsiteIndex />
  );
}
