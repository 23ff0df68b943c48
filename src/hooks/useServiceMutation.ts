import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Services } from '@services/createServices';

import { useServices } from './useServices';

/** Runs a service function as a mutation. Without `onError`, a failure shows a snackbar. */
export function useServiceMutation<Variables, Result>(
  runService: (variables: Variables, services: Services) => Promise<Result>,
  options?: Pick<
    UseMutationOptions<Result, Error, Variables>,
    'onSuccess' | 'onError' | 'onSettled'
  >,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  return useMutation({ ...options, mutationFn: variables => runService(variables, services) });
}
