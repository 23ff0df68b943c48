import { fromBase64 } from '@exodus/bytes/base64.js';

import type { PdfFunctions } from '@platform/rpc/pdfFunctions';

import { BookOpenError } from '../bookOpenError';
import type { BookFile, BookParser, ParserDependencies } from '../bookParser';
import { EMPTY_SECTION } from '../section';
import { parseFigurePath, type PageRegion } from './figurePath';
import { normalizeLabel, readPdfMetadata } from './metadata';
import { convertPageMarkup } from './pageSection';

/** Every page is first estimated to have this many characters. */
const TYPICAL_PAGE_LENGTH = 2000;

/** pdf.js and the layout analysis run in the worker page, which reads the file by range. */
export async function openPdf(
  { filePath, resourceDirectory, password = null }: BookFile,
  { crypto, fileSystem, workerPage }: ParserDependencies,
): Promise<BookParser> {
  const handle = { documentId: crypto.createUuid(), password };
  const runJob = <Result>(job: (page: PdfFunctions) => Promise<Result>): Promise<Result> =>
    workerPage.runJob(filePath, job);

  const info = await runJob(page => page.readPdfInfo(handle));
  if (!info) {
    throw new BookOpenError(
      'password-required',
      `PDF password is ${password === null ? 'missing' : 'incorrect'}`,
    );
  }

  let hasText: boolean | undefined;
  const detectText = async (): Promise<boolean> =>
    (hasText ??= await runJob(page => page.detectPdfText(handle)));

  async function writeImage(resourcePath: string, region: PageRegion): Promise<string> {
    const path = `${resourceDirectory}/${resourcePath}`;
    await fileSystem.writeFile(
      path,
      fromBase64(await runJob(page => page.renderPdfRegion(handle, region))),
    );
    return path;
  }

  return {
    readMetadata: async () => ({
      ...readPdfMetadata(info),
      sampleText: await runJob(page => page.readPdfSampleText(handle)),
    }),
    extractCover: () => writeImage('cover.jpg', { pageIndex: 0, box: null }),

    async readStructure() {
      const outline = await runJob(page => page.readPdfOutline(handle));
      return {
        sectionSourceSizes: Array(info.pageCount).fill(TYPICAL_PAGE_LENGTH),
        tableOfContents: outline.map(entry => ({ ...entry, title: normalizeLabel(entry.title) })),
        readingDirection: info.readingDirection,
        isPageBased: true,
        isScan: !(await detectText()),
      };
    },

    async convertSection(pageIndex) {
      return (await detectText())
        ? convertPageMarkup(await runJob(page => page.reflowPdfPage(handle, pageIndex)))
        : EMPTY_SECTION;
    },

    async extractResources(resourcePaths) {
      for (const resourcePath of resourcePaths) {
        await writeImage(resourcePath, parseFigurePath(resourcePath));
      }
    },
  };
}
