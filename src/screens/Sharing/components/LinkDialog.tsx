import type { ComponentProps, ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeFailure } from '../../../services/failure';

interface LinkDialogProps
  extends Omit<ComponentProps<typeof ConfirmDialog>, 'isVisible'> {
  request: Pick<AsyncAction<[]>, 'isPending' | 'failure'>;
}

/** Confirms creating or revoking a link, and shows that request's progress and failure. */
export function LinkDialog({
  request: { isPending, failure },
  ...dialogProps
}: LinkDialogProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      isLoading={isPending}
      isConfirmDisabled={!isOnline}
    >
      {!isOnline && (
        <NoticeBanner
          icon="cloud-off-outline"
          message={describeFailure({ code: 'offline' })}
        />
      )}
      {isOnline && failure && (
        <NoticeBanner tone="negative" message={describeFailure(failure)} />
      )}
    </ConfirmDialog>
  );
}
