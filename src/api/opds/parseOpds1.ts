import type { Element } from 'domhandler';

import { extractPlainText } from '@formats/html/sanitizeMarkup';
import { getChildElements, parseXml, splitTokens } from '@formats/xml';

import {
  createEntry,
  createPage,
  type CatalogEntry,
  type CatalogPage,
  type Link,
} from './catalogPage';
import {
  getOwnChildren,
  readAtomAuthor,
  readAtomHtml,
  readAtomTitle,
  readChildText,
} from '../atom';

function readLinks(parent: Element): Link[] {
  const links = getOwnChildren(parent, 'link').map(({ attribs }) => ({
    href: attribs.href ?? '',
    relations: splitTokens(attribs.rel),
    type: attribs.type ?? '',
    title: attribs.title,
    sizeBytes: Number(attribs.length),
  }));
  const mediaThumbnails = getChildElements(parent, 'thumbnail').map(({ attribs }) => ({
    href: attribs.url ?? '',
    relations: ['http://opds-spec.org/image'],
    type: '',
  }));
  return [...links, ...mediaThumbnails];
}

function readEntry(entry: Element, baseUrl: string): CatalogEntry {
  const fields = {
    id: readChildText(entry, 'id'),
    title: readAtomTitle(entry),
    author: readAtomAuthor(entry),
    summary: extractPlainText(readAtomHtml(entry, 'summary') || readAtomHtml(entry, 'content')),
  };
  return createEntry(fields, readLinks(entry), baseUrl);
}

/** Returns null if `xml` is neither an Atom feed nor an Atom entry. */
export function parseOpds1(xml: string, baseUrl: string): CatalogPage | null {
  if (!/<(\w+:)?(feed|entry)[\s>]/.test(xml)) {
    return null;
  }
  const document = parseXml(xml);
  const feed = getChildElements(document, 'feed').at(0);
  const entries = getChildElements(feed ?? document, 'entry');
  const root = feed ?? entries.at(0);
  return root
    ? createPage(
        readAtomTitle(root),
        entries.map(entry => readEntry(entry, baseUrl)),
        readLinks(root),
        baseUrl,
      )
    : null;
}
