import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
} from '@tanstack/react-query';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** The result of a generated `…InfiniteOptions` function. */
interface PagedOptions<Data, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<Data, Key, PageParam> | SkipToken;
  /** While false, an invalidation marks the query stale without refetching it. */
  subscribed?: boolean;
  refetchIntervalMs?: number;
}

/** Runs a keyset-paginated operation. `data` holds the items of all loaded pages, or the result of `selectItems`. */
export function usePagedQuery<Data extends Page, Key extends QueryKey, PageParam>(
  { queryKey, queryFn, subscribed, refetchIntervalMs }: PagedOptions<Data, Key, PageParam>,
  selectItems: (data: InfiniteData<Data>) => Data['items'] = flattenPages,
) {
  return useInfiniteQuery<Data, Error, Data['items'], Key, PageParam>({
    queryKey,
    queryFn,
    subscribed,
    refetchInterval: refetchIntervalMs,
    // A generated queryFn reads an object as request overrides, and a string as the cursor.
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
    select: selectItems,
  });
}

function flattenPages({ pages }: InfiniteData<Page>): unknown[] {
  return pages.flatMap((page) => page.items);
}
