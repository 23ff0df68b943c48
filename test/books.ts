import { range } from 'lodash-es';

import { buildEpub, type EpubOptions } from '@dev/epub/buildEpub';

const WORDS_PER_PARAGRAPH = 40;

/** Paragraphs of unique words, `<prefix>w0`, `<prefix>w1` and so on, so any word is a position. */
export function createNumberedParagraphs(prefix: string, wordCount: number) {
  return range(0, wordCount, WORDS_PER_PARAGRAPH)
    .map(start => range(start, Math.min(start + WORDS_PER_PARAGRAPH, wordCount)))
    .map(indexes => `<p>${indexes.map(index => `${prefix}w${index}`).join(' ')}.</p>`)
    .join('\n');
}

/** Chapter `n` has the title "Part n" and the words `c<n>w0`, `c<n>w1` and so on. */
export function createNumberedChapters(chapterCount: number, wordCount: number) {
  return range(1, chapterCount + 1).map(number => ({
    title: `Part ${number}`,
    body: createNumberedParagraphs(`c${number}`, wordCount),
  }));
}

export function createEpubOptions(overrides: Partial<EpubOptions> = {}): EpubOptions {
  const chapters = createNumberedChapters(5, 1000);
  return { title: 'Test Book', author: 'Ada Writer', chapters, ...overrides };
}

export function createTestEpub(overrides: Partial<EpubOptions> = {}) {
  const options = createEpubOptions(overrides);
  return { name: `${options.title}.epub`, bytes: buildEpub(options) };
}

export function createEncryptionXml(algorithm: string, uri: string) {
  return `<encryption><EncryptedData><EncryptionMethod Algorithm="${algorithm}"/>
    <CipherData><CipherReference URI="${uri}"/></CipherData></EncryptedData></encryption>`;
}
