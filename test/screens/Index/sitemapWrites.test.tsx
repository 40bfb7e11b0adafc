import { act, screen } from '@testing-library/react-native';
import { IndexScreen } from '../../../src/screens/Index/IndexScreen';
import { SitemapScreen } from '../../../src/screens/Index/SitemapScreen';
import { READ_SCOPE, WRITE_SCOPE } from '../../../src/services/account';
import type { PermissionLevel } from '../../../src/types';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressButton, typeText } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createSignInGrant, TEST_PROPERTY } from '../../support/testRuntime';
import { createSitemap, SITEMAP_URL } from '../../support/testSitemaps';
import { startIndexRuntime } from './indexRuntime';

const { siteUrl } = TEST_PROPERTY;
const CONSENT_TITLE = 'Allow changes to sitemaps?';

async function startWithAccess(
  scope: string,
  permissionLevel: PermissionLevel = 'owner',
) {
  const context = await startIndexRuntime({
    scopes: [scope],
    properties: [{ siteUrl, permissionLevel }],
  });
  const { server } = context;
  server.setHandler('PUT /sitemaps', () => null);
  server.setHandler('DELETE /sitemaps', () => null);
  server.setHandler('POST /auth/exchange', () =>
    createSignInGrant({ scopes: [WRITE_SCOPE] }),
  );
  return context;
}

async function submitSitemap(text: string) {
  await pressButton('Submit a sitemap');
  await typeText('Sitemap address', text);
  await pressButton(/^Submit( again)?$/);
}

async function deleteFromMenu() {
  await screen.findByLabelText('Type: XML sitemap');
  await pressButton('Sitemap actions');
  await pressButton('Delete sitemap');
  await pressButton('Delete');
}

describe('submitting', () => {
  test('lists the new sitemap even if the list cannot be fetched again', async () => {
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    await renderScreen(runtime, IndexScreen);
    await screen.findByText('/sitemap.xml');
    server.setHandler('GET /sitemaps', () =>
      createErrorResponse(502, 'google_unavailable'),
    );

    await submitSitemap('news.xml');

    expect(await screen.findByText('/news.xml')).toBeVisible();
  });

  test('refuses an address outside the property before any call', async () => {
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('https://other.test/sitemap.xml');

    expect(
      await screen.findByText('URL is not in this property'),
    ).toBeVisible();
    expect(server.getRequests('PUT /sitemaps')).toEqual([]);
  });

  test('sends a duplicate as Google spells it', async () => {
    const path = 'https://example.com/caf%c3%a9.xml';
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    server.setHandler('GET /sitemaps', () => ({
      sitemaps: [createSitemap({ path })],
    }));
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('café.xml');

    await screen.findByText('Sitemap submitted again');
    expect(server.getRequests('PUT /sitemaps')).toMatchObject([
      { params: { siteUrl, path } },
    ]);
  });

  test('keeps the typed address when consent is declined', async () => {
    const { runtime, browser } = await startWithAccess(READ_SCOPE);
    browser.requestAuthorization.mockResolvedValue(null);
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('news.xml');
    await pressButton('Continue');

    expect(await screen.findByText('Permission wasn’t given')).toBeVisible();
    expect(screen.getByDisplayValue('news.xml')).toBeVisible();
  });

  test('asks for consent only once if Google still misses the scope', async () => {
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    server.setHandler('PUT /sitemaps', () =>
      createErrorResponse(403, 'scope_required'),
    );
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('news.xml');
    await pressButton('Continue');

    expect(
      await screen.findByText('Couldn’t submit the sitemap'),
    ).toBeVisible();
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
  });

  test('tells a Restricted user to get more rights instead of asking for consent', async () => {
    const { runtime } = await startWithAccess(READ_SCOPE, 'restricted');
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('news.xml');

    expect(await screen.findByText(/needs more rights/)).toBeVisible();
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
  });

  test('succeeds as soon as an owner has granted the rights', async () => {
    const { runtime, server } = await startWithAccess(
      WRITE_SCOPE,
      'restricted',
    );
    server.setHandler('GET /properties', () => ({
      properties: [{ siteUrl, permissionLevel: 'full' }],
    }));
    await renderScreen(runtime, IndexScreen);

    await submitSitemap('news.xml');

    expect(await screen.findByText('Sitemap submitted')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { runtime, network } = await startWithAccess(WRITE_SCOPE);
    await renderScreen(runtime, IndexScreen);
    await pressButton('Submit a sitemap');

    await act(async () => network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Submit again' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeVisible();
  });
});

describe('deleting from the menu', () => {
  test('finishes after write consent and leaves the screen', async () => {
    const { runtime, server } = await startWithAccess(READ_SCOPE);
    const { openedRoutes } = await renderScreen(runtime, SitemapScreen, {
      path: SITEMAP_URL,
    });

    await deleteFromMenu();
    await pressButton('Continue');

    await screen.findByText('Sitemap deleted');
    expect(server.getRequests('DELETE /sitemaps')).toMatchObject([
      { params: { siteUrl, path: SITEMAP_URL } },
    ]);
    expect(openedRoutes).toEqual([{ name: 'GO_BACK' }]);
  });

  test('succeeds for a sitemap that is already gone', async () => {
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    server.setHandler('DELETE /sitemaps', () =>
      createErrorResponse(404, 'not_found'),
    );
    await renderScreen(runtime, SitemapScreen, { path: SITEMAP_URL });

    await deleteFromMenu();

    expect(await screen.findByText('Sitemap deleted')).toBeOnTheScreen();
  });

  test('shows a failure in the dialog', async () => {
    const { runtime, server } = await startWithAccess(WRITE_SCOPE);
    server.setHandler('DELETE /sitemaps', () =>
      createErrorResponse(429, 'quota_exceeded'),
    );
    await renderScreen(runtime, SitemapScreen, { path: SITEMAP_URL });

    await deleteFromMenu();

    expect(await screen.findByText(/usage limit was reached/)).toBeVisible();
  });
});
