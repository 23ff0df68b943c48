import { useNavigation } from '@react-navigation/native';
import { inRange } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@components/Icon';
import { OverflowMenu } from '@components/OverflowMenu';
import type { Book } from '@database/queries/books';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, SHADOW } from '@theme/tokens';

import { GRID_CELL_PADDING } from '../../hooks/useGridLayout';
import { useReadLaterToggle } from '../../hooks/useReadLaterToggle';
import { BookListItem } from '../BookListItem';

interface ReadLaterRowProps {
  book: Book;
  index: number;
  queueLength: number;
  isDragged: boolean;
  onStartDrag(): void;
  onMove(targetIndex: number): void;
  onShowActions(): void;
}

/** A queued book. Its menu reorders it for those who cannot drag the handle. */
export function ReadLaterRow({
  book,
  index,
  queueLength,
  isDragged,
  onStartDrag,
  onMove,
  onShowActions,
}: ReadLaterRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { toggleReadLater } = useReadLaterToggle([book.id]);
  // It never activates, so the movement goes to the list's own pan gesture.
  const handleGesture = Gesture.Pan().manualActivation(true).runOnJS(true).onBegin(onStartDrag);
  const moves = [
    { name: 'moveToTop', icon: 'arrow-collapse-up', targetIndex: 0 },
    { name: 'moveUp', icon: 'arrow-up', targetIndex: index - 1 },
    { name: 'moveDown', icon: 'arrow-down', targetIndex: index + 1 },
  ] as const;
  const moveItems = moves
    .filter(({ targetIndex }) => targetIndex !== index && inRange(targetIndex, queueLength))
    .map(({ name, icon, targetIndex }) => ({
      icon,
      title: getMessage(`shelves.readLater.${name}`),
      onPress: () => onMove(targetIndex),
    }));

  return (
    <View
      style={[styles.row, isDragged && { backgroundColor: colors.bar, boxShadow: SHADOW.floating }]}
    >
      <GestureDetector gesture={handleGesture}>
        <View
          accessible
          aria-label={getMessage('shelves.readLater.reorder', { title: book.title })}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" />
        </View>
      </GestureDetector>
      <View style={styles.book}>
        <BookListItem
          book={book}
          onPress={() => navigation.navigate('Reader', { bookId: book.id })}
          onLongPress={onShowActions}
        >
          <OverflowMenu
            label={getMessage('library.bookOptions', { title: book.title })}
            items={[
              ...moveItems,
              {
                icon: 'clock-remove-outline',
                title: getMessage('shelves.readLater.remove'),
                onPress: toggleReadLater,
              },
            ]}
          />
        </BookListItem>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: GRID_CELL_PADDING },
  handle: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET },
  book: { flex: 1 },
});
