import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '@components/ChoiceChip';
import { HorizontalRow } from '@components/HorizontalRow';
import { Icon } from '@components/Icon';
import { SecondaryText } from '@components/Typography';
import type { AnnotationFilter } from '@database/queries/annotations';
import { ANNOTATION_TYPES, HIGHLIGHT_COLORS } from '@database/tables/annotations';
import { getMessage } from '@strings/messages';
import { HIGHLIGHT_COLOR_VALUES } from '@theme/highlightColors';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { useAnnotatedBooksQuery } from '../hooks/useAnnotationPages';

interface AnnotationFiltersProps {
  filter: AnnotationFilter;
  onChange(filter: AnnotationFilter): void;
}

export function AnnotationFilters({
  filter,
  onChange,
}: AnnotationFiltersProps): ReactElement | null {
  const { data: books = [] } = useAnnotatedBooksQuery({ foldedQuery: '' });
  if (books.length === 0) {
    return null;
  }
  return (
    <View style={CONTENT_COLUMN_STYLE}>
      <HorizontalRow>
        <ChoiceChip
          title={getMessage('notes.filter.book')}
          value={filter.bookId}
          onChange={bookId => onChange({ ...filter, bookId })}
          choices={[
            { value: undefined, label: getMessage('notes.filter.allBooks') },
            ...books.map(book => ({
              value: book.id,
              label: book.title,
              accessory: <SecondaryText>{book.annotationCount}</SecondaryText>,
            })),
          ]}
        />
        <ChoiceChip
          title={getMessage('notes.filter.color')}
          value={filter.color}
          onChange={color => onChange({ ...filter, color })}
          choices={[
            { value: undefined, label: getMessage('notes.filter.allColors') },
            ...HIGHLIGHT_COLORS.map(color => ({
              value: color,
              label: getMessage(`notes.color.${color}`),
              accessory: <Icon name="circle" color={HIGHLIGHT_COLOR_VALUES[color]} />,
            })),
          ]}
        />
        <ChoiceChip
          title={getMessage('notes.filter.type')}
          value={filter.type}
          onChange={type => onChange({ ...filter, type })}
          choices={[
            { value: undefined, label: getMessage('notes.filter.allTypes') },
            ...ANNOTATION_TYPES.map(type => ({
              value: type,
              label: getMessage(`notes.types.${type}`),
            })),
          ]}
        />
      </HorizontalRow>
    </View>
  );
}
