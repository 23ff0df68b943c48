import { useNavigation } from '@react-navigation/native';
import { xor } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenLibraryRecord } from '@api/openLibrary/openLibrary';
import { BookCover } from '@components/BookCover';
import { Button } from '@components/Button';
import { ChoiceRow } from '@components/ChoiceRow';
import { Dialog } from '@components/Dialog';
import { Icon } from '@components/Icon';
import { showSnackbar } from '@components/SnackbarHost';
import { SecondaryText } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { editBook } from '@services/library/editBook';
import { listMetadataChanges, type MetadataChange } from '@services/library/fetchMetadata';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

type ReviewedField = MetadataChange['field'] | 'cover';

interface ReviewMetadataDialogProps {
  book: Book;
  candidate: OpenLibraryRecord;
  /** The staged cover of the candidate, if it has one. */
  coverPath: string | null;
  onDismiss(): void;
}

function describeChange(book: Book, fieldName: MetadataChange['field']): string {
  const field = getMessage(`book.fields.${fieldName}`);
  const value = book[fieldName];
  return value ? getMessage('book.metadata.replaces', { field, value }) : field;
}

/** Shows what a candidate would change, and applies the changes that stay checked. */
export function ReviewMetadataDialog({
  book,
  candidate,
  coverPath,
  onDismiss,
}: ReviewMetadataDialogProps): ReactElement {
  const navigation = useNavigation();
  const [excludedFields, setExcludedFields] = useState<ReviewedField[]>([]);
  const saving = useServiceMutation(editBook, {
    onSuccess() {
      navigation.goBack();
      showSnackbar(getMessage('book.metadata.applied'));
    },
    onSettled: onDismiss,
  });
  const isIncluded = (field: ReviewedField): boolean => !excludedFields.includes(field);
  const toggleField = (field: ReviewedField): void =>
    setExcludedFields(xor(excludedFields, [field]));

  const changes = listMetadataChanges(book, candidate);
  const includedChanges = changes.filter(({ field }) => isIncluded(field));
  const details = Object.fromEntries(includedChanges.map(({ field, value }) => [field, value]));
  const stagedCoverPath = coverPath && isIncluded('cover') ? coverPath : undefined;

  return (
    <Dialog
      title={getMessage('book.metadata.reviewTitle')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button
            label={getMessage('book.metadata.apply')}
            isDisabled={includedChanges.length === 0 && !stagedCoverPath}
            isLoading={saving.isPending}
            onPress={() => saving.mutate({ bookId: book.id, details, stagedCoverPath })}
          />
        </>
      }
    >
      {changes.length === 0 && !coverPath && (
        <SecondaryText>{getMessage('book.metadata.nothingNew')}</SecondaryText>
      )}
      <View style={styles.rows}>
        {changes.map(({ field, value }) => (
          <ChoiceRow
            key={field}
            role="checkbox"
            title={value}
            description={describeChange(book, field)}
            checked={isIncluded(field)}
            onPress={() => toggleField(field)}
          />
        ))}
        {coverPath && (
          <ChoiceRow
            role="checkbox"
            title={getMessage('book.fields.cover')}
            checked={isIncluded('cover')}
            onPress={() => toggleField('cover')}
          >
            <View style={styles.covers}>
              <BookCover book={book} width={48} />
              <Icon name="arrow-right" size={18} />
              <BookCover book={{ ...book, coverPath }} width={48} />
            </View>
          </ChoiceRow>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg },
  covers: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
