import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { ChipGroup } from '@components/ChipGroup';
import { useLabelsQuery } from '@hooks/useShelves';
import { getMessage } from '@strings/messages';

/** The book's collections and tags. A tap shows the other books that have one. */
export function BookLabels({
  bookId,
  onAddTag,
}: {
  bookId: string;
  onAddTag(): void;
}): ReactElement {
  const navigation = useNavigation();
  const { data: collections = [] } = useLabelsQuery('collection', [bookId]);
  const { data: tags = [] } = useLabelsQuery('tag', [bookId]);
  const assignedLabels = [...collections, ...tags].filter(label => label.bookCount > 0);

  return (
    <ChipGroup>
      {assignedLabels.map(label => (
        <Chip
          key={label.id}
          icon={label.kind === 'collection' ? 'folder-outline' : undefined}
          label={label.name}
          isSelected
          onPress={() => navigation.navigate('Shelf', { type: 'label', label })}
        />
      ))}
      <Chip icon="plus" label={getMessage('book.addTag')} onPress={onAddTag} />
    </ChipGroup>
  );
}
