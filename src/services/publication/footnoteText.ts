import type { Section } from '@formats/section';

const MAX_FOOTNOTE_LENGTH = 6000;

/** Returns the text of the note at `anchorId`, or null if the anchor does not mark a note. */
export function getFootnoteText(
  { anchors, text }: Section,
  anchorId: string | null,
): string | null {
  const anchor = anchors.find(({ id }) => id === anchorId);
  if (!anchor) {
    return null;
  }
  // The id is often on the note's number alone, so the note extends to the end of the paragraph.
  const paragraphEnd = text.indexOf('\n', Math.max(anchor.startOffset, anchor.endOffset - 1));
  const noteText = text
    .slice(anchor.startOffset, paragraphEnd === -1 ? undefined : paragraphEnd)
    .replace(/[↩↵⤴][\ufe0e\ufe0f]?/g, '')
    .trim();
  return noteText !== '' && noteText.length <= MAX_FOOTNOTE_LENGTH ? noteText : null;
}
