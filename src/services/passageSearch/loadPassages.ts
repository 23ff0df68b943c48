import type { Passage } from '@database/passageIndex/queries';
import type { Publication, PublicationIndex } from '@formats/publication';

import { findChapterAfter, findChapterAt } from '../publication/progress';

/** A passage ends with its chapter, or at the first paragraph break after this many characters. */
const MIN_PASSAGE_LENGTH = 600;

function splitSection(text: string, sectionIndex: number, index: PublicationIndex): Passage[] {
  const passages: Passage[] = [];
  let startOffset = 0;
  while (startOffset < text.length) {
    const start = { sectionIndex, offset: startOffset };
    const nextChapterStart = findChapterAfter(index, start)?.start;
    const endOffset = Math.min(
      text.indexOf('\n', startOffset + MIN_PASSAGE_LENGTH) + 1 || text.length,
      nextChapterStart?.sectionIndex === sectionIndex ? nextChapterStart.offset : text.length,
    );
    const chapterTitle = findChapterAt(index, start)?.title ?? '';
    passages.push({
      sectionIndex,
      startOffset,
      chapterTitle,
      text: text.slice(startOffset, endOffset),
    });
    startOffset = endOffset;
  }
  return passages;
}

/** Returns the whole text of `publication` as passages, in reading order. */
export async function loadPassages(
  publication: Publication,
  signal?: AbortSignal,
): Promise<Passage[]> {
  const texts = await publication.loadSectionTexts(signal);
  const index = publication.getIndex();
  return texts.flatMap((text, sectionIndex) => splitSection(text, sectionIndex, index));
}
