import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface EditorScreenProps {
  title: string;
  hasChanges: boolean;
  /** The screen closes when this becomes `success`. */
  saveStatus: MutationStatus;
  onSave(): void;
  children: ReactNode;
}

/** A form with a Save button. Leaving it with unsaved changes asks first. */
export function EditorScreen({
  title,
  hasChanges,
  saveStatus,
  onSave,
  children,
}: EditorScreenProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = saveStatus === 'success';

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader title={title} leading="close">
        <Button
          variant="filled"
          label={getMessage('editor.save')}
          isLoading={saveStatus === 'pending'}
          onPress={onSave}
          style={styles.save}
        />
      </ScreenHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {blockedAction && (
        <ConfirmDialog
          title={getMessage('editor.discardTitle')}
          message={getMessage('editor.discardMessage')}
          confirmLabel={getMessage('editor.discard')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: SPACING.md },
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingBottom: SPACING.xl,
  },
});
