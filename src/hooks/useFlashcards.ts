import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  countFlashcards,
  findFlashcard,
  listFlashcards,
  type Flashcard,
  type FlashcardCounts,
} from '@database/queries/flashcards';

import { useServices } from './useServices';
import { useToday } from './useToday';

export function useFlashcardsQuery(limit?: number): UseQueryResult<Flashcard[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['flashcards', 'newest', limit],
    queryFn: () => listFlashcards(database, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useFlashcardQuery(flashcardId: string): UseQueryResult<Flashcard | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['flashcards', 'one', flashcardId],
    queryFn: () => findFlashcard(database, flashcardId),
    gcTime: 0,
  });
}

export function useFlashcardCountsQuery(): UseQueryResult<FlashcardCounts> {
  const { database } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['flashcards', 'counts', today],
    queryFn: () => countFlashcards(database, today),
  });
}
