import {
  findDashboardAlert,
  prunePastAlerts,
} from '../../../src/services/alerts/pastAlerts';
import type { Alert } from '../../../src/types';
import { createEvent } from '../../support/testAlerts';

const CONTEXT = {
  siteUrl: 'sc-domain:example.com',
  currentTime: Date.parse('2027-01-09T17:00:00Z'),
  openedNotificationId: 'opened',
};
const OLD_TIME = '2027-01-06T17:00:00Z';

function createPastAlert(overrides: Partial<Alert>) {
  return { ...createEvent(overrides), isRead: false, isDismissed: false };
}

test.each<[string, Partial<Alert>]>([
  ['of another property', { siteUrl: 'https://shop.example/' }],
  ['that is muted', { isMuted: true }],
  ['that is three days old', { firedAt: OLD_TIME }],
  ['that is a summary', { type: 'daily' }],
])('the Dashboard has no card for an alert %s', (_name, overrides) => {
  expect(
    findDashboardAlert([createPastAlert(overrides)], CONTEXT),
  ).toBeUndefined();
});

test('the Dashboard prefers the opened alert to a newer one', () => {
  const opened = createPastAlert({
    notificationId: 'opened',
    firedAt: OLD_TIME,
  });

  expect(
    findDashboardAlert([createPastAlert({ type: 'spike' }), opened], CONTEXT),
  ).toBe(opened);
});

test('summaries beyond the limit do not displace an older drop', () => {
  const drop = createPastAlert({ firedAt: OLD_TIME });
  const summaries = Array(300).fill(createPastAlert({ type: 'daily' }));

  const result = prunePastAlerts([...summaries, drop]);

  expect(result).toHaveLength(251);
  expect(result).toContain(drop);
});
