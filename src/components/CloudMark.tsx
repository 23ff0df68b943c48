import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFileMissing } from '@hooks/useSync';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { Icon } from './Icon';

/** A badge for `BookCover`. It renders nothing while the book's file is on this device. */
export function CloudMark({ filePath }: { filePath: string }): ReactElement | null {
  const { colors } = useAppTheme();
  const isMissing = useIsFileMissing(filePath);
  if (!isMissing) {
    return null;
  }
  return (
    <View testID="cloud-mark" style={[styles.mark, { backgroundColor: colors.surface }]}>
      <Icon name="cloud-download-outline" size={16} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: SPACING.xs,
    left: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
