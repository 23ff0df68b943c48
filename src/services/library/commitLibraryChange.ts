import type { Database, QueryContext } from '@database/database';

import type { DataChanges } from '../dataChanges';

export interface LibraryDependencies {
  database: Database;
  dataChanges: DataChanges;
}

/** Runs `change` in one transaction, and then refreshes every view of the library. */
export async function commitLibraryChange<Result>(
  { database, dataChanges }: LibraryDependencies,
  change: (transaction: QueryContext) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction(change);
  dataChanges.notifyChange('books');
  return result;
}
