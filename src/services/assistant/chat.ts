import {
  insertAssistantMessage,
  tombstoneAssistantMessages,
  type AssistantMessage,
} from '@database/queries/assistantMessages';
import type { Crypto } from '@platform/crypto';

import type { DataChanges } from '../dataChanges';
import {
  answerRequest,
  type Answer,
  type AnswerDependencies,
  type AssistantProgress,
  type AssistantRequest,
  type RequestContext,
} from './answerRequest';

interface ChatDependencies extends AnswerDependencies {
  crypto: Crypto;
  dataChanges: DataChanges;
}

async function appendMessage(
  { bookId, boundary }: AssistantRequest,
  role: AssistantMessage['role'],
  body: Answer,
  { crypto, database, dataChanges }: ChatDependencies,
): Promise<void> {
  await insertAssistantMessage(database, {
    id: crypto.createUuid(),
    bookId,
    boundary,
    role,
    ...body,
  });
  dataChanges.notifyChange('assistantMessages');
}

export function appendQuestion(
  request: AssistantRequest,
  dependencies: ChatDependencies,
): Promise<void> {
  const { text: content, selectedText: quote, characterName } = request;
  return appendMessage(
    request,
    'user',
    { content, attachment: { quote, characterName } },
    dependencies,
  );
}

/** Answers `request` in the book's chat. An aborted answer keeps the text written so far. */
export async function appendAnswer(
  request: AssistantRequest,
  { signal, onProgress }: RequestContext,
  dependencies: ChatDependencies,
): Promise<void> {
  let partialText = '';
  function handleProgress(progress: AssistantProgress): void {
    partialText = progress.stage === 'writing' ? progress.text : '';
    onProgress(progress);
  }

  try {
    const answer = await answerRequest(
      request,
      { signal, onProgress: handleProgress },
      dependencies,
    );
    await appendMessage(request, 'assistant', answer, dependencies);
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
    if (partialText !== '') {
      const attachment = { characterName: request.characterName };
      await appendMessage(request, 'assistant', { content: partialText, attachment }, dependencies);
    }
  }
}

export async function clearChat(
  bookId: string,
  { database, dataChanges }: ChatDependencies,
): Promise<void> {
  await tombstoneAssistantMessages(database, bookId);
  dataChanges.notifyChange('assistantMessages');
}
