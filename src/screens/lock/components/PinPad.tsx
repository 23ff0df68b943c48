import { range } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@components/Icon';
import { Touchable } from '@components/Touchable';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@services/lock/credentialRules';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

interface PinPadProps {
  pin: string;
  isDisabled: boolean;
  onChange(pin: string): void;
  onSubmit(): void;
}

export function PinPad({ pin, isDisabled, onChange, onSubmit }: PinPadProps): ReactElement {
  const { colors } = useAppTheme();
  const renderDigit = (digit: number): ReactElement => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onChange(`${pin}${digit}`.slice(0, MAX_PIN_LENGTH))}
      style={[styles.key, { backgroundColor: colors.bar }]}
    >
      <Text variant="headlineMedium" maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      {range(1, 10).map(renderDigit)}
      <Touchable
        aria-label={getMessage('lock.deleteDigit')}
        onPress={() => onChange(pin.slice(0, -1))}
        style={styles.key}
      >
        <Icon name="backspace-outline" color={colors.onSurface} />
      </Touchable>
      {renderDigit(0)}
      <Touchable
        aria-label={getMessage('lock.unlock')}
        disabled={isDisabled || pin.length < MIN_PIN_LENGTH}
        onPress={() => onSubmit()}
        style={[styles.key, { backgroundColor: colors.primaryContainer }]}
      >
        <Icon name="check" color={colors.onPrimaryContainer} />
      </Touchable>
    </View>
  );
}

export function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      aria-label={getMessage('lock.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {range(Math.max(MIN_PIN_LENGTH, digitCount)).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index < digitCount ? colors.primary : colors.surfaceVariant },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
  },
  dots: { flexDirection: 'row', gap: SPACING.lg, marginTop: SPACING.xs },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
});
