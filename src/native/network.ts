import { fetch } from 'expo/fetch';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { HttpTransport, NetworkState } from '@platform/network';

export const httpTransport: HttpTransport = {
  async sendRequest({ url, ...options }, signal) {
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
  addListener(listener) {
    const subscription = addNetworkStateListener(state => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
