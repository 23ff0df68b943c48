import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listBooks, type Book } from '@database/queries/books';
import { deleteBook } from '@services/library/deleteBook';

import { useServices } from './useServices';

export function useBooksQuery(): UseQueryResult<Book[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['books', 'all'], queryFn: () => listBooks(database) });
}

export function useDeleteBookMutation(): UseMutationResult<void, Error, Book> {
  const services = useServices();
  return useMutation({ mutationFn: book => deleteBook(book, services) });
}
