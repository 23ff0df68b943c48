import { sumBy } from 'lodash-es';

import type { FileSystem } from '@platform/fileSystem';
import type { TransportResponse } from '@platform/network';

import type { Exchange } from './exchange';
import { HttpError } from './httpError';

/** Call exactly one of the methods, which releases the connection. */
export interface HttpResponse extends Pick<TransportResponse, 'status' | 'headers'> {
  /** The URL after any redirects. */
  url: string;
  readChunks(onChunk: (chunk: Uint8Array, receivedBytes: number) => unknown): Promise<void>;
  readBytes(): Promise<Uint8Array>;
  /** Streams the body to a `FileSystem` path. A failure leaves no file. */
  saveToFile(path: string, onProgress?: (receivedBytes: number) => void): Promise<void>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createHttpResponse(
  { status, headers, readChunk, closeExchange }: Exchange,
  url: string,
  maxSizeBytes: number,
  fileSystem: FileSystem,
): HttpResponse {
  function assertSize(sizeBytes: number): void {
    if (sizeBytes > maxSizeBytes) {
      throw new HttpError(
        'size-limit',
        `Body has ${sizeBytes} bytes, expected at most ${maxSizeBytes}`,
      );
    }
  }

  const readChunks: HttpResponse['readChunks'] = async onChunk => {
    let receivedBytes = 0;
    try {
      assertSize(Number(headers['content-length'] ?? 0));
      for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
        receivedBytes += chunk.length;
        assertSize(receivedBytes);
        await onChunk(chunk, receivedBytes);
      }
    } finally {
      closeExchange();
    }
  };

  return {
    status,
    headers,
    url,
    readChunks,

    async readBytes() {
      const chunks: Uint8Array[] = [];
      await readChunks(chunk => chunks.push(chunk));
      return concatenateChunks(chunks);
    },

    async saveToFile(path, onProgress) {
      try {
        await fileSystem.writeFile(path, '');
        await readChunks(async (chunk, receivedBytes) => {
          await fileSystem.appendBytes(path, chunk);
          onProgress?.(receivedBytes);
        });
      } catch (error) {
        closeExchange();
        await fileSystem.deleteEntry(path);
        throw error;
      }
    },
  };
}
