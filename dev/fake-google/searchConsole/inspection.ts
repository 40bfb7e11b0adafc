import { z } from 'zod';
import { API_ERRORS, createInspectionQuotaReply } from '../http/apiErrors';
import { createJsonReply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { isUrlInProperty } from '../sites/propertyUrls';
import {
  enforceRateLimits,
  findProperty,
  getSubject,
  requireCaller,
} from './access';
import { getIndexStatus } from './indexStatus';

const requestSchema = z.object({
  inspectionUrl: z.string(),
  siteUrl: z.string(),
});

export const inspectionHandler: EndpointHandler = {
  endpoint: 'inspect',
  getSubject,
  createReply(state, request) {
    const caller = requireCaller(state, request, 'read');
    const { inspectionUrl, siteUrl } = requestSchema.parse(request.body);
    const property = findProperty(state, caller, siteUrl, 'read');
    if (!property || !isUrlInProperty(inspectionUrl, siteUrl)) {
      return API_ERRORS.inspectionForbidden;
    }
    const quotaReply = createInspectionQuotaReply(siteUrl);
    enforceRateLimits(caller, [property.inspectionsPerMinute], quotaReply);
    if (!property.inspectionsPerDay.tryConsume()) {
      return quotaReply;
    }
    const linkQuery = new URLSearchParams({
      resource_id: siteUrl,
      id: Buffer.from(inspectionUrl).toString('base64url'),
    });
    return createJsonReply({
      inspectionResult: {
        inspectionResultLink: `https://search.google.com/search-console/inspect?${linkQuery}`,
        indexStatusResult: getIndexStatus(property.site, inspectionUrl),
        mobileUsabilityResult: { verdict: 'VERDICT_UNSPECIFIED' },
      },
    });
  },
};
