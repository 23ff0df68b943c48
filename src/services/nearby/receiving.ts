import type { HttpClient } from '@api/http/httpClient';
import type { PlatformAdapters } from '@platform/adapters';
import type { HttpListener } from '@platform/localNetwork';

import { FILE_PATH, formatResponseHead, writeText, type Answer, type Offer } from './protocol';
import type { Importer } from '../import/importer';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

const HEARTBEAT_INTERVAL_MS = 5000;

export interface ReceiveDependencies extends Pick<PlatformAdapters, 'crypto' | 'fileSystem'> {
  httpClient: HttpClient;
  importer: Importer;
}

export interface ReceiveResult {
  answer: Answer;
  bookId?: string;
}

/** Writes spaces until `answer` resolves, so that the sender's request does not time out. */
export async function respondToOffer(
  listener: HttpListener,
  connectionId: number,
  answer: Promise<Answer>,
): Promise<void> {
  const head = formatResponseHead('200 OK', ['Content-Type: application/json']);
  await writeText(listener, connectionId, `${head} `);
  const timer = setInterval(
    () => writeText(listener, connectionId, ' ').catch(() => clearInterval(timer)),
    HEARTBEAT_INTERVAL_MS,
  );
  const body = JSON.stringify(await answer);
  clearInterval(timer);
  await writeText(listener, connectionId, body);
}

/** Downloads, verifies and imports an accepted offer. It rejects if the download fails. */
export async function receiveBook(
  dependencies: ReceiveDependencies,
  senderHost: string,
  offer: Offer,
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<ReceiveResult> {
  const { fileSystem, httpClient, importer } = dependencies;
  // The importer copies the download.
  if (offer.sizeBytes * 2 > (await fileSystem.getFreeSpaceBytes())) {
    return { answer: 'insufficient-storage' };
  }
  return runInTemporaryDirectory(dependencies, async directory => {
    const path = `${directory}/download`;
    const response = await httpClient.sendRequest({
      url: `http://${senderHost}:${offer.port}${FILE_PATH}?token=${offer.token}`,
      purpose: 'nearby',
      maxSizeBytes: offer.sizeBytes,
      signal,
    });
    await response.saveToFile(path, onProgress);
    if ((await fileSystem.hashFile(path)) !== offer.sha256) {
      return { answer: 'corrupt' };
    }

    const file = { uri: fileSystem.getUri(path), name: `${offer.title}.${offer.format}` };
    const result = await importer.importSingleFile(file, signal);
    switch (result.status) {
      case 'imported':
        return { answer: 'completed', bookId: result.bookId };
      case 'duplicate':
        return { answer: 'duplicate', bookId: result.bookId };
      case 'cancelled':
        return { answer: 'cancelled' };
      case 'failed':
        return { answer: 'unreadable' };
    }
  });
}
