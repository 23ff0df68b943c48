import { expect } from '@playwright/test';
import { range, sum } from 'lodash-es';

import { listBooks } from '@database/queries/books';
import { runWithServices } from '@dev/headless/runWithServices';
import { convertToEpub } from '@services/conversion/conversionJobs';
import { deleteBook } from '@services/library/deleteBook';
import { getBookPassword } from '@services/storage/bookPasswords';
import {
  createPdfFromLines,
  createScannedPdf,
  createTestPdf,
  createTwoColumnPdf,
  NUMBERED_SENTENCES,
} from '@test/pdfs';
import { speakUntil } from '@test/speech';
import { writeNestedPdf } from '@test/writeNestedPdf';

import {
  captureDataAtProgress,
  expectRepeatedImportToComplete,
  listFiles,
  runAtProgress,
} from './support/interruptedTasks';
import { importAndOpenBook, openBookById, test } from './support/pdfServices';

test.describe('import', () => {
  test('a junk title gives way to the file name', async ({ services }) => {
    const { book } = await importAndOpenBook(
      services,
      await createTestPdf({ title: 'Microsoft Word - a.doc' }),
    );

    expect(book).toMatchObject({
      title: 'report',
      author: 'Ada Writer',
      coverPath: expect.any(String),
    });
  });

  test('a file with only an owner password opens', async ({ services }) => {
    const { publication } = await importAndOpenBook(
      services,
      await createTestPdf({ ownerPassword: 'owner' }),
    );

    expect((await publication.loadSection(0)).text).toContain('p1w0 p1w1');
  });

  test('deleting a book deletes its password', async ({ services }) => {
    const { book } = await importAndOpenBook(
      services,
      await createTestPdf({ userPassword: 'tide' }),
      'tide',
    );
    expect(await getBookPassword(book, services.secrets)).toBe('tide');

    await deleteBook(book, services);

    expect(await getBookPassword(book, services.secrets)).toBeNull();
  });

  test('20 PDFs, one corrupt, terminated at 10 and imported again, are 19 books', ({ services }) =>
    expectRepeatedImportToComplete(services, 20));

  test('no read of a 20 MB file, from import through every page, exceeds 8 MB', async ({
    services,
  }) => {
    const { fileSystem } = services;
    const readSizesBytes = [];
    for (const name of ['readBytes', 'readRange']) {
      const originalRead = fileSystem[name];
      fileSystem[name] = async (...parameters) => {
        const bytes = await originalRead(...parameters);
        readSizesBytes.push(bytes.length);
        return bytes;
      };
    }

    const path = writeNestedPdf(test.info().outputPath('large.pdf'), 20, 1000);
    const { publication } = await importAndOpenBook(services, path);
    for (const pageIndex of range(20)) {
      await publication.loadSection(pageIndex);
    }

    expect(sum(readSizesBytes)).toBeGreaterThan(20e6);
    expect(Math.max(...readSizesBytes)).toBeLessThanOrEqual(8e6);
  });
});

test.describe('converting two columns with a spanning heading, a side image and a scanned page', () => {
  async function convertFixture(services) {
    const { book } = await importAndOpenBook(services, await createTwoColumnPdf());
    return convertToEpub(book, services);
  }

  test('each sentence appears once, in order', async ({ services }) => {
    const { publication } = await openBookById(
      services,
      (await convertFixture(services)).result.bookId,
    );

    const text = (await publication.loadSectionTexts()).join(' ').replace(/\s+/g, ' ').trim();

    expect(text).toBe(
      ['A Heading That Spans Both of the Columns', ...NUMBERED_SENTENCES].join(' '),
    );
  });

  test('the image is kept, and the scanned page is kept and reported', async ({ services }) => {
    const { result } = await convertFixture(services);
    const { publication } = await openBookById(services, result.bookId);

    expect((await publication.loadSection(0)).resourcePaths).toHaveLength(2);
    expect(result.note).toBe('Page 3 has no text and was kept as a picture.');
  });

  test('cancelling adds no book and leaves no file', async ({ services }) => {
    runAtProgress(services, 1, services.taskQueue.cancelTask);

    expect((await convertFixture(services)).status).toBe('cancelled');
    expect(await listBooks(services.database)).toHaveLength(1);
    expect(listFiles('data/temporary')).toEqual([]);
  });

  test('an interrupted job can be retried after a restart', async ({ services }) => {
    const directory = captureDataAtProgress(services, 1);
    await convertFixture(services);

    await runWithServices(directory, async ({ database, taskQueue }) => {
      const [task] = taskQueue.store.getState().tasks;
      expect(task).toMatchObject({ status: 'failed', error: { code: 'interrupted' } });

      await taskQueue.retryTask(task);

      expect((await listBooks(database)).map(book => book.format).sort()).toEqual(['epub', 'pdf']);
    });
  });
});

test.describe('read-aloud', () => {
  const PAGES = [
    ['The harbour was built in a single summer. Its wall', 'has stood ever since.'],
    [
      'The masons came from the north. They left behind',
      'them a tower, a chapel and a quite remark-',
    ],
    ['able quantity of unpaid bills. Nobody in the town', 'has forgotten it.'],
    ['The herring arrived in the following year.'],
    ['So did the tax collector.'],
  ];
  const getPlayback = services => services.readAloud.store.getState().playback;

  test('the utterances of a five-page PDF equal its body sentences', async ({
    services,
    device,
  }) => {
    const { book } = await importAndOpenBook(services, await createPdfFromLines(PAGES));

    await services.readAloud.startListening(book);
    await speakUntil(device.speech, () => getPlayback(services)?.status !== 'playing');

    expect(device.speech.state.utterances.map(utterance => utterance.text)).toEqual([
      'The harbour was built in a single summer.',
      'Its wall has stood ever since.',
      'The masons came from the north.',
      'They left behind them a tower, a chapel and a quite remarkable quantity of unpaid bills.',
      'Nobody in the town has forgotten it.',
      'The herring arrived in the following year.',
      'So did the tax collector.',
    ]);
  });

  test('text that was extracted ahead is read to the end with the screen off', async ({
    services,
    device,
  }) => {
    const { book, publication } = await importAndOpenBook(
      services,
      await createPdfFromLines(PAGES),
    );
    await services.readAloud.startListening(book);
    await expect.poll(() => publication.isSectionConverted(4)).toBe(true);

    device.setForeground(false);
    await speakUntil(device.speech, () => getPlayback(services)?.status !== 'playing');

    expect(device.speech.state.utterances.at(-1).text).toBe('So did the tax collector.');
  });

  test('with the screen off, speech pauses at a page that is not extracted and says why', async ({
    services,
    device,
  }) => {
    const { book } = await importAndOpenBook(services, await createPdfFromLines(PAGES));
    await services.readAloud.startListening(book);

    device.setForeground(false);
    await speakUntil(device.speech, () => getPlayback(services)?.status !== 'playing');

    await expect
      .poll(() => device.speech.state)
      .toMatchObject({
        status: 'paused',
        metadata: { subtitle: 'Open Deckle to prepare the next page' },
      });
  });

  test('a scan is refused', async ({ services }) => {
    const { book } = await importAndOpenBook(services, await createScannedPdf());

    expect(await services.readAloud.startListening(book)).toBe('scan');
  });
});
