import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { mapKeys } from 'lodash-es';

import type {
  HttpTransport,
  NetworkState,
  TransportRequest,
  TransportResponse,
} from '@platform/network';

import { getDataUri } from './dataDirectory';

/** expo/fetch would hold the whole file in memory. The response's body is dropped. */
async function uploadFile(
  path: string,
  { url, headers }: TransportRequest,
  signal: AbortSignal,
  onProgress: (() => void) | undefined,
): Promise<TransportResponse> {
  const result = await new File(getDataUri(path)).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress,
    // An iOS background session would wait for an unreachable server instead of failing.
    sessionType: 'foreground',
  });
  return {
    status: result.status,
    headers: mapKeys(result.headers, (_value, name) => name.toLowerCase()),
    readChunk: async () => null,
  };
}

export const httpTransport: HttpTransport = {
  async sendRequest(request, signal, onUploadProgress) {
    const { url, bodyPath, ...options } = request;
    if (bodyPath) {
      return uploadFile(bodyPath, request, signal, onUploadProgress);
    }
    const response = await fetch(url, {
      ...options,
      signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    const reader = response.body?.getReader();
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers.entries()),
      readChunk: async () => (await reader?.read())?.value ?? null,
    };
  },
};

// On Android, isInternetReachable is false on a network that reaches only local servers.
export const networkState: NetworkState = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  async isOnWifi() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
  addListener(listener) {
    const subscription = addNetworkStateListener(state => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
