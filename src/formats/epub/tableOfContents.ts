import { isTag, type Document, type Element } from 'domhandler';

import type { BookArchive } from '../bookArchive';
import type { TocEntry } from '../bookParser';
import type { ReferenceResolver } from '../html/sectionConverter';
import {
  findElement,
  findElements,
  getAttribute,
  getChildElements,
  getElementText,
  splitTokens,
} from '../xml';
import { readXmlEntry, type ManifestItem } from './packageDocument';

interface NavigationLink {
  title: string;
  depth: number;
  href: string | undefined;
}

/** Reads the EPUB 3 navigation document, or the EPUB 2 NCX if that yields no entries. */
export async function readTableOfContents(
  archive: BookArchive,
  manifest: ManifestItem[],
  resolveLink: ReferenceResolver['resolveLink'],
): Promise<TocEntry[]> {
  async function readEntries(
    item: ManifestItem | undefined,
    readLinks: (document: Document) => NavigationLink[],
  ): Promise<TocEntry[]> {
    if (!item) {
      return [];
    }
    return readLinks(await readXmlEntry(archive, item.path))
      .filter(link => link.title !== '')
      .map(({ title, depth, href }) => ({
        title,
        depth,
        target: href ? resolveLink(href, item.path) : null,
      }));
  }

  const navigationItem = manifest.find(item => item.properties.includes('nav'));
  const ncxItem = manifest.find(item => /ncx/i.test(item.mediaType) || /\.ncx$/i.test(item.path));
  const entries = await readEntries(navigationItem, readNavigationDocument);
  return entries.length > 0 ? entries : readEntries(ncxItem, readNcx);
}

function readNavigationDocument(document: Document): NavigationLink[] {
  const navElements = findElements(document, 'nav');
  const tocElement =
    navElements.find(nav => splitTokens(getAttribute(nav, 'type')).includes('toc')) ??
    navElements.at(0);
  return tocElement ? readListItems(tocElement, 0) : [];
}

function readListItems(parent: Element, depth: number): NavigationLink[] {
  const list = findElement(parent, 'ol') ?? findElement(parent, 'ul');
  return (list ? getChildElements(list, 'li') : []).flatMap(item => {
    const label = item.children.filter(isTag).find(child => !/^[ou]l$/.test(child.name));
    const link = label?.name === 'a' ? label : label && findElement(label, 'a');
    return [
      { title: getElementText(label), depth, href: link?.attribs.href },
      ...readListItems(item, depth + 1),
    ];
  });
}

function readNcx(document: Document): NavigationLink[] {
  const navMap = findElement(document, 'navmap');
  return navMap ? readNavPoints(navMap, 0) : [];
}

function readNavPoints(parent: Element, depth: number): NavigationLink[] {
  return getChildElements(parent, 'navpoint').flatMap(navPoint => [
    {
      title: getElementText(getChildElements(navPoint, 'navlabel').at(0)),
      depth,
      href: getChildElements(navPoint, 'content').at(0)?.attribs.src,
    },
    ...readNavPoints(navPoint, depth + 1),
  ]);
}
