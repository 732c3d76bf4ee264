import { useQuery } from '@tanstack/react-query';

import { useDevTools } from './DevToolsContext';

/** Returns the query of the test logins and staff keys. It retries while the server compiles. */
export function useDemo() {
  const { devApi } = useDevTools();
  return useQuery({ queryKey: ['demo'], queryFn: devApi.getDemo, retry: true, retryDelay: 2_000 });
}
