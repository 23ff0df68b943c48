import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { noop } from 'lodash-es';

import type { ChatEndpoint } from '@api/chatCompletions/chatCompletions';
import type { ModelSource } from '@services/assistant/assistantModels';
import { loadEndpoint } from '@services/assistant/endpoint';
import { importModelFile } from '@services/assistant/modelFile';

import { useServices } from './useServices';

export function useModelSourceQuery(): UseQueryResult<ModelSource> {
  const { assistantModels } = useServices();
  // The user can turn the system's model on or off outside the app.
  return useQuery({
    queryKey: ['assistantModels', 'source'],
    queryFn: assistantModels.getSource,
    gcTime: 0,
  });
}

export function useEndpointQuery(): UseQueryResult<ChatEndpoint | null> {
  const { secrets } = useServices();
  return useQuery({
    queryKey: ['assistantModels', 'endpoint'],
    queryFn: () => loadEndpoint(secrets),
  });
}

/** Opens the file picker. The caller shows the error. */
export function useImportModelMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      const file = (await services.documentPicker.pickFiles()).at(0);
      if (file) {
        await importModelFile(file, services);
      }
    },
    onError: noop,
  });
}
