import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Touchable } from '@components/Touchable';
import { useIsShortWindow } from '@hooks/useIsShortWindow';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

export function BottomBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <SafeAreaView
      role="tablist"
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: colors.bar }]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const iconColor = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        const backgroundColor = isSelected ? colors.primaryContainer : colors.bar;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.destination, isShortWindow && styles.inlineDestination]}
          >
            <View
              style={[
                styles.indicator,
                isShortWindow && styles.inlineIndicator,
                { backgroundColor },
              ]}
            >
              {tabBarIcon?.({ focused: isSelected, color: iconColor, size: 24 })}
            </View>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
              style={isSelected ? styles.selectedLabel : { color: colors.onSurfaceVariant }}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center' },
  destination: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 168,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
    borderRadius: RADIUS.pill,
  },
  inlineDestination: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  inlineIndicator: { width: 48 },
  selectedLabel: { fontWeight: '700' },
});
