import {
  connectAccount,
  type SignInOptions,
} from '../repositories/signInRepository';
import { FailureError } from '../services/failure';
import { useAppDispatch } from '../store/hooks';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useIsOnline } from './useIsOnline';

/** Opens Google's consent page to add an account, reconnect one or get write access. */
export function useSignIn(): AsyncAction<[options?: SignInOptions]> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  return useAsyncAction(async (options?: SignInOptions) => {
    if (!isOnline) {
      throw new FailureError(
        'offline',
        'sign-in requires a network connection',
      );
    }
    await dispatch(connectAccount(options));
  });
}
