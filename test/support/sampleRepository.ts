import { z } from 'zod';
import { baseApi } from '../../src/api/baseApi';

export const zSample = z.object({ text: z.string() });

/** An endpoint declared as every cached one is, for tests of the cache itself. */
export const sampleRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    getSample: build.query<
      z.infer<typeof zSample>,
      { accountId: string; id: string }
    >({
      query: ({ accountId, id }) => ({
        accountId,
        path: '/sample',
        params: { id },
      }),
      responseSchema: zSample,
    }),
  }),
});
