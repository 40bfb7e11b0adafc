import { createErrorReply, RATE_LIMIT_FIELDS } from '../http/apiErrors';
import { createJsonReply, type Reply } from '../http/reply';

const SERVICE = 'pagespeedonline.googleapis.com';

function createLighthouseErrorReply(
  code: number,
  reason: string,
  message: string,
): Reply {
  return createErrorReply(code, `Lighthouse returned error: ${message}`, {
    cause: { domain: 'lighthouse', reason },
  });
}

export const MISSING_KEY_REPLY = createErrorReply(
  429,
  `Quota exceeded for quota metric 'Queries' and limit 'Queries per day' of service '${SERVICE}' for consumer 'project_number:1'.`,
  {
    ...RATE_LIMIT_FIELDS,
    infoReason: 'RATE_LIMIT_EXCEEDED',
    metadata: { service: SERVICE, quota_limit_value: '0' },
  },
);

export const PAGE_SPEED_ERRORS = {
  failedDocumentRequest: createLighthouseErrorReply(
    400,
    'lighthouseUserError',
    'FAILED_DOCUMENT_REQUEST. The page could not be loaded. (Details: net::ERR_CONNECTION_FAILED)',
  ),
  noFirstPaint: createLighthouseErrorReply(
    400,
    'lighthouseUserError',
    'NO_FCP. The page painted no content.',
  ),
  lighthouseCrash: createLighthouseErrorReply(
    500,
    'lighthouseError',
    'Something went wrong.',
  ),
  unableToProcess: createErrorReply(500, 'Unable to process request', {}),
  invalidApiKey: createErrorReply(400, 'API key not valid.', {
    status: 'INVALID_ARGUMENT',
    infoReason: 'API_KEY_INVALID',
    metadata: { service: SERVICE },
  }),
  runtimeError: createJsonReply({
    kind: 'pagespeedonline#result',
    lighthouseResult: {
      runtimeError: {
        code: 'PAGE_HUNG',
        message: 'The page stopped responding.',
      },
      categories: {
        performance: { id: 'performance', score: null, auditRefs: [] },
      },
      audits: {},
    },
  }),
};
