import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The live topics that outdate the query, besides the first item of its key. */
      topics?: string[];
      /** Keeps the query out of the device's storage. */
      isTransient?: boolean;
    };
    mutationMeta: { showsErrorInline?: boolean };
  }
}

/** The `meta` of a mutation that a form submits. The form shows its error, so no toast does. */
export const FORM_MUTATION = { showsErrorInline: true };

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // A failure shows its retry button at once, rather than after several more timeouts.
    queries: { staleTime: 30_000, retry: false, networkMode: 'offlineFirst' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.showsErrorInline) showErrorToast(error);
    },
  }),
});

export function invalidateTopics(topics: ReadonlySet<string>): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) =>
      [String(queryKey[0]), ...(meta?.topics ?? [])].some(topic => topics.has(topic)),
  });
}
