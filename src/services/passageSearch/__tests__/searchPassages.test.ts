import { sql } from 'drizzle-orm';

import type { Book } from '@database/queries/books';
import { createNumberedParagraphs, createTestEpub } from '@test/books';
import { insertBookRecords } from '@test/library';
import { addBook, listBookFiles, startServices } from '@test/services';

import { deleteBooks } from '../../library/deleteBooks';
import { PASSAGE_INDEX_PATH } from '../../storage/paths';
import { countUnindexedBooks, indexLibrary } from '../indexLibrary';
import { searchBookPassages, searchIndexedBooks } from '../searchPassages';

const FILE = createTestEpub({
  chapters: [
    { title: 'Numbers', body: createNumberedParagraphs('c1', 1000) },
    {
      title: 'Languages',
      body: `<p>The ﬁrst CAFÉ wasn’t near, or open.</p><p>Ёлка стоит.</p>
        <p>吾輩は猫である。名前はまだ無い。</p><p>滿紙荒唐言，一把辛酸淚。</p>`,
    },
  ],
});

let services: Awaited<ReturnType<typeof startServices>>;
let book: Book;

async function startWithBook() {
  services = await startServices();
  book = await addBook(services, FILE);
}

const searchBook = (query: string) => searchBookPassages(query, book.id, 10, services.passageIndex);

describe('in an indexed book', () => {
  beforeAll(async () => {
    await startWithBook();
    await services.passageIndex.indexBook(book);
  });

  it.each([
    ['cafe', 'CAFÉ'],
    ["first café wasn't", 'ﬁrst CAFÉ wasn’t'],
    ['firs', 'ﬁrst'],
    ['ЕЛКА', 'Ёлка'],
    ['猫', '猫'],
    ['まだ無い', 'まだ無い'],
    ['荒唐', '荒唐'],
    ['NEAR OR', 'near, or'],
    ['"open*', 'open'],
  ])('finds %s', async (query, match) => {
    expect(await searchBook(query)).toMatchObject([
      { chapterTitle: 'Languages', snippet: { match } },
    ]);
  });

  it.each([
    '唐荒',
    'open cafe',
    '"',
    '*',
    '',
    'terms:cafe',
    'cafe AND (',
    "'; drop table passages; --",
    '\0',
    '\ud83d',
    '😀',
  ])('finds nothing for %j', async query => {
    expect(await searchIndexedBooks(query, services.passageIndex)).toEqual([]);
  });

  it('locates the matching word in a later passage of a section', async () => {
    const [{ locator }] = await searchBook('c1w777');

    const publication = await services.publications.openPublication(book);
    const { text } = await publication.loadSection(locator.sectionIndex);
    expect(text.slice(locator.offset)).toMatch(/^c1w777 /);
  });
});

describe('the index', () => {
  beforeEach(startWithBook);

  it('lists the book with the most matching passages first', async () => {
    const chapter = { title: 'Part', body: '<p>A cafe.</p>' };
    const otherBook = await addBook(
      services,
      createTestEpub({ title: 'Other', chapters: [chapter, chapter] }),
    );

    await indexLibrary({ isRebuild: false }, services);

    expect(await searchIndexedBooks('cafe', services.passageIndex)).toEqual([
      { bookId: otherBook.id, passageCount: 2 },
      { bookId: book.id, passageCount: 1 },
    ]);
  });

  it('holds a book once after two concurrent requests', async () => {
    await Promise.all([
      services.passageIndex.indexBook(book),
      services.passageIndex.indexBook(book),
    ]);

    expect(await searchBook('cafe')).toHaveLength(1);
  });

  it('continues past a book that cannot be opened', async () => {
    await insertBookRecords(services.database, [{ title: 'No file', addedAt: Date.now() + 1000 }]);

    const task = await indexLibrary({ isRebuild: false }, services);

    expect(task.status).toBe('failed');
    expect(await countUnindexedBooks(services)).toBe(1);
  });

  it('can be rebuilt after its file was damaged', async () => {
    await services.fileSystem.writeFile(PASSAGE_INDEX_PATH, 'not a database'.repeat(100));
    await expect(searchBook('cafe')).rejects.toBeDefined();

    await indexLibrary({ isRebuild: true }, services);

    expect(await searchBook('cafe')).toHaveLength(1);
  });

  it('keeps nothing of a deleted book', async () => {
    await services.passageIndex.indexBook(book);

    await deleteBooks([book.id], services);

    const { orm } = await services.passageIndex.getDatabase();
    expect(
      await orm.values(sql`select id from passages union select rowid from passage_terms('cafe')`),
    ).toEqual([]);
    expect(listBookFiles(services.dataDirectory)).toEqual([]);
  });
});
