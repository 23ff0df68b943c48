import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import { useStore } from 'zustand';

import { showSnackbar } from '@components/SnackbarHost';
import { isTaskActive, type Task } from '@services/tasks/taskQueue';
import { formatError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';

export function useActiveTask(key: string): Task | undefined {
  return useStore(useServices().taskQueue.store, ({ tasks }) =>
    tasks.find(task => task.key === key && isTaskActive(task)),
  );
}

/** Returns a function that announces how a task that adds a book has ended. */
export function useBookTaskAnnouncer(successText: string): (task: Task) => void {
  const navigation = useNavigation();
  return ({ status, result, error }) => {
    if (status === 'failed') {
      showSnackbar(formatError(error));
    } else if (result) {
      showSnackbar(compact([successText, result.note]).join(' '), {
        label: getMessage('common.open'),
        onPress: () => navigation.navigate('Reader', { bookId: result.bookId }),
      });
    }
  };
}
