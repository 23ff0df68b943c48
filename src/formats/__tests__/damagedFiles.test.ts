import { readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import fc from 'fast-check';
import { range } from 'lodash-es';

import { findBook } from '@database/queries/books';
import { buildCbz } from '@dev/books/buildComic';
import { buildFb2 } from '@dev/books/buildFb2';
import { buildKf8, buildMobi6, buildPalmDoc } from '@dev/books/buildKindleBook';
import { bookErrors } from '@strings/en/bookErrors';
import { createDamagedCopies } from '@test/damagedCopies';
import { startServices, importTestFile } from '@test/services';

import { BookOpenError } from '../bookOpenError';

const images = [Buffer.from('image')];
const ALLOWED_PATH_PATTERN =
  /^(database\/|preferences|content\/(books|covers)\/\w{64}\.|content\/cache\/\w+\/(\w{64}\/|usage))/;

const SAMPLES = {
  'a.mobi': buildMobi6('<a filepos=30>A</a><mbp:pagebreak/><img recindex=1>', { images }),
  'a.azw3': buildKf8([{ title: 'A', body: '<p>A</p><img src="kindle:embed:0001"/>' }], { images }),
  'a.pdb': buildPalmDoc('Memo', 'Chapter 1\n\nText'),
  'a.fb2': buildFb2({
    body: '<section><title><p>A</p></title><image l:href="#a"/></section>',
    imagesById: { a: images[0] },
  }),
  'a.txt': 'Title: A\n\nChapter 1\n\nСнег\n\n第一章\n\n桃《もも》',
  'a.md': '---\ntitle: A\ntags: [b]\n---\n# A\n\n[a](#a)\n\n| A |\n| - |\n| 1 |',
  'a.cbz': buildCbz({ '1.jpg': images[0], 'ComicInfo.xml': Buffer.from('<Title>A</Title>') }),
};

/** Returns "opened" or an error code. It throws any error that is not a `BookOpenError`. */
async function readWholeBook(services, file) {
  const result = await importTestFile(services, file);
  if (result.status === 'failed') {
    return result.errorCode;
  }
  try {
    const book = await findBook(services.database, result.bookId);
    const publication = await services.publications.openPublication(book);
    for (const sectionIndex of range(publication.sectionCount)) {
      const { resourcePaths } = await publication.loadSection(sectionIndex);
      await publication.prepareResources(resourcePaths);
    }
    return 'opened';
  } catch (error) {
    if (error instanceof BookOpenError) {
      return error.code;
    }
    throw error;
  }
}

function listUnexpectedFiles(dataDirectory) {
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(dataDirectory, join(entry.parentPath, entry.name)))
    .filter(path => !ALLOWED_PATH_PATTERN.test(path));
}

it.each(Object.keys(SAMPLES))(
  'gives a book or a typed error for a damaged %s, and writes only its own files',
  async name => {
    const services = await startServices();

    await fc.assert(
      fc.asyncProperty(createDamagedCopies(Buffer.from(SAMPLES[name])), async bytes => {
        const outcome = await readWholeBook(services, { name, bytes });
        expect(['opened', ...Object.keys(bookErrors)]).toContain(outcome);
      }),
      { seed: 4, numRuns: 80 },
    );

    expect(listUnexpectedFiles(services.dataDirectory)).toEqual([]);
  },
);
