import { z } from 'zod';

export interface Operation<Result> {
  document: string;
  resultSchema: z.ZodType<Result>;
}

const id = z.number();
const pages = z.number().nullable();
const edition = z.object({ id, pages }).nullable();
const mutationResult = z.object({
  result: z.object({ id: id.nullable(), error: z.string().nullable() }),
});

export const OPERATIONS = {
  getViewer: {
    document: 'query GetViewer { me { id username account_privacy_setting_id } }',
    resultSchema: z.object({
      me: z
        .array(z.object({ id, username: z.string().nullable(), account_privacy_setting_id: id }))
        .min(1),
    }),
  },
  findEditions: {
    document: `query FindEditions($isbn: String!) {
      editions(where: { _or: [{ isbn_13: { _eq: $isbn } }, { isbn_10: { _eq: $isbn } }] }, limit: 5) {
        id book_id pages reading_format_id
      }
    }`,
    resultSchema: z.object({
      editions: z.array(z.object({ id, book_id: id, pages, reading_format_id: id })),
    }),
  },
  searchBookIds: {
    document: `query SearchBookIds($text: String!) {
      search(query: $text, query_type: "book", per_page: 5) { ids }
    }`,
    resultSchema: z.object({ search: z.object({ ids: z.array(z.coerce.number()).nullable() }) }),
  },
  getBooks: {
    document: `query GetBooks($ids: [Int!]!) {
      books(where: { id: { _in: $ids } }) {
        id title pages release_year cached_contributors default_ebook_edition { id pages }
        default_physical_edition { id pages }
      }
    }`,
    resultSchema: z.object({
      books: z.array(
        z.object({
          id,
          title: z.string().catch(''),
          pages,
          release_year: z.number().nullable(),
          cached_contributors: z
            .array(z.object({ author: z.object({ name: z.string() }) }))
            .catch([]),
          default_ebook_edition: edition,
          default_physical_edition: edition,
        }),
      ),
    }),
  },
  getUserBook: {
    document: `query GetUserBook($userId: Int!, $bookId: Int!) {
      user_books(where: { user_id: { _eq: $userId }, book_id: { _eq: $bookId } }) {
        id status_id edition { id pages }
        user_book_reads(where: { finished_at: { _is_null: true } }, order_by: { id: desc }, limit: 1) { id }
      }
    }`,
    resultSchema: z.object({
      user_books: z.array(
        z.object({ id, status_id: id, edition, user_book_reads: z.array(z.object({ id })) }),
      ),
    }),
  },
  createUserBook: {
    document: `mutation CreateUserBook($input: UserBookCreateInput!) {
      result: insert_user_book(object: $input) { id error }
    }`,
    resultSchema: mutationResult,
  },
  setStatus: {
    document: `mutation SetStatus($id: Int!, $statusId: Int!) {
      result: update_user_book(id: $id, object: { status_id: $statusId }) { id error }
    }`,
    resultSchema: mutationResult,
  },
  createRead: {
    document: `mutation CreateRead($id: Int!, $input: DatesReadInput!) {
      result: insert_user_book_read(user_book_id: $id, user_book_read: $input) { id error }
    }`,
    resultSchema: mutationResult,
  },
  updateRead: {
    document: `mutation UpdateRead($id: Int!, $input: DatesReadInput!) {
      result: update_user_book_read(id: $id, object: $input) { id error }
    }`,
    resultSchema: mutationResult,
  },
};
