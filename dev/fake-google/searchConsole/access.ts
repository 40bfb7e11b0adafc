import type { Request } from 'express';
import type { PermissionLevel } from '../control/protocol';
import { API_ERRORS, createForbiddenReply } from '../http/apiErrors';
import { getAccessToken, getParameter } from '../http/parameters';
import { ReplyError, type Reply } from '../http/reply';
import type { RequestSubject } from '../http/serveEndpoint';
import { isSearchConsoleScope, WRITE_SCOPE } from '../oauth/scopes';
import type { Account } from '../state/Account';
import type { FakeState } from '../state/FakeState';
import type { Property } from '../state/Property';
import type { Quota } from '../state/Quota';

export type Operation = 'read' | 'write';

const ALLOWED_LEVELS: Record<Operation, PermissionLevel[]> = {
  read: ['siteOwner', 'siteFullUser', 'siteRestrictedUser'],
  write: ['siteOwner', 'siteFullUser'],
};

/**
 * Returns the account whose copy of `siteUrl` the caller sees: its own, or for
 * a service account that of the newest account that added it.
 */
function findPropertyHolder(
  state: FakeState,
  caller: Account,
  siteUrl: string,
): Account {
  if (!caller.publicKey) {
    return caller;
  }
  const grantingAccounts = [...state.accounts.values()].filter(account =>
    account.properties
      .get(siteUrl)
      ?.serviceAccountEmails.has(caller.login.email),
  );
  return grantingAccounts.at(-1) ?? caller;
}

export function listProperties(state: FakeState, caller: Account): Property[] {
  if (!caller.publicKey) {
    return [...caller.properties.values()];
  }
  const entries = [...state.accounts.values()]
    .flatMap(account => [...account.properties])
    .filter(([, property]) =>
      property.serviceAccountEmails.has(caller.login.email),
    );
  return [...new Map(entries).values()];
}

export function getPermissionLevel(
  caller: Account,
  property: Property,
): PermissionLevel {
  return caller.publicKey ? 'siteRestrictedUser' : property.permissionLevel;
}

/** Returns undefined unless the caller's permission level allows `operation`. */
export function findProperty(
  state: FakeState,
  caller: Account,
  siteUrl: string,
  operation: Operation,
): Property | undefined {
  const property = findPropertyHolder(state, caller, siteUrl).properties.get(
    siteUrl,
  );
  return property &&
    ALLOWED_LEVELS[operation].includes(getPermissionLevel(caller, property))
    ? property
    : undefined;
}

export function requireProperty(
  state: FakeState,
  caller: Account,
  request: Request,
  operation: Operation,
): Property {
  const siteUrl = getParameter(request, 'siteUrl');
  const property = findProperty(state, caller, siteUrl, operation);
  if (!property) {
    throw new ReplyError(createForbiddenReply(siteUrl));
  }
  return property;
}

/** Returns the account of a valid token whose scopes allow `operation`. */
export function requireCaller(
  state: FakeState,
  request: Request,
  operation: Operation,
): Account {
  const grant = state.tokens.accessTokens.findValidGrant(
    getAccessToken(request),
  );
  if (!grant) {
    throw new ReplyError(API_ERRORS.invalidCredentials);
  }
  const hasScope =
    operation === 'write'
      ? grant.scopes.includes(WRITE_SCOPE)
      : grant.scopes.some(isSearchConsoleScope);
  if (!hasScope) {
    throw new ReplyError(API_ERRORS.insufficientScope);
  }
  return grant.account;
}

export function enforceRateLimits(
  caller: Account,
  quotas: Quota[],
  refusal: Reply,
): void {
  if (caller.hasRateLimits && !quotas.every(quota => quota.tryConsume())) {
    throw new ReplyError(refusal);
  }
}

/** Like requireCaller, and counts a call against the sites and sitemaps quota. */
export function requireResourceCaller(
  state: FakeState,
  request: Request,
  operation: Operation,
): Account {
  const caller = requireCaller(state, request, operation);
  enforceRateLimits(caller, caller.resourceQuotas, API_ERRORS.rateLimit);
  return caller;
}

export function getSubject(state: FakeState, request: Request): RequestSubject {
  const caller = state.tokens.accessTokens.findAccount(getAccessToken(request));
  const siteUrl = getParameter(request, 'siteUrl');
  return {
    account: caller && findPropertyHolder(state, caller, siteUrl),
    isServiceAccount: caller?.publicKey !== undefined,
    siteUrl: siteUrl || undefined,
    targetUrl: ['feedpath', 'sitemapIndex', 'inspectionUrl']
      .map(name => getParameter(request, name))
      .find(Boolean),
  };
}
