import { findBook, type Book } from '@database/queries/books';
import { createTestEpub } from '@test/books';
import { listTitles } from '@test/library';
import { addBook, startServices } from '@test/services';

import type { Services } from '../../createServices';
import { BOOK_DETAILS_SCHEMA, formatBookDetails } from '../bookDetailsSchema';
import { editBook, stageCover } from '../editBook';
import {
  findMetadataCandidates,
  listMetadataChanges,
  parseMetadataQuery,
  stageCandidateCover,
} from '../fetchMetadata';

let services: Services;
let book: Book;

beforeEach(async () => {
  services = await startServices();
  book = await addBook(services, createTestEpub());
});

async function applyCover(coverId: number) {
  const stagedCoverPath = await stageCandidateCover(
    `https://covers.openlibrary.org/b/id/${coverId}-L.jpg`,
    services,
  );
  await editBook({ bookId: book.id, details: {}, stagedCoverPath }, services);
}

it('finds a book by its edited title', async () => {
  await editBook({ bookId: book.id, details: { title: 'Éclair' } }, services);

  expect(await listTitles(services.database, { criteria: { foldedQuery: 'eclair' } })).toEqual([
    'Éclair',
  ]);
});

it.each([1, 2])(
  'keeps only the current file after replacing cover 1 with cover %i',
  async coverId => {
    await applyCover(1);

    await applyCover(coverId);

    const { coverPath } = (await findBook(services.database, book.id))!;
    const entries = await services.fileSystem.listDirectory('content/covers');
    expect(entries.map(({ name }) => `content/covers/${name}`)).toEqual([coverPath]);
  },
);

it('rejects a cover that is not an image', async () => {
  await expect(
    stageCover(path => services.fileSystem.writeFile(path, 'text'), services),
  ).rejects.toBeDefined();
});

describe('the details form', () => {
  const parseForm = (values: object) =>
    BOOK_DETAILS_SCHEMA.safeParse({ ...formatBookDetails(book), ...values });

  it.each([
    [{ isbn: '978-0-14-243724-7' }, { isbn: '9780142437247' }],
    [{ series: 'Saga', seriesIndex: '2,5' }, { seriesIndex: 2.5 }],
    [{ description: '  ' }, { description: null }],
  ])('converts %j', (values, expectedDetails) => {
    expect(parseForm(values).data).toMatchObject(expectedDetails);
  });

  it.each([
    [{ title: ' ' }, 'title'],
    [{ isbn: '9780142437248' }, 'isbn'],
    [{ series: 'Saga', seriesIndex: 'two' }, 'seriesIndex'],
    [{ seriesIndex: '2' }, 'series'],
  ])('rejects %j at the field %s', (values, field) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('a metadata lookup', () => {
  it('finds an edition by a typed ISBN', async () => {
    const candidates = await findMetadataCandidates(
      parseMetadataQuery('978-0-14-243724-7'),
      services.httpClient,
    );

    expect(candidates).toMatchObject([
      { title: 'Moby-Dick; or, The Whale', authors: ['Herman Melville'], isbn: '9780142437247' },
    ]);
  });

  it('uses the title if the ISBN is unknown', async () => {
    const query = { isbn: '9780306406157', title: 'New Baker', author: '' };

    expect(await findMetadataCandidates(query, services.httpClient)).toMatchObject([
      { authors: ['Anselm Roe'] },
    ]);
  });

  it('does not offer to erase a value that the candidate lacks', () => {
    const candidate = { title: 'New', authors: [], isbn: null, publishDate: null, coverUrl: null };

    expect(listMetadataChanges(book, candidate)).toEqual([{ field: 'title', value: 'New' }]);
  });
});
