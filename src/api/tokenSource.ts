import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { AppDependencies } from '../platform/AppDependencies';
import type { GoogleAccount } from '../services/account';
import { FailureError, toFailure } from '../services/failure';
import type { CredentialStorage, Tokens } from '../storage/credentialStorage';
import { zTokenGrant } from './generated/zod.gen';
import { sendHttpRequest, validateResponse } from './httpRequest';

/** A token must outlast the longest request that uses it. */
const EXPIRY_MARGIN_MS = 2 * millisecondsInMinute;

/** The API layer's view of the connected accounts. */
export interface AccountRegistry {
  findAccount(accountId: string): GoogleAccount | undefined;
  requireReconnect(accountId: string): void;
  updateScopes(accountId: string, scopes: string[]): void;
}

export interface ApiContext {
  dependencies: AppDependencies;
  credentials: CredentialStorage;
  accounts: AccountRegistry;
}

interface TokenSource {
  /** Refreshes a token that expires soon or equals `rejectedToken`. */
  getAccessToken(accountId: string, rejectedToken?: string): Promise<string>;
}

export function requireAccount(
  accounts: AccountRegistry,
  accountId: string,
): GoogleAccount {
  const account = accounts.findAccount(accountId);
  if (account === undefined) {
    throw new FailureError(
      'account_removed',
      `account ${accountId} is not connected`,
    );
  }
  return account;
}

export function createTokenSource({
  dependencies,
  credentials,
  accounts,
}: ApiContext): TokenSource {
  const pendingRefreshes = new Map<string, Promise<string>>();

  async function refreshAccessToken(
    accountId: string,
    { accessToken, refreshToken }: Tokens,
  ): Promise<string> {
    const body = await sendHttpRequest(dependencies, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
    });
    const grant = validateResponse(body, zTokenGrant);
    const storedTokens = await credentials.readTokens(accountId);
    requireAccount(accounts, accountId);
    // A consent that finished meanwhile stored tokens that may have more scopes.
    if (storedTokens !== null && storedTokens.accessToken !== accessToken) {
      return storedTokens.accessToken;
    }
    await credentials.writeTokens(accountId, {
      accessToken: grant.accessToken,
      refreshToken: grant.refreshToken ?? refreshToken,
      expiresAt:
        dependencies.clock.getTime() + grant.expiresIn * millisecondsInSecond,
    });
    accounts.updateScopes(accountId, grant.scopes);
    return grant.accessToken;
  }

  function joinRefresh(accountId: string, tokens: Tokens): Promise<string> {
    const refresh =
      pendingRefreshes.get(accountId) ??
      refreshAccessToken(accountId, tokens).finally(() =>
        pendingRefreshes.delete(accountId),
      );
    pendingRefreshes.set(accountId, refresh);
    return refresh;
  }

  async function loadAccessToken(
    accountId: string,
    rejectedToken?: string,
  ): Promise<string> {
    const tokens = await credentials.readTokens(accountId);
    // A phone restored from a backup has its accounts but no tokens.
    if (requireAccount(accounts, accountId).needsReconnect || tokens === null) {
      throw new FailureError(
        'reconnect_required',
        `account ${accountId} has no valid refresh token`,
      );
    }
    const expiresSoon =
      tokens.expiresAt - dependencies.clock.getTime() < EXPIRY_MARGIN_MS;
    return expiresSoon || tokens.accessToken === rejectedToken
      ? joinRefresh(accountId, tokens)
      : tokens.accessToken;
  }

  return {
    async getAccessToken(accountId, rejectedToken) {
      try {
        return await loadAccessToken(accountId, rejectedToken);
      } catch (error) {
        if (toFailure(error).code === 'reconnect_required') {
          accounts.requireReconnect(accountId);
        }
        throw error;
      }
    },
  };
}
