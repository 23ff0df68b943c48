import { tombstoneAnnotation } from '@database/queries/annotations';
import { findBook } from '@database/queries/books';
import { listLabels } from '@database/queries/labels';
import { listNoteConflicts } from '@database/queries/noteConflicts';
import { createTestEpub } from '@test/books';
import { addBook, listBookFiles } from '@test/services';
import { addNote, editNote, listConflictNotes, listNotes, syncInOrder } from '@test/sync';
import {
  DAY_MS,
  runWithClockOffset,
  startSyncedDevice,
  startSyncedPair,
} from '@test/syncedDevices';

import { deleteBook } from '../../library/deleteBook';
import { editBook } from '../../library/editBook';
import { createLabel } from '../../library/labels';
import { loadReaderStart } from '../../reading/loadReaderStart';
import { savePosition } from '../../reading/savePosition';
import { resolveNoteConflict } from '../noteConflicts';

let server, first, second, book, file;

beforeEach(async () => {
  ({ server, first, second, book, file } = await startSyncedPair());
});

function saveProgress(device, progress) {
  return savePosition(
    device.database,
    book.id,
    { sectionIndex: 0, offset: progress * 100, quote: '' },
    progress,
  );
}

describe('offline additions and a deletion', () => {
  beforeEach(async () => {
    await addNote(first, book.id, 'from first');
    await addNote(second, book.id, 'from second');
    await tombstoneAnnotation(second.database, 'shared');
  });

  async function expectUnion() {
    expect(await listNotes(first)).toEqual(['from first', 'from second']);
    expect(await listNotes(second)).toEqual(['from first', 'from second']);
    expect(server.listArchivePaths()).toHaveLength(1);
  }

  it('merge when the first device syncs first', async () => {
    await syncInOrder(first, second, first);

    await expectUnion();
  });

  it('merge when the second device syncs first', async () => {
    await syncInOrder(second, first, second);

    await expectUnion();
  });

  it('merge when both devices download before either uploads', async () => {
    const heldUploads = [];
    server.intercept = (request, _response, next) => {
      if (request.method !== 'PUT') {
        next();
      } else if (heldUploads.push(next) === 2) {
        server.intercept = null;
        heldUploads.forEach(resumeUpload => resumeUpload());
      }
    };
    await Promise.all([syncInOrder(first), syncInOrder(second)]);
    expect(server.listArchivePaths()).toHaveLength(2);

    await syncInOrder(first, second);

    await expectUnion();
  });
});

describe('positions', () => {
  it('are not reset by a device with a fast clock that only opens the book, or by a fresh install', async () => {
    await runWithClockOffset(DAY_MS, () => saveProgress(second, 0.1));
    await syncInOrder(second, first);
    await saveProgress(first, 0.8);
    await second.sync.downloadBook(book);
    await runWithClockOffset(DAY_MS, () => loadReaderStart(book.id, undefined, second));
    const third = await startSyncedDevice(server.account);

    await syncInOrder(third, second, first, second, third);

    for (const { database } of [first, second, third]) {
      expect(await findBook(database, book.id)).toMatchObject({ progress: 0.8 });
    }
  });

  it('survive a later title edit on another device', async () => {
    await saveProgress(first, 0.5);
    await editBook({ bookId: book.id, details: { title: 'Renamed' } }, second);

    await syncInOrder(first, second);

    expect(await findBook(second.database, book.id)).toMatchObject({
      title: 'Renamed',
      progress: 0.5,
    });
  });

  it('survive an import of the same file on another device', async () => {
    await saveProgress(first, 0.5);
    const third = await startSyncedDevice(server.account);
    await addBook(third, file);

    await syncInOrder(first, third);

    expect(await findBook(third.database, book.id)).toMatchObject({ progress: 0.5 });
  });
});

describe('a note', () => {
  async function editOnBothDevices() {
    await editNote(first, 'shared', 'earlier');
    await runWithClockOffset(1000, () => editNote(second, 'shared', 'later'));
    await syncInOrder(first, second, first);
  }

  it('that two devices edit keeps the losing text on both', async () => {
    await editOnBothDevices();

    for (const device of [first, second]) {
      expect(await listNotes(device)).toEqual(['later']);
      expect(await listConflictNotes(device)).toEqual(['earlier']);
    }
  });

  it('has its conflict resolved on every device', async () => {
    await editOnBothDevices();
    const [{ conflict }] = await listNoteConflicts(first.database);

    await resolveNoteConflict({ conflictId: conflict.id, resolution: 'append' }, first);
    await syncInOrder(first, second);

    expect(await listNotes(second)).toEqual(['later\n\nearlier']);
    expect(await listConflictNotes(second)).toEqual([]);
  });

  it('that is edited on one device after the other has no conflict', async () => {
    await editNote(first, 'shared', 'draft');
    await syncInOrder(first, second);
    await editNote(second, 'shared', 'final');

    await syncInOrder(second, first);

    expect(await listConflictNotes(first)).toEqual([]);
  });

  it('keeps an edit that a later deletion had not seen', async () => {
    await editNote(first, 'shared', 'unseen');
    await runWithClockOffset(1000, () => tombstoneAnnotation(second.database, 'shared'));

    await syncInOrder(second, first);

    expect(await listConflictNotes(first)).toEqual(['unseen']);
  });
});

describe('a deleted book', () => {
  it('loses its record, notes and files on the other device', async () => {
    await deleteBook(book, second);

    await syncInOrder(second, first);

    expect(await findBook(first.database, book.id)).toBeNull();
    expect(await listNotes(first)).toEqual([]);
    expect(listBookFiles(first.dataDirectory)).toEqual([]);
  });

  it('loses a tag that the other device has added meanwhile', async () => {
    await deleteBook(book, second);
    await createLabel({ kind: 'tag', name: 'Sea', bookIds: [book.id] }, first);

    await syncInOrder(second, first);

    expect(await listLabels(first.database, 'tag')).toMatchObject([{ bookCount: 0 }]);
  });

  it('returns without its notes when a device that never had it imports it later', async () => {
    await deleteBook(book, first);
    const third = await startSyncedDevice(server.account);
    await runWithClockOffset(1000, () => addBook(third, file));

    await syncInOrder(first, third, first);

    expect(await findBook(first.database, book.id)).toMatchObject({ title: book.title });
    expect(await third.fileSystem.hasEntry(book.filePath)).toBe(true);
    expect(await listNotes(third)).toEqual([]);
  });

  it('stays deleted although its import has a later time from a fast clock', async () => {
    const futureBook = await runWithClockOffset(DAY_MS, () =>
      addBook(first, createTestEpub({ title: 'Future' })),
    );
    await syncInOrder(first, second);
    await deleteBook(futureBook, second);

    await syncInOrder(second, first);

    expect(await findBook(first.database, futureBook.id)).toBeNull();
  });

  it('returns if the other device has written a note that the deletion had not seen', async () => {
    await addNote(first, book.id, 'unseen');
    await deleteBook(book, second);

    await syncInOrder(second, first, second);

    expect(await findBook(second.database, book.id)).toMatchObject({ title: book.title });
    expect(await listNotes(second)).toEqual(['unseen']);
  });
});
