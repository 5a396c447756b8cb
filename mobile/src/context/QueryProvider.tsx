import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useAdapters } from '../platform/adapters';
import type { CrashReporter } from '../platform/crashReporter';
import { reportUnexpectedError } from '../utils/reportUnexpectedError';

const STALE_TIME_MS = 30_000;

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: unknown) => reportUnexpectedError(crashReporter, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Offline, a request fails instead of pausing, so that a screen shows stored data or its failure message.
      // A retry would delay that message beyond the request timeout.
      queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides a query cache that lasts as long as this component, which is one sign-in. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useAdapters();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
