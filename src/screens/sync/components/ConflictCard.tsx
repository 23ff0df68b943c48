import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { Quotation, SecondaryText } from '@components/Typography';
import type { NoteConflict } from '@database/queries/noteConflicts';
import { useCopyText } from '@hooks/useCopyText';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { resolveNoteConflict } from '@services/sync/noteConflicts';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

export function ConflictCard({ conflict, annotation }: NoteConflict): ReactElement {
  const { colors } = useAppTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const copyText = useCopyText();
  const { mutate: resolveConflict } = useServiceMutation(resolveNoteConflict);
  const versions = [
    [
      getMessage('sync.conflicts.current'),
      annotation?.note ?? getMessage('sync.conflicts.deleted'),
    ],
    [getMessage('sync.conflicts.losing'), conflict.note],
  ];

  return (
    <View role="listitem" style={[styles.card, { backgroundColor: colors.card }]}>
      <Quotation numberOfLines={3}>{conflict.highlightedText}</Quotation>
      {versions.map(([label, note]) => (
        <View key={label} style={[styles.version, { backgroundColor: colors.surface }]}>
          <SecondaryText variant="labelMedium">{label}</SecondaryText>
          <Text selectable>{note}</Text>
        </View>
      ))}
      <View style={styles.actions}>
        <Button
          label={getMessage('sync.conflicts.discard')}
          color={colors.error}
          onPress={() => setIsConfirming(true)}
        />
        {annotation ? (
          <Button
            variant="tonal"
            label={getMessage('sync.conflicts.keepBoth')}
            onPress={() => resolveConflict({ conflictId: conflict.id, resolution: 'append' })}
          />
        ) : (
          <Button
            variant="tonal"
            label={getMessage('sync.conflicts.copy')}
            onPress={() => copyText(conflict.note)}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('sync.conflicts.discardTitle')}
          message={getMessage('sync.deleteWarning')}
          confirmLabel={getMessage('editor.discard')}
          isDestructive
          onConfirm={() => resolveConflict({ conflictId: conflict.id, resolution: 'discard' })}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  version: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.chip },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
