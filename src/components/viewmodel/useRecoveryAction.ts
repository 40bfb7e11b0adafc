import { useContext } from 'react';
import { ActivePropertyContext } from '../../hooks/useActiveProperty';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignIn } from '../../hooks/useSignIn';
import { useFailureToast } from '../../hooks/useToast';
import type { Resource } from '../../types';
import type { AppButtonProps } from '../AppButton';

/**
 * Returns Reconnect when the failure of `resource` needs a new sign-in, and
 * Retry otherwise. `accountId` defaults to that of the active property.
 */
export function useRecoveryAction(
  { failure, refreshData }: Pick<Resource<unknown>, 'failure' | 'refreshData'>,
  accountId?: string,
): AppButtonProps {
  const activeProperty = useContext(ActivePropertyContext);
  const retry = useAsyncAction(refreshData);
  const signIn = useSignIn();
  useFailureToast(signIn.failure);

  if (
    failure?.code === 'reconnect_required' ||
    failure?.code === 'scope_required'
  ) {
    return {
      label: 'Reconnect',
      isLoading: signIn.isPending,
      onPress: () =>
        signIn.runAction({ accountId: accountId ?? activeProperty?.accountId }),
    };
  }
  return {
    label: 'Retry',
    isLoading: retry.isPending,
    onPress: retry.runAction,
  };
}
