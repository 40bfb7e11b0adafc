import { createHtmlReply, createJsonReply, type Reply } from './reply';

interface ErrorFields {
  /** `errors[0]`, whose message defaults to the outer one. */
  cause?: {
    domain: string;
    reason: string;
    message?: string;
    location?: string;
    locationType?: string;
  };
  status?: string;
  /** The `reason` of the google.rpc.ErrorInfo in `details`. */
  infoReason?: string;
  metadata?: Record<string, string>;
}

export function createErrorReply(
  code: number,
  message: string,
  { cause, status, infoReason, metadata }: ErrorFields,
): Reply {
  const errors = cause && [{ message, ...cause }];
  const details = infoReason && [
    {
      '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
      reason: infoReason,
      domain: 'googleapis.com',
      metadata: { service: 'searchconsole.googleapis.com', ...metadata },
    },
  ];
  return createJsonReply(
    { error: { code, message, errors, status, details } },
    code,
  );
}

const LIMITS_HELP =
  'Learn about usage limits: https://developers.google.com/webmaster-tools/v3/limits.';
const QUOTA_CAUSE = { domain: 'usageLimits', reason: 'quotaExceeded' };
const BACKEND_CAUSE = { domain: 'global', reason: 'backendError' };
const NOT_FOUND_CAUSE = { domain: 'global', reason: 'notFound' };

export const RATE_LIMIT_FIELDS: ErrorFields = {
  cause: { domain: 'global', reason: 'rateLimitExceeded' },
  status: 'RESOURCE_EXHAUSTED',
};

export const API_ERRORS = {
  invalidCredentials: createErrorReply(
    401,
    'Request had invalid authentication credentials. Expected OAuth 2 access token, login cookie or other valid authentication credential. See https://developers.google.com/identity/sign-in/web/devconsole-project.',
    {
      cause: {
        domain: 'global',
        reason: 'authError',
        message: 'Invalid Credentials',
        location: 'Authorization',
        locationType: 'header',
      },
      status: 'UNAUTHENTICATED',
    },
  ),
  insufficientScope: createErrorReply(
    403,
    'Request had insufficient authentication scopes.',
    {
      cause: {
        domain: 'global',
        reason: 'insufficientPermissions',
        message: 'Insufficient Permission',
      },
      status: 'PERMISSION_DENIED',
      infoReason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT',
    },
  ),
  loadQuota: createErrorReply(
    403,
    `Search Analytics load quota exceeded. ${LIMITS_HELP}`,
    { cause: QUOTA_CAUSE },
  ),
  qpsQuota: createErrorReply(
    403,
    `Search Analytics QPS quota exceeded. ${LIMITS_HELP}`,
    { cause: QUOTA_CAUSE },
  ),
  serviceDisabled: createErrorReply(
    403,
    'Google Search Console API has not been used in project 1 before or it is disabled.',
    { status: 'PERMISSION_DENIED', infoReason: 'SERVICE_DISABLED' },
  ),
  rateLimit: createErrorReply(
    429,
    "Quota exceeded for quota metric 'Queries' and limit 'Queries per minute per user' for consumer 'project_number:1'.",
    RATE_LIMIT_FIELDS,
  ),
  inspectionForbidden: createErrorReply(
    403,
    'You do not own this site, or the inspected URL is not part of this property.',
    { status: 'PERMISSION_DENIED' },
  ),
  internalError: createErrorReply(500, 'Internal error encountered.', {
    cause: BACKEND_CAUSE,
    status: 'INTERNAL',
  }),
  badGateway: createHtmlReply('Error 502 (Server Error)', 502),
  unavailable: createErrorReply(503, 'The service is currently unavailable.', {
    cause: BACKEND_CAUSE,
    status: 'UNAVAILABLE',
  }),
};

export function createInvalidParameterReply(
  message: string,
  location: string,
): Reply {
  return createErrorReply(400, message, {
    cause: {
      domain: 'global',
      reason: 'invalidParameter',
      location,
      locationType: 'parameter',
    },
  });
}

export function createForbiddenReply(siteUrl: string): Reply {
  return createErrorReply(
    403,
    `User does not have sufficient permission for site '${siteUrl}'. See also: https://support.google.com/webmasters/answer/2451999.`,
    { cause: { domain: 'global', reason: 'forbidden' } },
  );
}

export function createInspectionQuotaReply(siteUrl: string): Reply {
  return createErrorReply(429, `Quota exceeded for ${siteUrl}.`, {
    status: 'RESOURCE_EXHAUSTED',
  });
}

export function createSiteNotFoundReply(siteUrl: string): Reply {
  return createErrorReply(
    404,
    `'${siteUrl}' is not a verified Search Console site in this account.`,
    { cause: NOT_FOUND_CAUSE },
  );
}

export function createSitemapNotFoundReply(sitemapUrl: string): Reply {
  return createErrorReply(
    404,
    `'${sitemapUrl}' is not a submitted or a known sitemap.`,
    { cause: NOT_FOUND_CAUSE },
  );
}
