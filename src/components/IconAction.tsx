import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  /** Announced by screen readers. */
  label: string;
  onPress(): void;
  /** Draws the icon on a filled circle. */
  isTonal?: boolean;
  isDisabled?: boolean;
  color?: string;
}

export function IconAction({
  icon,
  label,
  onPress,
  isTonal = false,
  isDisabled = false,
  color,
}: IconActionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isTonal && { backgroundColor: colors.secondaryContainer }]}
    >
      <Icon name={icon} color={color ?? colors.onSurface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
