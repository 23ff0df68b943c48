import { maxBy, sortBy, sumBy } from 'lodash-es';

import type { BookCharacter } from '@database/tables/assistantMessages';
import { compareLocators, type Locator } from '@formats/locator';

import { SPOUSE_TITLES, NON_NAME_WORDS, PERSON_VERBS, TITLES } from './nameVocabulary';
import { createCheckpoint } from '../tasks/cancellation';

interface Candidate extends BookCharacter {
  mentionCount: number;
  /** The mentions that have a title, stand beside a verb of speech or are vocatives. */
  evidenceCount: number;
}

const MAX_CHARACTER_COUNT = 40;
/** Places also stand beside "said" now and then. */
const MIN_EVIDENCE_FRACTION = 0.02;
/** A short name is an alias of a longer one that has this share of all its longer forms. */
const MIN_ALIAS_SHARE = 0.75;
const ADJACENT_TEXT_LENGTH = 16;

const LOWERCASE_WORD_PATTERN = / \p{Ll}+/gu;
const CAPITALIZED_WORD =
  "(?:(?:Mrs?|Ms|Dr|St)\\.|(?:Ma?c(?=\\p{Lu})|O['’])?\\p{Lu}\\p{Ll}[\\p{Ll}\\p{M}]*)";
const NAME_PATTERN = new RegExp(`${CAPITALIZED_WORD}(?:[ \\u00a0]${CAPITALIZED_WORD})*`, 'gu');

function getFirstWord(name: string): string {
  return name.split(/\.? /)[0];
}

function isBesidePersonVerb(text: string, startOffset: number, endOffset: number): boolean {
  const wordsBefore = text
    .slice(Math.max(0, startOffset - ADJACENT_TEXT_LENGTH), startOffset)
    .split(' ');
  const wordsAfter = text.slice(endOffset, endOffset + ADJACENT_TEXT_LENGTH).split(/[ ,.:;\n]/);
  return (
    (wordsBefore.at(-1) === '' && PERSON_VERBS.has(wordsBefore.at(-2) ?? '')) ||
    (text[endOffset] === ' ' && PERSON_VERBS.has(wordsAfter[1]))
  );
}

/** Matches a name that ends a speech, as in “Come here, Jane.” */
function isVocative(text: string, startOffset: number, endOffset: number): boolean {
  return (
    text.endsWith(', ', startOffset) && /^[,.!?][”’"]/.test(text.slice(endOffset, endOffset + 2))
  );
}

/** Drops the ordinary words that precede a name at the start of a sentence. */
function parseMention(
  text: string,
  phrase: string,
  start: Locator,
  commonWords: Set<string>,
): Candidate | null {
  const words = phrase.split(/\s/);
  const isTitle = (word: string): boolean => TITLES.has(word.replace('.', ''));
  const firstIndex = words.findIndex(word => isTitle(word) || !commonWords.has(word.toLowerCase()));
  const isMidSentence = /\p{Ll} $/u.test(text.slice(Math.max(0, start.offset - 2), start.offset));
  const nameWords = words.slice(isMidSentence ? 0 : firstIndex);
  if (firstIndex === -1 || nameWords.every(isTitle)) {
    return null;
  }
  const name = nameWords.join(' ');
  const endOffset = start.offset + phrase.length;
  const locator = { sectionIndex: start.sectionIndex, offset: endOffset - name.length };
  const hasEvidence =
    isTitle(nameWords[0]) ||
    isBesidePersonVerb(text, locator.offset, endOffset) ||
    isVocative(text, locator.offset, endOffset);
  return {
    name,
    firstMention: locator,
    latestMention: locator,
    mentionCount: 1,
    evidenceCount: hasEvidence ? 1 : 0,
  };
}

/** The result has the more frequent name. */
function mergeCandidates(first: Candidate, second: Candidate): Candidate {
  return {
    name: first.mentionCount >= second.mentionCount ? first.name : second.name,
    firstMention: [first.firstMention, second.firstMention].sort(compareLocators)[0],
    latestMention: [first.latestMention, second.latestMention].sort(compareLocators)[1],
    mentionCount: first.mentionCount + second.mentionCount,
    evidenceCount: first.evidenceCount + second.evidenceCount,
  };
}

/** Returns "Darcy" for "Mr. Darcy", and "Jane" for "Jane Eyre". */
function getShortName(name: string): string | null {
  const firstWord = getFirstWord(name);
  if (firstWord === name || SPOUSE_TITLES.has(firstWord)) {
    return null;
  }
  return TITLES.has(firstWord) ? name.slice(name.indexOf(' ') + 1) : firstWord;
}

function mergeAliases(candidatesByName: Map<string, Candidate>): void {
  const longNamesByShortName = new Map<string, string[]>();
  for (const name of candidatesByName.keys()) {
    const shortName = getShortName(name);
    if (shortName) {
      longNamesByShortName.set(shortName, [...(longNamesByShortName.get(shortName) ?? []), name]);
    }
  }
  const getMentionCount = (name: string): number => candidatesByName.get(name)?.mentionCount ?? 0;
  for (const [shortName, longNames] of longNamesByShortName) {
    const longName = maxBy(longNames, getMentionCount) ?? '';
    const longMentionCount = sumBy(longNames, getMentionCount);
    const shortForm = candidatesByName.get(shortName);
    const longForm = candidatesByName.get(longName);
    if (shortForm && longForm && longForm.mentionCount >= MIN_ALIAS_SHARE * longMentionCount) {
      candidatesByName.set(shortName, mergeCandidates(shortForm, longForm));
      candidatesByName.delete(longName);
    } else if (shortForm && shortForm.mentionCount > longMentionCount) {
      // "Miss Lucy" shows that "Lucy" is a person, even if it is only one of her longer names.
      shortForm.evidenceCount += sumBy(
        longNames,
        name => candidatesByName.get(name)?.evidenceCount ?? 0,
      );
    }
  }
}

/** Lists the people named in `readTexts`, the most mentioned first. It needs no model. */
export async function listCharacters(
  readTexts: string[],
  signal?: AbortSignal,
): Promise<BookCharacter[]> {
  const checkpoint = createCheckpoint(signal);
  const commonWords = new Set(NON_NAME_WORDS);
  for (const text of readTexts) {
    new Set(text.match(LOWERCASE_WORD_PATTERN)).forEach(word => commonWords.add(word.trimStart()));
    await checkpoint();
  }

  const candidatesByName = new Map<string, Candidate>();
  for (const [sectionIndex, text] of readTexts.entries()) {
    for (const match of text.matchAll(NAME_PATTERN)) {
      const mention = parseMention(
        text,
        match[0],
        { sectionIndex, offset: match.index },
        commonWords,
      );
      if (mention) {
        const previous = candidatesByName.get(mention.name);
        candidatesByName.set(mention.name, previous ? mergeCandidates(previous, mention) : mention);
      }
    }
    await checkpoint();
  }
  mergeAliases(candidatesByName);

  const people = [...candidatesByName.values()].filter(
    ({ evidenceCount, mentionCount }) => evidenceCount >= MIN_EVIDENCE_FRACTION * mentionCount,
  );
  return sortBy(people, person => -person.mentionCount)
    .slice(0, MAX_CHARACTER_COUNT)
    .map(({ name, firstMention, latestMention }) => ({ name, firstMention, latestMention }));
}
