import type { Document } from 'domhandler';

import type { BookArchive } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import type { ReadingDirection } from '../bookParser';
import { decodeMarkup } from '../decodeText';
import { resolveReference } from '../resourcePath';
import { findElement, findElements, getElementText, parseXml, splitTokens } from '../xml';

export const CONTAINER_PATH = 'META-INF/container.xml';

export interface ManifestItem {
  id: string;
  /** The name of the archive entry. */
  path: string;
  mediaType: string;
  properties: string[];
  sizeBytes: number;
}

export interface SpineItem extends ManifestItem {
  isFixedLayout: boolean;
}

export interface PackageDocument {
  path: string;
  document: Document;
  /** The items that exist in the archive. */
  manifest: ManifestItem[];
  spine: SpineItem[];
  readingDirection: ReadingDirection;
}

export async function readXmlEntry(archive: BookArchive, path: string): Promise<Document> {
  return parseXml(decodeMarkup(await archive.readEntry(path)));
}

/** Returns the prefix of all entries, which is not empty if a user zipped the book's directory. */
export function getContainerPrefix({ entries }: BookArchive): string {
  const containerEntry = entries.find(entry => entry.name.endsWith(CONTAINER_PATH));
  return containerEntry?.name.slice(0, -CONTAINER_PATH.length) ?? '';
}

/** Returns the name of the archive entry to which `href` refers, or null if there is none. */
export function resolveEntryName(
  archive: BookArchive,
  href: string,
  basePath: string,
): string | null {
  const reference = resolveReference(href, basePath);
  return (reference && archive.findEntry(reference.path)?.name) ?? null;
}

export async function readPackageDocument(archive: BookArchive): Promise<PackageDocument> {
  const prefix = getContainerPrefix(archive);
  const container = await readXmlEntry(archive, prefix + CONTAINER_PATH);
  const fullPath = findElement(container, 'rootfile')?.attribs['full-path'] ?? '';
  const path = resolveEntryName(archive, fullPath, prefix);
  if (path === null) {
    throw new BookOpenError('corrupt-file', `rootfile full-path "${fullPath}" is not an entry`);
  }

  const document = await readXmlEntry(archive, path);
  const manifest = readManifest(document, path, archive);
  const spine = readSpine(document, manifest);
  if (spine.length === 0) {
    throw new BookOpenError('corrupt-file', `Spine of "${path}" has 0 items that exist`);
  }
  const direction = findElement(document, 'spine')?.attribs['page-progression-direction'];
  return { path, document, manifest, spine, readingDirection: direction === 'rtl' ? 'rtl' : 'ltr' };
}

function readManifest(document: Document, basePath: string, archive: BookArchive): ManifestItem[] {
  return findElements(document, 'item').flatMap(({ attribs }) => {
    const reference = attribs.href ? resolveReference(attribs.href, basePath) : null;
    const entry = reference && archive.findEntry(reference.path);
    if (!entry) {
      return [];
    }
    return {
      id: attribs.id,
      path: entry.name,
      mediaType: attribs['media-type'] ?? '',
      properties: splitTokens(attribs.properties),
      sizeBytes: entry.sizeBytes,
    };
  });
}

function readSpine(document: Document, manifest: ManifestItem[]): SpineItem[] {
  const itemsById = new Map(manifest.map(item => [item.id, item]));
  const layoutElement = findElements(document, 'meta').find(
    meta => meta.attribs.property === 'rendition:layout',
  );
  const isBookFixedLayout = getElementText(layoutElement) === 'pre-paginated';

  return findElements(document, 'itemref').flatMap(({ attribs }) => {
    const item = itemsById.get(attribs.idref);
    const properties = splitTokens(attribs.properties);
    const isFixedLayout = isBookFixedLayout
      ? !properties.includes('rendition:layout-reflowable')
      : properties.includes('rendition:layout-pre-paginated');
    return item ? { ...item, isFixedLayout } : [];
  });
}
