import { openHtml } from './article/openHtml';
import type { BookFormat } from './bookFormat';
import type { BookFile, BookParser, ParserDependencies } from './bookParser';
import { openCbr, openCbz } from './comic/openComic';
import { openEpub } from './epub/openEpub';
import { openFb2 } from './fb2/openFb2';
import { openMarkdown } from './markdown/openMarkdown';
import { openMobi } from './mobi/openMobi';
import { openPdf } from './pdf/openPdf';
import { openText } from './text/openText';

type ParserFactory = (file: BookFile, dependencies: ParserDependencies) => Promise<BookParser>;

const PARSER_FACTORIES: Record<BookFormat, ParserFactory> = {
  epub: openEpub,
  pdf: openPdf,
  mobi: openMobi,
  azw3: openMobi,
  fb2: openFb2,
  txt: openText,
  md: openMarkdown,
  cbz: openCbz,
  cbr: openCbr,
  html: openHtml,
};

export function openBookParser(
  format: BookFormat,
  file: BookFile,
  dependencies: ParserDependencies,
): Promise<BookParser> {
  return PARSER_FACTORIES[format](file, dependencies);
}
