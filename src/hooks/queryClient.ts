import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../utils/toast';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the screen shows the mutation's error itself. */
      hasInlineError?: boolean;
    };
  }
}

/** Every mutation refreshes the queries on screen, and its failure is shown as a toast by default. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // gcTime 0: a form must never start from a cached record that has since changed.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled: () => void queryClient.invalidateQueries(),
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
  return queryClient;
}
