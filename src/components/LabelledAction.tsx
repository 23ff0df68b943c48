import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { SecondaryText } from './Typography';

interface LabelledActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Shows the action in the accent colour. */
  isActive?: boolean;
}

/** An icon above its label. Several share the width of a row equally. */
export function LabelledAction({
  icon,
  label,
  onPress,
  isActive = false,
}: LabelledActionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} color={isActive ? colors.primary : colors.onSurface} />
      <SecondaryText
        variant="labelMedium"
        adjustsFontSizeToFit
        numberOfLines={label.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={[styles.label, isActive && { color: colors.primary }]}
      >
        {label}
      </SecondaryText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { textAlign: 'center', letterSpacing: 0 },
});
