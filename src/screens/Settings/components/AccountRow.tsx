import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { GoogleAccount } from '../../../services/account';
import { usePropertyCountLabel } from '../viewmodel/usePropertyCountLabel';

interface AccountRowProps {
  account: GoogleAccount;
  /** Omitted on the account's own screen, which shows the whole address instead of a badge. */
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
      titleLineCount={onPress ? 1 : 3}
      subtitle={usePropertyCountLabel(account.id)}
      trailing={
        onPress &&
        account.needsReconnect && <Badge tone="warning" label="Reconnect" />
      }
      onPress={onPress}
    />
  );
}
