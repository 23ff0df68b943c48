import { useNavigation } from '@react-navigation/native';

import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useBookFileDownload } from '@hooks/useSync';
import { useBookTaskAnnouncer } from '@hooks/useTasks';
import { convertToEpub } from '@services/conversion/conversionJobs';
import { getMessage } from '@strings/messages';

/** Returns a function that converts `book`. Snackbars announce the start and the outcome. */
export function useConvertToEpub(book: Book): () => Promise<void> {
  const navigation = useNavigation();
  const { title } = book;
  const ensureFile = useBookFileDownload(book);
  const announceTask = useBookTaskAnnouncer(getMessage('pdf.conversion.done', { title }));
  const { mutate } = useServiceMutation(convertToEpub, { onSuccess: announceTask });

  return async () => {
    if (await ensureFile()) {
      showSnackbar(getMessage('pdf.conversion.started', { title }), {
        label: getMessage('pdf.conversion.showProgress'),
        onPress: () => navigation.navigate('Tasks'),
      });
      mutate(book);
    }
  };
}
