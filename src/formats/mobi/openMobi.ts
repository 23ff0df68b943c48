import {
  createLazyContent,
  type BookContent,
  type BookFile,
  type BookParser,
  type ParserDependencies,
} from '../bookParser';
import { hasSignature } from '../signature';
import { readMobiHeader, type MobiHeader } from './header';
import { readKf8Markup } from './kf8';
import { createKindleContent } from './kindleMarkup';
import { readMobiMetadata } from './metadata';
import { readMobi6Markup } from './mobi6';
import { openPalmDatabase, type PalmDatabase } from './palmDatabase';
import { decodeRawText, readRawText } from './rawText';
import { getResourcePath, readResource } from './resources';
import { parsePlainText } from '../text/plainText';
import { normalizeLines } from '../text/textFile';

/** A combined file holds the book twice. Its KF8 half has the styles, so that one is read. */
async function readPreferredHeader(
  database: PalmDatabase,
  firstHeader: MobiHeader,
): Promise<MobiHeader> {
  const kf8Index = firstHeader.getExthNumber('kf8HeaderIndex');
  // Tools that strip the KF8 half can leave its index behind.
  const isCombined =
    !!kf8Index &&
    kf8Index < database.recordCount &&
    hasSignature(await database.readRecord(kf8Index - 1), 'BOUNDARY');
  return isCombined ? readMobiHeader(database, kf8Index) : firstHeader;
}

async function parseContent(database: PalmDatabase, header: MobiHeader): Promise<BookContent> {
  const rawText = await readRawText(database, header);
  if (header.generation === 'palmdoc' && !/^\s*<(html|!doctype|\?xml)/i.test(rawText)) {
    return parsePlainText(normalizeLines(decodeRawText(rawText, header)));
  }
  const readMarkup = header.generation === 'kf8' ? readKf8Markup : readMobi6Markup;
  return createKindleContent(await readMarkup(rawText, database, header), header);
}

/** Opens MOBI 6, KF8 (AZW3), combined and plain PalmDOC files. */
export async function openMobi(
  { filePath, resourceDirectory }: BookFile,
  { fileSystem }: ParserDependencies,
): Promise<BookParser> {
  const database = await openPalmDatabase(filePath, fileSystem);
  const firstHeader = await readMobiHeader(database, 0);
  const header = await readPreferredHeader(database, firstHeader);

  async function extractResource(resourcePath: string): Promise<string | null> {
    const bytes = await readResource(database, firstHeader, resourcePath);
    if (!bytes) {
      return null;
    }
    const outputPath = `${resourceDirectory}/${resourcePath}`;
    await fileSystem.writeFile(outputPath, bytes);
    return outputPath;
  }

  return {
    ...createLazyContent(() => parseContent(database, header)),
    readMetadata: () => readMobiMetadata(database, header),

    async extractCover() {
      const coverOffset = header.getExthNumber('coverOffset');
      return coverOffset === null ? null : extractResource(getResourcePath(coverOffset + 1));
    },

    async extractResources(resourcePaths) {
      for (const resourcePath of resourcePaths) {
        await extractResource(resourcePath);
      }
    },
  };
}
