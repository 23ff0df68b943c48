import { findBook } from '@database/queries/books';
import { listLabels } from '@database/queries/labels';
import { listReadLaterBooks } from '@database/queries/readLater';
import { createTestEpub } from '@test/books';
import { insertBookRecords } from '@test/library';
import { addBook, startServices } from '@test/services';

import type { Services } from '../../createServices';
import { LIBRARY_PREFERENCES } from '../../preferences/libraryPreferences';
import { findNextBook } from '../findNextBook';
import { createLabel, deleteLabel, DuplicateLabelError, renameLabel } from '../labels';
import { addToReadLater, removeFromReadLater } from '../readLater';
import { restartBook, setBookStatus } from '../setBookStatus';
import { deleteSmartShelf, loadSmartShelves } from '../smartShelves';

let services: Services;
let bookIds: string[];

beforeEach(async () => {
  services = await startServices();
  bookIds = await insertBookRecords(services.database, [
    {
      title: 'First',
      series: 'Saga',
      seriesIndex: 1,
      state: { status: 'finished', progress: 1, finishedAt: 5 },
    },
    {
      title: 'Second',
      series: 'Saga',
      seriesIndex: 2,
      state: { status: 'reading', progress: 0.4 },
    },
    { title: 'Tenth', series: 'Saga', seriesIndex: 10 },
    { title: 'Other' },
  ]);
});

const createTag = (name: string) => createLabel({ kind: 'tag', name, bookIds }, services);
const listTags = () => listLabels(services.database, 'tag');

describe('a tag', () => {
  it('cannot repeat a name in another case or spacing', async () => {
    await createTag('Book club');

    await expect(createTag(' BOOK  club ')).rejects.toThrow(DuplicateLabelError);
  });

  it('can have the name of a collection', async () => {
    await createLabel({ kind: 'collection', name: 'Sea' }, services);

    expect(await createTag('Sea')).toMatchObject({ name: 'Sea' });
  });

  it.each(['Ocean', 'SEA'])('keeps its books when renamed from Sea to %s', async name => {
    await renameLabel(await createTag('Sea'), name, services);

    expect(await listTags()).toMatchObject([{ name, bookCount: 4 }]);
  });

  it('cannot be renamed to the name of another', async () => {
    await createTag('Ocean');

    await expect(renameLabel(await createTag('Sea'), 'ocean', services)).rejects.toThrow(
      DuplicateLabelError,
    );
  });

  it('is empty when created again after its deletion', async () => {
    await deleteLabel((await createTag('Sea')).id, services);

    await createLabel({ kind: 'tag', name: 'Sea' }, services);

    expect(await listTags()).toMatchObject([{ name: 'Sea', bookCount: 0 }]);
  });

  it('leaves the filter when deleted', async () => {
    const { preferences } = services;
    const { id } = await createTag('Sea');
    preferences.setPreference(
      LIBRARY_PREFERENCES,
      LIBRARY_PREFERENCES.schema.parse({ tagIds: [id] }),
    );

    await deleteLabel(id, services);

    expect(preferences.getPreference(LIBRARY_PREFERENCES).tagIds).toEqual([]);
  });
});

describe('import', () => {
  const file = createTestEpub({
    metadataXml: '<dc:subject>Sea</dc:subject><dc:subject>sea</dc:subject>',
  });

  it('stores each subject as one tag', async () => {
    await addBook(services, file);

    expect(await listTags()).toMatchObject([{ name: 'Sea', bookCount: 1 }]);
  });

  it('does not bring back a deleted tag', async () => {
    await deleteLabel((await createTag('Sea')).id, services);

    await addBook(services, file);

    expect(await listTags()).toEqual([]);
  });
});

describe('Read-Later', () => {
  const listQueuedTitles = async () =>
    (await listReadLaterBooks(services.database)).map(book => book.title);

  it('keeps the position of a book that is added twice', async () => {
    await addToReadLater([bookIds[1], bookIds[0], bookIds[1]], services);

    expect(await listQueuedTitles()).toEqual(['Second', 'First']);
  });

  it('appends a book that was removed and added again', async () => {
    await addToReadLater([bookIds[0], bookIds[1]], services);
    await removeFromReadLater([bookIds[0]], services);

    await addToReadLater([bookIds[0]], services);

    expect(await listQueuedTitles()).toEqual(['Second', 'First']);
  });
});

it('does not create a deleted default shelf again', async () => {
  const [firstShelf] = await loadSmartShelves(services.database);

  await deleteSmartShelf(firstShelf.id, services);

  expect(await loadSmartShelves(services.database)).toMatchObject([
    { name: 'Not started' },
    { name: 'Finished' },
  ]);
});

it.each([
  ['abandoned', { progress: 0.4, finishedAt: null }],
  ['finished', { progress: 0.4, finishedAt: expect.any(Number) }],
  ['unread', { progress: 0, finishedAt: null }],
])('sets the status %s by hand', async (status, expectedState) => {
  await setBookStatus({ bookIds: [bookIds[1]], status }, services);

  expect(await findBook(services.database, bookIds[1])).toMatchObject({ status, ...expectedState });
});

it('restarts a finished book', async () => {
  await restartBook(bookIds[0], services);

  expect(await findBook(services.database, bookIds[0])).toMatchObject({
    status: 'reading',
    progress: 0,
  });
});

describe('the next book', () => {
  const findBookAfter = async (bookId: string) =>
    findNextBook((await findBook(services.database, bookId))!, services.database);

  it('is the next volume, before anything in Read-Later', async () => {
    await addToReadLater([bookIds[3]], services);

    expect(await findBookAfter(bookIds[0])).toMatchObject({
      source: 'series',
      book: { title: 'Second' },
    });
  });

  it('is the first other unfinished book of Read-Later after the last volume', async () => {
    await addToReadLater([bookIds[0], bookIds[2], bookIds[3]], services);

    expect(await findBookAfter(bookIds[2])).toMatchObject({
      source: 'readLater',
      book: { title: 'Other' },
    });
  });

  it('is null without a series or a queue', async () => {
    expect(await findBookAfter(bookIds[3])).toBeNull();
  });
});
