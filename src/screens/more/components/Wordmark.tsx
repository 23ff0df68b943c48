import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecondaryText, SerifTitle } from '@components/Typography';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function Wordmark({ caption }: { caption: string }): ReactElement {
  return (
    <View style={styles.wordmark}>
      <SerifTitle variant="headlineLarge">{getMessage('common.appName')}</SerifTitle>
      <SecondaryText style={styles.caption}>{caption}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', padding: SPACING.lg, paddingTop: SPACING.sm },
  caption: { textAlign: 'center' },
});
