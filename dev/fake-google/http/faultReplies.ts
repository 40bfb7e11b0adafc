import type { Fault, LoggedRequest } from '../control/protocol';
import { OAUTH_ERRORS } from '../oauth/oauthErrors';
import { PAGE_SPEED_ERRORS } from '../pageSpeed/pageSpeedErrors';
import {
  API_ERRORS,
  createForbiddenReply,
  createInspectionQuotaReply,
  createInvalidParameterReply,
  createSitemapNotFoundReply,
  createSiteNotFoundReply,
} from './apiErrors';
import type { Reply } from './reply';

type ReplyFault = Exclude<Fault, 'hang' | 'cutReply' | 'connectionReset'>;

export function getFaultReply(
  fault: ReplyFault,
  { siteUrl = '', targetUrl = '' }: LoggedRequest,
): Reply {
  const replies: Record<ReplyFault, Reply> = {
    ...API_ERRORS,
    ...OAUTH_ERRORS,
    ...PAGE_SPEED_ERRORS,
    forbidden: createForbiddenReply(siteUrl),
    inspectionQuota: createInspectionQuotaReply(siteUrl),
    invalidParameter: createInvalidParameterReply(
      'Duplicate dimensions are not allowed.',
      'dimensions',
    ),
    siteNotFound: createSiteNotFoundReply(siteUrl),
    sitemapNotFound: createSitemapNotFoundReply(targetUrl),
  };
  return replies[fault];
}
