import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Does nothing after the last page, or during a fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
