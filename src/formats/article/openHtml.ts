import { fromBase64 } from '@exodus/bytes/base64.js';

import { scanDocument, type Heading } from './scanDocument';
import { BookOpenError } from '../bookOpenError';
import type { BookFile, BookParser, ParserDependencies } from '../bookParser';
import { decodeMarkup } from '../decodeText';
import { getHeadingDepths } from '../headingDepths';
import { addDefaultStylesheet } from '../html/defaultStylesheet';
import { createSectionConverter, NULL_RESOLVER } from '../html/sectionConverter';
import { getImageExtension, resolveReference } from '../resourcePath';

const EMBEDDED_IMAGE_PATTERN = /\ssrc="data:(image\/[\w.+-]+);base64,([A-Za-z\d+/]+={0,2})"/g;

const getAnchorId = (headingIndex: number): string => `deckle-heading-${headingIndex}`;

function insertAnchors(markup: string, headings: Heading[]): string {
  const indexes = [0, ...headings.map(heading => heading.contentIndex)];
  return indexes
    .map((startIndex, index) => markup.slice(startIndex, indexes.at(index + 1)))
    .reduce(
      (result, part, index) => `${result}<span id="${getAnchorId(index - 1)}"></span>${part}`,
    );
}

/** Opens a saved article, or any other HTML file, as a book of one section. */
export async function openHtml(
  { filePath, resourceDirectory }: BookFile,
  { fileSystem }: ParserDependencies,
): Promise<BookParser> {
  // As files, the images do not cross the WebView's bridge with the text.
  const base64ByPath = new Map<string, string>();
  const markup = decodeMarkup(await fileSystem.readBytes(filePath)).replace(
    EMBEDDED_IMAGE_PATTERN,
    (_match, mediaType: string, base64: string) => {
      const path = `embedded-${base64ByPath.size}.${getImageExtension(mediaType)}`;
      base64ByPath.set(path, base64);
      return ` src="${path}"`;
    },
  );
  if (markup.trim() === '') {
    throw new BookOpenError('empty-book', 'HTML file contains only whitespace');
  }
  const { metadata, headings } = scanDocument(markup);
  const depths = getHeadingDepths(headings.map(heading => heading.level));
  const convertDocument = createSectionConverter({
    ...NULL_RESOLVER,
    resolveResource: href => (base64ByPath.has(href) ? href : null),
    resolveLink(href) {
      const reference = resolveReference(href, '');
      return reference?.path === '' ? { sectionIndex: 0, anchorId: reference.fragment } : null;
    },
  });

  return {
    readMetadata: async () => metadata,
    extractCover: async () => null,
    readStructure: async () => ({
      sectionSourceSizes: [markup.length],
      tableOfContents: headings.map(({ title }, index) => ({
        title,
        depth: depths[index],
        target: { sectionIndex: 0, anchorId: getAnchorId(index) },
      })),
      readingDirection: 'ltr',
    }),
    convertSection: () =>
      convertDocument({ markup: addDefaultStylesheet(insertAnchors(markup, headings)), path: '' }),
    async extractResources(paths) {
      for (const path of paths) {
        await fileSystem.writeFile(
          `${resourceDirectory}/${path}`,
          fromBase64(base64ByPath.get(path) ?? ''),
        );
      }
    },
  };
}
