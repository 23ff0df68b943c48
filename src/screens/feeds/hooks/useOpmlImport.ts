import { useMutation } from '@tanstack/react-query';
import { compact } from 'lodash-es';

import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { importOpml } from '@services/feeds/subscriptions';
import { formatError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

/** Returns a function that asks for OPML files and imports them. */
export function useOpmlImport(): () => void {
  const services = useServices();
  const { mutate } = useMutation({
    async mutationFn() {
      for (const file of await services.documentPicker.pickFiles()) {
        const { addedCount, skippedCount } = await importOpml(file, services);
        const sentences = [
          getMessage('feeds.imported', { count: addedCount }),
          skippedCount > 0 && getMessage('feeds.skipped', { count: skippedCount }),
        ];
        showSnackbar(compact(sentences).join(' '));
      }
    },
    onError: error => showSnackbar(formatError(error)),
  });
  return mutate;
}
