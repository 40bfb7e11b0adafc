import { useEffect } from 'react';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSignIn } from '../../../hooks/useSignIn';
import { useFailureToast, useToast } from '../../../hooks/useToast';
import {
  removeAccount,
  revokeAccess,
} from '../../../repositories/accountRepository';
import type { GoogleAccount } from '../../../services/account';
import { describeFailure } from '../../../services/failure';
import { selectAccount } from '../../../store/accountsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export interface AccountViewModel {
  /** Undefined once the account is removed. */
  account: GoogleAccount | undefined;
  reconnectAccount: () => void;
  isReconnecting: boolean;
  removal: AsyncAction<[revokesAccess: boolean]>;
  /** Why access cannot be revoked at Google right now. */
  revocationBlocker: string | undefined;
}

function getRevocationBlocker(
  isOnline: boolean,
  account: GoogleAccount | undefined,
): string | undefined {
  if (!isOnline) {
    return describeFailure({ code: 'offline' });
  }
  return account?.needsReconnect
    ? 'Reconnect first, or do this in your Google Account.'
    : undefined;
}

export function useAccountViewModel(): AccountViewModel {
  const { accountId } = useRouteParams<'Account'>();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const account = useAppSelector(state => selectAccount(state, accountId));
  const signIn = useSignIn();
  useFailureToast(signIn.failure);

  const isRemoved = account === undefined;
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  const removal = useAsyncAction(async (revokesAccess: boolean) => {
    if (revokesAccess) {
      await dispatch(revokeAccess(accountId));
    }
    dispatch(removeAccount(accountId));
    showToast('Account removed');
  });

  async function reconnectAccount(): Promise<void> {
    if (await signIn.runAction({ accountId })) {
      showToast('Account reconnected');
    }
  }

  return {
    account,
    reconnectAccount,
    isReconnecting: signIn.isPending,
    removal,
    revocationBlocker: getRevocationBlocker(useIsOnline(), account),
  };
}
