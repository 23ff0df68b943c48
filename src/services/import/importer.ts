import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalFile } from '@platform/documentPicker';

import type { DataChanges } from '../dataChanges';
import {
  importFile,
  type ImportDependencies,
  type ImportResult,
  type ImportSource,
} from './importFile';
import { throwIfAborted } from '../tasks/cancellation';
import type { TaskQueue } from '../tasks/taskQueue';

export interface Importer {
  /** Results that the user has not dismissed yet. */
  resultStore: StoreApi<{ results: ImportResult[] }>;
  /** Imports `files` as one task, and adds a result for each to `resultStore`. */
  importFiles(files: ExternalFile[]): Promise<ImportResult[]>;
  /** Imports one file as a step of another task. */
  importSingleFile(file: ImportSource, signal?: AbortSignal): Promise<ImportResult>;
}

interface ImporterDependencies extends ImportDependencies {
  dataChanges: DataChanges;
  taskQueue: TaskQueue;
}

export function createImporter(dependencies: ImporterDependencies): Importer {
  const { dataChanges, taskQueue } = dependencies;
  const resultStore = createStore<{ results: ImportResult[] }>(() => ({ results: [] }));
  // Two concurrent imports of one file would both pass the duplicate check.
  const mutex = new Mutex();

  async function importSingleFile(file: ImportSource, signal?: AbortSignal): Promise<ImportResult> {
    const result = await mutex.runExclusive(() => importFile(file, dependencies, signal));
    // A duplicate can supply the file of a book that was not on this device.
    if (result.status === 'imported' || result.status === 'duplicate') {
      dataChanges.notifyChange('books');
    }
    return result;
  }

  async function importFiles(files: ExternalFile[]): Promise<ImportResult[]> {
    let results: ImportResult[] = [];
    if (files.length === 0) {
      return results;
    }
    await taskQueue.enqueueTask({
      kind: 'import',
      subject: files[0].name,
      async runTask({ signal, reportProgress }) {
        results = [];
        for (const [index, file] of files.entries()) {
          reportProgress({ completedCount: index, totalCount: files.length, itemName: file.name });
          results.push(await importSingleFile(file, signal));
        }
        resultStore.setState(state => ({ results: [...state.results, ...results] }));
        throwIfAborted(signal);
      },
    });
    return results;
  }

  return { resultStore, importFiles, importSingleFile };
}
