import { decodeHTMLStrict } from 'entities';
import { compact, uniq } from 'lodash-es';

import { EMPTY_METADATA } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';
import { decodeText } from '../decodeText';
import { readEpubMetadata } from '../epub/metadata';
import { extractPlainText } from '../html/sanitizeMarkup';
import { parseIsbn } from '../isbn';
import { parseXml } from '../xml';
import type { ExthName, MobiHeader } from './header';
import type { PalmDatabase } from './palmDatabase';
import { decodeRawText, readRawText } from './rawText';

/** Indexed by the primary language of a Windows locale identifier, from 1. */
const LOCALE_LANGUAGES =
  'ar bg ca zh cs da de el en es fi fr he hu is it ja ko nl no pl pt rm ro ru hr sk sq sv th tr ur id uk be sl et lv lt'.split(
    ' ',
  );
const PRIMARY_LANGUAGE_MASK = 0xff;

/** Early Mobipocket books are PalmDOC files with Dublin Core elements in the head of their HTML. */
async function readPalmDocMetadata(
  database: PalmDatabase,
  header: MobiHeader,
): Promise<BookMetadata> {
  const text = decodeRawText(await readRawText(database, header, 1), header);
  const xml = /<dc-metadata[^]*<\/dc:\w+>/i.exec(text)?.[0];
  return xml ? readEpubMetadata(parseXml(xml)) : EMPTY_METADATA;
}

export function getExthTexts(header: MobiHeader, name: ExthName): string[] {
  return compact(
    header.getExthValues(name).map(value => decodeText(value, header.encoding).trim()),
  );
}

function readExthMetadata(header: MobiHeader): BookMetadata {
  const getTexts = (name: ExthName): string[] =>
    getExthTexts(header, name).map(text => decodeHTMLStrict(text));
  const languageId = (header.getField('locale') ?? 0) & PRIMARY_LANGUAGE_MASK;
  return {
    ...EMPTY_METADATA,
    title: getTexts('title')[0] ?? null,
    // Kindle tools write "Unknown" for a book without an author.
    authors: uniq(getTexts('author')).filter(author => author !== 'Unknown'),
    language: getTexts('language')[0] ?? LOCALE_LANGUAGES[languageId - 1] ?? null,
    isbn: getTexts('isbn').map(parseIsbn).find(Boolean) ?? null,
    description: extractPlainText(getExthTexts(header, 'description')[0] ?? '') || null,
    subjects: uniq(compact(getTexts('subject').flatMap(subject => subject.split(/; ?/)))),
  };
}

export async function readMobiMetadata(
  database: PalmDatabase,
  header: MobiHeader,
): Promise<BookMetadata> {
  const metadata =
    header.generation === 'palmdoc'
      ? await readPalmDocMetadata(database, header)
      : readExthMetadata(header);
  const name = decodeHTMLStrict(decodeText(header.nameBytes, header.encoding)).trim();
  return { ...metadata, title: metadata.title ?? (name || null) };
}
