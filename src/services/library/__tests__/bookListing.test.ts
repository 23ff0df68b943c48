import type { Database } from '@database/database';
import { listBookPage } from '@database/queries/bookListing';
import { insertBookRecords, listTitles } from '@test/library';
import { startServices } from '@test/services';

import { foldText } from '../../search/foldText';
import { createLabel } from '../labels';
import { getRuleCriteria } from '../smartShelves';

let database: Database;

beforeAll(async () => {
  const services = await startServices();
  database = services.database;
  const [firstId] = await insertBookRecords(database, [
    {
      title: 'The Zebra',
      author: 'Émile Roux',
      state: { status: 'reading', progress: 0.5, lastReadAt: 100 },
    },
    { title: 'Tide 10', author: 'Bo', series: 'Sea', seriesIndex: 10, format: 'txt' },
    {
      title: 'Tide 2',
      author: 'Bo',
      series: 'sea',
      seriesIndex: 2,
      state: { status: 'finished', progress: 1 },
    },
    { title: 'Été 100%', state: { status: 'abandoned', progress: 0.499 } },
  ]);
  await createLabel({ kind: 'tag', name: '動物記', bookIds: [firstId] }, services);
});

it.each([
  ['recent', ['The Zebra', 'Été 100%', 'Tide 2', 'Tide 10']],
  ['added', ['Été 100%', 'Tide 2', 'Tide 10', 'The Zebra']],
  ['title', ['Été 100%', 'Tide 2', 'Tide 10', 'The Zebra']],
  ['author', ['Tide 2', 'Tide 10', 'The Zebra', 'Été 100%']],
  ['series', ['Tide 2', 'Tide 10', 'Été 100%', 'The Zebra']],
  ['progress', ['Tide 2', 'The Zebra', 'Été 100%', 'Tide 10']],
])('sorts by %s', async (sortKey, expectedTitles) => {
  expect(await listTitles(database, { sortKey })).toEqual(expectedTitles);
});

it('keeps a book without an author last in reverse order', async () => {
  expect(await listTitles(database, { sortKey: 'author', isSortReversed: true })).toEqual([
    'The Zebra',
    'Tide 10',
    'Tide 2',
    'Été 100%',
  ]);
});

it('requires every filter, and any value within one', async () => {
  const criteria = { formats: ['epub'], statuses: ['unread', 'reading', 'finished'] };

  expect(await listTitles(database, { criteria })).toEqual(['Tide 2', 'The Zebra']);
});

it('groups a series under its first book in the sort order', async () => {
  const listing = { criteria: {}, sortKey: 'title', isGroupedBySeries: true };

  expect(await listBookPage(database, listing, 2, 1)).toMatchObject([
    { title: 'Tide 2', groupSize: 2 },
    { title: 'The Zebra', groupSize: 1 },
  ]);
});

it.each([
  ['author', 'contains', 'EMILE', ['The Zebra']],
  ['author', 'is', 'bo', ['Tide 2', 'Tide 10']],
  ['author', 'excludes', 'bo', ['Été 100%', 'The Zebra']],
  ['format', 'is', 'txt', ['Tide 10']],
  ['format', 'isNot', 'epub', ['Tide 10']],
  ['progress', 'atLeast', 50, ['Tide 2', 'The Zebra']],
  ['progress', 'atMost', 49, ['Été 100%', 'Tide 10']],
  ['status', 'is', 'abandoned', ['Été 100%']],
  ['status', 'isNot', 'abandoned', ['Tide 2', 'Tide 10', 'The Zebra']],
])('applies the rule %s %s %s', async (field, op, value, expectedTitles) => {
  expect(await listTitles(database, { criteria: getRuleCriteria({ field, op, value }) })).toEqual(
    expectedTitles,
  );
});

it.each([
  ['ETE', ['Été 100%']],
  ['roux zeb', ['The Zebra']],
  ['sea', ['Tide 2', 'Tide 10']],
  ['動物', ['The Zebra']],
  ['%', ['Été 100%']],
  ['_', []],
  ["' or 1=1 --", []],
])('searches details for %s', async (query, expectedTitles) => {
  expect(await listTitles(database, { criteria: { foldedQuery: foldText(query) } })).toEqual(
    expectedTitles,
  );
});
