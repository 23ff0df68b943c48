import { compact, truncate } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { formatRelativeTime } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

const COLLAPSED_LENGTH = 180;

export function BookDescription({
  book: { description, isbn, addedAt },
}: {
  book: Book;
}): ReactElement {
  const facts = [
    getMessage('book.added', { date: formatRelativeTime(addedAt) }),
    isbn && getMessage('book.isbn', { isbn }),
  ];
  return (
    <View style={styles.section}>
      {description && <CollapsibleText text={description} />}
      <SecondaryText variant="bodySmall">{compact(facts).join(' · ')}</SecondaryText>
    </View>
  );
}

function CollapsibleText({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  if (text.length <= COLLAPSED_LENGTH) {
    return <Text variant="bodyMedium">{text}</Text>;
  }
  return (
    <Pressable role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text variant="bodyMedium">
        {isExpanded
          ? text
          : truncate(text, { length: COLLAPSED_LENGTH, separator: ' ', omission: '…' })}{' '}
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {getMessage(isExpanded ? 'book.showLess' : 'book.showMore')}
        </Text>
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
