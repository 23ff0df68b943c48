import { isTag, type Element } from 'domhandler';
import { getInnerHTML, textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';

import { getChildElements, getElementText, getLocalName, parseXml } from '@formats/xml';

import { parseFeedDate } from './parseFeedDate';
import {
  getOwnChildren,
  readAtomAuthor,
  readAtomHtml,
  readAtomTitle,
  readChildText,
} from '../atom';
import { resolveWebUrl } from '../http/webUrls';

export interface ParsedItem {
  guid: string;
  /** Empty for a post that has none. */
  title: string;
  author: string;
  link: string | null;
  publishedAt: number | null;
  /** Unsanitized HTML, whose references are relative to `baseUrl`. */
  content: string;
  baseUrl: string;
}

export interface ParsedFeed {
  title: string;
  language: string | null;
  items: ParsedItem[];
}

function applyXmlBase(element: Element | undefined, baseUrl: string): string {
  return resolveWebUrl(element?.attribs['xml:base'], baseUrl) ?? baseUrl;
}

/** Reads an element of an extension, such as `dc:creator`, whatever its prefix. */
function readExtensionText(parent: Element, localName: string): string {
  return getElementText(getChildElements(parent, localName).at(0));
}

function readRssHtml(element: Element | undefined): string {
  if (!element) {
    return '';
  }
  return element.children.some(isTag)
    ? getInnerHTML(element, { xmlMode: true })
    : textContent(element).trim();
}

function readRssItem(item: Element, feedUrl: string): ParsedItem {
  const guid = readChildText(item, 'guid');
  const href = readChildText(item, 'link') || (/^https?:/.test(guid) ? guid : '');
  const link = resolveWebUrl(href, feedUrl);
  return {
    guid,
    title: decodeHTMLStrict(readChildText(item, 'title')),
    author: readExtensionText(item, 'creator') || readChildText(item, 'author'),
    link,
    publishedAt: parseFeedDate(readChildText(item, 'pubdate') || readExtensionText(item, 'date')),
    content:
      readRssHtml(getChildElements(item, 'encoded').at(0)) ||
      readRssHtml(getOwnChildren(item, 'description').at(0)),
    baseUrl: link ?? feedUrl,
  };
}

function readAtomEntry(entry: Element, feedUrl: string): ParsedItem {
  const baseUrl = applyXmlBase(entry, feedUrl);
  const link = getOwnChildren(entry, 'link').find(
    ({ attribs }) => (attribs.rel ?? 'alternate') === 'alternate',
  );
  return {
    guid: readChildText(entry, 'id'),
    title: readAtomTitle(entry),
    author: readAtomAuthor(entry),
    link: resolveWebUrl(link?.attribs.href, baseUrl),
    publishedAt: parseFeedDate(
      readChildText(entry, 'published') || readChildText(entry, 'updated'),
    ),
    content: readAtomHtml(entry, 'content') || readAtomHtml(entry, 'summary'),
    baseUrl: applyXmlBase(getOwnChildren(entry, 'content').at(0), baseUrl),
  };
}

/** Parses RSS 1.0, RSS 2.0 or Atom. Returns null for any other document. */
export function parseFeed(xml: string, feedUrl: string): ParsedFeed | null {
  const root = /<(\w+:)?(rss|RDF|feed)[\s>]/.test(xml) && parseXml(xml).children.find(isTag);
  if (!root) {
    return null;
  }
  const baseUrl = applyXmlBase(root, feedUrl);
  if (getLocalName(root.name) === 'feed') {
    return {
      title: readAtomTitle(root),
      language: root.attribs['xml:lang'] ?? null,
      items: getOwnChildren(root, 'entry').map(entry => readAtomEntry(entry, baseUrl)),
    };
  }
  const channel = getChildElements(root, 'channel').at(0);
  if (!channel) {
    return null;
  }
  // RSS 1.0 has its items beside the channel.
  const items = [channel, root].flatMap(parent => getChildElements(parent, 'item'));
  return {
    title: decodeHTMLStrict(readChildText(channel, 'title')),
    language: readChildText(channel, 'language') || null,
    items: items.map(item => readRssItem(item, baseUrl)),
  };
}
