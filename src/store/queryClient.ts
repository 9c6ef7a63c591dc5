import { QueryClient } from '@tanstack/react-query';

/** Every read is local: it needs no network, and is cheap enough to repeat instead of caching. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
