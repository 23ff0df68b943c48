import { DiscoverError } from '../discoverError';
import {
  formatBasicAuthorization,
  formatDigestAuthorization,
  parseDigestChallenge,
  type DigestChallenge,
  type Login,
} from '../http/authorization';
import type { HttpClient, HttpRequest } from '../http/httpClient';
import { createStatusError } from '../http/httpError';
import type { HttpResponse } from '../http/httpResponse';

const BAD_REQUEST = 400;
const UNAUTHORIZED = 401;

/**
 * Sends `login` to `origin` only. Basic is sent unasked, because Calibre-Web otherwise shows its
 * guest view. A refused login is not repeated, because Calibre-Web locks out after three.
 */
export function createAuthenticatedClient(
  httpClient: HttpClient,
  origin: string,
  login: Login,
  createNonce: () => string,
): HttpClient {
  const hasLogin = login.username !== '';
  let challenge: DigestChallenge | null = null;
  let nonceCount = 0;

  function formatAuthorization(url: string): string {
    return challenge
      ? formatDigestAuthorization(login, challenge, {
          url,
          nonceCount: ++nonceCount,
          clientNonce: createNonce(),
        })
      : formatBasicAuthorization(login);
  }

  async function sendAttempt(request: HttpRequest, isAuthorized: boolean): Promise<HttpResponse> {
    const response = await httpClient.sendRequest({
      ...request,
      credentials: isAuthorized
        ? { origin, authorization: formatAuthorization(request.url) }
        : undefined,
      handledStatuses: [BAD_REQUEST, UNAUTHORIZED],
    });
    if (response.status >= BAD_REQUEST) {
      await response.readBytes();
    }
    return response;
  }

  function assertSuccess({ status, url }: HttpResponse): void {
    if (status === BAD_REQUEST) {
      throw createStatusError(status);
    }
    if (status === UNAUTHORIZED) {
      const ownCode = hasLogin ? 'credentials-refused' : 'credentials-required';
      const code = new URL(url).origin === origin ? ownCode : 'foreign-challenge';
      throw new DiscoverError(code, 'Response status is 401, expected 2xx');
    }
  }

  return {
    async sendRequest(request) {
      let response = await sendAttempt(request, hasLogin);
      // In Digest mode, calibre answers Basic with 400 and no challenge.
      if (response.status === BAD_REQUEST && hasLogin) {
        response = await sendAttempt(request, false);
      }
      const newChallenge = parseDigestChallenge(response.headers['www-authenticate']);
      if (
        response.status === UNAUTHORIZED &&
        hasLogin &&
        newChallenge &&
        new URL(response.url).origin === origin
      ) {
        challenge = newChallenge;
        nonceCount = 0;
        response = await sendAttempt({ ...request, url: response.url }, true);
      }
      assertSuccess(response);
      return response;
    },
  };
}
