import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../utils/toast';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when the screen shows the mutation's error itself. */
      hasInlineError?: boolean;
      /** Set when a failure changes nothing. No query then reloads, and fails, under an open form. */
      isAtomic?: boolean;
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
      onSettled(_data, error, _variables, _result, mutation) {
        if (!(error && mutation.meta?.isAtomic)) void queryClient.invalidateQueries();
      },
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
  return queryClient;
}
