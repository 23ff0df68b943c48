import { join } from 'node:path';

import { createNodeSqlDriver } from '@dev/adapters/node/sqlDriver';

export async function openDatabaseAsync(name: string, _options: object, directory: string) {
  const connection = await createNodeSqlDriver(path => join(directory, path)).openConnection(name);
  return {
    closeAsync: connection.closeConnection,
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: never[]) {
        const rows = await connection.executeStatement(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
