import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { VerificationGuideScreen } from '../../../src/screens/VerificationGuide/VerificationGuideScreen';
import { renderScreen } from '../../support/render';
import { startRuntime } from '../../support/testRuntime';

async function renderGuide(params?: object) {
  const runtime = await startRuntime();
  await renderScreen(runtime, VerificationGuideScreen, params);
  const { browser, views } = runtime.dependencies;
  return {
    browser,
    pageProps: screen.UNSAFE_getByType(views.StaticPage).props,
  };
}

test.each([
  'DNS record',
  'HTML tag',
  'HTML file',
  'Google Analytics',
  'Google Tag Manager',
])('covers the method %s', async method => {
  const { pageProps } = await renderGuide();

  expect(pageProps.html).toContain(`<strong>${method}</strong>`);
});

test('has no script and no remote resource', async () => {
  const { pageProps } = await renderGuide();

  expect(pageProps.html).not.toMatch(
    /<script|<link|src=|url\((?!data:)|@import/,
  );
});

test('uses only the characters of its embedded font subset', async () => {
  const { pageProps } = await renderGuide();

  expect(pageProps.html.match(/[^\n -~’]/g)).toBeNull();
});

test('sends a link of the page to the system browser', async () => {
  const { browser, pageProps } = await renderGuide();

  await act(() => pageProps.onLinkPress('https://support.google.com/'));

  expect(browser.openUrl).toHaveBeenCalledWith('https://support.google.com/');
});

test('opens Search Console in the system browser', async () => {
  const { browser } = await renderGuide();

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Open Search Console' }),
  );

  expect(browser.openUrl).toHaveBeenCalledWith(
    'https://search.google.com/search-console/welcome',
  );
});

test('names the unverified property that opened it', async () => {
  await renderGuide({ propertyName: 'example.org' });

  expect(screen.getByText('example.org isn’t verified yet')).toBeVisible();
});
