import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { Icon, type IconName } from '@components/Icon';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import { useSyncStatus, type SyncStatus } from '@hooks/useSync';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { formatLastRun } from '@strings/transferLabels';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-off-outline',
  idle: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  error: 'cloud-alert-outline',
  conflict: 'call-split',
};

export function SyncStatusCard(): ReactElement {
  const { colors } = useAppTheme();
  const { sync } = useServices();
  const { error, isWaitingForWifi, lastSyncAt } = useStore(sync.store);
  const status = useSyncStatus();
  const failure = status === 'error' ? describeError(error) : null;

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.summary}>
        <Icon
          name={STATUS_ICONS[status]}
          size={40}
          color={failure ? colors.error : colors.primary}
        />
        <View aria-live="polite" style={styles.text}>
          <SerifTitle>{getMessage(`sync.statuses.${status}`)}</SerifTitle>
          <SecondaryText>{formatLastRun('sync', lastSyncAt)}</SecondaryText>
        </View>
      </View>
      {failure && (
        <Text style={{ color: colors.error }}>
          {failure.title}. {failure.message}
        </Text>
      )}
      {isWaitingForWifi && <SecondaryText>{getMessage('sync.waitingForWifi')}</SecondaryText>}
      <Button
        variant="filled"
        icon="sync"
        label={getMessage('sync.syncNow')}
        isLoading={status === 'syncing'}
        onPress={sync.runSync}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
