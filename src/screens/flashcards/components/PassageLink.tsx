import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import type { Flashcard } from '@database/queries/flashcards';
import { formatChapterTitle } from '@strings/bookLabels';

/** Renders nothing for a card without a passage, or whose book was deleted. */
export function PassageLink({ flashcard }: { flashcard: Flashcard }): ReactElement | null {
  const navigation = useNavigation();
  const { bookId, bookTitle, locator, chapterTitle } = flashcard;
  if (!bookId || !bookTitle || !locator) {
    return null;
  }
  return (
    <Button
      label={compact([bookTitle, formatChapterTitle({ title: chapterTitle ?? '' })]).join(' · ')}
      onPress={() => navigation.navigate('Reader', { bookId, passage: locator })}
    />
  );
}
