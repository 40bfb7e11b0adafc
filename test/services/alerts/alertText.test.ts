import { createAlertNotifications } from '../../../src/services/alerts/alertNotifications';
import { describeAlert } from '../../../src/services/alerts/alertText';
import type { Alert } from '../../../src/types';
import { createAlert } from '../../support/testAlerts';

function normalizeSpaces(text: string): string {
  return text.replace(/\u2060?\u00a0/g, ' ');
}

test.each<[Partial<Alert>, string, string]>([
  [
    { type: 'spike' },
    'Clicks rose 70%',
    '527 on Jan 6, against an average of 310',
  ],
  [
    { traffic: { clicks: 0, averageClicks: 90, isUsual: false } },
    'Clicks fell 100%',
    '0 on Jan 6, against an average of 90',
  ],
  [
    {
      date: '2027-01-02',
      traffic: { clicks: 63, averageClicks: 90, isUsual: true },
    },
    'Clicks fell 30%, usual for a Saturday',
    '63 on Jan 2, against an average of 90',
  ],
  [
    { type: 'reachedOne' },
    '\u200e“\u2068rye starter\u2069” reached position 1',
    'Up from 2.8 · Jan 6',
  ],
  [
    { type: 'daily' },
    'Daily summary for Wed, Jan 6',
    '336 clicks (↑ 12.0%), 8,400 impressions (↑ 12.0%)',
  ],
  [
    { type: 'weekly' },
    'Weekly digest for Dec 31 – Jan 6',
    '2,352 clicks (↑ 12.0%), 58,800 impressions (↑ 12.0%)',
  ],
])('describes %j', (overrides, expectedTitle, expectedDetail) => {
  const { title, detail } = describeAlert(createAlert(overrides), 'en-US');

  expect([title, detail].map(normalizeSpaces)).toEqual([
    expectedTitle,
    expectedDetail,
  ]);
});

test('the dates of a weekly digest allow no line break', () => {
  const { title } = describeAlert(createAlert({ type: 'weekly' }), 'en-US');

  expect(title).toContain('Dec\u00a031\u00a0–\u2060\u00a0Jan\u00a06');
});

test('the notification of a lapsed proof names no property', () => {
  const alert = createAlert({ type: 'proofLapsed' });

  const [{ notification }] = createAlertNotifications([alert], [], 'en-US');

  expect(notification.body).toBe(
    'Open Rankline at least every 14 days to keep them running.',
  );
});

describe('summaries of several properties', () => {
  function createNotifications(dates: string[]) {
    const alerts = dates.map((date, index) =>
      createAlert({
        type: 'daily',
        notificationId: 'daily-1',
        siteUrl: `sc-domain:site${index}.example`,
        date,
      }),
    );
    return createAlertNotifications(alerts, [], 'en-US').map(
      ({ notification }) => ({
        ...notification,
        title: normalizeSpaces(notification.title),
        body: normalizeSpaces(notification.body),
      }),
    );
  }

  test('make one notification without a property, which names each day', () => {
    expect(createNotifications(['2027-01-06', '2027-01-05'])).toEqual([
      {
        id: 'daily-1',
        title: 'Daily summary for Wed, Jan 6',
        body: 'site0.example: 336 clicks (↑ 12.0%)\nsite1.example: 336 clicks (↑ 12.0%) · Tue, Jan 5',
      },
    ]);
  });

  test('list four properties and count the others', () => {
    const [{ body }] = createNotifications(Array(40).fill('2027-01-06'));

    expect(body.split('\n').slice(4)).toEqual(['and 36 more']);
  });
});
