import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { AppButton } from '../../components/AppButton';
import { AppLogo } from '../../components/AppLogo';
import { IndependenceNotice } from '../../components/IndependenceNotice';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { AccountRow } from './components/AccountRow';
import { AppearanceRow } from './components/AppearanceRow';
import { CacheRow } from './components/CacheRow';
import { useAlertSummary } from './viewmodel/useAlertSummary';
import { useSettingsViewModel } from './viewmodel/useSettingsViewModel';

export function SettingsScreen(): ReactElement {
  const viewModel = useSettingsViewModel();
  const alertSummary = useAlertSummary();
  const { navigate } = useAppNavigation();
  const { proSummary, restore } = viewModel;
  return (
    <ScreenLayout header={<TabHeader title={SCREEN_TITLES.Settings} />}>
      <SectionCard hasDividers tint="accent">
        {proSummary ? (
          <ListRow
            leading={<AppLogo />}
            title="Rankline Pro"
            subtitle={proSummary}
            onPress={() => navigate('Paywall')}
          />
        ) : (
          <ListRow
            leading={<AppLogo />}
            title="Free plan"
            subtitle="See more with Pro"
            action={
              <AppButton
                isCompact
                label="Upgrade"
                onPress={() => navigate('Paywall')}
              />
            }
          />
        )}
      </SectionCard>
      <SectionTitle title="Accounts" />
      <SectionCard hasDividers>
        {viewModel.accounts.map(account => (
          <AccountRow
            key={account.id}
            account={account}
            onPress={() => navigate('Account', { accountId: account.id })}
          />
        ))}
      </SectionCard>
      <SectionTitle title="App" />
      <SectionCard hasDividers>
        <ListRow
          icon="bell-outline"
          title="Alerts"
          value={alertSummary}
          onPress={() => navigate('Alerts')}
        />
        <ListRow
          icon="widgets-outline"
          title="Widget"
          value={viewModel.widgetPropertyName ?? 'No property'}
          onPress={() => navigate('Widget')}
        />
        <AppearanceRow
          appearance={viewModel.appearance}
          onChoose={viewModel.chooseAppearance}
        />
        <CacheRow />
        <ListRow
          icon="restore"
          title="Restore purchases"
          isDisabled={restore.isPending}
          onPress={restore.runAction}
        />
      </SectionCard>
      <SectionTitle title="About" />
      <SectionCard hasDividers>
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon="information-outline" title="Version" value={version} />
      </SectionCard>
      <IndependenceNotice />
    </ScreenLayout>
  );
}
