import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { GoogleAccount } from '../../../services/account';
import { usePropertyCountLabel } from '../viewmodel/usePropertyCountLabel';

interface AccountRowProps {
  account: GoogleAccount;
  onPress?: () => void;
}

export function AccountRow({
  account,
  onPress,
}: AccountRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={account.email} />}
      title={account.email}
      titleLineCount={1}
      subtitle={usePropertyCountLabel(account.id)}
      trailing={
        account.needsReconnect && <Badge tone="warning" label="Reconnect" />
      }
      onPress={onPress}
    />
  );
}
