import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@components/BookCover';
import { EditorScreen } from '@components/EditorScreen';
import { FormField } from '@components/FormField';
import { HorizontalRow } from '@components/HorizontalRow';
import { SerifTitle } from '@components/Typography';
import type { ShelfRule } from '@database/tables/smartShelves';
import { useBookCountQuery, useRecentBooksQuery } from '@hooks/useBooks';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { RootScreenProps } from '@navigators/routes';
import {
  getRuleCriteria,
  saveSmartShelf,
  SMART_SHELF_SCHEMA,
} from '@services/library/smartShelves';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { INITIAL_RULES, RuleControls } from './components/RuleControls';

const PREVIEW_COVER_COUNT = 8;

export function SmartShelfEditorScreen({
  route,
}: RootScreenProps<'SmartShelfEditor'>): ReactElement {
  const { shelf } = route.params;
  const saving = useServiceMutation(saveSmartShelf);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(SMART_SHELF_SCHEMA),
    defaultValues: { name: shelf?.name ?? '', rule: shelf?.rule ?? INITIAL_RULES.author },
  });
  const { isDirty } = useFormState({ control });
  const rule = useWatch({ control, name: 'rule' });

  return (
    <EditorScreen
      title={getMessage(shelf ? 'shelves.smart.edit' : 'shelves.smart.new')}
      hasChanges={isDirty}
      saveStatus={saving.status}
      onSave={handleSubmit(values => saving.mutate({ id: shelf?.id, ...values }))}
    >
      <FormField
        control={control}
        name="name"
        label={getMessage('shelves.name')}
        style={styles.field}
      />
      <RuleControls
        rule={rule}
        onChange={newRule => setValue('rule', newRule, { shouldDirty: true })}
      />
      {rule.field === 'author' && (
        <FormField
          control={control}
          name="rule.value"
          label={getMessage('shelves.smart.authorName')}
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.field}
        />
      )}
      <RulePreview rule={rule} />
    </EditorScreen>
  );
}

function RulePreview({ rule }: { rule: ShelfRule }): ReactElement | null {
  const { colors } = useAppTheme();
  const criteria = getRuleCriteria(rule);
  const { data: count } = useBookCountQuery(criteria);
  const { data: books = [] } = useRecentBooksQuery(criteria, PREVIEW_COVER_COUNT);

  if (count === undefined) {
    return null;
  }
  return (
    <View style={[styles.preview, { backgroundColor: colors.card }]}>
      <SerifTitle aria-live="polite" variant="titleMedium" style={styles.field}>
        {getMessage('shelves.smart.matchCount', { count })}
      </SerifTitle>
      {books.length > 0 && (
        <HorizontalRow>
          {books.map(book => (
            <BookCover key={book.id} book={book} width={64} />
          ))}
        </HorizontalRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  preview: { margin: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
});
