import { compact } from 'lodash-es';

import type { HttpClient } from '@api/http/httpClient';
import { HttpError } from '@api/http/httpError';

import type { Preferences } from '../preferences/preferences';
import { PRIVACY_PREFERENCES } from '../preferences/privacyPreferences';

/** While the user blocks the network, refuses new requests and aborts those in progress. */
export function applyNetworkBlock(client: HttpClient, preferences: Preferences): HttpClient {
  const isBlocked = (): boolean => preferences.getPreference(PRIVACY_PREFERENCES).isNetworkBlocked;
  let abortController = new AbortController();

  preferences.addListener(PRIVACY_PREFERENCES, () => {
    if (isBlocked()) {
      abortController.abort();
      abortController = new AbortController();
    }
  });

  return {
    async sendRequest(request) {
      if (isBlocked()) {
        throw new HttpError('blocked', 'The isNetworkBlocked preference is true');
      }
      const signal = AbortSignal.any(compact([request.signal, abortController.signal]));
      return client.sendRequest({ ...request, signal });
    },
  };
}
