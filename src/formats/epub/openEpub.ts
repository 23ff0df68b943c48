import { openBookArchive } from '../bookArchive';
import type { BookFile, BookParser, LinkTarget, ParserDependencies } from '../bookParser';
import { decodeMarkup, decodeText } from '../decodeText';
import { createSectionConverter } from '../html/sectionConverter';
import { encodePathAsUrl, resolveReference } from '../resourcePath';
import type { Section } from '../section';
import { findCoverEntryName } from './cover';
import { deobfuscateFont, readObfuscatedEntries } from './encryption';
import { readEpubMetadata } from './metadata';
import { readPackageDocument, resolveEntryName, type SpineItem } from './packageDocument';
import { readTableOfContents } from './tableOfContents';

/** Each extraction reads the whole zip directory, so neighbouring documents share one. */
const EXTRACTION_BATCH_SIZE = 8;

function isRasterImage({ mediaType }: SpineItem): boolean {
  return mediaType.startsWith('image/') && mediaType !== 'image/svg+xml';
}

export async function openEpub(
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  const { crypto, fileSystem } = dependencies;
  const archive = await openBookArchive(file, dependencies);
  const obfuscatedEntries = await readObfuscatedEntries(archive);
  const packageDocument = await readPackageDocument(archive);
  const { document, manifest, spine, readingDirection } = packageDocument;
  const sectionIndexesByPath = new Map(spine.map((item, index) => [item.path, index]));

  function resolveLink(href: string, basePath: string): LinkTarget | null {
    const sectionIndex = sectionIndexesByPath.get(resolveEntryName(archive, href, basePath) ?? '');
    const anchorId = resolveReference(href, basePath)?.fragment ?? null;
    return sectionIndex === undefined ? null : { sectionIndex, anchorId };
  }

  const convertDocument = createSectionConverter({
    resolveLink,
    resolveResource: (href, basePath) => resolveEntryName(archive, href, basePath),
    readStylesheet: async path => decodeText(await archive.readEntry(path), 'utf-8'),
  });

  async function readSpineMarkup(sectionIndex: number): Promise<string> {
    const item = spine[sectionIndex];
    if (isRasterImage(item)) {
      return `<img src="/${encodePathAsUrl(item.path)}" alt=""/>`;
    }
    const batchStart = sectionIndex - (sectionIndex % EXTRACTION_BATCH_SIZE);
    const batch = spine.slice(batchStart, batchStart + EXTRACTION_BATCH_SIZE);
    // A corrupt neighbour must not fail this document, which readEntry then extracts alone.
    await archive.extractEntries(batch.map(({ path }) => path)).catch(() => {});
    return decodeMarkup(await archive.readEntry(item.path));
  }

  async function convertSpineItem(sectionIndex: number, sourceLength?: number): Promise<Section> {
    const { path, isFixedLayout } = spine[sectionIndex];
    const markup = (await readSpineMarkup(sectionIndex)).slice(0, sourceLength);
    return convertDocument({ markup, path, isFixedLayout });
  }

  return {
    readMetadata: async () => readEpubMetadata(document),

    async extractCover() {
      const entryName = await findCoverEntryName(archive, packageDocument);
      if (entryName === null) {
        return null;
      }
      await archive.extractEntries([entryName]);
      return `${file.resourceDirectory}/${entryName}`;
    },

    readStructure: async () => ({
      sectionSourceSizes: spine.map(item => (isRasterImage(item) ? 1 : item.sizeBytes)),
      tableOfContents: await readTableOfContents(archive, manifest, resolveLink),
      readingDirection,
      isPageBased: spine.every(item => item.isFixedLayout),
    }),

    convertSection: sectionIndex => convertSpineItem(sectionIndex),
    convertSectionStart: convertSpineItem,

    async extractResources(resourcePaths) {
      await archive.extractEntries(resourcePaths);
      for (const path of resourcePaths) {
        const algorithm = obfuscatedEntries.get(path);
        if (algorithm) {
          const font = deobfuscateFont(await archive.readEntry(path), algorithm, document, crypto);
          await fileSystem.writeFile(`${file.resourceDirectory}/${path}`, font);
        }
      }
    },
  };
}
