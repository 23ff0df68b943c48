import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listDueFlashcards, type Flashcard } from '@database/queries/flashcards';
import { useServices } from '@hooks/useServices';
import { answerFlashcard, undoAnswer } from '@services/flashcards/editFlashcard';
import type { ReviewGrade } from '@services/flashcards/scheduleReview';
import { getLocalDate } from '@services/localDates';

export interface ReviewAnswer {
  /** The card as it was before the answer. */
  flashcard: Flashcard;
  grade: ReviewGrade;
}

interface ReviewQueue {
  /** The cards that have not been answered, the current one first. */
  dueQuery: UseQueryResult<Flashcard[]>;
  answers: ReviewAnswer[];
  isSaving: boolean;
  submitAnswer(answer: ReviewAnswer): void;
  undoLastAnswer(): void;
}

export function useReviewQueue(): ReviewQueue {
  const services = useServices();
  // Fixed at the start, so that midnight does not add cards to a review in progress.
  const [date] = useState(() => getLocalDate());
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);
  const answeredIds = new Set(answers.map(answer => answer.flashcard.id));

  const dueQuery = useQuery({
    queryKey: ['flashcards', 'due', date],
    queryFn: () => listDueFlashcards(services.database, date),
    select: flashcards => flashcards.filter(flashcard => !answeredIds.has(flashcard.id)),
    gcTime: 0,
  });
  const answerMutation = useMutation({
    mutationFn: ({ flashcard, grade }: ReviewAnswer) => answerFlashcard(flashcard, grade, services),
    onSuccess: (_result, answer) => setAnswers([...answers, answer]),
  });
  const undoMutation = useMutation({
    async mutationFn() {
      await undoAnswer(answers[answers.length - 1].flashcard, services);
      await dueQuery.refetch({ cancelRefetch: false });
    },
    onSuccess: () => setAnswers(answers.slice(0, -1)),
  });

  return {
    dueQuery,
    answers,
    isSaving: answerMutation.isPending || undoMutation.isPending,
    submitAnswer: answerMutation.mutate,
    undoLastAnswer: undoMutation.mutate,
  };
}
