import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { HorizontalRow } from '@components/HorizontalRow';
import { Icon } from '@components/Icon';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import type { BookCriteria } from '@database/queries/bookCriteria';
import type { Book } from '@database/queries/books';
import { useBookCountQuery, useRecentBooksQuery } from '@hooks/useBooks';
import type { ShelfParams } from '@navigators/routes';
import { formatBookLabel } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { BookActionsSheet } from './actions/BookActionsSheet';

const COVER_COUNT = 10;
const COVER_WIDTH = 78;

interface ShelfRowProps {
  name: string;
  criteria: BookCriteria;
  /** What the heading opens. */
  shelf: ShelfParams;
}

/** A shelf's name and size, above the covers of its most recent books. */
export function ShelfRow({ name, criteria, shelf }: ShelfRowProps): ReactElement {
  const navigation = useNavigation();
  const { data: books = [] } = useRecentBooksQuery(criteria, COVER_COUNT);
  const { data: count } = useBookCountQuery(criteria);
  const [actionsBook, setActionsBook] = useState<Book | null>(null);

  return (
    <View role="group" aria-label={name} style={styles.shelf}>
      <Touchable onPress={() => navigation.navigate('Shelf', shelf)} style={styles.heading}>
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {name}
          </Text>
          <SecondaryText variant="bodySmall">
            {count === undefined ? ' ' : getMessage('library.bookCount', { count })}
          </SecondaryText>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {books.length > 0 && (
        <HorizontalRow>
          {books.map(book => (
            <Touchable
              key={book.id}
              aria-label={formatBookLabel(book)}
              onPress={() => navigation.navigate('Reader', { bookId: book.id })}
              onLongPress={() => setActionsBook(book)}
              style={styles.cover}
            >
              <BookCover book={book} width={COVER_WIDTH} />
            </Touchable>
          ))}
        </HorizontalRow>
      )}
      {actionsBook && (
        <BookActionsSheet book={actionsBook} onDismiss={() => setActionsBook(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  cover: { borderRadius: RADIUS.cover },
});
