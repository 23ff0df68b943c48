import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { ExportActions } from '@screens/notes/components/ExportActions';
import { getMessage } from '@strings/messages';
import { MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

import { AnnotationPreview } from './AnnotationPreview';
import { useAnnotationPreview } from '../hooks/useAnnotationPreview';

const INITIAL_HIGHLIGHT_COUNT = 10;

export function BookHighlights({ book }: { book: Book }): ReactElement | null {
  const filter = { bookId: book.id, type: 'highlight' } as const;
  const preview = useAnnotationPreview(filter, INITIAL_HIGHLIGHT_COUNT);

  if (!preview.isLoaded) {
    return null;
  }
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {compact([getMessage('book.highlights'), preview.totalCount]).join(' · ')}
        </Text>
        {preview.totalCount > 0 && <ExportActions filter={filter} />}
      </View>
      {preview.totalCount === 0 && (
        <SecondaryText style={styles.hint}>{getMessage('book.noHighlights')}</SecondaryText>
      )}
      <AnnotationPreview preview={preview} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  hint: { paddingHorizontal: SPACING.lg },
});
