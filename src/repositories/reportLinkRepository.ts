import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import { zReportLink, zReportLinkList } from '../api/generated/zod.gen';
import { LONG_TIMEOUT_MS } from '../api/httpRequest';
import type { PngImage } from '../platform/ViewCapture';
import type { AppThunk } from '../store/appStore';
import type { ReportLink, ReportLinkList, ReportUpload } from '../types';
import type { AccountArgs } from './cacheRepository';

const reportLinkRepository = baseApi
  .enhanceEndpoints({ addTagTypes: ['ReportLinks'] })
  .injectEndpoints({
    endpoints: build => ({
      listReportLinks: build.query<ReportLinkList, AccountArgs>({
        query: ({ accountId }) => ({ accountId, path: '/report-links' }),
        responseSchema: zReportLinkList,
        providesTags: ['ReportLinks'],
      }),
    }),
  });

const { invalidateTags, upsertQueryData } = reportLinkRepository.util;

export const { useListReportLinksQuery } = reportLinkRepository;
export { zReportLinkList };

/** A retry with the same report returns the same link. */
export function createReportLink(
  accountId: string,
  image: PngImage,
  { propertyName, periodLabel }: Omit<ReportUpload, 'image' | 'reuseLink'>,
): AppThunk<Promise<ReportLink>> {
  return (dispatch, _getState, { apiClient }) => {
    const body = new FormData();
    body.append('propertyName', propertyName);
    body.append('periodLabel', periodLabel);
    body.append('reuseLink', 'true');
    image.appendToForm(body, 'image');
    // The link may exist even if the response was lost.
    return apiClient
      .sendRequest(
        {
          accountId,
          method: 'POST',
          path: '/report-links',
          body,
          timeoutMs: LONG_TIMEOUT_MS,
        },
        zReportLink,
      )
      .finally(() => dispatch(invalidateTags(['ReportLinks'])));
  };
}

/** `links` is the list before the revocation. */
export function revokeReportLink(
  accountId: string,
  linkId: string,
  links: ReportLink[],
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.sendRequest(
      { accountId, method: 'DELETE', path: `/report-links/${linkId}` },
      z.null(),
    );
    await dispatch(
      upsertQueryData(
        'listReportLinks',
        { accountId },
        { links: links.filter(link => link.id !== linkId) },
      ),
    );
  };
}
