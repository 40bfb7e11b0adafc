import type { BrowserContext } from '@playwright/test';
import type { ServiceUrls } from '../../dev/serviceUrls';

const NETWORK_PROTOCOL = /^(http|ws)s?:$/;

/**
 * Returns a list that grows with each uncaught error, and each request to an
 * origin other than the preview, the server and the consent page.
 */
export function recordViolations(
  context: BrowserContext,
  urls: ServiceUrls,
): string[] {
  const violations: string[] = [];

  function checkUrl(url: string): void {
    const { protocol, origin } = new URL(url);
    const isAllowed = [urls.previewUrl, urls.apiBaseUrl].includes(
      origin.replace(/^ws/, 'http'),
    );
    if (NETWORK_PROTOCOL.test(protocol) && !isAllowed) {
      violations.push(`Request to a forbidden origin: ${url}`);
    }
  }

  context.on('request', request => {
    const isConsentPage =
      new URL(request.url()).origin === urls.fakeGoogleUrl &&
      request.frame().parentFrame() !== null;
    if (!isConsentPage) {
      checkUrl(request.url());
    }
  });
  context.on('page', page => {
    page.on('websocket', socket => checkUrl(socket.url()));
  });
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    violations.push(`Uncaught error: ${stack || message}`);
  });
  return violations;
}
