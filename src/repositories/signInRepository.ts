import { millisecondsInSecond } from 'date-fns/constants';
import { zSignInGrant } from '../api/generated/zod.gen';
import {
  type GoogleAccount,
  hasReadAccess,
  hasWriteAccess,
  READ_SCOPE,
  WRITE_SCOPE,
} from '../services/account';
import { FailureError } from '../services/failure';
import { accountConnected, selectAccount } from '../store/accountsSlice';
import type { AppThunk, ThunkContext } from '../store/appStore';
import type { ExchangeRequest, SignInGrant } from '../types';

const BASE_SCOPES = ['openid', 'email', READ_SCOPE];

export interface SignInOptions {
  /** A connected account that must give the consent. Omit it to add one. */
  accountId?: string;
  needsWriteAccess?: boolean;
}

async function requestGrant(
  { apiClient, credentials, dependencies }: ThunkContext,
  scopes: string[],
  expectedAccount: GoogleAccount | undefined,
): Promise<SignInGrant> {
  const authorization = await dependencies.browser.requestAuthorization({
    scopes,
    loginHint: expectedAccount?.email,
  });
  if (authorization === null) {
    throw new FailureError(
      'consent_declined',
      'the consent page returned no code',
    );
  }
  const body: ExchangeRequest = {
    ...authorization,
    deviceSecret: (await credentials.readDeviceSecret()) ?? undefined,
    expectedAccountId: expectedAccount?.id,
  };
  const grant = await apiClient.sendRequest(
    { method: 'POST', path: '/auth/exchange', body },
    zSignInGrant,
  );
  if (!hasReadAccess(grant.scopes)) {
    throw new FailureError(
      'consent_declined',
      `scope ${READ_SCOPE} was not granted`,
    );
  }
  return grant;
}

async function storeGrant(
  { credentials, dependencies }: ThunkContext,
  grant: SignInGrant,
): Promise<void> {
  const refreshToken =
    grant.refreshToken ??
    (await credentials.readTokens(grant.accountId))?.refreshToken;
  if (refreshToken === undefined) {
    throw new FailureError(
      'sign_in_failed',
      'the first grant of an account must have a refreshToken',
    );
  }
  await credentials.writeDeviceSecret(grant.deviceSecret);
  await credentials.writeTokens(grant.accountId, {
    accessToken: grant.accessToken,
    refreshToken,
    expiresAt:
      dependencies.clock.getTime() + grant.expiresIn * millisecondsInSecond,
  });
}

/** Adds an account, reconnects one, or gets its consent to write access. */
export function connectAccount({
  accountId,
  needsWriteAccess = false,
}: SignInOptions = {}): AppThunk {
  return async (dispatch, getState, context) => {
    const expectedAccount =
      accountId === undefined
        ? undefined
        : selectAccount(getState(), accountId);
    const scopes = needsWriteAccess
      ? [...BASE_SCOPES, WRITE_SCOPE]
      : BASE_SCOPES;
    const grant = await requestGrant(context, scopes, expectedAccount);
    await storeGrant(context, grant);
    dispatch(
      accountConnected({
        id: grant.accountId,
        email: grant.email,
        scopes: grant.scopes,
        addedAt: context.dependencies.clock.getTime(),
        needsReconnect: false,
      }),
    );
    if (needsWriteAccess && !hasWriteAccess(grant.scopes)) {
      throw new FailureError(
        'consent_declined',
        `scope ${WRITE_SCOPE} was not granted`,
      );
    }
  };
}
