import type { Request } from 'express';
import { decodeJwt, jwtVerify } from 'jose';
import { CLIENT_ID } from '../control/protocol';
import { getParameter } from '../http/parameters';
import { createJsonReply, ReplyError, type Reply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import type { FakeState } from '../state/FakeState';
import { createOAuthErrorReply, OAUTH_ERRORS } from './oauthErrors';
import { parseScopes } from './scopes';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createCodeChallenge,
  type CodeGrant,
  type Grant,
} from './TokenStore';

export const TOKEN_URL = 'https://oauth2.googleapis.com/token';

function refuseGrant(description: string): never {
  throw new ReplyError(createOAuthErrorReply('invalid_grant', description));
}

/** Any non-empty client secret is valid. */
function verifyClient(request: Request): void {
  if (getParameter(request, 'client_id') !== CLIENT_ID) {
    throw new ReplyError(OAUTH_ERRORS.invalidClient);
  }
  if (!getParameter(request, 'client_secret')) {
    throw new ReplyError(
      createOAuthErrorReply('invalid_request', 'client_secret is missing.'),
    );
  }
}

function verifyPkce(
  { codeChallenge, codeChallengeMethod }: CodeGrant,
  codeVerifier: string,
): void {
  if (!codeChallenge) {
    if (codeVerifier) {
      refuseGrant('code_verifier or verifier is not needed');
    }
    return;
  }
  if (!codeVerifier) {
    refuseGrant('Missing code verifier.');
  }
  const actualChallenge =
    codeChallengeMethod === 'S256'
      ? createCodeChallenge(codeVerifier)
      : codeVerifier;
  if (
    !/^[\w.~-]{43,128}$/.test(codeVerifier) ||
    actualChallenge !== codeChallenge
  ) {
    refuseGrant('Invalid code verifier.');
  }
}

async function createTokenReply(
  state: FakeState,
  grant: Grant,
  refreshToken?: string,
  nonce?: string,
): Promise<Reply> {
  return createJsonReply({
    access_token: state.tokens.accessTokens.issue(grant),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    refresh_token: refreshToken,
    scope: grant.scopes.join(' '),
    token_type: 'Bearer',
    id_token: grant.scopes.includes('openid')
      ? await state.idTokenSigner.signIdToken(grant, nonce)
      : undefined,
  });
}

const codeGrantHandler: EndpointHandler = {
  endpoint: 'token',
  getSubject: ({ tokens }, request) => ({
    account: tokens.codes.findAccount(getParameter(request, 'code')),
  }),
  createReply(state, request) {
    verifyClient(request);
    const { codes, refreshTokens } = state.tokens;
    const code = getParameter(request, 'code');
    const grant =
      codes.findValidGrant(code) ??
      refuseGrant(
        codes.findAccount(code) ? 'Bad Request' : 'Malformed auth code.',
      );
    verifyPkce(grant, getParameter(request, 'code_verifier'));
    if (
      grant.redirectUri &&
      grant.redirectUri !== getParameter(request, 'redirect_uri')
    ) {
      return createOAuthErrorReply('redirect_uri_mismatch', 'Bad Request');
    }
    grant.expiresAt = 0;
    return createTokenReply(
      state,
      grant,
      grant.hasRefreshToken ? refreshTokens.issue(grant) : undefined,
      grant.nonce,
    );
  },
};

const refreshGrantHandler: EndpointHandler = {
  endpoint: 'refresh',
  getSubject: ({ tokens }, request) => ({
    account: tokens.refreshTokens.findAccount(
      getParameter(request, 'refresh_token'),
    ),
  }),
  createReply(state, request) {
    verifyClient(request);
    const grant = state.tokens.refreshTokens.findValidGrant(
      getParameter(request, 'refresh_token'),
    );
    return grant ? createTokenReply(state, grant) : OAUTH_ERRORS.invalidGrant;
  },
};

async function verifyAssertion(
  state: FakeState,
  assertion: string,
): Promise<Grant> {
  const { iss: email } = decodeJwt(assertion);
  const account = [...state.accounts.values()].find(
    ({ login }) => login.email === email,
  );
  if (!account?.publicKey) {
    throw new Error(`no service account key exists for ${email}`);
  }
  const { payload } = await jwtVerify(assertion, account.publicKey, {
    audience: TOKEN_URL,
    requiredClaims: ['scope', 'exp'],
  });
  return {
    account,
    clientId: account.login.id,
    scopes: parseScopes(String(payload.scope)),
  };
}

const assertionGrantHandler: EndpointHandler = {
  endpoint: 'token',
  getSubject: () => ({ isServiceAccount: true }),
  async createReply(state, request) {
    const grant = await verifyAssertion(
      state,
      getParameter(request, 'assertion'),
    ).catch((error: Error) => refuseGrant(`Invalid JWT: ${error.message}`));
    return createTokenReply(state, grant);
  },
};

const unsupportedGrantHandler: EndpointHandler = {
  endpoint: 'token',
  getSubject: () => ({}),
  createReply: () =>
    createOAuthErrorReply('unsupported_grant_type', 'Invalid grant_type'),
};

export function getGrantHandler(grantType: string): EndpointHandler {
  switch (grantType) {
    case 'authorization_code':
      return codeGrantHandler;
    case 'refresh_token':
      return refreshGrantHandler;
    case 'urn:ietf:params:oauth:grant-type:jwt-bearer':
      return assertionGrantHandler;
    default:
      return unsupportedGrantHandler;
  }
}
