import type { InterlinearSentence, InterlinearSettings } from '@platform/rpc/readerPage';

import { GENERATED_ATTRIBUTE, TextIndex } from './TextIndex';

const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** CSS draws the text from an attribute, so that no selection or highlight can include it. */
function createTranslationElement(translation: string | null, original: string): HTMLElement {
  const element = document.createElement('interlinear-translation');
  element.toggleAttribute(GENERATED_ATTRIBUTE);
  // The skeleton has the shape of the original.
  element.dataset.text = translation ?? original;
  element.dir = RIGHT_TO_LEFT_PATTERN.test(element.dataset.text) ? 'rtl' : 'ltr';
  element.ariaHidden = String(translation === null);
  return element;
}

/** Puts each sentence in a row with its translation. The text offsets do not change. */
export function applyInterlinearMarkup(
  root: Element,
  startOffset: number,
  sentences: InterlinearSentence[],
  { layout }: InterlinearSettings,
): void {
  const index = new TextIndex(root, startOffset);
  // In reverse, because extracting a range invalidates the index after it.
  for (const sentence of [...sentences].reverse()) {
    const range = index.createRange(sentence.startOffset, sentence.endOffset);
    const container = range?.commonAncestorContainer;
    const parent = container instanceof Element ? container : container?.parentElement;
    if (range && !parent?.closest('math, pre, svg, table')) {
      const original = document.createElement('interlinear-original');
      original.append(range.extractContents());
      const row = document.createElement('interlinear-row');
      row.dataset.layout = layout;
      row.append(original, createTranslationElement(sentence.translation, original.textContent));
      range.insertNode(row);
    }
  }
}
