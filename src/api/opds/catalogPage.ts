import { compact, sortBy } from 'lodash-es';

import { BOOK_FORMATS, getFormatForFileName, type BookFormat } from '@formats/bookFormat';

import { resolveWebUrl } from '../http/webUrls';

export interface Acquisition {
  url: string;
  format: BookFormat;
  /** The server's name for this file, such as "EPUB with images". */
  title: string;
  sizeBytes: number | null;
}

export interface CatalogEntry {
  id: string;
  title: string;
  author: string;
  summary: string;
  coverUrl: string | null;
  /** Set for an entry that leads to another page and has no files of its own. */
  navigationUrl: string | null;
  /** The files that the app can read, the preferred format first. */
  acquisitions: Acquisition[];
}

export interface SearchLink {
  /** A URL template, or the URL of an OpenSearch description that has one. */
  href: string;
  baseUrl: string;
}

export interface CatalogPage {
  title: string;
  entries: CatalogEntry[];
  nextUrl: string | null;
  searchLink: SearchLink | null;
}

/** A link of either OPDS version. */
export interface Link {
  href: string;
  relations: string[];
  type: string;
  title?: string;
  sizeBytes?: number;
}

const ACQUISITION_PATTERN =
  /^((http:\/\/opds-spec\.org\/)?acquisition(\/open-access)?|download|enclosure)$/;
const COVER_RELATIONS = ['http://opds-spec.org/image/thumbnail', 'http://opds-spec.org/image'];
const PAGE_TYPE_PATTERN = /atom\+xml|opds\+json/;
const FORMATS_BY_SUBTYPE: Record<string, BookFormat | undefined> = {
  'epub+zip': 'epub',
  pdf: 'pdf',
  plain: 'txt',
  markdown: 'md',
  'x-markdown': 'md',
  'fb2+xml': 'fb2',
  'fb2+zip': 'fb2',
  'x-fictionbook+xml': 'fb2',
  'x-mobipocket-ebook': 'mobi',
  'x-mobi8-ebook': 'azw3',
  'vnd.amazon.mobi8-ebook': 'azw3',
  'x-cbz': 'cbz',
  'vnd.comicbook+zip': 'cbz',
  zip: 'cbz',
  'x-cbr': 'cbr',
  'vnd.comicbook-rar': 'cbr',
  'vnd.rar': 'cbr',
  'x-rar-compressed': 'cbr',
};

function findLink(links: Link[], relation: string): Link | undefined {
  return links.find(link => link.relations.includes(relation));
}

function createAcquisition(link: Link, baseUrl: string): Acquisition | null {
  const url = resolveWebUrl(link.href, baseUrl);
  const subtype = /\/([^;\s]+)/.exec(link.type.toLowerCase())?.[1] ?? '';
  const format = getFormatForFileName(link.href.split('?')[0]) ?? FORMATS_BY_SUBTYPE[subtype];
  return url && format && format !== 'html'
    ? { url, format, title: link.title ?? '', sizeBytes: link.sizeBytes || null }
    : null;
}

export function createEntry(
  fields: Pick<CatalogEntry, 'id' | 'title' | 'author' | 'summary'>,
  links: Link[],
  baseUrl: string,
): CatalogEntry {
  const fileLinks = links.filter(link =>
    link.relations.some(name => ACQUISITION_PATTERN.test(name)),
  );
  // A book that can only be bought or borrowed is still a book.
  const isPublication =
    fileLinks.length > 0 || links.some(link => link.relations.join().includes('/acquisition'));
  const pageLink = links.find(link => PAGE_TYPE_PATTERN.test(link.type));
  const [coverHref] = compact(COVER_RELATIONS.map(relation => findLink(links, relation)?.href));
  const acquisitions = compact(fileLinks.map(link => createAcquisition(link, baseUrl)));
  return {
    ...fields,
    id: `${fields.id} ${fields.title} ${(fileLinks.at(0) ?? pageLink)?.href}`,
    coverUrl: coverHref?.startsWith('data:image/') ? coverHref : resolveWebUrl(coverHref, baseUrl),
    navigationUrl: isPublication ? null : resolveWebUrl(pageLink?.href, baseUrl),
    acquisitions: sortBy(acquisitions, ({ format }) => BOOK_FORMATS.indexOf(format)),
  };
}

export function createPage(
  title: string,
  entries: CatalogEntry[],
  links: Link[],
  baseUrl: string,
): CatalogPage {
  const searchHref = findLink(links, 'search')?.href;
  return {
    title,
    entries,
    nextUrl: resolveWebUrl(findLink(links, 'next')?.href, baseUrl),
    searchLink: searchHref ? { href: searchHref, baseUrl } : null,
  };
}
