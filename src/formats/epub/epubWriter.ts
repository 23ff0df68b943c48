import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileSystem } from '@platform/fileSystem';

import { CONTAINER_PATH } from './packageDocument';
import {
  CONTAINER_XML,
  PACKAGE_DIRECTORY,
  PACKAGE_NAME,
  STYLESHEET_NAME,
  writeContentDocument,
  writeNavigation,
  writePackageDocument,
  type EpubMetadata,
  type ManifestItem,
  type NavigationEntry,
} from './writeDocuments';

/** Each call must be awaited before the next. A `name` is also the href of its file. */
export interface EpubWriter {
  addJpeg(name: string, sourcePath: string, property?: 'cover-image'): Promise<void>;
  /** Appends a document with the XHTML `body` to the spine. */
  addChapter(name: string, body: string): Promise<void>;
  finishBook(tableOfContents: NavigationEntry[]): Promise<void>;
}

const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
/** A constant timestamp gives the same content the same hash, so that it is imported only once. */
const ENTRY_TIMESTAMP = '2020-01-01T12:00:00';

/** Writes an EPUB 3 file entry by entry, so that only one chapter or image is in memory at a time. */
export async function createEpubWriter(
  outputPath: string,
  metadata: EpubMetadata,
  css: string,
  fileSystem: FileSystem,
): Promise<EpubWriter> {
  const items: ManifestItem[] = [];
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await fileSystem.appendBytes(outputPath, chunk);
    }
  }

  function addEntry(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    entry.mtime = ENTRY_TIMESTAMP;
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  function addText(path: string, text: string): Promise<void> {
    return addEntry(new ZipDeflate(path, { level: 1 }), strToU8(text));
  }

  function addTextItem(item: ManifestItem, text: string): Promise<void> {
    items.push(item);
    return addText(`${PACKAGE_DIRECTORY}/${item.href}`, text);
  }

  await fileSystem.writeFile(outputPath, '');
  await addEntry(new ZipPassThrough('mimetype'), strToU8('application/epub+zip'));
  await addText(CONTAINER_PATH, CONTAINER_XML);
  await addTextItem({ href: STYLESHEET_NAME, mediaType: 'text/css' }, css);

  return {
    async addJpeg(name, sourcePath, property) {
      items.push({ href: name, mediaType: 'image/jpeg', property });
      // Level 0, and not a stored entry, whose end a streaming zip reader could not find.
      const entry = new ZipDeflate(`${PACKAGE_DIRECTORY}/${name}`, { level: 0 });
      await addEntry(entry, await fileSystem.readBytes(sourcePath));
    },

    addChapter: (name, body) =>
      addTextItem(
        { href: name, mediaType: XHTML_MEDIA_TYPE, isInSpine: true },
        writeContentDocument(body, metadata),
      ),

    async finishBook(tableOfContents) {
      await addTextItem(
        { href: 'nav.xhtml', mediaType: XHTML_MEDIA_TYPE, property: 'nav' },
        writeContentDocument(writeNavigation(tableOfContents), metadata),
      );
      await addText(`${PACKAGE_DIRECTORY}/${PACKAGE_NAME}`, writePackageDocument(metadata, items));
      zip.end();
      await flushChunks();
    },
  };
}
