import { uniq } from 'lodash-es';

import type { BookArchive } from '../bookArchive';
import { parseSeries, splitList } from '../bookMetadata';
import type { BookMetadata, ReadingDirection } from '../bookParser';
import { decodeMarkup } from '../decodeText';
import { parseIsbn } from '../isbn';
import { findElement, findElements, getAttribute, getElementText, parseXml } from '../xml';

interface ComicInfo {
  metadata: BookMetadata;
  readingDirection: ReadingDirection;
  coverPageIndex: number;
}

/** Reads ComicInfo.xml. Without one, every field has its default. */
export async function readComicInfo(archive: BookArchive): Promise<ComicInfo> {
  const entry = archive.entries.find(({ name }) => /(^|\/)ComicInfo\.xml$/i.test(name));
  const root = parseXml(entry ? decodeMarkup(await archive.readEntry(entry.name)) : '');
  const getText = (localName: string): string => getElementText(findElement(root, localName));
  const [series, number] = [getText('series'), getText('number')];
  const coverPage = findElements(root, 'page').find(
    page => getAttribute(page, 'type') === 'FrontCover',
  );

  return {
    metadata: {
      title: getText('title') || (series && number && `${series} #${number}`) || null,
      authors: splitList(getText('writer') || getText('penciller')),
      language: getText('languageiso') || null,
      isbn: parseIsbn(getText('gtin')),
      description: getText('summary') || null,
      subjects: uniq([...splitList(getText('genre')), ...splitList(getText('tags'))]),
      ...parseSeries(series, number),
    },
    readingDirection: getText('manga') === 'YesAndRightToLeft' ? 'rtl' : 'ltr',
    coverPageIndex: Number(coverPage && getAttribute(coverPage, 'image')) || 0,
  };
}
