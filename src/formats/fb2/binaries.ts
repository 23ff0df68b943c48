import { fromBase64 } from '@exodus/bytes/base64.js';

import { getImageExtension } from '../resourcePath';
import { findElement, parseXml } from '../xml';

export interface Binary {
  id: string;
  /** A generated name, because `id` may be any text. */
  resourcePath: string;
  base64: string;
}

const BINARY_PATTERN = /(<binary\s[^<>]*>)([^<]*)<\/binary>/g;

/** Cuts the images out of the document. They are most of its size and need no XML parsing. */
export function splitBinaries(source: string): { xml: string; binaries: Binary[] } {
  const binaries: Binary[] = [];
  const xml = source.replace(BINARY_PATTERN, (_match, startTag: string, base64: string) => {
    const attributes = findElement(parseXml(startTag), 'binary')?.attribs ?? {};
    const resourcePath = `${binaries.length}.${getImageExtension(attributes['content-type'])}`;
    binaries.push({ id: attributes.id, resourcePath, base64 });
    return '';
  });
  return { xml, binaries };
}

/** Returns null for invalid base64, so that a damaged image does not fail its chapter. */
export function decodeBinary({ base64 }: Binary): Uint8Array | null {
  try {
    return fromBase64(base64.replace(/[\s=]+/g, ''));
  } catch {
    return null;
  }
}
