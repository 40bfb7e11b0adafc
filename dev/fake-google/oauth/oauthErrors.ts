import { createJsonReply, type Reply } from '../http/reply';

export function createOAuthErrorReply(
  error: string,
  description: string,
  status = 400,
): Reply {
  return createJsonReply({ error, error_description: description }, status);
}

export const OAUTH_ERRORS = {
  invalidGrant: createOAuthErrorReply(
    'invalid_grant',
    'Token has been expired or revoked.',
  ),
  invalidClient: createOAuthErrorReply(
    'invalid_client',
    'The OAuth client was not found.',
    401,
  ),
  invalidToken: createOAuthErrorReply('invalid_token', 'Invalid Value'),
};
