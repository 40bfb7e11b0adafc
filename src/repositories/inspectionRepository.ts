import { baseApi } from '../api/baseApi';
import {
  zInspection,
  zPerformanceReport,
  zStoredInspection,
} from '../api/generated/zod.gen';
import { FailureError } from '../services/failure';
import type { AppThunk } from '../store/appStore';
import {
  freeInspectionsReleased,
  freeInspectionsReserved,
} from '../store/billingSlice';
import { urlInspected } from '../store/inspectionsSlice';
import { selectInspectionAllowance } from '../store/selectors';
import type {
  InspectionRequest,
  PerformanceReport,
  PerformanceRequest,
  PropertyRef,
  ReportPeriod,
} from '../types';
import { invalidateCoverage } from './sitemapRepository';

interface Reservation {
  count: number;
  /** Returns to the allowance whatever exceeds `usedCount`. */
  releaseUnusedCount: (usedCount: number) => void;
}

/**
 * Takes up to `maxCount` inspections from the allowance before a request is
 * sent, so that concurrent requests cannot exceed it. Throws if none is left.
 */
export function reserveInspections(maxCount: number): AppThunk<Reservation> {
  return (dispatch, getState) => {
    const allowance = selectInspectionAllowance(getState());
    if (allowance === Infinity) {
      return { count: maxCount, releaseUnusedCount: () => undefined };
    }
    if (allowance === 0) {
      throw new FailureError(
        'free_limit_reached',
        'no free inspection is left today',
      );
    }
    const count = Math.min(maxCount, allowance);
    const time = getState().device.currentTime;
    dispatch(freeInspectionsReserved({ count, time }));
    return {
      count,
      releaseUnusedCount: usedCount =>
        dispatch(freeInspectionsReleased({ count: count - usedCount, time })),
    };
  };
}

/** Adds the result to the inspections slice. */
export function inspectUrl(property: PropertyRef, url: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { accountId, siteUrl } = property;
    const body: InspectionRequest = { siteUrl, url };
    const reservation = dispatch(reserveInspections(1));
    try {
      const result = await apiClient.sendRequest(
        { accountId, method: 'POST', path: '/inspect', body },
        zInspection,
      );
      // Screens look it up by `url`, which the server may spell differently.
      dispatch(urlInspected({ property, inspection: { ...result, url } }));
      dispatch(invalidateCoverage(property));
    } catch (error) {
      reservation.releaseUnusedCount(0);
      throw error;
    }
  };
}

/**
 * Adds the server's result of the last 24 hours, such as that of a sitemap check,
 * to the inspections slice. Resolves to whether it did. Costs no inspection.
 */
export function fetchStoredInspection(
  property: PropertyRef,
  url: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { accountId, siteUrl } = property;
    const body: InspectionRequest = { siteUrl, url };
    const response = await apiClient
      .sendRequest(
        { accountId, method: 'POST', path: '/inspect/stored', body },
        zStoredInspection,
      )
      // A new inspection works while the server's database is down.
      .catch(() => undefined);
    if (response?.inspection === undefined) {
      return false;
    }
    dispatch(
      urlInspected({ property, inspection: { ...response.inspection, url } }),
    );
    return true;
  };
}

export const { useGetPageTotalsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getPageTotals: build.query<
      PerformanceReport,
      PropertyRef & { url: string; range: ReportPeriod }
    >({
      query: ({ accountId, siteUrl, url, range }) => ({
        accountId,
        method: 'POST',
        path: '/performance',
        body: {
          siteUrl,
          range,
          dimensions: [],
          filters: [{ dimension: 'page', operator: 'equals', expression: url }],
        } satisfies PerformanceRequest,
      }),
      responseSchema: zPerformanceReport,
    }),
  }),
});
