import type { AppTheme } from '../../../theme';
import { createGuideStylesheet } from './guideStylesheet';
import {
  VERIFICATION_METHODS,
  type VerificationMethod,
} from './verificationMethods';

const HELP_URL = 'https://support.google.com/webmasters/answer/9008080';

function renderMethod({ name, summary, steps }: VerificationMethod): string {
  return `<details>
    <summary><strong>${name}</strong> ${summary}</summary>
    <ol>${steps.map(step => `<li>${step}</li>`).join('')}</ol>
  </details>`;
}

/** Returns an HTML document that runs no scripts and loads nothing. */
export function createGuidePage(theme: AppTheme): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Verify a property</title>
  <style>${createGuideStylesheet(theme)}</style>
</head>
<body>
  <h2><span>1</span> Add your site</h2>
  <p>Open Search Console with the Google account you connected here, and choose a kind of property.</p>
  <div class="card">
    <p><strong>Domain</strong> Every subdomain, http and https</p>
    <p><strong>URL prefix</strong> Only pages under one address</p>
  </div>
  <h2><span>2</span> Show that it’s yours</h2>
  <p>One method is enough. Leave it in place afterwards, because Google checks again from time to time.</p>
  <div class="card">${VERIFICATION_METHODS.map(renderMethod).join('')}</div>
  <h2><span>3</span> Come back to Rankline</h2>
  <p>The property appears in your list. A new site’s first figures can take a few days.</p>
  <a href="${HELP_URL}">Google’s help on verifying a site</a>
</body>
</html>`;
}
