import { countAnnotations, insertAnnotation, listAnnotations } from '@database/queries/annotations';
import { annotations } from '@database/tables/annotations';
import { openAnnotatableBook } from '@test/annotations';

import { deleteBook } from '../../library/deleteBook';
import { createBookmark } from '../createAnnotation';
import { deleteAnnotation, restoreAnnotation, saveNote } from '../editAnnotation';
import { findBookmarkOnPage, findHighlightAt, loadNearbyHighlights } from '../resolveAnnotations';

const createRange = (startOffset, endOffset) => ({
  start: { sectionIndex: 0, offset: startOffset },
  end: { sectionIndex: 0, offset: endOffset },
});

it('recolours a range that is highlighted again', async () => {
  const { database, highlightText } = await openAnnotatableBook();
  await highlightText('Ishmael', 'yellow');
  await highlightText('Ishmael', 'blue');
  expect(await listAnnotations(database, {})).toMatchObject([{ color: 'blue' }]);
});

it('turns a note back into a highlight when its text is blank', async () => {
  const { database, highlightText } = await openAnnotatableBook();
  const highlight = await highlightText('Ishmael');
  await saveNote(database, highlight, 'Narrator');
  await saveNote(database, highlight, ' \n');
  expect(await listAnnotations(database, {})).toMatchObject([{ type: 'highlight', note: null }]);
});

describe('listAnnotations', () => {
  let database;
  beforeAll(async () => {
    const openBook = await openAnnotatableBook();
    database = openBook.database;
    await createBookmark(openBook, { sectionIndex: 0, offset: 32 }, openBook.services);
    await saveNote(database, await openBook.highlightText('years', 'blue'), 'ÉTÉ, 100% sure');
    await openBook.highlightText('Ishmael');
  });

  it.each([
    [{}, ['Ishmael', 'years', 'I went to sea.']],
    [{ color: 'blue' }, ['years']],
    [{ type: 'highlight' }, ['Ishmael', 'years']],
    [{ type: 'note' }, ['years']],
    [{ type: 'bookmark' }, ['I went to sea.']],
    [{ bookId: 'other' }, []],
    [{ foldedQuery: 'ishm' }, ['Ishmael']],
    [{ foldedQuery: 'ete' }, ['years']],
    [{ foldedQuery: '%' }, ['years']],
  ])('applies the filter %j', async (filter, expectedTexts) => {
    expect((await listAnnotations(database, filter)).map(({ text }) => text)).toEqual(
      expectedTexts,
    );
  });
});

it('erases the content of a deleted annotation', async () => {
  const { database, services, highlightText } = await openAnnotatableBook();
  const highlight = await highlightText('Ishmael');
  await saveNote(database, highlight, 'Narrator');
  await deleteAnnotation(highlight, services);
  const [tombstone] = await database.orm.select().from(annotations);
  expect(JSON.stringify(tombstone)).not.toMatch(/ishmael|narrator|loomings/i);
});

it('restores a deleted annotation with its note', async () => {
  const { database, services, highlightText } = await openAnnotatableBook();
  await saveNote(database, await highlightText('Ishmael'), 'Narrator');
  const [annotation] = await listAnnotations(database, {});
  await deleteAnnotation(annotation, services);
  await restoreAnnotation(annotation, services);
  expect(await listAnnotations(database, {})).toMatchObject([
    { text: 'Ishmael', note: 'Narrator' },
  ]);
});

it('deletes the annotations of a deleted book', async () => {
  const { book, database, services, highlightText } = await openAnnotatableBook();
  await highlightText('Ishmael');
  await deleteBook(book, services);
  expect(await countAnnotations(database, { bookId: book.id })).toBe(0);
});

it('finds a highlight by its quote after the offsets have shifted', async () => {
  const openBook = await openAnnotatableBook();
  const highlight = await openBook.highlightText('Ishmael');
  await insertAnnotation(openBook.database, {
    ...highlight,
    locatorStart: { ...highlight.locatorStart, offset: 11 },
    locatorEnd: { ...highlight.locatorEnd, offset: 18 },
  });
  const [{ range }] = await loadNearbyHighlights(openBook.database, openBook, 0);
  expect(range).toEqual(createRange(8, 15));
});

it('gives a tap to the shorter of two overlapping highlights', async () => {
  const openBook = await openAnnotatableBook();
  await openBook.highlightText('me');
  await openBook.highlightText('Call me Ishmael');
  const highlights = await loadNearbyHighlights(openBook.database, openBook, 0);
  expect(findHighlightAt(highlights, createRange(5, 7)).text).toBe('me');
});

it.each([
  ['contains it', createRange(0, 20), true],
  ['ends at it', createRange(0, 10), false],
  ['starts at it and has no text', createRange(10, 10), true],
])('matches a bookmark against a page that %s', (_description, page, isExpected) => {
  const bookmark = { locatorStart: { sectionIndex: 0, offset: 10 } };
  expect(findBookmarkOnPage([bookmark], page) === bookmark).toBe(isExpected);
});
