import { useMutation } from '@tanstack/react-query';

import { showSnackbar } from '@components/SnackbarHost';
import type { Services } from '@services/createServices';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';

interface UndoableDelete<Item> {
  deleteItem(item: Item, services: Services): Promise<void>;
  restoreItem(item: Item, services: Services): Promise<void>;
  getDeletedMessage(item: Item): string;
}

/** Returns a function that deletes an item and offers Undo. */
export function useUndoableDelete<Item>({
  deleteItem,
  restoreItem,
  getDeletedMessage,
}: UndoableDelete<Item>): (item: Item) => void {
  const services = useServices();
  const restoreMutation = useMutation({ mutationFn: (item: Item) => restoreItem(item, services) });
  return useMutation({
    mutationFn: (item: Item) => deleteItem(item, services),
    onSuccess: (_result, item) =>
      showSnackbar(getDeletedMessage(item), {
        label: getMessage('notes.undo'),
        onPress: () => restoreMutation.mutate(item),
      }),
  }).mutate;
}
