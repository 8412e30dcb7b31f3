import { QueryClient } from '@tanstack/react-query';

/** For prices that are looked at and not kept. Each fetch costs the operator a fare call, so none is automatic. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 5 * 60_000, refetchOnWindowFocus: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
