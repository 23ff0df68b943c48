import type { ReactElement } from 'react';
import { z } from 'zod';

import { AddressDialog } from '@components/AddressDialog';
import { useServices } from '@hooks/useServices';
import { addFeed } from '@services/feeds/subscriptions';
import { getMessage } from '@strings/messages';

const addressSchema = z.string().trim().min(1, getMessage('discover.addressRequired'));

export function AddFeedDialog({ onDismiss }: { onDismiss(): void }): ReactElement {
  const services = useServices();
  return (
    <AddressDialog
      title={getMessage('feeds.add')}
      hint={getMessage('feeds.addressHint')}
      confirmLabel={getMessage('feeds.addAction')}
      schema={addressSchema}
      keyboardType="url"
      onSubmit={address => addFeed(address, services)}
      onDismiss={onDismiss}
    />
  );
}
