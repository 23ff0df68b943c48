import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { once } from 'lodash-es';

import type { ExternalFile } from '@platform/documentPicker';
import { createIncomingFileQueue, type IncomingFiles } from '@platform/incomingFiles';
import { runInTemporaryDirectory } from '@services/storage/temporaryDirectory';

import { crypto } from './crypto';
import { describeFile } from './documentPicker';
import { fileSystem, prepareTargetFile } from './fileSystem';
import { appLifecycle } from './system';

const FILE_URI_PATTERN = /^(content|file):\/\//;
const IOS_INBOX_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

const queue = createIncomingFileQueue();
const shareMutex = new Mutex();

async function receiveOpenedFile(uri: string): Promise<void> {
  clearInitialURL();
  const file = new File(uri);
  await queue.deliverFiles([describeFile(file)]);
  // iOS gives the app a copy, which nothing else deletes.
  if (IOS_INBOX_PATTERN.test(uri) && file.exists) {
    file.delete();
  }
}

/**
 * expo-sharing holds one share at a time, and clearing it deletes its copies of the files. They are
 * moved to `directory` first, so that a second share can arrive during a long import.
 */
async function takeSharedFiles(directory: string): Promise<ExternalFile[] | null> {
  const values = getSharedPayloads().map(payload => payload.value);
  if (values.length === 0) {
    return null;
  }
  const uris = values.filter(value => FILE_URI_PATTERN.test(value));
  const files: ExternalFile[] = [];
  try {
    // Resolving supplies the display names, but it would also request any shared link.
    const payloads = uris.length === values.length ? await getResolvedSharedPayloadsAsync() : [];
    for (const [index, uri] of uris.entries()) {
      const { contentUri, originalName } = payloads.at(index) ?? {};
      const source = new File(contentUri ?? uri);
      const target = prepareTargetFile(`${directory}/${index}`);
      files.push({ uri: target.uri, name: originalName ?? describeFile(source).name });
      // After a failure the target is missing, which the import reports under the file's name.
      await (contentUri ? source.move(target) : source.copy(target)).catch(() => {});
    }
    return files;
  } finally {
    clearSharedPayloads();
  }
}

function receiveSharedFiles(): Promise<void> {
  return runInTemporaryDirectory({ crypto, fileSystem }, async directory => {
    const files = await shareMutex.runExclusive(() => takeSharedFiles(directory));
    if (files) {
      await queue.deliverFiles(files);
    }
  });
}

/** A share opens the app with the URL `deckle://expo-sharing`. */
function receiveUrl(url: string | null): Promise<void> {
  return url && FILE_URI_PATTERN.test(url) ? receiveOpenedFile(url) : receiveSharedFiles();
}

// The listeners are never removed, so that files are queued while there is no receiver.
const startListening = once(() => {
  addEventListener('url', ({ url }) => void receiveUrl(url));
  appLifecycle.addListener(isForeground => isForeground && void receiveSharedFiles());
  void receiveUrl(getLinkingURL());
});

export const incomingFiles: IncomingFiles = {
  setReceiver(receiveFiles) {
    startListening();
    return queue.setReceiver(receiveFiles);
  },
};
