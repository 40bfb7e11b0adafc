import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { TEST_LOGINS } from '../../testLogins';
import { ACCOUNTS_COOKIE, CLIENT_ID } from '../control/protocol';
import { getParameter } from '../http/parameters';
import { sendErrorAsText } from '../http/sendErrorAsText';
import type { Account } from '../state/Account';
import type { FakeState } from '../state/FakeState';
import { renderConsentPage } from './consentPage';
import { isSearchConsoleScope, parseScopes } from './scopes';

const ACCOUNTS_COOKIE_PATTERN = new RegExp(`${ACCOUNTS_COOKIE}=([\\d.]+)`);

const authorizationSchema = z.object({
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.url(),
  response_type: z.literal('code'),
  scope: z.string().transform(parseScopes),
  state: z.string().optional(),
  nonce: z.string().optional(),
  code_challenge: z.string().optional(),
  code_challenge_method: z.enum(['S256', 'plain']).default('plain'),
  access_type: z.enum(['online', 'offline']).default('online'),
  prompt: z.string().default(''),
  login_hint: z.string().optional(),
  include_granted_scopes: z.stringbool().default(false),
});

type Authorization = z.output<typeof authorizationSchema>;

function listOfferedAccounts(state: FakeState, request: Request): Account[] {
  const cookieIds = request
    .get('Cookie')
    ?.match(ACCOUNTS_COOKIE_PATTERN)?.[1]
    ?.split('.');
  const ids = cookieIds ?? Object.values(TEST_LOGINS).map(login => login.id);
  return ids.flatMap(id => state.accounts.get(id) ?? []);
}

function issueCode(
  state: FakeState,
  authorization: Authorization,
  account: Account,
  scopes: string[],
): string {
  const isNewConsent =
    account.grantedScopes.size === 0 ||
    authorization.prompt.includes('consent');
  scopes.forEach(scope => account.grantedScopes.add(scope));
  return state.tokens.codes.issue({
    account,
    clientId: CLIENT_ID,
    scopes: authorization.include_granted_scopes
      ? [...account.grantedScopes]
      : scopes,
    hasRefreshToken: authorization.access_type === 'offline' && isNewConsent,
    redirectUri: authorization.redirect_uri,
    codeChallenge: authorization.code_challenge,
    codeChallengeMethod: authorization.code_challenge_method,
    nonce: authorization.nonce,
  });
}

function redirectToClient(
  response: Response,
  authorization: Authorization,
  name: 'code' | 'error',
  value: string,
): void {
  const url = new URL(authorization.redirect_uri);
  url.searchParams.set(name, value);
  if (authorization.state !== undefined) {
    url.searchParams.set('state', authorization.state);
  }
  response.redirect(url.href);
}

function showConsentPage(
  state: FakeState,
  request: Request,
  response: Response,
): void {
  const authorization = authorizationSchema.parse(request.query);
  const { login_hint: hint, scope: scopes } = authorization;
  const accounts = listOfferedAccounts(state, request);
  const selected =
    accounts.find(({ login }) => login.id === hint || login.email === hint) ??
    accounts[0];

  if (authorization.prompt !== 'none') {
    const choices = accounts.map(account => ({
      ...account.login,
      propertyCount: account.properties.size,
      isSelected: account === selected,
    }));
    response.send(renderConsentPage(choices, scopes));
  } else if (
    selected &&
    scopes.every(scope => selected.grantedScopes.has(scope))
  ) {
    redirectToClient(
      response,
      authorization,
      'code',
      issueCode(state, authorization, selected, scopes),
    );
  } else {
    redirectToClient(response, authorization, 'error', 'consent_required');
  }
}

function submitDecision(
  state: FakeState,
  request: Request,
  response: Response,
): void {
  const authorization = authorizationSchema.parse(request.query);
  const account = state.accounts.get(getParameter(request, 'accountId'));
  if (!account || getParameter(request, 'decision') !== 'allow') {
    redirectToClient(response, authorization, 'error', 'access_denied');
    return;
  }
  const isSearchConsoleAllowed = getParameter(request, 'searchConsole') !== '';
  const scopes = authorization.scope.filter(
    scope => isSearchConsoleAllowed || !isSearchConsoleScope(scope),
  );
  redirectToClient(
    response,
    authorization,
    'code',
    issueCode(state, authorization, account, scopes),
  );
}

export function createConsentRouter(state: FakeState): Router {
  const router = Router();
  router
    .route('{/v2}/auth')
    .get((request, response) => showConsentPage(state, request, response))
    .post((request, response) => submitDecision(state, request, response));
  return router.use(sendErrorAsText);
}
