import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import {
  pageCheckEnded,
  pageCheckStarted,
  selectPageCheck,
} from '../../src/store/pageChecksSlice';
import { selectInspectionAllowance } from '../../src/store/selectors';
import type { FailureCode, SitemapCheckResult } from '../../src/types';
import { createErrorResponse } from '../fakes/fakeServer';
import { createDeferred } from '../support/deferred';
import {
  createSignInGrant,
  startRuntime,
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';
import {
  createCoverage,
  setSitemapHandlers,
  SITEMAP_URL,
} from '../support/testSitemaps';

const CHECK_ROUTE = 'POST /sitemaps/check';
const sitemap = { ...TEST_PROPERTY, path: SITEMAP_URL };

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await startSignedInRuntime();
  setSitemapHandlers(runtime);
});

afterEach(() => jest.useRealTimers());

function createResult(
  overrides: Partial<SitemapCheckResult>,
): SitemapCheckResult {
  return {
    checkedCount: 0,
    failedCount: 0,
    isLimitReached: false,
    coverage: createCoverage(),
    ...overrides,
  };
}

function setBatchHandler(handler: () => unknown) {
  runtime.dependencies.server.setHandler(CHECK_ROUTE, handler);
}

function startCheck() {
  runtime.store.dispatch(
    pageCheckStarted({ sitemap, checkedCount: 0, remainingCount: 148 }),
  );
}

function getCheck() {
  return selectPageCheck(runtime.store.getState(), sitemap);
}

function getRequestedCounts() {
  return runtime.dependencies.server
    .getRequests(CHECK_ROUTE)
    .map(({ body }) => body.maxCount);
}

function waitForPause(code: FailureCode) {
  return waitFor(() => expect(getCheck()?.pause?.failure.code).toBe(code));
}

function waitForEnd() {
  return waitFor(() => expect(getCheck()).toBeUndefined());
}

async function restartOnNextDay() {
  await waitForStorage(runtime);
  runtime.dependencies.clock.advance(millisecondsInDay);
  runtime.dependencies.server.setHandler('POST /auth/refresh', () =>
    createSignInGrant(),
  );
  runtime = await startRuntime(runtime.dependencies);
}

describe('with Pro', () => {
  beforeEach(() => runtime.dependencies.billing.setPlan('yearly'));

  test('batches continue until no page remains', async () => {
    startCheck();

    await waitForEnd();

    expect(getRequestedCounts()).toEqual([148, 88, 28]);
  });

  test('a check that reached Google’s limit continues on the next day', async () => {
    setBatchHandler(() => createResult({ isLimitReached: true }));
    startCheck();
    await waitForPause('inspection_limit_reached');
    setSitemapHandlers(runtime);

    await restartOnNextDay();

    await waitForEnd();
    expect(getRequestedCounts()).toEqual([148, 148, 88, 28]);
  });

  test('a check continues when the network returns', async () => {
    const { network } = runtime.dependencies;
    startCheck();
    network.setOnline(false);
    await waitForPause('unreachable');

    network.setOnline(true);

    await waitForEnd();
    expect(getRequestedCounts()).toEqual([148, 88, 28]);
  });

  test('the next batch waits for retryAfterSeconds', async () => {
    jest.useFakeTimers();
    setBatchHandler(() =>
      createResult({ checkedCount: 60, retryAfterSeconds: 30 }),
    );
    startCheck();

    await jest.advanceTimersByTimeAsync(29_000);
    expect(getRequestedCounts()).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(2000);
    expect(getRequestedCounts()).toHaveLength(2);
  });

  test('the check of a deleted sitemap ends', async () => {
    setBatchHandler(() => createErrorResponse(404, 'not_found'));

    startCheck();

    await waitForEnd();
    expect(getRequestedCounts()).toEqual([148]);
  });
});

describe('on the free tier', () => {
  test('a check spends today’s inspections and not tomorrow’s', async () => {
    startCheck();
    await waitForPause('free_limit_reached');

    await restartOnNextDay();

    expect(selectInspectionAllowance(runtime.store.getState())).toBe(10);
    expect(getRequestedCounts()).toEqual([10]);
  });

  test('a purchase continues the check', async () => {
    startCheck();
    await waitForPause('free_limit_reached');

    runtime.dependencies.billing.setPlan('yearly');

    await waitForEnd();
    expect(getRequestedCounts()).toEqual([10, 138, 78, 18]);
  });

  test('Stop sends no further batch, and counts only the pages that were checked', async () => {
    const batch = createDeferred();
    setBatchHandler(() => batch.promise);
    startCheck();

    runtime.store.dispatch(pageCheckEnded(sitemap));
    batch.resolve(createResult({ checkedCount: 7, failedCount: 3 }));

    await waitFor(() =>
      expect(selectInspectionAllowance(runtime.store.getState())).toBe(3),
    );
    expect(getCheck()).toBeUndefined();
    expect(getRequestedCounts()).toEqual([10]);
  });
});
