import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { z } from 'zod';

import { AddressDialog } from '@components/AddressDialog';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { useServices } from '@hooks/useServices';
import type { Peer } from '@platform/localNetwork';
import { getMessage } from '@strings/messages';

const POLL_INTERVAL_MS = 1000;
const addressSchema = z
  .string()
  .trim()
  .regex(/^[\w.-]+:\d{1,5}$/, getMessage('nearby.addressInvalid'));

export function PeerList({ onSelect }: { onSelect(peer: Peer): void }): ReactElement {
  const { nearby } = useServices();
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);
  const { data: peers = [], isError } = useQuery({
    queryKey: ['nearbyPeers'],
    queryFn: nearby.listPeers,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <>
      {peers.map(peer => (
        <ListRow
          key={peer.address}
          icon="cellphone"
          tone="accent"
          title={peer.name}
          description={peer.address}
          onPress={() => onSelect(peer)}
        >
          <Icon name="send-outline" />
        </ListRow>
      ))}
      {isError && (
        <ListRow
          icon="alert-circle-outline"
          tone="destructive"
          title={getMessage('nearby.discoveryFailed')}
          description={getMessage('nearby.discoveryFailedDetail')}
        />
      )}
      {!isError && peers.length === 0 && (
        <ListRow icon="radar" title={getMessage('nearby.searching')}>
          <ActivityIndicator aria-hidden size={20} />
        </ListRow>
      )}
      <ListRow
        icon="keyboard-outline"
        tone="accent"
        title={getMessage('nearby.enterAddress')}
        description={getMessage('nearby.enterAddressDetail')}
        onPress={() => setIsEnteringAddress(true)}
      />
      {isEnteringAddress && (
        <AddressDialog
          title={getMessage('nearby.enterAddress')}
          hint={getMessage('nearby.addressHint')}
          confirmLabel={getMessage('nearby.send')}
          schema={addressSchema}
          keyboardType="numbers-and-punctuation"
          onSubmit={address => onSelect({ name: address, address })}
          onDismiss={() => setIsEnteringAddress(false)}
        />
      )}
    </>
  );
}
