import { sortBy } from 'lodash-es';

import { decodeText } from '../decodeText';
import type { MobiHeader } from './header';
import { readIndexTable, type IndexEntry } from './indexTable';
import type { PalmDatabase } from './palmDatabase';
import type { NavigationPoint } from './positions';

export const NCX_TAGS = { position: 1, title: 3, depth: 4, fragmentPosition: 6 };

/** Reads the table of contents. Returns an empty list if the book has none. */
export async function readNcx(
  database: PalmDatabase,
  header: MobiHeader,
  getPosition: (entry: IndexEntry) => number,
): Promise<NavigationPoint[]> {
  const recordIndex = header.getRecordIndex('ncxIndex');
  if (recordIndex === null) {
    return [];
  }
  const { entries, getString } = await readIndexTable(database, recordIndex);
  const points = entries.map(entry => {
    const titleOffset = entry.valuesByTag[NCX_TAGS.title]?.[0];
    const titleBytes = titleOffset === undefined ? new Uint8Array() : getString(titleOffset);
    return {
      title: decodeText(titleBytes, header.encoding).trim(),
      depth: entry.valuesByTag[NCX_TAGS.depth]?.[0] ?? 0,
      position: getPosition(entry),
    };
  });
  // The index lists its entries level by level.
  return sortBy(points, ['position', 'depth']).filter(point => point.title !== '');
}
