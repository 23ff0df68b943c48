import { noop, range, sortBy } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { TocEntry } from '@formats/bookParser';
import type { PdfFunctions, PdfHandle, PdfInfo } from '@platform/rpc/pdfFunctions';
import type { WorkerHostFunctions } from '@platform/rpc/workerPage';

import { extractText } from '../pdfjs/extractText';
import { getPageBox } from '../pdfjs/pageGeometry';
import { PdfSource } from '../pdfjs/PdfSource';
import { limitScale, releaseCanvas, renderBox } from '../pdfjs/renderBox';
import { resolveDestination } from '../pdfjs/resolveDestination';

type OutlineItems = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>;

/** The book that is being read, and one that is being imported or converted. */
const MAX_OPEN_DOCUMENT_COUNT = 2;
/** Enough for the figures of one page to share its decoded images. */
const PARSED_PAGE_COUNT = 1;
const MAX_TEXT_DETECTION_SIZE_BYTES = 16 * 1024 * 1024;
/** Text detection first reads this many pages spread over the file, and then those between them. */
const TEXT_DETECTION_SPREAD = 8;
const IMAGE_PIXELS_PER_POINT = 2.5;
const MAX_IMAGE_PIXEL_COUNT = 2_000_000;
const JPEG_QUALITY = 0.85;

async function readInfo(document: PDFDocumentProxy): Promise<PdfInfo> {
  const fields = (await document.getMetadata()).info as Record<string, string | null | undefined>;
  const preferences: { Direction?: string } | null = await document.getViewerPreferences();
  return {
    pageCount: document.numPages,
    readingDirection: preferences?.Direction === 'R2L' ? 'rtl' : 'ltr',
    title: fields.Title ?? '',
    author: fields.Author ?? '',
    subject: fields.Subject ?? '',
    keywords: fields.Keywords ?? '',
    language: fields.Language ?? '',
  };
}

async function flattenOutline(
  document: PDFDocumentProxy,
  items: OutlineItems,
  depth: number,
): Promise<TocEntry[]> {
  const groups = items.map(async ({ title, dest, items: children }) => {
    const sectionIndex = await resolveDestination(document, dest);
    const target = sectionIndex === null ? null : { sectionIndex, anchorId: null };
    return [{ title, depth, target }, ...(await flattenOutline(document, children, depth + 1))];
  });
  return (await Promise.all(groups)).flat();
}

async function detectText(source: PdfSource): Promise<boolean> {
  const stride = Math.ceil(source.pageCount / TEXT_DETECTION_SPREAD);
  const maxReadSizeBytes = source.readSizeBytes + MAX_TEXT_DETECTION_SIZE_BYTES;
  const pageIndexes = sortBy(range(source.pageCount), pageIndex => pageIndex % stride);
  for (const [checkedCount, pageIndex] of pageIndexes.entries()) {
    if (checkedCount >= TEXT_DETECTION_SPREAD && source.readSizeBytes > maxReadSizeBytes) {
      break;
    }
    if ((await source.runWithPage(pageIndex, extractText)).runs.length > 0) {
      return true;
    }
  }
  return false;
}

export function createPdfFunctions(getHost: () => WorkerHostFunctions): PdfFunctions {
  const sourcesById = new LRUCache<string, Promise<PdfSource>>({
    max: MAX_OPEN_DOCUMENT_COUNT,
    dispose: opening => void opening.then(source => source.closeDocument()).catch(noop),
  });

  function openSource({ documentId, password }: PdfHandle): Promise<PdfSource> {
    const opening =
      sourcesById.get(documentId) ?? PdfSource.openInput(getHost(), password, PARSED_PAGE_COUNT);
    sourcesById.set(documentId, opening);
    opening.catch(() => sourcesById.delete(documentId));
    return opening;
  }

  return {
    async readPdfInfo(handle) {
      try {
        return await (await openSource(handle)).runWithDocument(readInfo);
      } catch (error) {
        if (error instanceof Error && error.name === 'PasswordException') {
          return null;
        }
        throw error;
      }
    },

    async readPdfSampleText(handle) {
      const source = await openSource(handle);
      const { runs } = await source.runWithPage(Math.ceil(source.pageCount / 2) - 1, extractText);
      return runs.map(run => run.text).join(' ');
    },

    async readPdfOutline(handle) {
      return (await openSource(handle)).runWithDocument(async document =>
        flattenOutline(document, (await document.getOutline()) ?? [], 0),
      );
    },

    detectPdfText: async handle => detectText(await openSource(handle)),

    async reflowPdfPage(handle, pageIndex) {
      return (await (await openSource(handle)).reflowPage(pageIndex)).markup;
    },

    async renderPdfRegion(handle, region) {
      return (await openSource(handle)).runWithPage(region.pageIndex, async page => {
        const box = region.box ?? getPageBox(page);
        const scale = limitScale(IMAGE_PIXELS_PER_POINT, box, MAX_IMAGE_PIXEL_COUNT);
        const canvas = await renderBox(page, box, scale, 'print');
        const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
        releaseCanvas(canvas);
        return dataUrl.split(',')[1];
      });
    },
  };
}
