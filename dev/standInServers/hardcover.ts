import express, { type Express } from 'express';

export const HARDCOVER_TEST_TOKEN = 'hc_pat_preview';

export interface HardcoverServerState {
  /** By book id, which also serves as the id of the entry and of its read. */
  userBooks: Record<
    number,
    { status_id: number; privacy_setting_id?: number; progress_pages?: number }
  >;
  /** The next requests get these statuses, in order. */
  failureStatuses: number[];
  operationNames: string[];
}

interface Variables {
  id: number;
  ids: number[];
  bookId: number;
  statusId: number;
  isbn: string;
  text: string;
  input: { book_id: number; status_id: number; privacy_setting_id: number; progress_pages: number };
}

const BOOKS = [
  {
    id: 1,
    title: 'Moby-Dick',
    author: 'Herman Melville',
    release_year: 1851,
    pages: 600,
    isbn: '9780306406157',
  },
  {
    id: 2,
    title: 'Moby-Dick: The Graphic Novel',
    author: 'Herman Melville',
    release_year: 2017,
    pages: 250,
    isbn: '',
  },
];

export function createHardcoverApp(
  state: HardcoverServerState = { userBooks: {}, failureStatuses: [], operationNames: [] },
): Express {
  function updateUserBook(id: number, changes: object): object {
    state.userBooks[id] = { ...state.userBooks[id], ...changes };
    return { result: { id, error: null } };
  }

  const resolvers: Record<string, (variables: Variables) => object> = {
    GetViewer: () => ({ me: [{ id: 7, username: 'ishmael', account_privacy_setting_id: 3 }] }),
    FindEditions: ({ isbn }) => ({
      editions: BOOKS.filter(book => book.isbn === isbn).map(({ id, pages }) => ({
        id,
        book_id: id,
        pages,
        reading_format_id: 4,
      })),
    }),
    SearchBookIds: ({ text }) => ({
      search: { ids: BOOKS.filter(book => text.includes(book.author)).map(book => book.id) },
    }),
    GetBooks: ({ ids }) => ({
      books: BOOKS.filter(book => ids.includes(book.id)).map(book => ({
        ...book,
        cached_contributors: [{ author: { name: book.author } }],
        default_ebook_edition: null,
        default_physical_edition: { id: book.id, pages: book.pages },
      })),
    }),
    GetUserBook({ bookId: id }) {
      const userBook = state.userBooks[id];
      const reads = userBook?.status_id === 2 ? [{ id }] : [];
      return {
        user_books: userBook ? [{ ...userBook, id, edition: null, user_book_reads: reads }] : [],
      };
    },
    CreateUserBook: ({ input }) => updateUserBook(input.book_id, input),
    SetStatus: ({ id, statusId }) => updateUserBook(id, { status_id: statusId }),
    CreateRead: ({ id, input }) => updateUserBook(id, input),
    UpdateRead: ({ id, input }) => updateUserBook(id, input),
  };

  return express().post('/v1/graphql', express.json(), (request, response) => {
    const [, operationName] = request.body.query.split(/\W+/);
    state.operationNames.push(operationName);
    const isAuthorized = request.get('authorization') === `Bearer ${HARDCOVER_TEST_TOKEN}`;
    const failureStatus = isAuthorized ? state.failureStatuses.shift() : 401;
    if (failureStatus) {
      response.status(failureStatus).set('Retry-After', '120').json({ error: 'request_failed' });
    } else {
      response.json({ data: resolvers[operationName](request.body.variables) });
    }
  });
}
