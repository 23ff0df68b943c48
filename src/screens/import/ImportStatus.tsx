import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BookPasswordDialog } from '@components/BookPasswordDialog';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { cancelLockedImport, isLockedImport, unlockImport } from '@services/import/lockedImports';
import { isTaskActive } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';

import { ImportProgressCard } from './ImportProgressCard';
import { ImportResultsDialog } from './ImportResultsDialog';

/** Shows the running import, and then its results: briefly if there is nothing to explain. */
export function ImportStatus(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { importer, taskQueue } = useServices();
  const { results } = useStore(importer.resultStore);
  const task = useStore(taskQueue.store, ({ tasks }) =>
    tasks.find(candidate => candidate.kind === 'import' && isTaskActive(candidate)),
  );
  const hasResults = isFocused && !task && results.length > 0;
  const lockedImport = results.find(isLockedImport);
  const needsDialog =
    results.length === 1
      ? results[0].status === 'failed'
      : results.some(result => result.status !== 'imported');

  useEffect(() => {
    if (!hasResults || needsDialog) {
      return;
    }
    const [result] = results;
    if (results.length > 1) {
      showSnackbar(getMessage('importing.addedCount', { count: results.length }));
    } else if ('bookId' in result) {
      const { bookId, status, title } = result;
      const key = status === 'imported' ? 'importing.added' : 'importing.status.duplicate';
      showSnackbar(getMessage(key, { title }), {
        label: getMessage('common.open'),
        onPress: () => navigation.navigate('Reader', { bookId }),
      });
    }
    importer.resultStore.setState({ results: [] });
  }, [hasResults, needsDialog, results, importer, navigation]);

  if (task) {
    return <ImportProgressCard task={task} />;
  }
  if (hasResults && lockedImport) {
    return (
      <BookPasswordDialog
        key={lockedImport.file.uri}
        fileName={lockedImport.fileName}
        onSubmit={password => unlockImport(lockedImport, password, importer)}
        onDismiss={() => cancelLockedImport(lockedImport, importer)}
      />
    );
  }
  if (hasResults && needsDialog) {
    return (
      <ImportResultsDialog
        results={results}
        onDismiss={() => importer.resultStore.setState({ results: [] })}
      />
    );
  }
  return null;
}
