import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Icon, type IconName } from '@components/Icon';
import { SecondaryText } from '@components/Typography';
import type { ImportResult } from '@services/import/importFile';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

const STATUS_ORDER: ImportResult['status'][] = ['failed', 'duplicate', 'imported', 'cancelled'];
const STATUS_ICONS: Record<ImportResult['status'], IconName> = {
  failed: 'alert-circle-outline',
  duplicate: 'book-check-outline',
  imported: 'check-circle-outline',
  cancelled: 'cancel',
};

interface ImportResultsDialogProps {
  results: ImportResult[];
  onDismiss(): void;
}

export function ImportResultsDialog({
  results,
  onDismiss,
}: ImportResultsDialogProps): ReactElement {
  const count = results.filter(result => result.status === 'imported').length;
  const sortedResults = sortBy(results, result => STATUS_ORDER.indexOf(result.status));
  return (
    <Dialog
      title={getMessage('importing.addedCount', { count })}
      onDismiss={onDismiss}
      actions={<Button label={getMessage('common.done')} onPress={onDismiss} />}
    >
      {sortedResults.map((result, index) => (
        <ResultRow key={index} result={result} />
      ))}
    </Dialog>
  );
}

function ResultRow({ result }: { result: ImportResult }): ReactElement {
  const { colors } = useAppTheme();
  const color = result.status === 'failed' ? colors.error : colors.primary;
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon name={STATUS_ICONS[result.status]} color={color} />
      <View style={styles.text}>
        <Text variant="titleSmall" numberOfLines={2}>
          {result.fileName}
        </Text>
        {result.status === 'failed' ? (
          <>
            <Text variant="bodyMedium" style={{ color }}>
              {getMessage(`bookErrors.${result.errorCode}.title`)}
            </Text>
            <SecondaryText variant="bodySmall">
              {getMessage(`bookErrors.${result.errorCode}.detail`)}
            </SecondaryText>
          </>
        ) : (
          <SecondaryText>{getMessage(`importing.status.${result.status}`)}</SecondaryText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
