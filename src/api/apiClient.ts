import type { ZodType } from 'zod';
import { toFailure } from '../services/failure';
import {
  type HttpRequest,
  sendHttpRequest,
  validateResponse,
} from './httpRequest';
import {
  type ApiContext,
  createTokenSource,
  requireAccount,
} from './tokenSource';

export interface ApiRequest extends HttpRequest {
  /** The account whose access token the request carries, if it needs one. */
  accountId?: string;
}

export interface ApiClient {
  /** Rejects with a FailureError. The body of a 204 response is null. */
  sendRequest<Data>(
    request: ApiRequest,
    responseSchema: ZodType<Data>,
  ): Promise<Data>;
}

export const RENEW_LINK_REQUEST: HttpRequest = {
  method: 'PUT',
  path: '/device/link',
};

export function createApiClient(context: ApiContext): ApiClient {
  const { dependencies, credentials, accounts } = context;
  const { getAccessToken } = createTokenSource(context);

  async function sendAsDevice(
    request: HttpRequest,
    headers: Record<string, string> = {},
  ): Promise<unknown> {
    const deviceSecret = await credentials.readDeviceSecret();
    return sendHttpRequest(
      dependencies,
      request,
      deviceSecret === null
        ? headers
        : { ...headers, 'X-Device-Secret': deviceSecret },
    );
  }

  async function sendWithToken(
    request: HttpRequest,
    accountId: string,
    accessToken: string,
  ): Promise<unknown> {
    const body = await sendAsDevice(request, {
      Authorization: `Bearer ${accessToken}`,
      'X-Account-Id': accountId,
    });
    // A response that arrives after the account's removal must not be stored.
    requireAccount(accounts, accountId);
    return body;
  }

  async function sendAsAccount(
    request: HttpRequest,
    accountId: string,
  ): Promise<unknown> {
    const accessToken = await getAccessToken(accountId);
    try {
      return await sendWithToken(request, accountId, accessToken);
    } catch (error) {
      switch (toFailure(error).code) {
        case 'unauthenticated':
          return sendWithToken(
            request,
            accountId,
            await getAccessToken(accountId, accessToken),
          );
        case 'link_required':
          await sendWithToken(
            RENEW_LINK_REQUEST,
            accountId,
            await getAccessToken(accountId),
          );
          return sendWithToken(request, accountId, accessToken);
        default:
          throw error;
      }
    }
  }

  return {
    async sendRequest({ accountId, ...request }, responseSchema) {
      const body = await (accountId === undefined
        ? sendAsDevice(request)
        : sendAsAccount(request, accountId));
      return validateResponse(body, responseSchema);
    },
  };
}
