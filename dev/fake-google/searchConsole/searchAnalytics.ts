import { createReport, type ReportRow } from '../analytics/report';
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

const ROW_FIELDS = [
  'keys',
  'clicks',
  'impressions',
  'ctr',
  'position',
] as const;

/** Applies the `rows(...)` selection of a partial-response `fields` parameter. */
function clearUnselectedFields(
  rows: Partial<ReportRow>[],
  fields: string,
): void {
  const selection =
    fields.match(/rows\((.+?)\)/)?.[1]?.split(',') ?? ROW_FIELDS;
  for (const field of ROW_FIELDS.filter(name => !selection.includes(name))) {
    for (const row of rows) {
      row[field] = undefined;
    }
  }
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
    const report = createReport(model, reportRequest, hasZeroRows);
    clearUnselectedFields(report.rows ?? [], getParameter(request, 'fields'));
    return createJsonReply(report);
  },
};
