const RIGHT_TO_LEFT_LETTER_PATTERN = /(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/gu;
const LETTER_PATTERN = /\p{L}/gu;
/** Chinese and Japanese. Korean separates its words with spaces. */
const UNSPACED_CHARACTER_PATTERN =
  /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\ufe10-\ufe4f\uff00-\uff9f]/;
const SENTENCE_END_PATTERN = /[.!?…؟。！？][\p{Pf}\p{Pi}\p{Pe}"']*$/u;

/** Returns the direction of most letters of `text`, or null if it has none. */
export function getTextDirection(text: string): 'ltr' | 'rtl' | null {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTER_PATTERN)?.length ?? 0;
  if (rightToLeftCount === 0) {
    return text.search(LETTER_PATTERN) === -1 ? null : 'ltr';
  }
  return 2 * rightToLeftCount > (text.match(LETTER_PATTERN)?.length ?? 0) ? 'rtl' : 'ltr';
}

/**
 * Reverses each sequence of `items` that is written against the line's direction. This converts
 * between logical order and the order along the line, either way.
 */
export function reverseEmbeddedText<Item extends { text: string }>(
  items: Item[],
  isRightToLeft: boolean,
): Item[] {
  const embeddedDirection = isRightToLeft ? 'ltr' : 'rtl';
  const directions = items.map(item => getTextDirection(item.text));
  const reordered = [...items];
  for (let start = directions.indexOf(embeddedDirection); start !== -1;) {
    let end = start + 1;
    for (let index = end; index < items.length; index++) {
      if (directions[index] === embeddedDirection) {
        end = index + 1;
      } else if (directions[index] !== null) {
        break;
      }
    }
    reordered.splice(start, end - start, ...items.slice(start, end).reverse());
    start = directions.indexOf(embeddedDirection, end);
  }
  return reordered;
}

export function isUnspacedCharacter(character: string): boolean {
  return UNSPACED_CHARACTER_PATTERN.test(character);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}
