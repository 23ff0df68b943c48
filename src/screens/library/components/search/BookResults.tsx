import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Text as InlineText } from 'react-native';
import { Text } from 'react-native-paper';

import { BookRow } from '@components/BookRow';
import { Button } from '@components/Button';
import { SecondaryText, SectionHeading } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { createOffsetMapper, foldText } from '@services/search/foldText';
import { formatAuthor, formatBookLabel } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { BookActionsSheet } from '../actions/BookActionsSheet';

export const MAX_BOOK_RESULT_COUNT = 4;

/** Shows the first of `books`, and a way to all matches if there are more. */
export function BookResults({ books, query }: { books: Book[]; query: string }): ReactElement {
  const navigation = useNavigation();
  const [actionsBook, setActionsBook] = useState<Book | null>(null);
  return (
    <>
      <SectionHeading>{getMessage('librarySearch.books')}</SectionHeading>
      {books.slice(0, MAX_BOOK_RESULT_COUNT).map(book => (
        <BookRow
          key={book.id}
          book={book}
          aria-label={formatBookLabel(book)}
          onPress={() => navigation.navigate('Reader', { bookId: book.id })}
          onLongPress={() => {
            Keyboard.dismiss();
            setActionsBook(book);
          }}
        >
          <Text variant="titleMedium" numberOfLines={2}>
            <MatchedText text={book.title} query={query} />
          </Text>
          <SecondaryText numberOfLines={1}>
            <MatchedText
              text={compact([formatAuthor(book), book.series]).join(' · ')}
              query={query}
            />
          </SecondaryText>
        </BookRow>
      ))}
      {books.length > MAX_BOOK_RESULT_COUNT && (
        <Button
          label={getMessage('librarySearch.allBooks')}
          onPress={() => navigation.navigate('Shelf', { type: 'search', query })}
        />
      )}
      {actionsBook && (
        <BookActionsSheet book={actionsBook} onDismiss={() => setActionsBook(null)} />
      )}
    </>
  );
}

/** Shows the first occurrence of `query` in `text` in the accent colour. */
function MatchedText({ text, query }: { text: string; query: string }): ReactNode {
  const { colors } = useAppTheme();
  const foldedQuery = foldText(query);
  const foldedOffset = foldText(text).indexOf(foldedQuery);
  if (foldedOffset === -1) {
    return text;
  }
  const getSourceOffset = createOffsetMapper(text);
  const startOffset = getSourceOffset(foldedOffset);
  const endOffset = getSourceOffset(foldedOffset + foldedQuery.length);
  return (
    <>
      {text.slice(0, startOffset)}
      <InlineText style={{ color: colors.primary }}>
        {text.slice(startOffset, endOffset)}
      </InlineText>
      {text.slice(endOffset)}
    </>
  );
}
