import { sortedIndex, sortedLastIndex, sortedUniq } from 'lodash-es';

import type { LinkTarget } from '../bookParser';

/** One section's markup, not yet decoded. A position is a byte offset in the book's text. */
export interface RawDocument {
  position: number;
  rawMarkup: string;
}

export interface NavigationPoint {
  title: string;
  depth: number;
  position: number;
}

interface PositionMap {
  getLinkTarget(position: number): LinkTarget;
  /** Returns a document's markup with an anchor at each target position. */
  insertAnchors(sectionIndex: number): string;
}

const MAX_TAG_LENGTH = 1024;

/** Moves an offset that is inside a tag, or inside a UTF-8 sequence, back to its start. */
function alignOffset(rawMarkup: string, offset: number): number {
  const before = rawMarkup.slice(Math.max(0, offset - MAX_TAG_LENGTH), offset);
  const tagStart = before.lastIndexOf('<');
  if (tagStart > before.lastIndexOf('>')) {
    return offset - (before.length - tagStart);
  }
  const isContinuationByte = /[\x80-\xbf]/.test(rawMarkup.charAt(offset));
  const leadingBytes = isContinuationByte && /[\xc2-\xf4][\x80-\xbf]*$/.exec(before.slice(-3));
  return leadingBytes ? offset - leadingBytes[0].length : offset;
}

/** Turns the byte positions to which a Kindle book links into sections and anchors. */
export function createPositionMap(
  documents: RawDocument[],
  targetPositions: number[],
): PositionMap {
  const startPositions = documents.map(({ position }) => position);
  const positions = sortedUniq([...targetPositions].sort((first, second) => first - second));

  return {
    getLinkTarget: position => ({
      sectionIndex: Math.max(0, sortedLastIndex(startPositions, position) - 1),
      anchorId: `position-${position}`,
    }),

    insertAnchors(sectionIndex) {
      const { position: start, rawMarkup } = documents[sectionIndex];
      const endIndex = sortedIndex(positions, start + rawMarkup.length);
      const parts: string[] = [];
      let copiedLength = 0;
      for (const position of positions.slice(sortedIndex(positions, start), endIndex)) {
        const offset = Math.max(copiedLength, alignOffset(rawMarkup, position - start));
        // The sanitizer records the id of an unknown element and drops it, so selectors still match.
        parts.push(rawMarkup.slice(copiedLength, offset), `<anchor id="position-${position}"/>`);
        copiedLength = offset;
      }
      return parts.join('') + rawMarkup.slice(copiedLength);
    },
  };
}
