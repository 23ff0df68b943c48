import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { Acquisition } from '@api/opds/catalogPage';
import { useServices } from '@hooks/useServices';
import { useActiveTask, useBookTaskAnnouncer } from '@hooks/useTasks';
import {
  downloadEntry,
  findOwnedBookId,
  getEntryKey,
  type SourceEntry,
} from '@services/catalogs/downloadEntry';
import type { Task } from '@services/tasks/taskQueue';
import { getMessage } from '@strings/messages';

interface EntryDownload {
  activeTask: Task | undefined;
  /** Null unless the library has the book. */
  openBook: (() => void) | null;
  startDownload(acquisition: Acquisition): void;
}

export function useEntryDownload(sourceEntry: SourceEntry): EntryDownload {
  const navigation = useNavigation();
  const services = useServices();
  const entryKey = getEntryKey(sourceEntry, services);
  const announceTask = useBookTaskAnnouncer(
    getMessage('catalogs.downloaded', { title: sourceEntry.entry.title }),
  );
  const { data: bookId } = useQuery({
    queryKey: ['books', 'catalogEntry', entryKey],
    queryFn: () => findOwnedBookId(sourceEntry, services),
  });

  return {
    activeTask: useActiveTask(entryKey),
    openBook: bookId ? () => navigation.navigate('Reader', { bookId }) : null,
    startDownload: acquisition =>
      void downloadEntry({ ...sourceEntry, acquisition }, services).then(announceTask),
  };
}
