import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  getContentItem,
  type ContentItem,
  type LibraryShelf,
  type ListContentItemsData,
} from '../../api/generated';
import {
  countMissingStarterItemsOptions,
  getContentItemOptions,
  getContentItemQueryKey,
  listContentItemsInfiniteOptions,
  listLibraryShelvesOptions,
  listLibraryShelvesQueryKey,
  loadStarterLibraryMutation,
  saveContentItemMutation,
  setContentItemArchivedMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { createQueryKey } from '../../api/queryKeys';
import { listCachedResponses } from '../../offline/cachedDays';
import { listSelectedItems, useDownloadSelection } from '../../stores/downloads';
import { useAccount } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

export type ContentQuery = NonNullable<ListContentItemsData['query']>;

export function useContentItems(query: ContentQuery) {
  return usePagedQuery(listContentItemsInfiniteOptions({ query }));
}

export function useLibraryShelves() {
  return useQuery(listLibraryShelvesOptions());
}

function findCachedItem(queryClient: QueryClient, memberId: string, contentId: string) {
  const days = [
    ...listCachedResponses(queryClient, 'getTodaySummary', memberId).map(({ data }) => data.day),
    ...listCachedResponses(queryClient, 'listDaySummaries', memberId).flatMap(({ data }) => data),
  ];
  const scheduledItems = listCachedResponses(queryClient, 'getSchedule', memberId).flatMap(({ data }) =>
    data.flatMap((day) => day.items),
  );
  const libraryItems = queryClient
    .getQueriesData<{ pages: { items: ContentItem[] }[] }>({ queryKey: createQueryKey('listContentItems') })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  const shelves = queryClient.getQueryData<LibraryShelf[]>(listLibraryShelvesQueryKey()) ?? [];
  return [
    ...days.flatMap((day) => day.program?.items ?? []),
    ...scheduledItems,
    ...libraryItems,
    ...shelves.flatMap(({ items }) => items),
    ...listSelectedItems(useDownloadSelection.getState()),
  ].find(({ id }) => id === contentId);
}

export async function fetchContentItem(contentId: string) {
  return (await getContentItem({ path: { contentId }, throwOnError: true })).data;
}

/** Starts from any cached copy, so that a scheduled item opens at once, and offline. */
export function usePlayableItem(contentId: string) {
  const queryClient = useQueryClient();
  const { id: memberId } = useAccount();
  return useQuery<ContentItem>({
    // Separate from the editor's query, because a cached copy has no `version`.
    queryKey: [...getContentItemQueryKey({ path: { contentId } }), 'playable'],
    queryFn: () => fetchContentItem(contentId),
    initialData: () => findCachedItem(queryClient, memberId, contentId),
    initialDataUpdatedAt: 0,
  });
}

/** Never served from the cache, since a form keeps the values that it starts with. */
export function useEditableItem(contentId: string) {
  return useQuery({ ...getContentItemOptions({ path: { contentId } }), gcTime: 0 });
}

export function useSaveContentItem() {
  return useMutation(saveContentItemMutation());
}

export function useSetContentItemArchived() {
  return useMutation(setContentItemArchivedMutation());
}

export function useMissingStarterItemCount() {
  return useQuery({ ...countMissingStarterItemsOptions(), select: ({ missingCount }) => missingCount });
}

export function useLoadStarterLibrary() {
  return useMutation({ ...loadStarterLibraryMutation(), meta: { awaitedOperations: ['listContentItems'] } });
}
