import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import type { IconName } from '@components/Icon';
import { LabelledAction } from '@components/LabelledAction';
import type { Book } from '@database/queries/books';
import type { BookStatus } from '@database/tables/readingStates';
import { getBookKind } from '@formats/bookFormat';
import { useStartListening } from '@hooks/useReadAloud';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { BookActionName } from '@screens/library/components/actions/BookActionPanel';
import { useReadLaterToggle } from '@screens/library/hooks/useReadLaterToggle';
import { restartBook } from '@services/library/setBookStatus';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const STATUS_ICONS: Record<BookStatus, IconName> = {
  unread: 'book-outline',
  reading: 'book-open-variant',
  finished: 'book-check-outline',
  abandoned: 'book-cancel-outline',
};

interface BookActionsProps {
  book: Book;
  onOpenPanel(actionName: BookActionName): void;
}

export function BookActions({ book, onOpenPanel }: BookActionsProps): ReactElement {
  const { id: bookId, status } = book;
  const navigation = useNavigation();
  const { isQueued, toggleReadLater } = useReadLaterToggle([bookId]);
  const openReader = (): void => navigation.navigate('Reader', { bookId });
  const startListening = useStartListening(book);
  const restart = useServiceMutation(restartBook, { onSuccess: openReader });

  return (
    <>
      <View style={styles.actions}>
        <LabelledAction
          icon={STATUS_ICONS[status]}
          label={getMessage(`library.statuses.${status}`)}
          onPress={() => onOpenPanel('status')}
        />
        <LabelledAction
          icon={isQueued ? 'clock-check' : 'clock-outline'}
          label={getMessage('shelves.readLater.title')}
          isActive={isQueued}
          onPress={toggleReadLater}
        />
        <LabelledAction
          icon="folder-plus-outline"
          label={getMessage('library.actions.collection')}
          onPress={() => onOpenPanel('collection')}
        />
        <LabelledAction
          icon="cloud-search-outline"
          label={getMessage('book.metadata.title')}
          onPress={() => navigation.navigate('FetchMetadata', { bookId })}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="filled"
          label={getMessage(`book.open.${status}`)}
          onPress={status === 'finished' ? () => restart.mutate(bookId) : openReader}
          style={styles.open}
        />
        {getBookKind(book.format) !== 'comic' && (
          <Button
            variant="tonal"
            icon="headphones"
            label={getMessage('readAloud.listen')}
            onPress={() => {
              startListening();
              openReader();
            }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  open: { flex: 1 },
});
