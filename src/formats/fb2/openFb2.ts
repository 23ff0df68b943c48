import { findAll } from 'domutils';

import { openBookArchive } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import {
  createLazyContent,
  type BookContent,
  type BookFile,
  type BookParser,
  type LinkTarget,
  type ParserDependencies,
} from '../bookParser';
import { decodeMarkup } from '../decodeText';
import { addDefaultStylesheet } from '../html/defaultStylesheet';
import { createSectionConverter, NULL_RESOLVER } from '../html/sectionConverter';
import { getFileExtension, isHiddenPath } from '../resourcePath';
import { hasSignature, ZIP_SIGNATURE } from '../signature';
import { parseXml } from '../xml';
import { decodeBinary, splitBinaries } from './binaries';
import { findCoverHref, readFb2Metadata } from './metadata';
import { renderNodes } from './renderNodes';
import { splitBodies, type Fb2Section } from './splitBodies';

export function isFb2Entry({ name }: { name: string }): boolean {
  return getFileExtension(name) === 'fb2' && !isHiddenPath(name);
}

async function readFb2Bytes(file: BookFile, dependencies: ParserDependencies): Promise<Uint8Array> {
  const { fileSystem } = dependencies;
  const header = await fileSystem.readRange(file.filePath, 0, ZIP_SIGNATURE.length);
  if (!hasSignature(header, ZIP_SIGNATURE)) {
    return fileSystem.readBytes(file.filePath);
  }
  const archive = await openBookArchive(file, dependencies);
  const entry = archive.entries.find(isFb2Entry);
  if (!entry) {
    throw new BookOpenError('corrupt-file', 'Archive has no .fb2 entry');
  }
  return archive.readEntry(entry.name);
}

function mapLinkTargets(sections: Fb2Section[]): Map<string, LinkTarget> {
  const targetsByHref = new Map<string, LinkTarget>();
  sections.forEach(({ nodes }, sectionIndex) => {
    for (const { attribs } of findAll(element => !!element.attribs.id, nodes)) {
      targetsByHref.set(`#${attribs.id}`, { sectionIndex, anchorId: attribs.id });
    }
  });
  return targetsByHref;
}

export async function openFb2(
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  const { xml, binaries } = splitBinaries(decodeMarkup(await readFb2Bytes(file, dependencies)));
  if (!/<\/(\w+:)?body\s*>/.test(xml)) {
    throw new BookOpenError('corrupt-file', 'FictionBook has no complete body element');
  }
  const description = parseXml(xml.slice(0, xml.search(/<(\w+:)?body[\s>]/)));
  const pathsById = new Map(binaries.map(binary => [binary.id, binary.resourcePath]));
  const resolveResource = (href: string): string | null =>
    pathsById.get(href.replace(/^#/, '')) ?? null;
  const coverPath = resolveResource(findCoverHref(description) ?? '');

  async function extractResources(resourcePaths: string[]): Promise<void> {
    for (const binary of binaries) {
      const bytes = resourcePaths.includes(binary.resourcePath) && decodeBinary(binary);
      if (bytes) {
        const path = `${file.resourceDirectory}/${binary.resourcePath}`;
        await dependencies.fileSystem.writeFile(path, bytes);
      }
    }
  }

  async function parseContent(): Promise<BookContent> {
    const { sections, tableOfContents } = splitBodies(parseXml(xml), coverPath !== null);
    const targetsByHref = mapLinkTargets(sections);
    const convertDocument = createSectionConverter({
      ...NULL_RESOLVER,
      resolveResource,
      resolveLink: href => targetsByHref.get(href) ?? null,
    });
    const sectionSourceSizes = sections.map(section => section.length);
    return {
      structure: { sectionSourceSizes, tableOfContents, readingDirection: 'ltr' },
      convertSection(sectionIndex) {
        const markup = addDefaultStylesheet(renderNodes(sections[sectionIndex].nodes));
        return convertDocument({ markup, path: '' });
      },
    };
  }

  return {
    ...createLazyContent(parseContent),
    extractResources,
    readMetadata: async () => readFb2Metadata(description),
    async extractCover() {
      if (coverPath === null) {
        return null;
      }
      await extractResources([coverPath]);
      return `${file.resourceDirectory}/${coverPath}`;
    },
  };
}
