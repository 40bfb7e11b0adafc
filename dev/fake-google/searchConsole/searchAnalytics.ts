import { createReport } from '../analytics/report';
import { parseReportRequest } from '../analytics/request';
import { API_ERRORS, createInvalidParameterReply } from '../http/apiErrors';
import { getParameter } from '../http/parameters';
import { createJsonReply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { isCreatorProfile } from '../sites/propertyUrls';
import {
  enforceRateLimits,
  getSubject,
  requireCaller,
  requireProperty,
} from './access';

const ENVELOPE_KEYS = [
  'rows',
  'responseAggregationType',
  'metadata',
  'firstIncompleteDate',
  'firstIncompleteHour',
];

/** Applies the `rows(...)` selection of a partial-response `fields` parameter. */
function getSelectedKeys(fields: string): string[] | undefined {
  const rowKeys = fields.match(/rows\((.+?)\)/)?.[1]?.split(',');
  return rowKeys && [...ENVELOPE_KEYS, ...rowKeys];
}

export const searchAnalyticsHandler: EndpointHandler = {
  endpoint: 'searchAnalytics',
  getSubject,
  createReply(state, request) {
    const caller = requireCaller(state, request, 'read');
    const property = requireProperty(state, caller, request, 'read');
    enforceRateLimits(
      caller,
      [...caller.queryQuotas, property.queriesPerMinute],
      API_ERRORS.qpsQuota,
    );
    const { siteUrl, hasZeroRows } = property.site.spec;
    if (isCreatorProfile(siteUrl)) {
      return createInvalidParameterReply(
        'Request contains an invalid argument.',
        'site_url',
      );
    }
    const reportRequest = parseReportRequest(request.body);
    const model = property.getModel(reportRequest.searchType);
    return createJsonReply(
      createReport(model, reportRequest, hasZeroRows),
      200,
      getSelectedKeys(getParameter(request, 'fields')),
    );
  },
};
