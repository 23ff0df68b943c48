import { useMutation } from '@tanstack/react-query';
import { noop } from 'lodash-es';
import { useEffect, useRef, useState } from 'react';

import { compareLocators } from '@formats/locator';
import { useServices } from '@hooks/useServices';
import type { AssistantProgress, AssistantRequest } from '@services/assistant/answerRequest';
import { getSpoilerBoundary } from '@services/assistant/bookContext';
import { appendAnswer, appendQuestion } from '@services/assistant/chat';

import { useReader } from '../../hooks/useReader';

type Question = Pick<AssistantRequest, 'action' | 'text' | 'selectedText' | 'characterName'>;

export interface AssistantChat {
  isAnswering: boolean;
  progress: AssistantProgress | null;
  error: Error | null;
  sendQuestion(question: Question): void;
  retryAnswer(): void;
  stopAnswer(): void;
  dismissError(): void;
}

/** Runs one request at a time. Unmounting stops it. */
export function useAssistantChat(language: string): AssistantChat {
  const services = useServices();
  const reader = useReader();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<AssistantProgress | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, variables, isPending, error, reset } = useMutation({
    async mutationFn({ request, isRetry }: { request: AssistantRequest; isRetry: boolean }) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setProgress(null);
      if (!isRetry) {
        await appendQuestion(request, services);
      }
      await appendAnswer(request, { signal, onProgress: setProgress }, services);
    },
    onError: noop,
  });

  function sendQuestion(question: Question): void {
    if (isPending) {
      return;
    }
    const { book, publication, store } = reader;
    const { location, position } = store.getState();
    const boundary = getSpoilerBoundary(reader);
    const [pageStart] = [location?.start ?? position, boundary].sort(compareLocators);
    mutate({
      request: { ...question, bookId: book.id, publication, language, pageStart, boundary },
      isRetry: false,
    });
  }

  return {
    isAnswering: isPending,
    progress,
    error,
    sendQuestion,
    retryAnswer: () => variables && mutate({ ...variables, isRetry: true }),
    stopAnswer: () => abortControllerRef.current?.abort(),
    dismissError: reset,
  };
}
