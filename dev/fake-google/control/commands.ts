import { exportPKCS8, generateKeyPair } from 'jose';
import { TEST_LOGINS } from '../../testLogins';
import {
  getTrailingAverage,
  moveQueryToFirstPosition,
  setLatestDayClicks,
} from '../analytics/modelChanges';
import { formatDay } from '../calendar';
import { SIGNING_ALGORITHM } from '../oauth/IdTokenSigner';
import { EMAIL_SCOPE, READ_SCOPE, WRITE_SCOPE } from '../oauth/scopes';
import { TOKEN_URL } from '../oauth/tokenGrants';
import {
  createCodeChallenge,
  createSecret,
  type Grant,
} from '../oauth/TokenStore';
import { defineCustomProperty } from '../sites/customSites';
import { getBaseUrl } from '../sites/propertyUrls';
import type { Account } from '../state/Account';
import type { Conditions } from '../state/Conditions';
import {
  createAccountId,
  TEMPLATE_PROPERTIES,
  type FakeState,
} from '../state/FakeState';
import type { Property } from '../state/Property';
import { getIndexTruth } from './indexTruth';
import {
  CLIENT_ID,
  type Command,
  type CommandResult,
  type ParsedCommands,
} from './protocol';

type CommandHandlers = {
  [Name in Command]: (
    state: FakeState,
    input: ParsedCommands[Name],
  ) => CommandResult<Name> | Promise<CommandResult<Name>>;
};

const SEARCH_CONSOLE_SCOPES = {
  none: [],
  read: [READ_SCOPE],
  write: [READ_SCOPE, WRITE_SCOPE],
};

function getAccount(state: FakeState, accountId: string): Account {
  const account = state.accounts.get(accountId);
  if (!account) {
    throw new Error(`accountId ${accountId} is unknown`);
  }
  return account;
}

function getProperty(
  state: FakeState,
  { accountId, siteUrl }: { accountId: string; siteUrl: string },
): Property {
  const property = getAccount(state, accountId).properties.get(siteUrl);
  if (!property) {
    throw new Error(
      `siteUrl ${siteUrl} is not a property of account ${accountId}`,
    );
  }
  return property;
}

function getConditions(state: FakeState, accountId?: string): Conditions {
  return accountId ? getAccount(state, accountId).conditions : state.conditions;
}

function clearRequests(
  state: FakeState,
  { accountId }: { accountId?: string },
): void {
  state.requests = accountId
    ? state.requests.filter(entry => entry.accountId !== accountId)
    : [];
}

function createGrant(
  state: FakeState,
  { accountId, access }: ParsedCommands['issueAuthorizationCode'],
  clientId: string,
): Grant {
  const account = getAccount(state, accountId);
  const scopes = ['openid', EMAIL_SCOPE, ...SEARCH_CONSOLE_SCOPES[access]];
  scopes.forEach(scope => account.grantedScopes.add(scope));
  return { account, clientId, scopes };
}

export const COMMAND_HANDLERS: CommandHandlers = {
  createAccount(state, { template, email, sites, hasRateLimits }) {
    const templateLogin = TEST_LOGINS[template];
    const login = {
      ...templateLogin,
      id: createAccountId(),
      email: email ?? templateLogin.email,
    };
    const account = state.addAccount(login, [
      ...TEMPLATE_PROPERTIES[template],
      ...sites.map(defineCustomProperty),
    ]);
    account.hasRateLimits = hasRateLimits;
    sites.forEach(({ siteUrl }) =>
      state.urlClaims.set(getBaseUrl(siteUrl), account),
    );
    return login;
  },
  async createServiceAccountKey(state) {
    const id = createAccountId();
    const email = `alerts-${id.slice(-6)}@rankline-dev.iam.gserviceaccount.com`;
    const { publicKey, privateKey } = await generateKeyPair(SIGNING_ALGORITHM);
    state.addAccount({ id, email, name: 'Service account' }, []).publicKey =
      publicKey;
    return {
      type: 'service_account',
      client_email: email,
      private_key: await exportPKCS8(privateKey),
      token_uri: TOKEN_URL,
    };
  },
  reset(state, { accountId }) {
    const accounts = accountId
      ? [getAccount(state, accountId)]
      : [...state.accounts.values()];
    accounts.forEach(account => account.reset());
    getConditions(state, accountId).reset();
    clearRequests(state, { accountId });
  },
  setLatency(state, { accountId, latencyMs, endpoint }) {
    getConditions(state, accountId).setLatency(latencyMs, endpoint);
  },
  setFault(state, { accountId, endpoint, fault, skipCount, count = Infinity }) {
    getConditions(state, accountId).setFault(endpoint, {
      fault,
      skipCount,
      count,
    });
  },
  clearFaults(state, { accountId }) {
    getConditions(state, accountId).clearFaults();
  },
  getRequests(state, { accountId, endpoint }) {
    return state.requests.filter(
      entry =>
        (!accountId || entry.accountId === accountId) &&
        (!endpoint || entry.endpoint === endpoint),
    );
  },
  clearRequests,
  claimUrl(state, { accountId, urlPrefix }) {
    state.urlClaims.set(urlPrefix, getAccount(state, accountId));
  },
  issueAuthorizationCode(state, input) {
    const codeVerifier = createSecret();
    const code = state.tokens.codes.issue({
      ...createGrant(state, input, CLIENT_ID),
      hasRefreshToken: true,
      codeChallenge: createCodeChallenge(codeVerifier),
      codeChallengeMethod: 'S256',
    });
    return { code, codeVerifier };
  },
  issueTokens(state, input) {
    const grant = createGrant(state, input, input.clientId);
    return {
      accessToken: state.tokens.accessTokens.issue(grant),
      refreshToken: state.tokens.refreshTokens.issue(grant),
    };
  },
  revokeTokens(state, { accountId }) {
    state.tokens.revokeGrant(getAccount(state, accountId));
  },
  scaleLatestClicks(state, input) {
    const property = getProperty(state, input);
    const model = property.getModel('web');
    const trailingAverage = getTrailingAverage(model);
    const clicks = Math.round(trailingAverage * input.factor);
    property.changedWebModel = setLatestDayClicks(model, clicks);
    return {
      date: formatDay(model.calendar.latestFinalDay),
      clicks,
      trailingAverage,
    };
  },
  moveQueryToFirstPosition(state, input) {
    const property = getProperty(state, input);
    property.changedWebModel = moveQueryToFirstPosition(
      property.getModel('web'),
      input.query,
    );
  },
  setPermissionLevel(state, input) {
    getProperty(state, input).permissionLevel = input.permissionLevel;
  },
  addServiceAccount(state, input) {
    getProperty(state, input).serviceAccountEmails.add(input.email);
  },
  setRemainingInspections(state, input) {
    getProperty(state, input).inspectionsPerDay.setRemaining(input.count);
  },
  getIndexTruth(state, input) {
    return getIndexTruth(getProperty(state, input), input.sitemapUrl);
  },
};
