import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { BookCover } from '@components/BookCover';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { ListRow } from '@components/ListRow';
import { Sheet } from '@components/Sheet';
import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useDeleteBookMutation } from '@hooks/useBooks';
import { formatAuthor, formatBookFormat } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

interface BookActionsSheetProps {
  book: Book;
  onDismiss(): void;
}

export function BookActionsSheet({ book, onDismiss }: BookActionsSheetProps): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { mutate: deleteBook } = useDeleteBookMutation();

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        title={getMessage('library.deleteTitle')}
        message={getMessage('library.deleteMessage', { title: book.title })}
        confirmLabel={getMessage('common.delete')}
        isDestructive
        onConfirm={() => {
          deleteBook(book);
          onDismiss();
        }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet label={book.title} onDismiss={onDismiss}>
      <View style={styles.header}>
        <BookCover book={book} width={44} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2}>
            {book.title}
          </Text>
          <SecondaryText numberOfLines={1}>
            {formatAuthor(book)} · {formatBookFormat(book)}
          </SecondaryText>
        </View>
      </View>
      <Divider style={styles.divider} />
      <ListRow
        icon="trash-can-outline"
        tone="destructive"
        title={getMessage('common.delete')}
        onPress={() => setIsConfirmingDelete(true)}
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
  },
  text: { flex: 1 },
  divider: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
