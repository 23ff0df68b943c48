import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Sheet } from '@components/Sheet';
import { Quotation } from '@components/Typography';
import type { Locator } from '@formats/locator';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

export function FootnoteSheet({ text, locator }: { text: string; locator: Locator }): ReactElement {
  const { closePanel, jumpToLocator } = useReader();

  function goToFootnote(): void {
    closePanel();
    jumpToLocator(locator, { placement: 'within', isProvisional: true });
  }

  return (
    <Sheet label={getMessage('reader.footnote')} hasScrim={false} onDismiss={closePanel}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {getMessage('reader.footnote')}
        </Text>
        <Button label={getMessage('reader.goToFootnote')} onPress={goToFootnote} />
      </View>
      <Quotation selectable style={styles.text}>
        {text}
      </Quotation>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  text: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm, lineHeight: 26 },
});
