import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { HighlightActions } from '@components/PassageActions';
import { Touchable } from '@components/Touchable';
import type { Annotation } from '@database/queries/annotations';
import type { LocationCause, ViewerRect } from '@platform/viewer';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { FloatingMenu } from './FloatingMenu';
import { useReader } from '../../hooks/useReader';

interface HighlightMenuProps {
  highlight: Annotation;
  anchor: ViewerRect;
}

export function HighlightMenu({ highlight, anchor }: HighlightMenuProps): ReactElement {
  const { colors } = useAppTheme();
  const { events, openPanel, closePanel } = useReader();
  const editNote = (): void => openPanel({ name: 'note', highlight });

  useEffect(() => {
    // The page also reports its location when it lays out the rest of the chapter.
    function closeAfterMove({ cause }: { cause: LocationCause }): void {
      if (cause !== 'layout') {
        closePanel();
      }
    }
    events.on('location', closeAfterMove);
    return () => events.off('location', closeAfterMove);
  }, [events, closePanel]);

  return (
    <FloatingMenu label={getMessage('notes.menu.highlight')} anchor={anchor} onDismiss={closePanel}>
      {!!highlight.note && (
        <Touchable onPress={editNote} style={[styles.note, { backgroundColor: colors.bar }]}>
          <Text variant="bodyMedium" numberOfLines={4}>
            {highlight.note}
          </Text>
        </Touchable>
      )}
      <HighlightActions highlight={highlight} onEditNote={editNote} onDone={closePanel} />
    </FloatingMenu>
  );
}

const styles = StyleSheet.create({
  note: {
    margin: SPACING.sm,
    marginBottom: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderRadius: RADIUS.chip,
  },
});
