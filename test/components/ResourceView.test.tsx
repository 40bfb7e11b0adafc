import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
import { FreshnessBanner } from '../../src/components/FreshnessBanner';
import { ResourceView } from '../../src/components/ResourceView';
import type { FailureCode } from '../../src/types';
import { renderScreen } from '../support/render';
import { startSignedInRuntime } from '../support/testRuntime';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function renderResource({
  data,
  code,
}: {
  data?: string;
  code?: FailureCode;
}) {
  const runtime = await startSignedInRuntime();
  const { browser, clock } = runtime.dependencies;
  const resource = {
    data,
    fetchedAt: data ? clock.getTime() - TWO_HOURS_MS : undefined,
    failure: code && { code, message: 'test failure' },
    isLoading: !data && !code,
    refreshData: jest.fn().mockResolvedValue(undefined),
  };
  await renderScreen(runtime, () => (
    <>
      <FreshnessBanner resource={resource} />
      <ResourceView resource={resource}>
        {text => <AppText>{text}</AppText>}
      </ResourceView>
    </>
  ));
  return { browser, refreshData: resource.refreshData };
}

test('shows a skeleton while loading', async () => {
  await renderResource({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('shows fresh data without a banner', async () => {
  await renderResource({ data: 'Report' });

  expect(screen.getByText('Report')).toBeVisible();
  expect(screen.queryByText(/Cached at/)).toBeNull();
});

test('shows the age of stored data offline, without Retry', async () => {
  await renderResource({ data: 'Report', code: 'offline' });

  expect(screen.getByText(/^Cached at .+ · 2 hours ago$/)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('keeps stored data and names the cause of a failed refresh', async () => {
  await renderResource({ data: 'Report', code: 'quota_exceeded' });

  expect(screen.getByText('Report')).toBeVisible();
  expect(screen.getByText(/usage limit was reached/)).toBeVisible();
});

test('Retry refreshes a resource that failed to load', async () => {
  const { refreshData } = await renderResource({ code: 'google_unavailable' });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refreshData).toHaveBeenCalledTimes(1);
});

test('Reconnect opens consent for the account of the active property', async () => {
  const { browser } = await renderResource({ code: 'reconnect_required' });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Reconnect' }));

  expect(browser.requestAuthorization).toHaveBeenCalledWith(
    expect.objectContaining({ loginHint: 'ana@example.com' }),
  );
});

test('a declined Reconnect shows its cause', async () => {
  const { browser } = await renderResource({ code: 'reconnect_required' });
  browser.requestAuthorization.mockResolvedValue(null);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Reconnect' }));

  expect(
    await screen.findByText('Access is needed to read your data'),
  ).toBeOnTheScreen();
});
