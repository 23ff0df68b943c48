import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@components/Button';
import { IconAction } from '@components/IconAction';
import { showSnackbar } from '@components/SnackbarHost';
import type { StoredLocator } from '@formats/locator';
import { useServices } from '@hooks/useServices';
import { restoreLocator } from '@services/publication/locators';
import type { RemoteBookChange } from '@services/sync/mergeSnapshot';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

import { useReader, useReaderState } from '../../hooks/useReader';
import { FloatingPill } from '../chrome/FloatingPill';

/** Offers a position that sync receives for the open book. It closes a book that sync deletes. */
export function SyncedPositionChip(): ReactElement | null {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { book, publication, jumpToLocator } = useReader();
  const isSearchOpen = useReaderState(state => state.isSearchOpen);
  const [offer, setOffer] = useState<{ locator: StoredLocator; progress: number } | null>(null);
  const { mutate: acceptOffer } = useMutation({
    async mutationFn(locator: StoredLocator) {
      setOffer(null);
      jumpToLocator(await restoreLocator(publication, locator), {
        placement: 'top',
        isProvisional: false,
      });
    },
  });

  useEffect(() => {
    function handleChange(change: RemoteBookChange): void {
      if (change.bookId !== book.id) {
        return;
      }
      if (change.type === 'position') {
        setOffer(change);
      } else {
        navigation.goBack();
        showSnackbar(getMessage('sync.book.deletedElsewhere'));
      }
    }
    sync.events.on('bookChange', handleChange);
    return () => sync.events.off('bookChange', handleChange);
  }, [book.id, navigation, sync]);

  if (!offer || isSearchOpen) {
    return null;
  }
  return (
    <FloatingPill>
      <Button
        icon="cloud-sync-outline"
        label={getMessage('sync.book.newerPosition', { progress: formatPercent(offer.progress) })}
        onPress={() => acceptOffer(offer.locator)}
      />
      <IconAction
        icon="close"
        label={getMessage('reader.stayHere')}
        onPress={() => setOffer(null)}
      />
    </FloatingPill>
  );
}
