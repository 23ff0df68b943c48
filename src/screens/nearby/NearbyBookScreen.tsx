import type { ReactElement } from 'react';

import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SearchableBookList } from '@components/SearchableBookList';
import type { RootScreenProps } from '@navigators/routes';
import { getMessage } from '@strings/messages';

import { BookFileRow } from './components/BookFileRow';

export function NearbyBookScreen({ navigation }: RootScreenProps<'NearbyBook'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={getMessage('nearby.chooseBook')} />
      <SearchableBookList
        renderBook={book => (
          <BookFileRow
            book={book}
            onPress={() => navigation.popTo('Nearby', { bookId: book.id })}
          />
        )}
      />
    </Screen>
  );
}
