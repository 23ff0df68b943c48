import type { Element, ParentNode } from 'domhandler';
import { compact, uniq } from 'lodash-es';

import { EMPTY_METADATA, parseSeries, splitList } from '../bookMetadata';
import type { BookMetadata } from '../bookParser';
import { extractPlainText } from '../html/sanitizeMarkup';
import { parseIsbn } from '../isbn';
import { findElement, getAttribute, getChildElements, getElementText } from '../xml';
import { renderNodes } from './renderNodes';

function getFieldText(parent: ParentNode, localName: string): string {
  return getElementText(findElement(parent, localName));
}

function formatAuthorName(author: Element): string {
  const names = ['first-name', 'middle-name', 'last-name'].map(name => getFieldText(author, name));
  return compact(names).join(' ') || getFieldText(author, 'nickname');
}

export function readFb2Metadata(description: ParentNode): BookMetadata {
  const titleInfo = findElement(description, 'title-info');
  if (!titleInfo) {
    return EMPTY_METADATA;
  }
  const annotation = findElement(titleInfo, 'annotation');
  const sequence = findElement(titleInfo, 'sequence');
  const genres = compact(getChildElements(titleInfo, 'genre').map(getElementText));
  return {
    title: getFieldText(titleInfo, 'book-title') || null,
    authors: compact(getChildElements(titleInfo, 'author').map(formatAuthorName)),
    language: getFieldText(titleInfo, 'lang') || null,
    isbn: parseIsbn(getFieldText(description, 'isbn')),
    description: extractPlainText(renderNodes(annotation?.children ?? [])) || null,
    subjects: uniq([...genres, ...splitList(getFieldText(titleInfo, 'keywords'))]),
    ...parseSeries(sequence?.attribs.name?.trim(), sequence?.attribs.number),
  };
}

export function findCoverHref(description: ParentNode): string | undefined {
  const coverPage = findElement(description, 'coverpage');
  const image = coverPage && findElement(coverPage, 'image');
  return image ? getAttribute(image, 'href') : undefined;
}
