import { QueryClient } from '@tanstack/react-query';

export const SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

/**
 * A query key starts with the live-update topic that invalidates it, then the club's id:
 * `['tours', clubId, ...]`. Members span clubs, so their keys are `['members', ...]`.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    // networkMode 'always' turns off TanStack Query's pausing, which would queue offline writes.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 30_000,
      gcTime: SESSION_LIFETIME_MS,
    },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` stores the data unencrypted on the phone until the session ends. */
    queryMeta: { persist?: boolean };
  }
}
