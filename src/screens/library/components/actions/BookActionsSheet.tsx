import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { BookSummaryRow } from '@components/BookSummaryRow';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import type { Book } from '@database/queries/books';
import { formatAuthor, formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { BookActionPanel, type BookActionName } from './BookActionPanel';
import { RemoveDownloadRow } from './RemoveDownloadRow';
import { useConvertToEpub } from '../../hooks/useConvertToEpub';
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
  const convertToEpub = useConvertToEpub(book);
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
      <BookSummaryRow
        book={book}
        description={`${formatAuthor(book)} · ${formatBookFormat(book)}`}
        label={getMessage('book.details')}
        onPress={() => dismissAndRun(() => navigation.navigate('BookDetail', { bookId }))}
      >
        <Icon name="information-outline" />
      </BookSummaryRow>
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
      {book.format === 'pdf' && (
        <ListRow
          icon="file-swap-outline"
          title={getMessage('pdf.conversion.action')}
          onPress={() => dismissAndRun(convertToEpub)}
        />
      )}
      <ListRow
        icon="access-point"
        title={getMessage('nearby.title')}
        onPress={() => dismissAndRun(() => navigation.navigate('Nearby', { bookId }))}
      />
      {onSelect && (
        <ListRow
          icon="checkbox-multiple-outline"
          title={getMessage('library.actions.select')}
          onPress={() => dismissAndRun(onSelect)}
        />
      )}
      <RemoveDownloadRow book={book} onDismiss={onDismiss} />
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
  divider: { marginVertical: SPACING.xs },
});
