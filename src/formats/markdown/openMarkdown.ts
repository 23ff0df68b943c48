import {
  createLazyContent,
  type BookFile,
  type BookParser,
  type ParserDependencies,
} from '../bookParser';
import { readMarkdownMetadata, splitFrontMatter } from './frontMatter';
import { findTitleHeading, parseMarkdown } from './parseMarkdown';
import { readTextFile, readTextHead } from '../text/textFile';

export async function openMarkdown(
  { filePath }: BookFile,
  { fileSystem }: ParserDependencies,
): Promise<BookParser> {
  return {
    ...createLazyContent(async () =>
      parseMarkdown(splitFrontMatter(await readTextFile(filePath, fileSystem)).body),
    ),

    async readMetadata() {
      const source = splitFrontMatter(await readTextHead(filePath, fileSystem));
      const metadata = readMarkdownMetadata(source);
      return { ...metadata, title: metadata.title ?? findTitleHeading(source.body) };
    },

    extractCover: async () => null,
    extractResources: async () => {},
  };
}
