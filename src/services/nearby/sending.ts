import { mapValues } from 'lodash-es';

import type { HttpClient } from '@api/http/httpClient';
import { readJson } from '@api/http/readJson';
import type { Book } from '@database/queries/books';
import type { PlatformAdapters } from '@platform/adapters';

import {
  answerSchema,
  formatResponseHead,
  OFFER_PATH,
  writeText,
  type Answer,
  type Offer,
} from './protocol';
import { throwIfAborted } from '../tasks/cancellation';

const CHUNK_SIZE_BYTES = 128 * 1024;

/** Resolves when the receiver has declined the offer, or has finished with the file. */
export async function postOffer(
  httpClient: HttpClient,
  peerAddress: string,
  offer: Offer,
  signal: AbortSignal,
): Promise<Answer | 'unreachable'> {
  const url = `http://${peerAddress}${OFFER_PATH}?${new URLSearchParams(mapValues(offer, String))}`;
  const response = await httpClient
    .sendRequest({ url, method: 'POST', body: '', purpose: 'nearby', signal })
    .catch(() => null);
  return response ? readJson(response, answerSchema).catch(() => 'interrupted') : 'unreachable';
}

export async function serveBookFile(
  { fileSystem, httpListener }: Pick<PlatformAdapters, 'fileSystem' | 'httpListener'>,
  connectionId: number,
  { filePath, sizeBytes }: Book,
  signal: AbortSignal,
  onProgress: (sentBytes: number) => void,
): Promise<void> {
  const headerLines = ['Content-Type: application/octet-stream', `Content-Length: ${sizeBytes}`];
  await writeText(httpListener, connectionId, formatResponseHead('200 OK', headerLines));
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    throwIfAborted(signal);
    const chunk = await fileSystem.readRange(filePath, offset, CHUNK_SIZE_BYTES);
    await httpListener.writeBytes(connectionId, chunk);
    onProgress(offset + chunk.length);
  }
}
