import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ListRow } from '@components/ListRow';
import { SectionHeading } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useBookQuery } from '@hooks/useBooks';
import { useServices } from '@hooks/useServices';
import { useBookFileDownload } from '@hooks/useSync';
import type { Peer } from '@platform/localNetwork';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { BookFileRow } from './BookFileRow';
import { PeerList } from './PeerList';

export function SendSection({ bookId = '' }: { bookId: string | undefined }): ReactElement {
  const navigation = useNavigation();
  const { data: book } = useBookQuery(bookId);
  const chooseBook = (): void => navigation.navigate('NearbyBook');
  return (
    <>
      <SectionHeading>{getMessage('nearby.bookHeading')}</SectionHeading>
      {book ? (
        <ChosenBook book={book} onChange={chooseBook} />
      ) : (
        <ListRow
          icon="book-plus-outline"
          tone="accent"
          title={getMessage('nearby.chooseBook')}
          onPress={chooseBook}
        />
      )}
    </>
  );
}

function ChosenBook({ book, onChange }: { book: Book; onChange(): void }): ReactElement {
  const { colors } = useAppTheme();
  const { nearby } = useServices();
  const ensureFile = useBookFileDownload(book);
  const { mutate: sendBook } = useMutation({
    async mutationFn(peer: Peer) {
      if (await ensureFile()) {
        await nearby.sendBook(book, peer);
      }
    },
  });
  return (
    <>
      <BookFileRow book={book} onPress={onChange}>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {getMessage('nearby.changeBook')}
        </Text>
      </BookFileRow>
      <SectionHeading>{getMessage('nearby.peersHeading')}</SectionHeading>
      <PeerList onSelect={sendBook} />
    </>
  );
}
