import { endOfDay } from 'date-fns/endOfDay';
import {
  inspectUrl,
  reserveInspections,
} from '../../src/repositories/inspectionRepository';
import { removeAccount } from '../../src/repositories/accountRepository';
import { clockTicked } from '../../src/store/deviceSlice';
import { selectRecentInspections } from '../../src/store/inspectionsSlice';
import { selectInspectionAllowance } from '../../src/store/selectors';
import { createErrorResponse } from '../fakes/fakeServer';
import {
  startRuntime,
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from '../support/testRuntime';
import { PAGE_URL, setSitemapHandlers } from '../support/testSitemaps';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startSignedInRuntime();
  setSitemapHandlers(runtime);
});

function runInspection(url = PAGE_URL) {
  return runtime.runTask(inspectUrl(TEST_PROPERTY, url));
}

function getAllowance({ store } = runtime) {
  return selectInspectionAllowance(store.getState());
}

function getRecentUrls() {
  return selectRecentInspections(runtime.store.getState(), TEST_PROPERTY).map(
    ({ url }) => url,
  );
}

function getLocalMidnight() {
  return endOfDay(runtime.dependencies.clock.getTime()).getTime() + 1;
}

describe('the free allowance', () => {
  test('survives a restart and the removal of the account', async () => {
    await runInspection();

    await runtime.runTask(removeAccount(TEST_PROPERTY.accountId));

    expect(getAllowance(await startRuntime(runtime.dependencies))).toBe(9);
  });

  test('is unchanged by a failed inspection', async () => {
    runtime.dependencies.server.setHandler('POST /inspect', () =>
      createErrorResponse(502, 'google_unavailable'),
    );

    await expect(runInspection()).rejects.toMatchObject({
      code: 'google_unavailable',
    });

    expect(getAllowance()).toBe(10);
  });

  test('is unchanged by the inspections of a Pro plan', async () => {
    runtime.dependencies.billing.setPlan('monthly');
    await runInspection();

    runtime.dependencies.billing.setPlan(null);

    expect(getAllowance()).toBe(10);
  });

  test('holds for concurrent inspections', async () => {
    await Promise.allSettled(Array.from({ length: 11 }, () => runInspection()));

    expect(
      runtime.dependencies.server.getRequests('POST /inspect'),
    ).toHaveLength(10);
  });

  test.each([
    [-1, 9],
    [0, 10],
  ])('%i ms from local midnight is %i', async (offsetMs, expected) => {
    await runInspection();

    runtime.store.dispatch(clockTicked(getLocalMidnight() + offsetMs));

    expect(getAllowance()).toBe(expected);
  });

  test('does not grow when a request of the previous day fails', () => {
    const { dispatch } = runtime.store;
    const reservation = dispatch(reserveInspections(10));
    dispatch(clockTicked(getLocalMidnight()));
    dispatch(reserveInspections(1));

    reservation.releaseUnusedCount(0);

    expect(getAllowance()).toBe(9);
  });
});

describe('recent inspections', () => {
  test('list each URL once, newest first', async () => {
    await runInspection('https://example.com/a');
    await runInspection('https://example.com/b');
    await runInspection('https://example.com/a');

    expect(getRecentUrls()).toEqual([
      'https://example.com/a',
      'https://example.com/b',
    ]);
  });

  test('are limited to 50 a property', async () => {
    runtime.dependencies.billing.setPlan('monthly');

    await Promise.all(
      Array.from({ length: 51 }, (_, index) =>
        runInspection(`https://example.com/${index}`),
      ),
    );

    expect(getRecentUrls()).toHaveLength(50);
  });
});
