import fc from 'fast-check';

import { tombstoneAnnotation } from '@database/queries/annotations';
import { listBooks } from '@database/queries/books';
import { getRecords, readSnapshot } from '@database/queries/syncedRecords';
import { annotations } from '@database/tables/annotations';
import { insertBookRecords } from '@test/library';
import {
  addNote,
  editNote,
  listConflictNotes,
  listNotes,
  startSyncServer,
  syncInOrder,
} from '@test/sync';
import { DAY_MS, runWithClockOffset, startSyncedDevice } from '@test/syncedDevices';

import { deleteBook } from '../../library/deleteBook';
import { editBook } from '../../library/editBook';
import { savePosition } from '../../reading/savePosition';

const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const BOOK_TITLES = ['Alpha', 'Beta', 'Gamma'];

async function listLiveAnnotations({ database }) {
  return getRecords(await readSnapshot(database), annotations).filter(row => !row.deletedAt);
}

/** `model` holds the note texts and the books that no user has replaced or deleted. */
const EDITS = {
  async addNote({ device, book, text, model }) {
    await addNote(device, book.id, text);
    model.notes.add(text);
  },
  async editNote({ device, notes: [note], text, model }) {
    if (note) {
      await editNote(device, note.id, text);
      model.notes.delete(note.note);
      model.notes.add(text);
    }
  },
  async deleteNote({ device, notes: [note], model }) {
    if (note) {
      await tombstoneAnnotation(device.database, note.id);
      model.notes.delete(note.note);
    }
  },
  async deleteBook({ device, book, notes, model }) {
    await deleteBook(book, device);
    model.titles.delete(book.title);
    notes.forEach(({ note }) => model.notes.delete(note));
  },
  editBook: ({ device, book, text }) =>
    editBook({ bookId: book.id, details: { author: text } }, device),
  savePosition: ({ device, book, text }) =>
    savePosition(device.database, book.id, { sectionIndex: 0, offset: 0, quote: text }, 0.5),
};

/** Imports the book instead if `device` does not have it. */
async function applyEdit({ name, title }, device, text, model) {
  const book = (await listBooks(device.database)).find(candidate => candidate.title === title);
  if (!book) {
    return insertBookRecords(device.database, [{ title, addedAt: Date.now() }]);
  }
  const notes = (await listLiveAnnotations(device)).filter(({ bookId }) => bookId === book.id);
  return EDITS[name]({ device, book, notes, text, model });
}

const ROUND = fc.record({
  edits: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      name: fc.constantFrom('addNote', 'editNote', 'editNote', ...Object.keys(EDITS)),
      title: fc.constantFrom(...BOOK_TITLES),
    }),
    { minLength: 2, maxLength: 8 },
  ),
  syncingIndexes: fc.shuffledSubarray([0, 1, 2]),
  failingRequestIndexes: fc.array(fc.nat(20), { maxLength: 2 }),
});

async function checkConvergence(rounds) {
  const server = await startSyncServer();
  const devices = await Promise.all(CLOCK_OFFSETS_MS.map(() => startSyncedDevice(server.account)));
  const bookIds = await insertBookRecords(
    devices[0].database,
    BOOK_TITLES.map(title => ({ title })),
  );
  await Promise.all(bookIds.map(bookId => addNote(devices[0], bookId, bookId)));
  await syncInOrder(devices[0], devices[1]);
  const model = { notes: new Set(bookIds), titles: new Set(BOOK_TITLES) };
  let editCount = 0;

  for (const { edits, syncingIndexes, failingRequestIndexes } of rounds) {
    for (const edit of edits) {
      await runWithClockOffset(CLOCK_OFFSETS_MS[edit.deviceIndex], () =>
        applyEdit(edit, devices[edit.deviceIndex], `text ${editCount++}`, model),
      );
    }
    let requestCount = 0;
    server.intercept = (_request, response, next) =>
      failingRequestIndexes.includes(requestCount++) ? response.sendStatus(500) : next();
    await Promise.all(syncingIndexes.map(index => devices[index].sync.runSync()));
  }
  server.intercept = null;
  await syncInOrder(...devices, ...devices, ...devices);

  const snapshots = await Promise.all(devices.map(({ database }) => readSnapshot(database)));
  expect(snapshots.slice(1)).toEqual([snapshots[0], snapshots[0]]);
  const keptNotes = [...(await listNotes(devices[0])), ...(await listConflictNotes(devices[0]))];
  expect(keptNotes).toEqual(expect.arrayContaining([...model.notes]));
  const books = await listBooks(devices[0].database);
  expect(books.map(({ title }) => title)).toEqual(expect.arrayContaining([...model.titles]));
  const annotatedIds = (await listLiveAnnotations(devices[0])).map(({ bookId }) => bookId);
  expect(books.map(({ id }) => id)).toEqual(expect.arrayContaining(annotatedIds));
  await Promise.all(devices.map(({ database }) => database.closeDatabase()));
}

it('converges on three devices and loses nothing that was not deleted', async () => {
  const property = fc.asyncProperty(
    fc.array(ROUND, { minLength: 4, maxLength: 8 }),
    checkConvergence,
  );

  await fc.assert(property, {
    seed: 11,
    numRuns: Number(process.env.RUN_COUNT ?? 20),
    endOnFailure: true,
  });
}, 600_000);
