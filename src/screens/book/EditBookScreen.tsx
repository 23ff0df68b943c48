import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@components/EditorScreen';
import { FormField } from '@components/FormField';
import type { Book } from '@database/queries/books';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { RootScreenProps } from '@navigators/routes';
import { BOOK_DETAILS_SCHEMA, formatBookDetails } from '@services/library/bookDetailsSchema';
import { editBook, type BookEdit } from '@services/library/editBook';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { BookLoader } from './components/BookLoader';
import { CoverPicker } from './components/CoverPicker';

export function EditBookScreen({ route }: RootScreenProps<'EditBook'>): ReactElement {
  return (
    <BookLoader bookId={route.params.bookId} renderScreen={book => <BookForm book={book} />} />
  );
}

function BookForm({ book }: { book: Book }): ReactElement {
  const saving = useServiceMutation(editBook);
  const [stagedCoverPath, setStagedCoverPath] = useState<BookEdit['stagedCoverPath']>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(BOOK_DETAILS_SCHEMA),
    defaultValues: formatBookDetails(book),
  });
  const { isDirty } = useFormState({ control });
  const hasCoverChanged = stagedCoverPath !== undefined;

  return (
    <EditorScreen
      title={getMessage('book.edit.title')}
      hasChanges={isDirty || hasCoverChanged}
      saveStatus={saving.status}
      onSave={handleSubmit(details => saving.mutate({ bookId: book.id, details, stagedCoverPath }))}
    >
      <View style={styles.form}>
        <CoverPicker
          book={hasCoverChanged ? { ...book, coverPath: stagedCoverPath } : book}
          onChange={setStagedCoverPath}
        />
        <FormField
          control={control}
          name="title"
          label={getMessage('book.fields.title')}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="author"
          label={getMessage('book.fields.author')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <View style={styles.row}>
          <FormField
            control={control}
            name="series"
            label={getMessage('book.fields.series')}
            autoCapitalize="words"
            style={styles.wide}
          />
          <FormField
            control={control}
            name="seriesIndex"
            label={getMessage('book.fields.seriesIndex')}
            inputMode="decimal"
            style={styles.narrow}
          />
        </View>
        <View style={styles.row}>
          <FormField
            control={control}
            name="isbn"
            label={getMessage('book.fields.isbn')}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.wide}
          />
          <FormField
            control={control}
            name="language"
            label={getMessage('book.fields.language')}
            hint={getMessage('book.edit.languageHint')}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.narrow}
          />
        </View>
        <FormField
          control={control}
          name="description"
          label={getMessage('book.fields.description')}
          multiline
        />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
