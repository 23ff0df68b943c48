import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';

export function HardcoverRow(): ReactElement {
  const navigation = useNavigation();
  const { account } = useStore(useServices().hardcover.store);
  const description = account
    ? getMessage(account.isTokenExpired ? 'hardcover.expired' : 'hardcover.connectedAs', {
        username: account.username,
      })
    : getMessage('hardcover.notConnected');
  return (
    <ListRow
      icon="book-sync-outline"
      tone="accent"
      title={getMessage('hardcover.title')}
      description={description}
      onPress={() => navigation.navigate('Hardcover')}
    />
  );
}
