import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';

import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { convertToEpub } from '@services/conversion/conversionJobs';
import type { Task } from '@services/tasks/taskQueue';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

/** Returns a function that converts `book`. Snackbars announce the start and the outcome. */
export function useConvertToEpub(book: Book): () => void {
  const navigation = useNavigation();
  const { title } = book;

  function showOutcome({ status, result, error }: Task): void {
    if (status === 'failed') {
      const failure = describeError(error);
      showSnackbar(`${failure.title}. ${failure.message}`);
    } else if (result) {
      showSnackbar(compact([getMessage('pdf.conversion.done', { title }), result.note]).join(' '), {
        label: getMessage('common.open'),
        onPress: () => navigation.navigate('Reader', { bookId: result.bookId }),
      });
    }
  }

  const { mutate } = useServiceMutation(convertToEpub, { onSuccess: showOutcome });
  return () => {
    showSnackbar(getMessage('pdf.conversion.started', { title }), {
      label: getMessage('pdf.conversion.showProgress'),
      onPress: () => navigation.navigate('Tasks'),
    });
    mutate(book);
  };
}
