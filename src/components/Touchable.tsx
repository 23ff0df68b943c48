import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type ViewProps } from 'react-native';

import { useAppTheme } from '@theme/appTheme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  style?: ViewProps['style'];
}

/** A button with Material's pressed state layer, clipped to the corner radius in `style`. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      style={[styles.container, props.disabled && styles.disabled, style]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.stateLayer, { backgroundColor: colors.onSurface }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  disabled: { opacity: 0.38 },
  stateLayer: { position: 'absolute', inset: 0, opacity: 0.1, pointerEvents: 'none' },
});
