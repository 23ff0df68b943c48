import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnnotationCard } from '@components/AnnotationCard';
import { AnnotationCardActions, HighlightSheet } from '@components/AnnotationCardActions';
import { Button } from '@components/Button';
import { SecondaryText } from '@components/Typography';
import type { Annotation } from '@database/queries/annotations';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import type { AnnotationPreviewState } from '../hooks/useAnnotationPreview';

interface AnnotationPreviewProps {
  preview: AnnotationPreviewState;
  /** Names each book above its annotations. */
  hasBookTitles?: boolean;
}

/** Annotation cards inside a longer page. */
export function AnnotationPreview({
  preview,
  hasBookTitles = false,
}: AnnotationPreviewProps): ReactElement {
  const navigation = useNavigation();
  const { annotations, totalCount, showMoreAnnotations } = preview;
  const [sheetHighlight, setSheetHighlight] = useState<Annotation | null>(null);
  return (
    <>
      {annotations.map((annotation, index) => (
        <View key={annotation.id} style={styles.item}>
          {hasBookTitles && annotation.bookId !== annotations[index - 1]?.bookId && (
            <SecondaryText variant="labelMedium" numberOfLines={1}>
              {annotation.bookTitle}
            </SecondaryText>
          )}
          <AnnotationCard
            annotation={annotation}
            onPress={() =>
              navigation.navigate('Reader', {
                bookId: annotation.bookId,
                passage: annotation.locatorStart,
              })
            }
          >
            <AnnotationCardActions annotation={annotation} onShowOptions={setSheetHighlight} />
          </AnnotationCard>
        </View>
      ))}
      {totalCount > annotations.length && (
        <Button label={getMessage('book.moreHighlights')} onPress={showMoreAnnotations} />
      )}
      {sheetHighlight && (
        <HighlightSheet highlight={sheetHighlight} onDismiss={() => setSheetHighlight(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
