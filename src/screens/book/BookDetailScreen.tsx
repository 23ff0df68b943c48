import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconAction } from '@components/IconAction';
import { OverflowMenu } from '@components/OverflowMenu';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { Book } from '@database/queries/books';
import type { RootScreenProps } from '@navigators/routes';
import {
  BookActionPanel,
  type BookActionName,
} from '@screens/library/components/actions/BookActionPanel';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { BookActions } from './components/BookActions';
import { BookDescription } from './components/BookDescription';
import { BookHighlights } from './components/BookHighlights';
import { BookLabels } from './components/BookLabels';
import { BookLoader } from './components/BookLoader';
import { BookSummary } from './components/BookSummary';
import { CoverBackdrop } from './components/CoverBackdrop';
import { NextBookCard } from './components/NextBookCard';

export function BookDetailScreen({ route }: RootScreenProps<'BookDetail'>): ReactElement {
  return (
    <BookLoader bookId={route.params.bookId} renderScreen={book => <BookDetail book={book} />} />
  );
}

function BookDetail({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const [actionName, setActionName] = useState<BookActionName | null>(null);

  function closePanel(wasApplied: boolean): void {
    setActionName(null);
    if (wasApplied && actionName === 'delete') {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <CoverBackdrop book={book} />
      <ScreenHeader title="">
        <IconAction
          icon="pencil-outline"
          label={getMessage('book.edit.title')}
          onPress={() => navigation.navigate('EditBook', { bookId: book.id })}
        />
        <OverflowMenu
          items={[
            {
              icon: 'book-sync-outline',
              title: getMessage('hardcover.link'),
              onPress: () => navigation.navigate('HardcoverLink', { bookId: book.id }),
            },
            {
              icon: 'trash-can-outline',
              title: getMessage('common.delete'),
              onPress: () => setActionName('delete'),
            },
          ]}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <BookSummary book={book} />
        <BookActions book={book} onOpenPanel={setActionName} />
        {book.status === 'finished' && (
          <NextBookCard
            finishedBook={book}
            onOpen={bookId => navigation.navigate('Reader', { bookId })}
            style={styles.nextBook}
          />
        )}
        <BookDescription book={book} />
        <BookLabels bookId={book.id} onAddTag={() => setActionName('tag')} />
        <BookHighlights book={book} />
      </ScrollView>
      {actionName && (
        <BookActionPanel
          actionName={actionName}
          bookIds={[book.id]}
          book={book}
          onDismiss={closePanel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingBottom: SPACING.xl,
  },
  nextBook: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
