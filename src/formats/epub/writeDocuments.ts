import { escapeXml } from '../xml';

export interface EpubMetadata {
  identifier: string;
  title: string;
  author: string;
  language: string;
  description: string | null;
  modifiedAt: number;
  readingDirection: 'ltr' | 'rtl';
}

export interface NavigationEntry {
  title: string;
  /** At most 1 more than that of the previous entry. */
  depth: number;
  href: string;
}

export interface ManifestItem {
  href: string;
  mediaType: string;
  property?: 'nav' | 'cover-image';
  isInSpine?: boolean;
}

export const PACKAGE_DIRECTORY = 'EPUB';
export const PACKAGE_NAME = 'package.opf';
export const STYLESHEET_NAME = 'style.css';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

export const CONTAINER_XML = `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="${PACKAGE_DIRECTORY}/${PACKAGE_NAME}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function writeContentDocument(body: string, { title, language }: EpubMetadata): string {
  return `${XML_DECLARATION}
<!DOCTYPE html>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${escapeXml(language)}">
<head><title>${escapeXml(title)}</title><link rel="stylesheet" href="${STYLESHEET_NAME}"/></head>
<body>${body}</body>
</html>`;
}

export function writeNavigation(entries: NavigationEntry[]): string {
  const items = entries.map(({ title, depth, href }, index) => {
    const nextDepth = entries[index + 1]?.depth ?? 0;
    const suffix = nextDepth > depth ? '<ol>' : `</li>${'</ol></li>'.repeat(depth - nextDepth)}`;
    return `<li><a href="${escapeXml(href)}">${escapeXml(title)}</a>${suffix}`;
  });
  return `<nav epub:type="toc"><ol>${items.join('\n')}</ol></nav>`;
}

function writeTextElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeXml(text)}</${name}>` : '';
}

export function writePackageDocument(metadata: EpubMetadata, items: ManifestItem[]): string {
  const manifest = items.map(({ href, mediaType, property }, index) => {
    const properties = property ? ` properties="${property}"` : '';
    return `<item id="item-${index}" href="${escapeXml(href)}" media-type="${mediaType}"${properties}/>`;
  });
  const spine = items.flatMap(({ isInSpine }, index) =>
    isInSpine ? `<itemref idref="item-${index}"/>` : [],
  );
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="identifier">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">${escapeXml(metadata.identifier)}</dc:identifier>
${writeTextElement('dc:title', metadata.title)}
${writeTextElement('dc:creator', metadata.author)}
${writeTextElement('dc:language', metadata.language)}
${writeTextElement('dc:description', metadata.description)}
<meta property="dcterms:modified">${new Date(metadata.modifiedAt).toISOString().replace(/\.\d+/, '')}</meta>
</metadata>
<manifest>${manifest.join('\n')}</manifest>
<spine page-progression-direction="${metadata.readingDirection}">${spine.join('\n')}</spine>
</package>`;
}
