import type { ReactElement } from 'react';

import { BookCover } from '@components/BookCover';
import { Button } from '@components/Button';
import { ChoiceRow } from '@components/ChoiceRow';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SearchableBookList } from '@components/SearchableBookList';
import type { Book } from '@database/queries/books';
import { useBookIdsQuery } from '@hooks/useBooks';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { RootScreenProps } from '@navigators/routes';
import { setLabelAssigned } from '@services/library/labels';
import { formatAuthor } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';

/** Chooses the books of a collection or a tag. Each tap is saved at once. */
export function AddBooksScreen({ route, navigation }: RootScreenProps<'AddBooks'>): ReactElement {
  const { labelId } = route.params;
  const { data: assignedIds = [] } = useBookIdsQuery({ labelIds: [labelId] });
  const { mutate: setAssigned } = useServiceMutation(setLabelAssigned);

  function renderBook(book: Book): ReactElement {
    const isAssigned = assignedIds.includes(book.id);
    return (
      <ChoiceRow
        role="checkbox"
        title={book.title}
        description={formatAuthor(book)}
        checked={isAssigned}
        onPress={() => setAssigned({ labelId, bookIds: [book.id], isAssigned: !isAssigned })}
      >
        <BookCover book={book} width={36} />
      </ChoiceRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={getMessage('shelves.addBooks')}>
        <Button label={getMessage('common.done')} onPress={() => navigation.goBack()} />
      </ScreenHeader>
      <SearchableBookList renderBook={renderBook} />
    </Screen>
  );
}
