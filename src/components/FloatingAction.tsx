import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SHADOW, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function FloatingAction({ icon, label, onPress }: FloatingActionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} color={colors.onPrimaryContainer} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
