import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconAction } from '@components/IconAction';
import { NextBookCard } from '@screens/book/components/NextBookCard';
import { getMessage } from '@strings/messages';
import { SHADOW, SPACING } from '@theme/tokens';

import { useReader, useReaderState } from '../../hooks/useReader';

/** Shown on the last page, unless a jump led there. */
export function NextBookOffer(): ReactElement | null {
  const navigation = useNavigation();
  const { book } = useReader();
  const hasFinished = useReaderState(
    ({ location, returnStack }) => !!location?.isAtBookEnd && returnStack.length === 0,
  );
  const [isDismissed, setIsDismissed] = useState(false);

  if (!hasFinished || isDismissed) {
    return null;
  }
  return (
    <NextBookCard
      finishedBook={book}
      onOpen={bookId => navigation.dispatch(StackActions.replace('Reader', { bookId }))}
      style={styles.card}
    >
      <IconAction
        icon="close"
        label={getMessage('book.next.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </NextBookCard>
  );
}

const styles = StyleSheet.create({
  card: { width: '92%', maxWidth: 420, marginBottom: SPACING.sm, boxShadow: SHADOW.floating },
});
