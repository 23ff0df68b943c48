import type { PDFPageProxy } from 'pdfjs-dist';

import type { Box } from '@formats/pdf/geometry';
import type { PdfHostFunctions } from '@platform/rpc/pdfPage';

import { getPageMatrix, transformRectangle } from '../pdfjs/pageGeometry';
import type { PdfSource } from '../pdfjs/PdfSource';
import { resolveDestination } from '../pdfjs/resolveDestination';

export interface PageLink {
  box: Box;
  url?: string;
  destination?: string | unknown[];
}

export async function listLinks(page: PDFPageProxy): Promise<PageLink[]> {
  const annotations = await page.getAnnotations();
  return annotations
    .filter(({ subtype, url, dest }) => subtype === 'Link' && (url || dest))
    .map(({ rect, url, dest }) => ({
      box: transformRectangle(rect, getPageMatrix(page)),
      url,
      destination: dest,
    }));
}

export async function followLink(
  { url, destination }: PageLink,
  source: PdfSource,
  host: PdfHostFunctions,
): Promise<void> {
  if (url) {
    host.openExternalLink(url);
    return;
  }
  const pageIndex = await source.runWithDocument(document =>
    resolveDestination(document, destination),
  );
  if (pageIndex !== null) {
    host.openInternalLink(pageIndex);
  }
}
