import dayjs from 'dayjs';
import { sumBy } from 'lodash-es';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Icon, type IconName } from '@components/Icon';
import { SecondaryText } from '@components/Typography';
import type { Manifest } from '@services/backup/manifest';
import { getMessage } from '@strings/messages';
import { formatMissingBooks } from '@strings/transferLabels';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

interface ConfirmRestoreDialogProps {
  manifest: Manifest;
  isSyncEnabled?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

function describeContents(manifest: Manifest): [IconName, string][] {
  const size = prettyBytes(sumBy(manifest.files, file => file.sizeBytes));
  return [
    ['calendar-outline', dayjs(manifest.createdAt).format('D MMM YYYY, HH:mm')],
    ['bookshelf', `${getMessage('library.bookCount', { count: manifest.bookCount })} · ${size}`],
    ['marker', getMessage('backup.annotationCount', { count: manifest.annotationCount })],
    ['cards-outline', getMessage('backup.flashcardCount', { count: manifest.flashcardCount })],
  ];
}

export function ConfirmRestoreDialog({
  manifest,
  isSyncEnabled = false,
  onConfirm,
  onDismiss,
}: ConfirmRestoreDialogProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Dialog
      title={getMessage('backup.confirmTitle')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button label={getMessage('backup.confirm')} color={colors.error} onPress={onConfirm} />
        </>
      }
    >
      <View style={[styles.contents, { backgroundColor: colors.surface }]}>
        {describeContents(manifest).map(([icon, text]) => (
          <View key={icon} style={styles.row}>
            <Icon name={icon} size={20} color={colors.primary} />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
      <SecondaryText>{getMessage('backup.confirmMessage')}</SecondaryText>
      {isSyncEnabled && <SecondaryText>{getMessage('backup.confirmSyncMessage')}</SecondaryText>}
      {manifest.missingBookTitles.length > 0 && (
        <SecondaryText>{formatMissingBooks(manifest.missingBookTitles)}</SecondaryText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  contents: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
