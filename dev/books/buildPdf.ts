import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

/** A constant date gives the same content the same bytes. */
const CREATION_DATE = new Date('2020-01-01T12:00:00Z');

/** `drawPages` adds every page, including the first. Pages are A5 unless `options` says otherwise. */
export function buildPdf(
  options: PDFKit.PDFDocumentOptions,
  drawPages: (document: PDFKit.PDFDocument) => void,
): Promise<Uint8Array> {
  const document = new PdfDocument({
    size: 'A5',
    autoFirstPage: false,
    ...options,
    info: { CreationDate: CREATION_DATE, ...options.info },
  });
  document.font('Times-Roman').fontSize(11);
  drawPages(document);
  document.end();
  return buffer(document);
}
