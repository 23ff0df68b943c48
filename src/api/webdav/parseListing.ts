import { compact } from 'lodash-es';

import { TransferError } from '@formats/transferError';
import { findElement, findElements, getElementText, parseXml } from '@formats/xml';

export interface RemoteEntry {
  /** The last path segment, still percent-encoded. The app's own names need no encoding. */
  name: string;
  /** Null if the server does not report it. */
  sizeBytes: number | null;
  modifiedAt: number | null;
}

function replaceNaN(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

/** Parses a PROPFIND response. The requested resource is among the entries. */
export function parseListing(xml: string): RemoteEntry[] {
  const root = findElement(parseXml(xml), 'multistatus');
  if (!root) {
    throw new TransferError('not-webdav', 'PROPFIND response has no multistatus element');
  }
  // The parser accepts truncated XML, which would pass for a shorter listing.
  if (!xml.includes(`</${root.name}`)) {
    throw new TransferError('incomplete-transfer', 'PROPFIND response has no closing tag');
  }
  return findElements(root, 'response').map(response => {
    const getProperty = (name: string): string => getElementText(findElement(response, name));
    return {
      name: compact(getProperty('href').split('/')).at(-1) ?? '',
      sizeBytes: replaceNaN(parseInt(getProperty('getcontentlength'), 10)),
      modifiedAt: replaceNaN(Date.parse(getProperty('getlastmodified'))),
    };
  });
}
