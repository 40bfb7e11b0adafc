import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/interactions';
import { findCard, renderDashboard } from './renderDashboard';

async function typeDates(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

function getPrintedDates() {
  return screen.getByRole('button', { name: /^Date range/ });
}

beforeEach(async () => {
  await renderDashboard();
  await pressControl('button', 'Date range: Dec 10 – Jan 6');
});

test('two taps on the calendar choose a range', async () => {
  await pressControl('button', 'Previous month');
  await pressControl('button', /December 3, 2026/);
  await pressControl('button', /December 7, 2026/);
  await pressControl('button', 'Apply');

  expect(getPrintedDates()).toHaveTextContent('Dec 3 – Dec 7');
});

test('one tap chooses a single day', async () => {
  await pressControl('button', /January 4, 2027/);
  await pressControl('button', 'Apply');

  expect(await findCard('Clicks, 10')).toBeVisible();
});

test("a single day's chart says that it includes earlier days", async () => {
  await pressControl('button', /January 4, 2027/);
  await pressControl('button', 'Apply');

  expect(screen.getByText('Jan 4, with the days before it')).toBeVisible();
});

test('a typed date is spelled out when its field loses the focus', async () => {
  await typeDates({ Start: '10/6' });

  await fireEventAsync(screen.getByLabelText('Start'), 'blur');

  expect(screen.getByLabelText('Start')).toHaveDisplayValue('Oct 6, 2026');
});

test('a second tap on an earlier day starts the range again', async () => {
  await pressControl('button', /January 4, 2027/);
  await pressControl('button', /January 2, 2027/);

  expect(screen.getByText('1 day: Jan 2')).toBeVisible();
});

test('the calendar jumps to any month', async () => {
  await pressControl('button', 'January 2027, choose a month');
  await pressControl('button', 'Previous year');
  await pressControl('button', 'March 2026');

  expect(screen.getByRole('button', { name: /March 31, 2026/ })).toBeEnabled();
});

test('a day after the available data is disabled', () => {
  expect(
    screen.getByRole('button', { name: /January 9, 2027/ }),
  ).toBeDisabled();
});

test('closing the sheet discards the draft', async () => {
  await pressControl('radio', 'Last month');
  await pressControl('button', 'Close');

  expect(getPrintedDates()).toHaveTextContent('Dec 10 – Jan 6');
});

test.each([
  [{ Start: '11/31/2026' }, 'November 2026 has no day 31.'],
  [{ End: '12/1/2026' }, 'The end date is before the start date.'],
  [{ Start: '2024-01-01' }, 'There is no data before Sep 9, 2025.'],
  [{ End: '2027-02-01' }, 'There is no data after Jan 8, 2027.'],
])('Apply refuses %j with "%s"', async (dates, expected) => {
  await typeDates(dates);
  await pressControl('button', 'Apply');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('a half-typed date shows no error yet', async () => {
  await typeDates({ Start: '11/' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a range with unfinished days is marked and has no change', async () => {
  await typeDates({ Start: '2027-01-02', End: '2027-01-08' });
  await pressControl('radio', 'Previous');
  await pressControl('button', 'Apply');

  expect(await findCard('Clicks, 70, so far')).toBeVisible();
});

test('a custom comparison of another length is labelled as a daily average', async () => {
  await pressControl('radio', 'Custom');
  await typeDates({
    Start: '12/1/2026',
    End: '12/14/2026',
    'Compare from': '11/1/2026',
    'Compare until': '11/7/2026',
  });
  await pressControl('button', 'Apply');

  expect(await findCard('Clicks, 140, no change')).toBeVisible();
  expect(
    screen.getByText('14 days, compared by daily average with Nov 1 – Nov 7'),
  ).toBeVisible();
});

test('a comparison before the oldest data says so in place of a change', async () => {
  await pressControl('radio', '12 months');
  await pressControl('radio', 'Last year');
  await pressControl('button', 'Apply');

  expect(await findCard('Clicks, 3,650')).toBeVisible();
  expect(screen.getByText(/there is no data that far back/)).toBeVisible();
});

test('a recent custom range can be chosen again', async () => {
  await typeDates({ Start: '10/6/2026', End: '10/22/2026' });
  await pressControl('button', 'Apply');
  await pressControl('radio', '7 days');

  await pressControl('radio', 'Custom');
  await pressControl('radio', 'Oct 6 – Oct 22');
  await pressControl('button', 'Apply');

  expect(getPrintedDates()).toHaveTextContent('Oct 6 – Oct 22');
});
