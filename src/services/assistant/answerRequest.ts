import type { Database } from '@database/database';
import { listAssistantMessages } from '@database/queries/assistantMessages';
import type { MessageAttachment } from '@database/tables/assistantMessages';
import { START_LOCATOR, type Locator } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { ChatMessage } from '@platform/localModel';

import { AssistantError } from './assistantError';
import type { AssistantModels } from './assistantModels';
import {
  getMaxContextLength,
  getTextFrom,
  loadReadTexts,
  selectContext,
  splitIntoParts,
} from './bookContext';
import { listCharacters } from './characters';
import { generateAnswer } from './generateAnswer';
import { buildPrompt, INSTRUCTIONS, parseCards, selectHistory } from './prompts';
import { draftVocabularyCards } from './vocabulary';
import { DICTIONARY_LANGUAGE, type Dictionary } from '../dictionary/dictionary';
import { findChapterAt } from '../publication/progress';
import { findSentenceAt } from '../text/sentenceRanges';

export type AssistantAction = keyof typeof INSTRUCTIONS | 'characters' | 'chat';

export interface AssistantRequest {
  action: AssistantAction;
  /** The user's message in the chat. Only `chat` sends it to the model. */
  text: string;
  selectedText?: string;
  characterName?: string;
  bookId: string;
  publication: Publication;
  language: string;
  pageStart: Locator;
  /** No text at or after it is used, except `selectedText`. */
  boundary: Locator;
}

export type AssistantProgress =
  | { stage: 'loadingModel'; fraction: number }
  | { stage: 'writing'; text: string; partIndex: number; partCount: number };

export interface RequestContext {
  signal: AbortSignal;
  onProgress(progress: AssistantProgress): void;
}

export interface Answer {
  content: string;
  attachment: MessageAttachment;
}

export interface AnswerDependencies {
  assistantModels: AssistantModels;
  database: Database;
  dictionary: Dictionary;
}

/** Bounds the requests for a book without chapters. The most recent parts are kept. */
const MAX_SUMMARY_PART_COUNT = 20;

export function isModelRequired(action: AssistantAction, language: string): boolean {
  return action === 'vocabulary' ? language !== DICTIONARY_LANGUAGE : action !== 'characters';
}

async function answerWithCharacters(
  readTexts: string[],
  language: string,
  signal: AbortSignal,
): Promise<Answer> {
  const characters = await listCharacters(readTexts, signal);
  const cards = characters.map(({ name, firstMention: locator }) => ({
    front: name,
    back: findSentenceAt(readTexts[locator.sectionIndex], locator.offset, language) ?? name,
    locator,
  }));
  return { content: '', attachment: { characters, cards } };
}

/** Returns one prompt for each request to the model. Only a summary needs several. */
async function buildPrompts(
  action: Exclude<AssistantAction, 'characters'>,
  { text, selectedText, characterName, bookId, publication, pageStart, boundary }: AssistantRequest,
  readTexts: string[],
  signal: AbortSignal,
  database: Database,
): Promise<ChatMessage[][]> {
  const chapterStart = findChapterAt(publication.getIndex(), pageStart)?.start ?? START_LOCATOR;
  const chapterText = getTextFrom(readTexts, chapterStart);
  const maxLength = getMaxContextLength(selectedText ?? chapterText);

  if (action === 'chat') {
    const passage = selectedText?.slice(0, maxLength) ?? '';
    const query = [characterName, text, passage].join(' ');
    const context = await selectContext(readTexts, query, maxLength - passage.length, signal);
    const history = selectHistory(
      await listAssistantMessages(database, bookId),
      boundary,
      characterName,
    );
    return [buildPrompt({ instruction: text, context, passage, characterName, history })];
  }

  const isAboutPage = action === 'explain' || action === 'simplify';
  const subject = selectedText ?? (isAboutPage ? getTextFrom(readTexts, pageStart) : chapterText);
  if (subject === '') {
    throw new AssistantError('no-text', `Action "${action}" has no text before the boundary`);
  }
  const instruction = INSTRUCTIONS[action];
  if (action === 'summarize') {
    const parts = splitIntoParts(subject, maxLength).slice(-MAX_SUMMARY_PART_COUNT);
    return parts.map(passage => buildPrompt({ instruction, passage }));
  }
  const passage = subject.slice(-maxLength);
  const context =
    action === 'explain'
      ? await selectContext(readTexts, passage, maxLength - passage.length, signal)
      : '';
  return [buildPrompt({ instruction, context, passage })];
}

export async function answerRequest(
  request: AssistantRequest,
  { signal, onProgress }: RequestContext,
  { assistantModels, database, dictionary }: AnswerDependencies,
): Promise<Answer> {
  const { action, characterName, language } = request;
  const readTexts = await loadReadTexts(request.publication, request.boundary, signal);
  if (action === 'characters') {
    return answerWithCharacters(readTexts, language, signal);
  }
  if (!isModelRequired(action, language) && (await assistantModels.getSource()).kind === 'none') {
    return {
      content: '',
      attachment: { cards: await draftVocabularyCards(readTexts, dictionary) },
    };
  }

  const generator = await assistantModels.openGenerator(fraction =>
    onProgress({ stage: 'loadingModel', fraction }),
  );
  const prompts = await buildPrompts(action, request, readTexts, signal, database);
  const isCardList = action === 'vocabulary' || action === 'questions';
  const parts: string[] = [];
  for (const [partIndex, messages] of prompts.entries()) {
    const onText = (partText: string): void => {
      const text = isCardList ? '' : [...parts, partText].join('\n\n').trim();
      onProgress({ stage: 'writing', text, partIndex, partCount: prompts.length });
    };
    onText('');
    parts.push(await generateAnswer(generator, { messages, signal, onText }));
  }
  const content = parts.join('\n\n');
  return isCardList
    ? { content: '', attachment: { cards: parseCards(content) } }
    : { content, attachment: { characterName } };
}
