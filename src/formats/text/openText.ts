import {
  createLazyContent,
  type BookFile,
  type BookParser,
  type ParserDependencies,
} from '../bookParser';
import { parsePlainText } from './plainText';
import { readHeaderFields, readTextFile, readTextHead } from './textFile';

export async function openText(
  { filePath }: BookFile,
  { fileSystem }: ParserDependencies,
): Promise<BookParser> {
  return {
    ...createLazyContent(async () => parsePlainText(await readTextFile(filePath, fileSystem))),
    readMetadata: async () => readHeaderFields(await readTextHead(filePath, fileSystem)),
    extractCover: async () => null,
    extractResources: async () => {},
  };
}
