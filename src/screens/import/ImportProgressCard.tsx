import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { useServices } from '@hooks/useServices';
import type { Task } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { setColorAlpha } from '@theme/palette';
import { RADIUS, SHADOW, SPACING } from '@theme/tokens';

export function ImportProgressCard({ task }: { task: Task }): ReactElement {
  const { colors } = useAppTheme();
  const { taskQueue } = useServices();
  const { completedCount = 0, totalCount = 1, itemName = task.subject } = task.progress ?? {};
  const textStyle = { color: colors.inverseOnSurface };

  return (
    <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.text}>
          <Text variant="labelLarge" style={textStyle}>
            {getMessage('importing.progress', { number: completedCount + 1, total: totalCount })}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={textStyle}>
            {itemName}
          </Text>
        </View>
        <Button
          label={getMessage('common.cancel')}
          color={colors.inversePrimary}
          onPress={() => taskQueue.cancelTask(task.id)}
        />
      </View>
      <ProgressBar
        progress={completedCount / totalCount}
        color={colors.inversePrimary}
        style={{ backgroundColor: setColorAlpha(colors.inverseOnSurface, 0.2) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  text: { flex: 1 },
});
