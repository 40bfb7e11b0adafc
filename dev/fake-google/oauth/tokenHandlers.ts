import type { Request } from 'express';
import { API_ERRORS } from '../http/apiErrors';
import { getAccessToken, getParameter } from '../http/parameters';
import { createJsonReply } from '../http/reply';
import type { EndpointHandler, RequestSubject } from '../http/serveEndpoint';
import type { FakeState } from '../state/FakeState';
import { OAUTH_ERRORS } from './oauthErrors';
import { EMAIL_SCOPE } from './scopes';

function getTokenSubject(
  { tokens }: FakeState,
  request: Request,
): RequestSubject {
  return { account: tokens.accessTokens.findAccount(getAccessToken(request)) };
}

export const tokenInfoHandler: EndpointHandler = {
  endpoint: 'tokeninfo',
  getSubject: getTokenSubject,
  createReply({ tokens }, request) {
    const grant = tokens.accessTokens.findValidGrant(getAccessToken(request));
    if (!grant) {
      return OAUTH_ERRORS.invalidToken;
    }
    const { account, clientId, scopes, expiresAt } = grant;
    return createJsonReply({
      azp: clientId,
      aud: clientId,
      sub: account.login.id,
      scope: scopes.join(' '),
      exp: String(Math.floor(expiresAt / 1000)),
      expires_in: String(Math.floor((expiresAt - Date.now()) / 1000)),
      ...(scopes.includes(EMAIL_SCOPE) && {
        email: account.login.email,
        email_verified: 'true',
      }),
    });
  },
};

export const userInfoHandler: EndpointHandler = {
  endpoint: 'userinfo',
  getSubject: getTokenSubject,
  createReply({ tokens }, request) {
    const login = tokens.accessTokens.findValidGrant(getAccessToken(request))
      ?.account.login;
    return login
      ? createJsonReply({
          sub: login.id,
          email: login.email,
          email_verified: true,
        })
      : API_ERRORS.invalidCredentials;
  },
};

export const revokeHandler: EndpointHandler = {
  endpoint: 'revoke',
  getSubject({ tokens }, request) {
    const token = getParameter(request, 'token');
    return {
      account:
        tokens.refreshTokens.findAccount(token) ??
        tokens.accessTokens.findAccount(token),
    };
  },
  createReply({ tokens }, request) {
    const token = getParameter(request, 'token');
    const grant =
      tokens.refreshTokens.findValidGrant(token) ??
      tokens.accessTokens.findValidGrant(token);
    if (!grant) {
      return OAUTH_ERRORS.invalidToken;
    }
    tokens.revokeGrant(grant.account);
    return createJsonReply({});
  },
};

export const keySetHandler: EndpointHandler = {
  endpoint: 'jwks',
  getSubject: () => ({}),
  createReply: async ({ idTokenSigner }) =>
    createJsonReply(await idTokenSigner.getKeySet()),
};
