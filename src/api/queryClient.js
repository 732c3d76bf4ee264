import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live updates and mutations invalidate sooner.
        staleTime: 30_000,
        // If the server is unreachable, this retry pauses until it is back.
        retry: (failureCount, error) => error.code === 'network_error' && failureCount < 1,
      },
      mutations: {
        // The default mode would queue a payment made offline and send it later.
        networkMode: 'always',
        // Variables can hold card details and waiver answers.
        gcTime: 0,
      },
    },
  });
}
