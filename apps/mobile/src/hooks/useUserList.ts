import type { UserPage } from '@rootling/domain/contracts';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

export const USER_LISTS_QUERY_KEY = ['users'];

/** Pages through a follow list, or through the search results when `handle` is not empty. */
export function useUserList(list: 'following' | 'followers', handle = ''): UseInfiniteQueryResult<UserPage['users']> {
  const { account } = useServices();
  return useInfiniteQuery({
    queryKey: [...USER_LISTS_QUERY_KEY, list, handle],
    initialPageParam: '',
    queryFn: ({ pageParam: after }) =>
      handle
        ? account.callEndpoint('searchUsers', { handle, after })
        : account.callEndpoint(list === 'following' ? 'listFollowing' : 'listFollowers', { after }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.users),
  });
}
