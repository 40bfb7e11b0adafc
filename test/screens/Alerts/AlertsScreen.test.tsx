import { screen, waitFor } from '@testing-library/react-native';
import { AlertsScreen } from '../../../src/screens/Alerts/AlertsScreen';
import {
  alertEmailsChosen,
  selectAlertTypes,
} from '../../../src/store/alertRulesSlice';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import {
  SECOND_PROPERTY,
  setAlertTypes,
  startAlertRuntime,
} from '../../support/testAlerts';

let context: Awaited<ReturnType<typeof startAlertRuntime>>;

beforeEach(async () => {
  context = await startAlertRuntime();
});

async function renderWithDropRule() {
  await setAlertTypes(context.runtime, ['drop']);
  await renderScreen(context.runtime, AlertsScreen);
}

function expectLatestSettings(expected: object) {
  return waitFor(() =>
    expect(
      context.server.getRequests('PUT /alerts/settings').at(-1)?.body,
    ).toMatchObject(expected),
  );
}

test('a free user is offered Pro instead of the switches', async () => {
  context.billing.setPlan(null);
  const { openedRoutes } = await renderScreen(context.runtime, AlertsScreen);

  await pressControl('button', 'Unlock with Pro');

  expect(screen.queryByRole('switch')).toBeNull();
  expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
});

test('the first switch asks for permission', async () => {
  await renderScreen(context.runtime, AlertsScreen);
  expect(context.notifications.permission).toBe('undetermined');

  await pressControl('switch', 'Traffic drop');

  await screen.findByText('Last checked just now');
  expect(context.notifications.permission).toBe('granted');
});

test('a denial leads to the system settings', async () => {
  context.notifications.promptResult = 'denied';
  await renderScreen(context.runtime, AlertsScreen);
  await pressControl('switch', 'Traffic drop');

  await pressControl('button', 'Open system settings');

  expect(context.notifications.hasOpenedSettings).toBe(true);
});

test.each([
  [{ isBelowFloor: true }, 'Too few clicks for drops and spikes'],
  [{ hasLostAccess: true }, 'Alerts have stopped'],
  [{ lastCheckedAt: '2027-01-09T15:00:00Z' }, 'Last checked 2 hours ago'],
])('the status %j reads "%s"', async (propertyStatus, expected) => {
  context.replies.propertyStatus = propertyStatus;

  await renderWithDropRule();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a failed check names its cause', async () => {
  context.server.setHandler('POST /alerts/check', () =>
    createErrorResponse(429, 'quota_exceeded'),
  );

  await renderWithDropRule();

  expect(await screen.findByText(/usage limit was reached/)).toBeOnTheScreen();
});

test('"Use for all my properties" copies the switches', async () => {
  await renderWithDropRule();

  await pressControl('button', 'Use for all my properties');
  await pressControl('button', 'Use for all');

  expect(selectAlertTypes(context.store.getState(), SECOND_PROPERTY)).toEqual([
    'drop',
  ]);
});

test('a chosen summary time reaches the server', async () => {
  await renderWithDropRule();

  await pressControl('button', /^Summary time/);
  await pressControl('radio', /^6\sPM/);
  await pressControl('radio', ':30');
  await pressControl('button', /^Set to 6:30\sPM/);

  await expectLatestSettings({ summaryTime: '18:30' });
});

test('the weekly pattern can be unmuted', async () => {
  await renderWithDropRule();

  await pressControl('switch', 'Mute my usual weekly pattern');

  await expectLatestSettings({ muteWeeklyPattern: false });
});

test('email and the service account are not offered by a server without them', async () => {
  await renderWithDropRule();

  expect(screen.queryByText('Also send by email')).toBeNull();
  expect(screen.queryByText('Check even when my phone is off')).toBeNull();
});

test('turning email on after an unsubscription sends a new opt-in time', async () => {
  context.replies.status = { isEmailAvailable: true, isEmailOn: false };
  await setAlertTypes(context.runtime, ['spike']);
  context.store.dispatch(
    alertEmailsChosen({ accountId: 'account-1', enabledAt: 1 }),
  );
  await renderWithDropRule();

  await pressControl('switch', 'Also send by email');

  await expectLatestSettings({ emailEnabledAt: '2027-01-09T17:00:00.000Z' });
});

test('confirming before the service account was added says so', async () => {
  context.replies.status = { serviceAccountEmail: 'alerts@example.com' };
  await renderWithDropRule();

  await pressControl('button', /^Check even when my phone is off/);
  await pressControl('button', 'Confirm access');

  expect(await screen.findByText(/has no access yet/)).toBeOnTheScreen();
});
