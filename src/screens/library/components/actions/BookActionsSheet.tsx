import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import { Touchable } from '@components/Touchable';
import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { formatAuthor, formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { BookActionPanel, type BookActionName } from './BookActionPanel';
import { useReadLaterToggle } from '../../hooks/useReadLaterToggle';

interface BookActionsSheetProps {
  book: Book;
  /** Starts multi-select. Omit it where a list has none. */
  onSelect?(): void;
  onDismiss(): void;
}

export function BookActionsSheet({
  book,
  onSelect,
  onDismiss,
}: BookActionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const [actionName, setActionName] = useState<BookActionName | null>(null);
  const { isQueued, toggleReadLater } = useReadLaterToggle([book.id]);
  const bookId = book.id;

  function dismissAndRun(action: () => void): void {
    action();
    onDismiss();
  }

  if (actionName) {
    return (
      <BookActionPanel
        actionName={actionName}
        bookIds={[bookId]}
        book={book}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet label={book.title} onDismiss={onDismiss}>
      <Touchable
        aria-label={getMessage('book.details')}
        onPress={() => dismissAndRun(() => navigation.navigate('BookDetail', { bookId }))}
        style={styles.header}
      >
        <BookCover book={book} width={44} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {book.title}
          </Text>
          <SecondaryText numberOfLines={1}>
            {formatAuthor(book)} · {formatBookFormat(book)}
          </SecondaryText>
        </View>
        <Icon name="information-outline" />
      </Touchable>
      <Divider style={styles.divider} />
      <ListRow
        icon="pencil-outline"
        title={getMessage('book.edit.title')}
        onPress={() => dismissAndRun(() => navigation.navigate('EditBook', { bookId }))}
      />
      <ListRow
        icon="tag-outline"
        title={getMessage('shelves.tag.title')}
        onPress={() => setActionName('tag')}
      />
      <ListRow
        icon="folder-plus-outline"
        title={getMessage('library.actions.addToCollection')}
        onPress={() => setActionName('collection')}
      />
      <ListRow
        icon={isQueued ? 'clock-remove-outline' : 'clock-outline'}
        title={getMessage(isQueued ? 'shelves.readLater.remove' : 'shelves.readLater.add')}
        onPress={() => dismissAndRun(toggleReadLater)}
      />
      {onSelect && (
        <ListRow
          icon="checkbox-multiple-outline"
          title={getMessage('library.actions.select')}
          onPress={() => dismissAndRun(onSelect)}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        tone="destructive"
        title={getMessage('common.delete')}
        onPress={() => setActionName('delete')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
  divider: { marginBottom: SPACING.xs },
});
