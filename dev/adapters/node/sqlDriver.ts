import BetterSqlite3 from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@platform/sqlConnection';

import { createParentDirectory, type PathResolver } from './fileSystem';

export function createNodeSqlDriver(resolvePath: PathResolver): SqlDriver {
  return {
    async openConnection(path) {
      const database = new BetterSqlite3(await createParentDirectory(resolvePath(path)));
      return {
        async executeStatement(sql, parameters) {
          const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
          if (statement.reader) {
            return statement.raw().all(...parameters);
          }
          statement.run(...parameters);
          return [];
        },
        async closeConnection() {
          database.close();
        },
      };
    },
  };
}
