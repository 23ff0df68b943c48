import type { Document, Element, ParentNode } from 'domhandler';

import { parseSeries } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';
import { extractPlainText } from '../html/sanitizeMarkup';
import { parseIsbn } from '../isbn';
import { findElement, findElements, getAttribute, getElementText } from '../xml';

const AUTHOR_ROLE = 'aut';

export function readEpubMetadata(packageDocument: Document): BookMetadata {
  const metadata = findElement(packageDocument, 'metadata') ?? packageDocument;
  const getTexts = (localName: string): string[] =>
    findElements(metadata, localName).map(getElementText).filter(Boolean);

  return {
    title: getTexts('title')[0] ?? null,
    authors: readAuthors(metadata),
    language: getTexts('language')[0] ?? null,
    isbn: getTexts('identifier').map(parseIsbn).find(Boolean) ?? null,
    description: extractPlainText(getTexts('description')[0] ?? '') || null,
    subjects: getTexts('subject'),
    ...readSeries(metadata),
  };
}

/** Returns the `content` of an EPUB 2 `meta` element. */
export function getNamedMetaContent(parent: ParentNode, name: string): string | undefined {
  return findElements(parent, 'meta').find(meta => meta.attribs.name === name)?.attribs.content;
}

/** Returns the values of the EPUB 3 `meta` elements that refine `element`. */
function getRefinements(metadata: ParentNode, element: Element, property: string): string[] {
  return findElements(metadata, 'meta')
    .filter(({ attribs }) => attribs.refines === `#${element.attribs.id}`)
    .filter(({ attribs }) => attribs.property === property)
    .map(getElementText);
}

function readAuthors(metadata: ParentNode): string[] {
  const creators = findElements(metadata, 'creator');
  const authors = creators.filter(creator => {
    const role = getAttribute(creator, 'role');
    const roles = role ? [role] : getRefinements(metadata, creator, 'role');
    return roles.length === 0 || roles.includes(AUTHOR_ROLE);
  });
  return (authors.length > 0 ? authors : creators).map(getElementText).filter(Boolean);
}

function readSeries(metadata: ParentNode): Pick<BookMetadata, 'series' | 'seriesIndex'> {
  const collection = findElements(metadata, 'meta')
    .filter(meta => meta.attribs.property === 'belongs-to-collection')
    .find(meta => !getRefinements(metadata, meta, 'collection-type').includes('set'));
  const series = collection
    ? getElementText(collection)
    : getNamedMetaContent(metadata, 'calibre:series');
  const position = collection
    ? getRefinements(metadata, collection, 'group-position')[0]
    : getNamedMetaContent(metadata, 'calibre:series_index');
  return parseSeries(series, position);
}
