import { isAnyOf } from '@reduxjs/toolkit';
import { millisecondsInSecond } from 'date-fns/constants';
import { zSitemapCheckResult } from '../api/generated/zod.gen';
import { LONG_TIMEOUT_MS } from '../api/httpRequest';
import { FailureError, toFailure } from '../services/failure';
import {
  applyBatchResult,
  isCheckDue,
  type PageCheck,
  type SitemapRef,
} from '../services/pageCheck';
import { accountConnected, selectAccount } from '../store/accountsSlice';
import type { AppThunk, StartListening } from '../store/appStore';
import { entitlementChanged } from '../store/billingSlice';
import { clockTicked, connectionRestored } from '../store/deviceSlice';
import {
  createPageCheckKey,
  pageCheckEnded,
  pageCheckStarted,
  pageCheckUpdated,
  selectPageCheck,
} from '../store/pageChecksSlice';
import { selectIsPro } from '../store/selectors';
import type { RootState } from '../store/slices';
import type { SitemapCheckRequest, SitemapCheckResult } from '../types';
import { reserveInspections } from './inspectionRepository';
import { invalidateCoverage, sitemapRepository } from './sitemapRepository';

const EMPTY_BATCH_DELAY_SECONDS = 5;

function sendBatch({
  sitemap: { accountId, ...target },
  remainingCount,
}: PageCheck): AppThunk<Promise<SitemapCheckResult>> {
  return async (dispatch, _getState, { apiClient }) => {
    const reservation = dispatch(reserveInspections(remainingCount));
    const body: SitemapCheckRequest = {
      ...target,
      maxCount: reservation.count,
    };
    try {
      const result = await apiClient.sendRequest(
        {
          accountId,
          method: 'POST',
          path: '/sitemaps/check',
          body,
          timeoutMs: LONG_TIMEOUT_MS,
        },
        zSitemapCheckResult,
      );
      reservation.releaseUnusedCount(result.checkedCount);
      return result;
    } catch (error) {
      reservation.releaseUnusedCount(0);
      throw error;
    }
  };
}

/** Does nothing if the check was stopped or replaced during its batch. */
function updateCheck(
  sitemap: SitemapRef,
  getNextCheck: (check: PageCheck) => PageCheck,
): AppThunk<void> {
  return (dispatch, getState) => {
    const check = selectPageCheck(getState(), sitemap);
    if (check === undefined || check.sitemap.childPath !== sitemap.childPath) {
      return;
    }
    const nextCheck = getNextCheck(check);
    const hasEnded =
      nextCheck.remainingCount === 0 ||
      nextCheck.pause?.failure.code === 'not_found';
    dispatch(hasEnded ? pageCheckEnded(sitemap) : pageCheckUpdated(nextCheck));
  };
}

/** Resolves to the seconds until the next batch. A failure pauses the check. */
function runBatch(check: PageCheck): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { dependencies: { clock } }) => {
    const { sitemap } = check;
    try {
      const result = await dispatch(sendBatch(check));
      await dispatch(
        sitemapRepository.util.upsertQueryData(
          'getCoverage',
          sitemap,
          result.coverage,
        ),
      );
      dispatch(
        updateCheck(sitemap, latest => applyBatchResult(latest, result)),
      );
      if (result.isLimitReached) {
        throw new FailureError(
          'inspection_limit_reached',
          `the batch allowance of ${sitemap.siteUrl} is used up`,
        );
      }
      return (
        result.retryAfterSeconds ??
        (result.checkedCount === 0 ? EMPTY_BATCH_DELAY_SECONDS : 0)
      );
    } catch (error) {
      const pause = { failure: toFailure(error), time: clock.getTime() };
      dispatch(updateCheck(sitemap, latest => ({ ...latest, pause })));
      return 0;
    }
  };
}

/** Sends batches until the check ends or pauses. */
function runCheck(
  sitemap: SitemapRef,
  delay: (timeoutMs: number) => Promise<void>,
): AppThunk {
  return async (dispatch, getState) => {
    dispatch(updateCheck(sitemap, latest => ({ ...latest, pause: undefined })));
    let check = selectPageCheck(getState(), sitemap);
    while (check !== undefined && check.pause === undefined) {
      const delaySeconds = await dispatch(runBatch(check));
      if (delaySeconds > 0) {
        await delay(delaySeconds * millisecondsInSecond);
      }
      check = selectPageCheck(getState(), sitemap);
    }
    // Other sitemaps may list the same pages.
    dispatch(invalidateCoverage(sitemap));
  };
}

function selectDueChecks(state: RootState, time: number): PageCheck[] {
  return Object.values(state.pageChecks).filter(
    check =>
      state.device.isOnline &&
      !selectAccount(state, check.sitemap.accountId)?.needsReconnect &&
      isCheckDue(check, selectIsPro(state), time),
  );
}

/** Runs the stored checks, whichever screen is open. Opening the app ticks the clock. */
export function registerPageCheckEffects(startListening: StartListening): void {
  const runningKeys = new Set<string>();
  startListening({
    matcher: isAnyOf(
      pageCheckStarted,
      clockTicked,
      connectionRestored,
      accountConnected,
      entitlementChanged,
    ),
    async effect(_action, { delay, dispatch, getState, extra }) {
      async function runUnlessRunning({ sitemap }: PageCheck): Promise<void> {
        const key = createPageCheckKey(sitemap);
        if (!runningKeys.has(key)) {
          runningKeys.add(key);
          await dispatch(runCheck(sitemap, delay));
          runningKeys.delete(key);
        }
      }

      const time = extra.dependencies.clock.getTime();
      await Promise.all(
        selectDueChecks(getState(), time).map(runUnlessRunning),
      );
    },
  });
}
