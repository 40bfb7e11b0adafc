import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/DetailHeader';
import { PropertySelect } from '../../components/PropertySelect';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { isReportExpected } from '../../services/property';
import { AlertOptions } from './components/AlertOptions';
import { LockedAlerts } from './components/LockedAlerts';
import { PermissionNotice } from './components/PermissionNotice';
import { PropertyNotice } from './components/PropertyNotice';
import { RecentAlerts } from './components/RecentAlerts';
import { RuleCard } from './components/RuleCard';
import { SyncNotice } from './components/SyncNotice';
import { useAlertsViewModel } from './viewmodel/useAlertsViewModel';
import { useNotificationPermission } from './viewmodel/useNotificationPermission';

export function AlertsScreen(): ReactElement {
  const viewModel = useAlertsViewModel();
  const notifications = useNotificationPermission();
  const { property, status } = viewModel;
  const header = <DetailHeader title={SCREEN_TITLES.Alerts} />;
  if (!viewModel.isPro) {
    return (
      <ScreenLayout header={header}>
        <LockedAlerts />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} onRefresh={viewModel.checkAlerts}>
      <PropertySelect
        value={property}
        subtitle={viewModel.statusText}
        onChange={viewModel.chooseProperty}
      />
      {isReportExpected(property) ? (
        <>
          {viewModel.hasRules && <PermissionNotice {...notifications} />}
          <SyncNotice {...viewModel} />
          {status && <PropertyNotice status={status} />}
          <RuleCard
            property={property}
            onRuleEnable={notifications.requestPermission}
          />
          <RecentAlerts pastAlerts={viewModel.recentAlerts} />
          <AlertOptions property={property} status={status} />
        </>
      ) : (
        <StatusMessage
          icon="bell-off-outline"
          title="No alerts for this property"
          message={
            property.permissionLevel === 'unverified'
              ? 'To get alerts, verify it in Search Console or ask an owner to add you.'
              : 'Google doesn’t share its figures with Rankline. Choose another property above.'
          }
        />
      )}
    </ScreenLayout>
  );
}
