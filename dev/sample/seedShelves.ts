import { listBooks } from '@database/queries/books';
import type { LabelKind } from '@database/tables/labels';
import type { Services } from '@services/createServices';
import { editBook } from '@services/library/editBook';
import { createLabel } from '@services/library/labels';
import { addToReadLater } from '@services/library/readLater';

const LABELS: { kind: LabelKind; name: string; titles: string[] }[] = [
  {
    kind: 'collection',
    name: 'Book club',
    titles: [
      'The Last Pear',
      'Night Train to Orsova',
      'The Slow Orbit',
      'Moby-Dick',
      'Rag and Water',
    ],
  },
  {
    kind: 'collection',
    name: 'By the sea',
    titles: ['Moby-Dick', 'The Keeper of Skerry Light', 'A Winter Count'],
  },
  { kind: 'tag', name: 'Classics', titles: ['Moby-Dick'] },
  { kind: 'tag', name: 'Mystery', titles: ['Night Train to Orsova'] },
  { kind: 'tag', name: 'Nature', titles: ['A Winter Count', 'The Last Pear'] },
  { kind: 'tag', name: 'Science fiction', titles: ['The Slow Orbit'] },
];
const SERIES_NAME = 'Working Lives';
const SERIES_TITLES = ['A Winter Count', 'Rag and Water', 'Letters to a New Baker'];
const READ_LATER_TITLES = ['Letters to a New Baker', 'The Slow Orbit', 'Night Train to Orsova'];

export async function seedShelves(services: Services): Promise<void> {
  const books = await listBooks(services.database);
  const getBookId = (title: string): string => books.find(book => book.title === title)!.id;

  for (const { kind, name, titles } of LABELS) {
    await createLabel({ kind, name, bookIds: titles.map(getBookId) }, services);
  }
  for (const [index, title] of SERIES_TITLES.entries()) {
    const details = { series: SERIES_NAME, seriesIndex: index + 1 };
    await editBook({ bookId: getBookId(title), details }, services);
  }
  await addToReadLater(READ_LATER_TITLES.map(getBookId), services);
  for (const book of books.filter(({ lastReadAt }) => lastReadAt !== null)) {
    await services.passageIndex.indexBook(book);
  }
}
