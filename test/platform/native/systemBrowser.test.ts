import { Linking, NativeModules } from 'react-native';
import { authorize } from 'react-native-app-auth';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

// The adapter looks its native module up when it is loaded.
const authorizeWithHttps = jest.fn();
NativeModules.HttpsAuthorizationIOS = {
  requestAuthorization: authorizeWithHttps,
};
const {
  createSystemBrowser,
} = require('../../../src/platform/native/systemBrowser');

const apiBaseUrl = 'https://api.example.com';
const request = { scopes: ['openid', 'email'], loginHint: 'ana@example.com' };

describe('with AppAuth', () => {
  const browser = createSystemBrowser({
    apiBaseUrl,
    redirectUrl: 'app.rankline://oauth',
  });

  beforeEach(() => {
    authorize.mockResolvedValue({
      authorizationCode: '4/code',
      codeVerifier: 'verifier',
    });
  });

  test('returns the code and its verifier', async () => {
    expect(await browser.requestAuthorization(request)).toEqual({
      code: '4/code',
      codeVerifier: 'verifier',
    });
  });

  test("opens the server's endpoint with PKCE and no code exchange", async () => {
    await browser.requestAuthorization(request);

    expect(authorize.mock.lastCall[0]).toMatchObject({
      serviceConfiguration: {
        authorizationEndpoint: 'https://api.example.com/auth/authorize',
      },
      redirectUrl: 'app.rankline://oauth',
      scopes: ['openid', 'email'],
      additionalParameters: { login_hint: 'ana@example.com' },
      usePKCE: true,
      skipCodeExchange: true,
    });
  });

  test.each([
    ['access_denied', 'access_denied'],
    ['authentication_error', 'User cancelled flow'],
    [
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ],
    [
      'authentication_failed',
      'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
    ],
  ])('returns null for the cancellation %s: %s', async (code, message) => {
    authorize.mockRejectedValue(Object.assign(new Error(message), { code }));

    expect(await browser.requestAuthorization(request)).toBeNull();
  });

  test('rejects on any other failure', async () => {
    const error = Object.assign(new Error('No browser'), {
      code: 'browser_not_found',
    });
    authorize.mockRejectedValue(error);

    await expect(browser.requestAuthorization(request)).rejects.toBe(error);
  });

  test('opens a link in the system browser', async () => {
    await browser.openUrl('https://example.com/page');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/page');
  });
});

describe('with an https redirect on iOS', () => {
  const redirectUrl = 'https://api.example.com/auth/app';
  const browser = createSystemBrowser({ apiBaseUrl, redirectUrl });

  function authorizeWithCallback(query) {
    authorizeWithHttps.mockResolvedValue({
      callbackUrl: `${redirectUrl}?${query}`,
      requestState: 'state-1',
      codeVerifier: 'verifier',
    });
    return browser.requestAuthorization(request);
  }

  test('returns the decoded code and its verifier', async () => {
    expect(await authorizeWithCallback('state=state-1&code=4%2Fcode')).toEqual({
      code: '4/code',
      codeVerifier: 'verifier',
    });
  });

  test("rejects a callback with another request's state", async () => {
    await expect(
      authorizeWithCallback('state=state-2&code=code'),
    ).rejects.toThrow('state differs');
  });

  test('returns null when the user declines', async () => {
    expect(
      await authorizeWithCallback('state=state-1&error=access_denied'),
    ).toBeNull();
  });

  test('rejects any other error of the callback', async () => {
    await expect(
      authorizeWithCallback('state=state-1&error=server_error'),
    ).rejects.toThrow('server_error');
  });

  test('returns null when the user closes the browser', async () => {
    authorizeWithHttps.mockResolvedValue(undefined);

    expect(await browser.requestAuthorization(request)).toBeNull();
  });
});
