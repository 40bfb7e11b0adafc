import { type ReactElement, useState } from 'react';
import { AppButton } from '../../components/AppButton';
import { Badge } from '../../components/Badge';
import { DetailHeader } from '../../components/DetailHeader';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { hasWriteAccess } from '../../services/account';
import { describeFailure } from '../../services/failure';
import { AccountRow } from './components/AccountRow';
import { RemoveAccountDialog } from './components/RemoveAccountDialog';
import { useAccountViewModel } from './viewmodel/useAccountViewModel';

export function AccountScreen(): ReactElement | null {
  const {
    account,
    reconnectAccount,
    isReconnecting,
    removal,
    revocationBlocker,
  } = useAccountViewModel();
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelRemoval(): void {
    // A revocation in flight cannot be stopped, and the removal follows it.
    if (!removal.isPending) {
      setIsConfirming(false);
    }
  }

  if (account === undefined) {
    return null;
  }
  const grantedBadge = account.needsReconnect ? (
    <Badge tone="warning" label="Expired" />
  ) : (
    <Badge tone="positive" label="Allowed" />
  );
  return (
    <ScreenLayout header={<DetailHeader title={SCREEN_TITLES.Account} />}>
      <SectionCard hasDividers>
        <AccountRow account={account} />
      </SectionCard>
      {account.needsReconnect && (
        <NoticeBanner
          tone="warning"
          message={describeFailure({ code: 'reconnect_required' })}
        />
      )}
      <SectionTitle title="Search Console access" />
      <SectionCard hasDividers>
        <ListRow
          icon="eye-outline"
          title="Read search data"
          subtitle="Reports, sitemaps and inspections"
          trailing={grantedBadge}
        />
        <ListRow
          icon="pencil-outline"
          title="Change sitemaps"
          subtitle="Submit or delete them"
          trailing={
            hasWriteAccess(account.scopes) ? (
              grantedBadge
            ) : (
              <Badge tone="neutral" label="Asks first" />
            )
          }
        />
      </SectionCard>
      <AppButton
        variant={account.needsReconnect ? 'primary' : 'tonal'}
        icon="refresh"
        label="Reconnect"
        isLoading={isReconnecting}
        onPress={reconnectAccount}
      />
      <SectionTitle title="This phone" />
      <SectionCard hasDividers>
        <ListRow
          icon="account-remove-outline"
          iconTone="negative"
          title="Remove account"
          titleColor="negative"
          subtitle="Deletes what Rankline keeps for it"
          onPress={() => {
            removal.clearFailure();
            setIsConfirming(true);
          }}
        />
      </SectionCard>
      {isConfirming && (
        <RemoveAccountDialog
          email={account.email}
          removal={removal}
          revocationBlocker={revocationBlocker}
          onCancel={cancelRemoval}
        />
      )}
    </ScreenLayout>
  );
}
