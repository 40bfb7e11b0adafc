import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useFailureToast } from '../../../hooks/useToast';
import type { ReportLink } from '../../../types';

/** Sends a link to the share sheet, and shows a failure as a toast. */
export function useLinkSharing(): (link: ReportLink) => void {
  const { sharing } = useDependencies();
  const action = useAsyncAction(({ url }: ReportLink) =>
    sharing.shareMessage({ url }),
  );
  useFailureToast(action.failure);
  return action.runAction;
}
