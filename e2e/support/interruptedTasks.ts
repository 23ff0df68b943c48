import { cpSync, readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { range } from 'lodash-es';

import { listBooks } from '@database/queries/books';
import { runWithServices } from '@dev/headless/runWithServices';
import { createTestPdf } from '@test/pdfs';

import { writeTestFile } from './pdfServices';

export const listFiles = (path: string) =>
  readdirSync(test.info().outputPath(path), { recursive: true });

/** Calls `callback` once, when the first task has completed `completedCount` items. */
export function runAtProgress(
  { taskQueue },
  completedCount: number,
  callback: (taskId: number) => void,
) {
  const unsubscribe = taskQueue.store.subscribe(({ tasks: [task] }) => {
    if (task?.progress?.completedCount === completedCount) {
      unsubscribe();
      callback(task.id);
    }
  });
}

/** Copies the data as a process that is terminated at `completedCount` would leave it. */
export function captureDataAtProgress(services, completedCount: number) {
  const directory = test.info().outputPath('terminated');
  runAtProgress(services, completedCount, taskId => {
    cpSync(test.info().outputPath('data'), directory, { recursive: true });
    services.taskQueue.cancelTask(taskId);
  });
  return directory;
}

/** Imports `fileCount` PDFs, one of them corrupt, terminates halfway, and imports them again. */
export async function expectRepeatedImportToComplete(services, fileCount: number) {
  const pdfs = await Promise.all(
    range(fileCount).map(index => createTestPdf({ title: `Paper ${index}`, pageCount: 1 })),
  );
  pdfs[4].bytes = pdfs[4].bytes.subarray(0, 300);
  const files = pdfs.map(({ bytes }, index) => writeTestFile({ name: `${index}.pdf`, bytes }));
  const directory = captureDataAtProgress(services, fileCount / 2);
  await services.importer.importFiles(files);

  await runWithServices(directory, async ({ database, importer }) => {
    const results = await importer.importFiles(files);

    expect(results[4]).toMatchObject({ errorCode: 'corrupt-file' });
    expect(await listBooks(database)).toHaveLength(fileCount - 1);
  });
  expect(
    ['content/books', 'content/covers', 'temporary'].map(
      path => listFiles(`terminated/${path}`).length,
    ),
  ).toEqual([fileCount - 1, fileCount - 1, 0]);
}
