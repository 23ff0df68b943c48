import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ServicesContext } from '@hooks/useServices';
import type { Services } from '@services/createServices';
import { getMessage } from '@strings/messages';

import { showSnackbar } from './SnackbarHost';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Local data changes only through DataChanges, and must load while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, mutation) {
        if (!mutation.options.onError) {
          showSnackbar(getMessage('common.saveFailed'));
        }
      },
    }),
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      services.dataChanges.addListener(topic =>
        queryClient.invalidateQueries({ queryKey: [topic] }),
      ),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
