import type { ReaderHostFunctions } from '@platform/rpc/readerPage';

/** Books without EPUB 3 semantics mark a note with a bare number, letter or symbol. */
const NOTE_MARKER_PATTERN = /^([[(](\d{1,4}|[a-z])[\])]|[*†‡§]{1,3})$/i;
const MIN_ZOOMABLE_IMAGE_SIZE_PX = 64;

function isNoteReference(link: HTMLElement): boolean {
  const type = `${link.getAttribute('epub:type')} ${link.role}`;
  if (type.includes('backlink')) {
    return false;
  }
  const isSuperscript =
    link.matches('sup *, :has(sup)') || getComputedStyle(link).verticalAlign === 'super';
  return (
    type.includes('noteref') || isSuperscript || NOTE_MARKER_PATTERN.test(link.textContent.trim())
  );
}

/** Returns false if `target` is not inside a link. */
export function openLinkAt(target: Element, host: ReaderHostFunctions): boolean {
  const link = target.closest<HTMLElement>('a[data-link]');
  if (!link) {
    return false;
  }
  const { url, sectionIndex, anchorId } = link.dataset;
  if (url) {
    host.openExternalLink(url);
  } else {
    const linkTarget = { sectionIndex: Number(sectionIndex), anchorId: anchorId || null };
    host.openInternalLink(linkTarget, isNoteReference(link));
  }
  return true;
}

/** Returns false if `target` is not an image, or is only an ornament. */
export function openImageAt(target: Element, host: ReaderHostFunctions): boolean {
  const url = target.getAttribute(target.localName === 'image' ? 'href' : 'src');
  const { width, height } = target.getBoundingClientRect();
  if (!url || Math.min(width, height) < MIN_ZOOMABLE_IMAGE_SIZE_PX) {
    return false;
  }
  host.openImage(url, target.getAttribute('alt') ?? '');
  return true;
}
