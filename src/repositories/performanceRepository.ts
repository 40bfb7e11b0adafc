import { baseApi } from '../api/baseApi';
import { zPerformanceReport } from '../api/generated/zod.gen';
import type { ReportScope } from '../services/reportScope';
import type { PerformanceReport, PerformanceRequest } from '../types';

const TOP_QUERY_COUNT = 5;

export const performanceRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    getTopQueries: build.query<
      PerformanceReport,
      Omit<ReportScope, 'compareRange'>
    >({
      query: ({ accountId, ...scope }) => ({
        accountId,
        method: 'POST',
        path: '/performance',
        body: {
          ...scope,
          dimensions: ['query'],
          rowLimit: TOP_QUERY_COUNT,
        } satisfies PerformanceRequest,
      }),
      responseSchema: zPerformanceReport,
    }),
  }),
});

export const { useGetTopQueriesQuery } = performanceRepository;
export { zPerformanceReport };
