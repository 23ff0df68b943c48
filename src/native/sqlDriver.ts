import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@platform/sqlConnection';

import { getAbsolutePath, prepareDataDirectory } from './dataDirectory';

export const sqlDriver: SqlDriver = {
  async openConnection(path) {
    await prepareDataDirectory();
    const separatorIndex = path.lastIndexOf('/');
    const database = await openDatabaseAsync(
      path.slice(separatorIndex + 1),
      // Finalizing the statements that FTS5 owns would crash closeAsync.
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
      getAbsolutePath(path.slice(0, separatorIndex)),
    );

    return {
      async executeStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      closeConnection: () => database.closeAsync(),
    };
  },
};
