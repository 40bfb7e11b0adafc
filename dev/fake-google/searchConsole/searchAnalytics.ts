import { createReport } from '../analytics/report';
import { parseReportRequest } from '../analytics/request';
import { API_ERRORS, createInvalidParameterReply } from '../http/apiErrors';
import { createJsonReply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { isCreatorProfile } from '../sites/propertyUrls';
import {
  enforceRateLimits,
  getSubject,
  requireCaller,
  requireProperty,
} from './access';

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
    return createJsonReply(createReport(model, reportRequest, hasZeroRows));
  },
};
