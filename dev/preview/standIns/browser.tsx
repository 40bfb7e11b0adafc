import { fromUint8Array } from 'js-base64';
import type {
  AuthorizationCode,
  AuthorizationRequest,
  SystemBrowser,
} from '../../../src/platform/SystemBrowser';
import { showSheet } from './showSheet';

const TOAST_DURATION_MS = 5000;

export interface PreviewBrowser extends SystemBrowser {
  /** While this is not empty, authorize returns its first item at once. */
  queuedAuthorizations: AuthorizationCode[];
}

function createRandomString(): string {
  return fromUint8Array(crypto.getRandomValues(new Uint8Array(32)), true);
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const bytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return fromUint8Array(new Uint8Array(digest), true);
}

/** Resolves to the redirect's query, or null when the sheet is closed. */
function showConsentPage(url: string): Promise<URLSearchParams | null> {
  return showSheet('Sign in', closeSheet => (
    <iframe
      className="embedded-page"
      title="Consent page"
      src={url}
      onLoad={({ currentTarget: frame }) => {
        // contentDocument is null until the frame returns to this origin.
        const location = frame.contentDocument?.location;
        if (location?.pathname === '/auth-redirect') {
          closeSheet(new URLSearchParams(location.search));
        }
      }}
    />
  ));
}

async function requestAuthorization(
  apiBaseUrl: string,
  { scopes, loginHint }: AuthorizationRequest,
): Promise<AuthorizationCode | null> {
  const codeVerifier = createRandomString();
  // The server's dev entry redirects to the preview for this prefix.
  const state = `preview.${createRandomString()}`;
  const query = new URLSearchParams({
    state,
    code_challenge: await createCodeChallenge(codeVerifier),
    scope: scopes.join(' '),
    ...(loginHint && { login_hint: loginHint }),
  });
  const reply = await showConsentPage(`${apiBaseUrl}/auth/authorize?${query}`);
  if (!reply || reply.get('error') === 'access_denied') {
    return null;
  }
  const code = reply.get('code');
  if (!code || reply.get('state') !== state) {
    throw new Error(
      `Authorization failed: ${reply.get('error') ?? 'state mismatch'}`,
    );
  }
  return { code, codeVerifier };
}

/** Shows `url` as a link, so that the preview contacts no site by itself. */
function showLinkToast(url: string): void {
  const link = Object.assign(document.createElement('a'), {
    className: 'link-toast',
    href: url,
    target: '_blank',
    rel: 'noreferrer',
    textContent: `Open ${url}`,
  });
  document.body.append(link);
  setTimeout(() => link.remove(), TOAST_DURATION_MS);
}

export function createPreviewBrowser(apiBaseUrl: string): PreviewBrowser {
  const queuedAuthorizations: AuthorizationCode[] = [];
  return {
    queuedAuthorizations,
    requestAuthorization: async request =>
      queuedAuthorizations.shift() ?? requestAuthorization(apiBaseUrl, request),
    async openUrl(url) {
      showLinkToast(url);
    },
  };
}
