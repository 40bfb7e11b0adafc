/** @jest-environment node */
import { createLocalJWKSet, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { EMAIL_SCOPE, READ_SCOPE } from '../../../dev/fake-google/oauth/scopes';
import { TEST_SITES } from '../../../dev/testLogins';
import { createClient, fetchJson, setUpFakeGoogle } from './support';

const CLIENT = {
  client_id: 'rankline-dev',
  redirect_uri: 'http://localhost/auth/callback',
};
const fake = setUpFakeGoogle();
let account;

beforeEach(async () => {
  account = await fake.control.createAccount('blogger');
});

function getConsentUrl() {
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    scope: `openid email ${READ_SCOPE}`,
    state: 'abc',
  });
  return `${fake.url}/o/oauth2/v2/auth?${query}`;
}

async function submitConsent(fields) {
  const body = new URLSearchParams({ accountId: account.id, ...fields });
  const response = await fetch(getConsentUrl(), {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  return Object.fromEntries(
    new URL(response.headers.get('Location')).searchParams,
  );
}

function requestToken(fields) {
  return fake.postForm('/token', {
    ...CLIENT,
    client_secret: 'secret',
    ...fields,
  });
}

function exchangeCode({ code, codeVerifier = '' }) {
  return requestToken({
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
  });
}

test('the cookie replaces the accounts on the consent page', async () => {
  const { name, value } = fake.control.getConsentCookie([account]);
  const response = await fetch(getConsentUrl(), {
    headers: { Cookie: `${name}=${value}` },
  });

  expect((await response.text()).match(/\d{21}/g)).toEqual([account.id]);
});

test('Cancel redirects with access_denied and the state', async () => {
  expect(await submitConsent({ decision: 'cancel' })).toEqual({
    error: 'access_denied',
    state: 'abc',
  });
});

test('an unticked checkbox leaves out the Search Console scope', async () => {
  const { code } = await submitConsent({ decision: 'allow' });
  const { body } = await exchangeCode({ code });

  expect(body.scope).toBe(`openid ${EMAIL_SCOPE}`);
});

test('the ID token verifies against the published keys', async () => {
  const { body } = await exchangeCode(await account.issueAuthorizationCode());
  const keySet = await fetchJson(`${fake.url}/oauth2/v3/certs`);
  const { payload } = await jwtVerify(
    body.id_token,
    createLocalJWKSet(keySet.body),
  );

  expect(payload).toMatchObject({
    aud: 'rankline-dev',
    sub: account.id,
    email: 'blogger@example.com',
  });
});

test('a wrong code verifier is refused', async () => {
  const { code } = await account.issueAuthorizationCode();
  const { body } = await exchangeCode({ code, codeVerifier: 'x'.repeat(43) });

  expect(body).toEqual({
    error: 'invalid_grant',
    error_description: 'Invalid code verifier.',
  });
});

test('an authorization code works once', async () => {
  const authorization = await account.issueAuthorizationCode();
  const first = await exchangeCode(authorization);
  const second = await exchangeCode(authorization);

  expect([first.status, second.status]).toEqual([200, 400]);
});

test('revoking one token ends the grant on other devices', async () => {
  const firstDevice = await account.issueTokens();
  const secondDevice = await account.issueTokens();
  await fake.postForm('/revoke', { token: firstDevice.refreshToken });
  const { body } = await requestToken({
    grant_type: 'refresh_token',
    refresh_token: secondDevice.refreshToken,
  });

  expect(body.error).toBe('invalid_grant');
});

test('tokeninfo names the client that a token was issued to', async () => {
  const { accessToken } = await account.issueTokens({ clientId: 'other' });
  const { body } = await fake.postForm('/tokeninfo', {
    access_token: accessToken,
  });

  expect(body).toMatchObject({
    aud: 'other',
    sub: account.id,
    email_verified: 'true',
  });
});

test('a service account sees only the property that it was added to', async () => {
  const key = await fake.control.createServiceAccountKey();
  await account.addServiceAccount(TEST_SITES.blog, key.client_email);
  const assertion = await new SignJWT({
    iss: key.client_email,
    aud: key.token_uri,
    scope: READ_SCOPE,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .setExpirationTime('1h')
    .sign(await importPKCS8(key.private_key, 'RS256'));
  const token = await fake.postForm('/token', {
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const { body } = await createClient(
    fake.url,
    token.body.access_token,
  ).listSites();

  expect(body.siteEntry).toEqual([
    { siteUrl: TEST_SITES.blog, permissionLevel: 'siteRestrictedUser' },
  ]);
});
