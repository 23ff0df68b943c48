import { copyFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// The parts of expo-linking and expo-sharing through which other apps hand files over.

interface SharedItem {
  uri: string;
  name?: string;
}

const urlListeners: ((event: { url: string }) => void)[] = [];
let linkingUrl: string | null = null;
let sharedItems: SharedItem[] = [];
let copyPaths: string[] = [];

export function openUrlInApp(url: string) {
  linkingUrl = url;
  urlListeners.forEach(listener => listener({ url }));
}

export function shareToApp(items: SharedItem[]) {
  sharedItems = items;
  openUrlInApp('deckle://expo-sharing');
}

export const linking = {
  getLinkingURL: () => linkingUrl,
  clearInitialURL: () => (linkingUrl = null),
  addEventListener: (_type: string, listener: (typeof urlListeners)[0]) =>
    urlListeners.push(listener),
};

export const sharing = {
  getSharedPayloads: () => sharedItems.map(({ uri }) => ({ value: uri })),
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    sharedItems.map(({ uri, name }) => {
      const contentUri = `${uri}.copy`;
      copyFileSync(fileURLToPath(uri), fileURLToPath(contentUri));
      copyPaths.push(fileURLToPath(contentUri));
      return { value: uri, contentUri, originalName: name };
    }),
  ),
  clearSharedPayloads() {
    copyPaths.forEach(path => rmSync(path, { force: true }));
    sharedItems = [];
    copyPaths = [];
  },
};
