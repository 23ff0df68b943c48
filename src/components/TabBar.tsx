import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

import { Touchable } from './Touchable';

interface TabBarProps<Tab extends string> {
  tabs: readonly Tab[];
  selectedTab: Tab;
  getTabLabel(tab: Tab): string;
  onSelect(tab: NoInfer<Tab>): void;
}

/** Material's primary tabs, for the top of a screen or a sheet. They scroll if they do not fit. */
export function TabBar<Tab extends string>({
  tabs,
  selectedTab,
  getTabLabel,
  onSelect,
}: TabBarProps<Tab>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.surfaceVariant }]}
      contentContainerStyle={styles.content}
    >
      {tabs.map(tab => {
        const isSelected = tab === selectedTab;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View style={styles.label}>
              <Text
                variant="titleSmall"
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={{ color }}
              >
                {getTabLabel(tab)}
              </Text>
              {isSelected && <View style={[styles.indicator, { backgroundColor: color }]} />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: { flexGrow: 1, alignItems: 'center', minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 6 },
  label: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.xs },
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
