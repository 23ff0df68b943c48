import { toBase64 } from '@exodus/bytes/base64.js';

import {
  MAX_CHUNK_SIZE_BYTES,
  type InputFileFunctions,
  type RarFunctions,
} from '@platform/rpc/workerPage';

import { RarReader } from './RarReader';

export function createRarFunctions(getHost: () => InputFileFunctions): RarFunctions {
  let current: { archiveId: string; reader: RarReader } | null = null;

  async function openReader(archiveId: string): Promise<RarReader> {
    if (current?.archiveId !== archiveId) {
      current?.reader.closeArchive();
      current = { archiveId, reader: await RarReader.openInput(getHost()) };
    }
    return current.reader;
  }

  return {
    listRarEntries: async archiveId => (await openReader(archiveId)).listEntries(),

    locateRarEntry: async (archiveId, headerIndex) =>
      (await openReader(archiveId)).locateEntry(headerIndex),

    async unpackRarEntry(archiveId, headerIndex) {
      const reader = await openReader(archiveId);
      await reader.unpackEntry(headerIndex);
      return reader.output.length;
    },

    async readRarOutputChunk(offset) {
      if (!current) {
        throw new Error('readRarOutputChunk was called before unpackRarEntry');
      }
      return toBase64(current.reader.output.subarray(offset, offset + MAX_CHUNK_SIZE_BYTES));
    },
  };
}
