import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { PROJECT_DIRECTORY } from './projectPaths';

// Metro cannot import .sql files, so the app reads their statements from one JSON file.
const migrationsFolder = join(PROJECT_DIRECTORY, 'src/database/migrations');
const migrations = readMigrationFiles({ migrationsFolder }).map(migration =>
  migration.sql.map(statement => statement.trim()),
);
writeFileSync(join(migrationsFolder, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
