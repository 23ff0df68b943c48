import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconAction } from '@components/IconAction';
import { LabelledAction } from '@components/LabelledAction';
import { useBackButton } from '@hooks/useBackButton';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { BookActionPanel, type BookActionName } from './BookActionPanel';
import type { BookSelection } from '../../hooks/useBookSelection';
import { useReadLaterToggle } from '../../hooks/useReadLaterToggle';

/** The two bars of multi-select, which cover the screen's header and the bottom bar. */
export function SelectionBars({ selection }: { selection: BookSelection }): ReactElement {
  const { selectedIds, selectAllBooks, clearSelection } = selection;
  const backgroundColor = useAppTheme().colors.bar;
  const [actionName, setActionName] = useState<BookActionName | null>(null);
  const { isQueued, toggleReadLater } = useReadLaterToggle(selectedIds);
  useBackButton(clearSelection);

  function closePanel(wasApplied: boolean): void {
    setActionName(null);
    if (wasApplied) {
      clearSelection();
    }
  }

  return (
    <>
      <Portal>
        <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor }}>
          <View style={[styles.row, styles.header]}>
            <IconAction
              icon="close"
              label={getMessage('library.actions.stopSelecting')}
              onPress={clearSelection}
            />
            <Text aria-live="polite" variant="titleLarge" style={styles.count}>
              {getMessage('library.actions.selectedCount', { count: selectedIds.length })}
            </Text>
            <IconAction
              icon="select-all"
              label={getMessage('library.actions.selectAll')}
              onPress={selectAllBooks}
            />
          </View>
        </SafeAreaView>
        <SafeAreaView
          edges={['bottom', 'left', 'right']}
          style={[styles.bottom, { backgroundColor }]}
        >
          <View role="toolbar" style={[styles.row, styles.actions]}>
            <LabelledAction
              icon="folder-plus-outline"
              label={getMessage('library.actions.collection')}
              onPress={() => setActionName('collection')}
            />
            <LabelledAction
              icon="tag-outline"
              label={getMessage('shelves.tag.title')}
              onPress={() => setActionName('tag')}
            />
            <LabelledAction
              icon="book-check-outline"
              label={getMessage('library.actions.status')}
              onPress={() => setActionName('status')}
            />
            <LabelledAction
              icon={isQueued ? 'clock-remove-outline' : 'clock-outline'}
              label={getMessage('shelves.readLater.title')}
              onPress={() => {
                toggleReadLater();
                clearSelection();
              }}
            />
            <LabelledAction
              icon="trash-can-outline"
              label={getMessage('common.delete')}
              onPress={() => setActionName('delete')}
            />
          </View>
        </SafeAreaView>
      </Portal>
      {actionName && (
        <BookActionPanel actionName={actionName} bookIds={selectedIds} onDismiss={closePanel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  header: { minHeight: 68 },
  count: { flex: 1, marginHorizontal: SPACING.md },
  bottom: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  actions: { minHeight: 80 },
});
