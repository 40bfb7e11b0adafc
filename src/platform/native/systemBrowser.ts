import { Linking } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { URL } from 'whatwg-url-minimum';
import { z } from 'zod';
import type {
  AuthorizationCode,
  AuthorizationRequest,
  SystemBrowser,
} from '../SystemBrowser';
import NativeHttpsAuthorizationIOS, {
  type HttpsAuthorizationResult,
} from './specs/NativeHttpsAuthorizationIOS';

export interface ServerAddresses {
  apiBaseUrl: string;
  /** The app address to which the server forwards Google's reply. */
  redirectUrl: string;
}

const AUTHORIZATION_PATH = '/auth/authorize';
const ACCESS_DENIED = 'access_denied';

// A closed browser has no error code of its own. The patterns are AppAuth's
// messages on Android and on iOS, where the text around them is localized.
const cancellationSchema = z.union([
  z.object({ code: z.literal(ACCESS_DENIED) }),
  z.object({ message: z.enum(['User cancelled flow', 'Data intent is null']) }),
  z.object({
    message: z.string().regex(/org\.openid\.appauth\.general.*-3\b/),
  }),
]);

async function authorizeWithAppAuth(
  { apiBaseUrl, redirectUrl }: ServerAddresses,
  { scopes, loginHint }: AuthorizationRequest,
): Promise<AuthorizationCode | null> {
  try {
    const { authorizationCode, codeVerifier } = await authorize({
      // AppAuth requires clientId and tokenEndpoint. The server ignores the
      // first, and skipCodeExchange leaves the second unused.
      clientId: 'app.rankline',
      serviceConfiguration: {
        authorizationEndpoint: apiBaseUrl + AUTHORIZATION_PATH,
        tokenEndpoint: `${apiBaseUrl}/auth/exchange`,
      },
      redirectUrl,
      scopes,
      additionalParameters: loginHint ? { login_hint: loginHint } : {},
      skipCodeExchange: true,
      usePKCE: true,
      useNonce: false,
    });
    if (!codeVerifier) {
      throw new Error('The authorization result has no codeVerifier');
    }
    return { code: authorizationCode, codeVerifier };
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}

function parseHttpsResult({
  callbackUrl,
  requestState,
  codeVerifier,
}: HttpsAuthorizationResult): AuthorizationCode | null {
  const { searchParams } = new URL(callbackUrl);
  if (searchParams.get('state') !== requestState) {
    throw new Error('The callback state differs from the request state');
  }
  const errorCode = searchParams.get('error');
  if (errorCode === ACCESS_DENIED) {
    return null;
  }
  const code = searchParams.get('code');
  if (!code) {
    throw new Error(`The callback has no code; error is ${errorCode}`);
  }
  return { code, codeVerifier };
}

export function createSystemBrowser(addresses: ServerAddresses): SystemBrowser {
  const { apiBaseUrl, redirectUrl } = addresses;
  return {
    async requestAuthorization(request) {
      // On iOS, react-native-app-auth intercepts only custom-scheme redirects.
      if (NativeHttpsAuthorizationIOS && redirectUrl.startsWith('https:')) {
        const result = await NativeHttpsAuthorizationIOS.requestAuthorization(
          apiBaseUrl + AUTHORIZATION_PATH,
          redirectUrl,
          request.scopes,
          request.loginHint ?? null,
        );
        return result ? parseHttpsResult(result) : null;
      }
      return authorizeWithAppAuth(addresses, request);
    },
    openUrl: url => Linking.openURL(url),
  };
}
