import { sql } from 'drizzle-orm';

import { createNodeAdapters } from '@dev/adapters/node/nodeAdapters';
import { createTestDirectory } from '@test/services';

import { DatabaseVersionError } from '../applyMigrations';
import { openDatabase } from '../database';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('first')"];

async function openTestDatabase(directory, migrations) {
  const connection = await createNodeAdapters(directory).sqlDriver.openConnection('test.db');
  return openDatabase(connection, migrations, 'device');
}

describe('migrations', () => {
  let directory;
  beforeEach(async () => {
    directory = createTestDirectory();
    await (await openTestDatabase(directory, [FIRST_MIGRATION])).closeDatabase();
  });

  it('applies only the pending ones', async () => {
    const migrations = [FIRST_MIGRATION, ["INSERT INTO items VALUES ('second')"]];

    const { orm } = await openTestDatabase(directory, migrations);

    expect(await orm.values(sql`SELECT name FROM items`)).toEqual([['first'], ['second']]);
  });

  it('changes nothing when one fails', async () => {
    const migrations = [FIRST_MIGRATION, ['DELETE FROM items', 'INVALID STATEMENT']];
    await expect(openTestDatabase(directory, migrations)).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });

    const { orm } = await openTestDatabase(directory, [FIRST_MIGRATION]);

    expect(await orm.values(sql`SELECT name FROM items`)).toEqual([['first']]);
  });

  it('refuses a database of a newer version', async () => {
    await expect(openTestDatabase(directory, [])).rejects.toThrow(DatabaseVersionError);
  });
});

it("keeps another caller's write when a transaction rolls back", async () => {
  const database = await openTestDatabase(createTestDirectory(), [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.runTransaction(async ({ orm }) => {
      await orm.run(sql`DELETE FROM items`);
      throw new Error('Simulated failure');
    }),
    database.orm.run(sql`INSERT INTO items VALUES ('concurrent')`),
  ]);

  const names = await database.orm.values(sql`SELECT name FROM items`);
  expect(names).toEqual([['first'], ['concurrent']]);
});
