import type { PDFDocumentProxy } from 'pdfjs-dist';

/** Returns the page index of a link or an outline entry, or null if it leads to no page. */
export async function resolveDestination(
  document: PDFDocumentProxy,
  destination: string | unknown[] | null | undefined,
): Promise<number | null> {
  const target =
    typeof destination === 'string' ? await document.getDestination(destination) : destination;
  const reference = target?.[0];
  if (typeof reference === 'number') {
    return reference >= 0 && reference < document.numPages ? reference : null;
  }
  // A file that was cut from a longer one keeps the references to its removed pages.
  return document.getPageIndex(reference).catch(() => null);
}
