import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { SecondaryText } from './Typography';

interface InlineErrorProps {
  title: string;
  message: string;
  onRetry?(): void;
}

/** A failure shown among other content, where `ErrorState` would replace it. */
export function InlineError({ title, message, onRetry }: InlineErrorProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color={colors.error} />
      <View role="alert" style={styles.text}>
        <Text variant="titleSmall">{title}</Text>
        <SecondaryText>{message}</SecondaryText>
      </View>
      {onRetry && <Button variant="tonal" label={getMessage('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
