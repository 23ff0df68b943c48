import type { BookFormat } from './bookFormat';
import type { BookFile, BookParser, ParserDependencies } from './bookParser';
import { openEpub } from './epub/openEpub';

type ParserFactory = (file: BookFile, dependencies: ParserDependencies) => Promise<BookParser>;

const PARSER_FACTORIES: Record<BookFormat, ParserFactory> = {
  epub: openEpub,
};

export function openBookParser(
  format: BookFormat,
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  return PARSER_FACTORIES[format](file, dependencies);
}
