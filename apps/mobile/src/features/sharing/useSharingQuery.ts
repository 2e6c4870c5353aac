/** Responses are cached only while their screen is open (`gcTime: 0`), because access can be revoked. */
import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useActiveUserId } from '../account/useAccount';
import { useRefetchOnReturn } from './useRefetchOnReturn';

/** The key holds the user, so signing in or out starts a new query. */
export function useSharingQueryKey(keyParts: string[]): QueryKey {
  return ['sharing', useActiveUserId(), ...keyParts];
}

export function useSharingQuery<Data>(
  keyParts: string[],
  sendRequest: (sessionToken: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { accountSession } = useRuntime();
  const query = useQuery({
    queryKey: useSharingQueryKey(keyParts),
    queryFn: () => accountSession.sendAuthenticated(sendRequest),
    gcTime: 0,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}

/** Returns a function that applies a change that the server has confirmed to a list, and then reloads the list. */
export function useUpdateSharingList<Item>(
  keyParts: string[],
): (updateItems: (items: Item[]) => Item[]) => void {
  const queryClient = useQueryClient();
  const queryKey = useSharingQueryKey(keyParts);
  return (updateItems) => {
    queryClient.setQueryData<Item[]>(queryKey, (items) => items && updateItems(items));
    void queryClient.invalidateQueries({ queryKey });
  };
}
