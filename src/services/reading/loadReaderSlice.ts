import type { Publication } from '@formats/publication';
import { sliceSection, type Section } from '@formats/section';
import type { ReaderSlice, SliceRequest } from '@platform/rpc/readerPage';

/** Pagination restarts at multiples of this many characters, which bounds the text laid out. */
const PAGINATION_INTERVAL = 32_000;
/** It also restarts at multiples of this many elements, which formulas reach first. */
const PAGINATION_ELEMENT_INTERVAL = 2000;

function getVisibleStartOffset(section: Section, { locator, placement }: SliceRequest): number {
  const lastOffset = section.text.trimEnd().length - 1;
  if (placement === 'top' && locator.offset <= lastOffset) {
    return locator.offset;
  }
  const offset = Math.min(locator.offset, section.text.length);
  const precedingPoints = section.splitPoints.filter(point => point.textOffset <= offset);
  const elementCount = precedingPoints.at(-1)?.elementCount ?? 0;
  const startOffset = offset - (offset % PAGINATION_INTERVAL);
  const startElementCount = elementCount - (elementCount % PAGINATION_ELEMENT_INTERVAL);
  const start = precedingPoints.findLast(
    point => point.textOffset <= startOffset || point.elementCount <= startElementCount,
  );
  return start?.textOffset ?? 0;
}

/** Returns the start of a long section in place of all of it, if that covers `request`. */
async function loadSectionForRequest(
  publication: Publication,
  { locator, length }: SliceRequest,
): Promise<Section> {
  const start = await publication.loadSectionStart(locator.sectionIndex);
  const coveredLength = start?.splitPoints.at(-1)?.textOffset ?? 0;
  return start && !start.fixedPageSize && locator.offset + length <= coveredLength
    ? start
    : publication.loadSection(locator.sectionIndex);
}

export async function loadReaderSlice(
  publication: Publication,
  request: SliceRequest,
): Promise<ReaderSlice> {
  const { sectionIndex, offset } = request.locator;
  const section = await loadSectionForRequest(publication, request);
  await publication.prepareResources(section.resourcePaths);

  const { fixedPageSize, stylesheets, text } = section;
  const visibleStartOffset = fixedPageSize ? 0 : getVisibleStartOffset(section, request);
  const endOffset = fixedPageSize ? text.length : offset + request.length;
  return {
    ...sliceSection(section, { startOffset: visibleStartOffset - 1, endOffset }),
    sectionIndex,
    sectionLength: text.length,
    visibleStartOffset,
    stylesheets,
    fixedPageSize,
  };
}
