import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getMessage } from '@strings/messages';
import { MAX_FONT_SCALE, SPACING } from '@theme/tokens';

import { IconAction } from './IconAction';

interface ScreenHeaderProps {
  title: string;
  /** `none` is for a destination of the bottom bar. */
  leading?: 'back' | 'close' | 'none';
  /** `IconAction` elements at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconAction
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={getMessage(`common.${leading}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        variant="titleLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.md },
});
