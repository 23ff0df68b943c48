import { unzlibSync } from 'fflate';

import { MAX_DOCUMENT_SIZE_BYTES } from '../limits';
import { getImageExtension } from '../resourcePath';
import { hasSignature } from '../signature';
import { createView } from './binary';
import type { MobiHeader } from './header';
import type { PalmDatabase } from './palmDatabase';

const FONT_FLAGS = { compressed: 1, obfuscated: 2 };
const OBFUSCATED_SIZE_BYTES = 1040;

/**
 * `resourceNumber` counts from 1. A reference often has no media type, but decoders identify
 * images and fonts by content, so the extension need not be right.
 */
export function getResourcePath(resourceNumber: number, mediaType?: string): string {
  return `${resourceNumber}.${getImageExtension(mediaType)}`;
}

/** Returns null for a damaged font, so that its chapters are shown in another one. */
function decodeFont(record: Uint8Array): Uint8Array | null {
  const view = createView(record);
  const [sizeBytes, flags, dataOffset, keyLength, keyOffset] = [4, 8, 12, 16, 20].map(offset =>
    view.getUint32(offset),
  );
  const data = record.slice(dataOffset);
  if (flags & FONT_FLAGS.obfuscated) {
    for (let index = 0; index < Math.min(OBFUSCATED_SIZE_BYTES, data.length); index++) {
      data[index] ^= record[keyOffset + (index % keyLength)];
    }
  }
  if (!(flags & FONT_FLAGS.compressed)) {
    return data;
  }
  try {
    return unzlibSync(data, { out: new Uint8Array(Math.min(sizeBytes, MAX_DOCUMENT_SIZE_BYTES)) });
  } catch {
    return null;
  }
}

/** Reads the image or font at a path from `getResourcePath`. Returns null if there is none. */
export async function readResource(
  database: PalmDatabase,
  firstHeader: MobiHeader,
  resourcePath: string,
): Promise<Uint8Array | null> {
  const firstIndex =
    firstHeader.generation === 'palmdoc'
      ? firstHeader.textRecordCount + 1
      : (firstHeader.getRecordIndex('firstResourceIndex') ?? Infinity);
  const recordIndex = firstIndex + parseInt(resourcePath, 10) - 1;
  if (recordIndex >= database.recordCount) {
    return null;
  }
  const record = await database.readRecord(recordIndex);
  return hasSignature(record, 'FONT') ? decodeFont(record) : record;
}
