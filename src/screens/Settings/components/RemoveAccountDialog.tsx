import { type ReactElement, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { SectionCard } from '../../../components/SectionCard';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { describeFailure } from '../../../services/failure';
import type { AccountViewModel } from '../viewmodel/useAccountViewModel';

const REVOKE_LABEL = 'Revoke access at Google too';

interface RemoveAccountDialogProps
  extends Pick<AccountViewModel, 'removal' | 'revocationBlocker'> {
  email: string;
  onCancel: () => void;
}

export function RemoveAccountDialog({
  email,
  removal,
  revocationBlocker,
  onCancel,
}: RemoveAccountDialogProps): ReactElement {
  const [isRevokeChosen, setIsRevokeChosen] = useState(false);
  const canRevoke = revocationBlocker === undefined;
  const revokesAccess = isRevokeChosen && canRevoke;
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Remove this account?"
      message={`Rankline deletes the history, watchlist, alerts and test results that it keeps for ${email}. This can’t be undone. Nothing changes in Search Console.`}
      confirmLabel="Remove"
      isLoading={removal.isPending}
      onConfirm={() => removal.runAction(revokesAccess)}
      onCancel={onCancel}
    >
      <SectionCard hasDividers>
        <ListRow
          title={REVOKE_LABEL}
          subtitle={
            revocationBlocker ??
            'This signs you out of Rankline on your other devices.'
          }
          action={
            <ToggleSwitch
              label={REVOKE_LABEL}
              value={revokesAccess}
              isDisabled={!canRevoke}
              onChange={setIsRevokeChosen}
            />
          }
        />
      </SectionCard>
      {removal.failure && (
        <NoticeBanner
          tone="negative"
          message="Couldn’t revoke access"
          detail={describeFailure(removal.failure)}
        />
      )}
    </ConfirmDialog>
  );
}
