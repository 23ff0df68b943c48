import { strToU8, zipSync, type Zippable } from 'fflate';

import { getFileExtension } from '@formats/resourcePath';
import { escapeXml } from '@formats/xml';

export interface EpubChapter {
  title: string;
  /** XHTML. The chapter's file is `chapter-<number from 1>.xhtml`. */
  body: string;
  /** Entries nested under the chapter's, each linking to an element id in `body`. */
  subheadings?: { title: string; id: string }[];
}

export interface EpubOptions {
  title: string;
  author: string;
  chapters: EpubChapter[];
  language?: string;
  version?: 2 | 3;
  css?: string;
  /** Further files of the book, by name. `coverName` is one of them. */
  resources?: Record<string, Uint8Array | string>;
  coverName?: string;
  /** Further children of the package's `metadata` element. */
  metadataXml?: string;
  readingDirection?: 'ltr' | 'rtl';
}

export type EpubFiles = Record<string, Uint8Array | string>;

export const EPUB_IDENTIFIER = 'urn:uuid:6f1d3c52-7a0e-4b8f-9c21-5e4d8a7b3f10';

const MEDIA_TYPES: Record<string, string> = {
  css: 'text/css',
  jpg: 'image/jpeg',
  ncx: 'application/x-dtbncx+xml',
  png: 'image/png',
  svg: 'image/svg+xml',
  ttf: 'font/ttf',
  xhtml: 'application/xhtml+xml',
};
/** A constant timestamp gives the same book the same SHA-256 on every build. */
const ENTRY_TIMESTAMP = '2020-01-01T12:00:00';

function getChapterName(index: number): string {
  return `chapter-${index + 1}.xhtml`;
}

function renderXhtml(title: string, body: string, language: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}">
<head><title>${escapeXml(title)}</title><link rel="stylesheet" href="style.css"/></head>
<body>${body}</body></html>`;
}

function renderNavigation(chapters: EpubChapter[]): string {
  const items = chapters.map(({ title, subheadings = [] }, index) => {
    const href = getChapterName(index);
    const children = subheadings.map(
      heading => `<li><a href="${href}#${heading.id}">${escapeXml(heading.title)}</a></li>`,
    );
    const childList = children.length > 0 ? `<ol>${children.join('')}</ol>` : '';
    return `<li><a href="${href}">${escapeXml(title)}</a>${childList}</li>`;
  });
  return `<nav epub:type="toc"><ol>${items.join('')}</ol></nav>`;
}

function renderNcx(chapters: EpubChapter[]): string {
  const renderPoint = (title: string, href: string, children: string[] = []): string =>
    `<navPoint><navLabel><text>${escapeXml(title)}</text></navLabel>` +
    `<content src="${href}"/>${children.join('')}</navPoint>`;
  const points = chapters.map(({ title, subheadings = [] }, index) => {
    const href = getChapterName(index);
    const children = subheadings.map(heading =>
      renderPoint(heading.title, `${href}#${heading.id}`),
    );
    return renderPoint(title, href, children);
  });
  return `<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>${points.join('')}</navMap></ncx>`;
}

function renderPackage(options: EpubOptions, fileNames: string[]): string {
  const { title, author, chapters, coverName, language = 'en', version = 3 } = options;
  const properties = new Map([
    ['nav.xhtml', 'nav'],
    [coverName, 'cover-image'],
  ]);
  const items = fileNames.map(name => {
    const property = version === 3 && properties.has(name) ? properties.get(name) : '';
    const mediaType = MEDIA_TYPES[getFileExtension(name)];
    return `<item id="${name}" href="${encodeURI(name)}" media-type="${mediaType}" properties="${property}"/>`;
  });
  return `<?xml version="1.0" encoding="utf-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="${version}.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">${EPUB_IDENTIFIER}</dc:identifier>
<dc:title>${escapeXml(title)}</dc:title>
<dc:creator>${escapeXml(author)}</dc:creator>
<dc:language>${language}</dc:language>
${coverName && version === 2 ? `<meta name="cover" content="${coverName}"/>` : ''}
${options.metadataXml ?? ''}
</metadata>
<manifest>${items.join('\n')}</manifest>
<spine page-progression-direction="${options.readingDirection ?? 'ltr'}">
${chapters.map((_, index) => `<itemref idref="${getChapterName(index)}"/>`).join('\n')}
</spine></package>`;
}

/** Returns the entries of an EPUB by path, for a caller that alters them before `zipFiles`. */
export function createEpubFiles(options: EpubOptions): EpubFiles {
  const { chapters, css = '', language = 'en', resources, version = 3 } = options;
  const contentFiles: EpubFiles = { 'style.css': css, ...resources };
  chapters.forEach(({ title, body }, index) => {
    contentFiles[getChapterName(index)] = renderXhtml(title, body, language);
  });
  if (version === 3) {
    contentFiles['nav.xhtml'] = renderXhtml('Contents', renderNavigation(chapters), language);
  } else {
    contentFiles['toc.ncx'] = renderNcx(chapters);
  }

  const files: EpubFiles = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">' +
      '<rootfiles><rootfile media-type="application/oebps-package+xml" full-path="book/package.opf"/></rootfiles></container>',
    'book/package.opf': renderPackage(options, Object.keys(contentFiles)),
  };
  for (const [name, content] of Object.entries(contentFiles)) {
    files[`book/${name}`] = content;
  }
  return files;
}

export function zipFiles(files: EpubFiles): Uint8Array {
  const entries: Zippable = {};
  for (const [path, content] of Object.entries(files)) {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    entries[path] = [bytes, { level: path === 'mimetype' ? 0 : 1 }];
  }
  return zipSync(entries, { mtime: ENTRY_TIMESTAMP });
}

export function buildEpub(options: EpubOptions): Uint8Array {
  return zipFiles(createEpubFiles(options));
}
