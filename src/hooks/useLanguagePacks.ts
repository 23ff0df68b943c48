import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { isTaskActive, isTaskRetryable, type Task } from '@services/tasks/taskQueue';
import { listInstalledPacks, type InstalledPack } from '@services/translation/installedPacks';
import { downloadPack } from '@services/translation/installPack';
import type { LanguagePair } from '@services/translation/languages';
import { formatLanguagePair } from '@strings/languageLabels';

import { usePreferenceField } from './usePreferences';
import { useServices } from './useServices';

interface PackDownload {
  /** The most recent download of the pack. */
  task: Task | undefined;
  startDownload(): void;
}

export function useInstalledPacksQuery(): UseQueryResult<InstalledPack[]> {
  const { fileSystem } = useServices();
  return useQuery({ queryKey: ['languagePacks'], queryFn: () => listInstalledPacks(fileSystem) });
}

export function useRegistryHost(): string {
  return new URL(usePreferenceField(LANGUAGE_PREFERENCES, 'registryUrl')).host;
}

export function usePackDownload(pack: LanguagePair): PackDownload {
  const services = useServices();
  const { taskQueue } = services;
  const subject = formatLanguagePair(pack);
  const task = useStore(taskQueue.store, ({ tasks }) =>
    tasks.findLast(candidate => candidate.kind === 'languagePack' && candidate.subject === subject),
  );

  function startDownload(): void {
    if (task && isTaskRetryable(task)) {
      void taskQueue.retryTask(task);
    } else if (!task || !isTaskActive(task)) {
      void taskQueue.enqueueTask({
        kind: 'languagePack',
        subject,
        runTask: context => downloadPack(pack, context, services),
      });
    }
  }
  return { task, startDownload };
}
