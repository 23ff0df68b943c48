import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@components/BookCover';
import { Button } from '@components/Button';
import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import { useServices } from '@hooks/useServices';
import { stageCover } from '@services/library/editBook';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

interface CoverPickerProps {
  book: Book;
  /** Called with null when the cover is removed. */
  onChange(stagedCoverPath: string | null): void;
}

export function CoverPicker({ book, onChange }: CoverPickerProps): ReactElement {
  const services = useServices();
  const picking = useMutation({
    async mutationFn() {
      const imageUri = await services.imagePicker.pickImage();
      if (imageUri) {
        onChange(
          await stageCover(path => services.fileSystem.copyFromUri(imageUri, path), services),
        );
      }
    },
    onError: () => showSnackbar(getMessage('book.edit.invalidCover')),
  });

  return (
    <View style={styles.row}>
      <BookCover book={book} width={88} />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon="image-outline"
          label={getMessage('book.edit.chooseCover')}
          isLoading={picking.isPending}
          onPress={picking.mutate}
        />
        {book.coverPath && (
          <Button label={getMessage('book.edit.removeCover')} onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, paddingVertical: SPACING.sm },
  buttons: { flexShrink: 1, gap: SPACING.xs },
});
