import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import type { PermissionViewModel } from '../viewmodel/useNotificationPermission';

export function PermissionNotice({
  permission,
  requestPermission,
  openSettings,
}: PermissionViewModel): ReactElement | null {
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <SectionCard hasDividers tint="warning">
      <ListRow
        icon="bell-off-outline"
        iconTone="warning"
        title="Notifications are off"
        subtitle={
          isDenied
            ? 'Until you turn them on in system settings, alerts appear only under the bell.'
            : 'Until you allow them, alerts appear only under the bell.'
        }
      />
      <ListRow
        title={isDenied ? 'Open system settings' : 'Allow notifications'}
        titleColor="accent"
        onPress={isDenied ? openSettings : requestPermission}
      />
    </SectionCard>
  );
}
