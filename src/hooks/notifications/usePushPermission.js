import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../useServices';

const QUERY_KEY = ['pushPermission'];

/**
 * Returns the push permission's `status` (undefined until it is read), `request`, which shows the
 * system prompt, and `openSettings`, the only way forward after a denial.
 */
export function usePushPermission() {
  const queryClient = useQueryClient();
  const { links, push } = useServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The user may have changed it in the phone's settings.
    refetchOnWindowFocus: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(QUERY_KEY, newStatus),
  });

  return { status, request: () => mutate(), openSettings: links.openSettings };
}
