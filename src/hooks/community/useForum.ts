import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { getForum, getForumPost, type ForumPost } from '../../api/generated';
import {
  deleteForumPostMutation,
  getForumOptions,
  getForumPostOptions,
  getForumPostQueryKey,
  listBlockedMembersOptions,
  listForumPostsInfiniteOptions,
  listForumRepliesInfiniteOptions,
  reportForumPostMutation,
  saveForumPostMutation,
  setForumPostLikeMutation,
  setMemberBlockMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { createOperationFilters } from '../../api/queryKeys';
import { showErrorToast } from '../showErrorToast';
import { usePagedQuery } from '../usePagedQuery';

export function useForum() {
  return useQuery(getForumOptions());
}

export async function fetchForumTopic(topicId: string) {
  const { topics } = (await getForum({ throwOnError: true })).data;
  const topic = topics.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`topic ${topicId} is missing from getForum`);
  return topic;
}

/** The posts of one topic, or of all. */
export function useForumPosts(topicId: string | undefined) {
  // The tab stays mounted once visited, and the `forum` topic reaches every connected app.
  const subscribed = useIsFocused();
  return usePagedQuery({ ...listForumPostsInfiniteOptions({ query: { topicId } }), subscribed });
}

export function useForumPost(postId: string) {
  return useQuery(getForumPostOptions({ path: { postId } }));
}

export async function fetchForumPost(postId: string) {
  return (await getForumPost({ path: { postId }, throwOnError: true })).data;
}

/** Caches a post from a list, so that its own screen paints without waiting. */
export function useCacheForumPost() {
  const queryClient = useQueryClient();
  return (post: ForumPost) =>
    queryClient.setQueryData(getForumPostQueryKey({ path: { postId: post.id } }), post, { updatedAt: 0 });
}

export function useForumReplies(postId: string) {
  return usePagedQuery(listForumRepliesInfiniteOptions({ path: { postId } }));
}

export function useSaveForumPost() {
  return useMutation({ ...saveForumPostMutation(), meta: { awaitedOperations: ['listForumReplies'] } });
}

export function useDeleteForumPost() {
  return useMutation({ ...deleteForumPostMutation(), onError: showErrorToast });
}

export function useReportForumPost() {
  return useMutation(reportForumPostMutation());
}

function setCachedLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
  const updatePost = (post: ForumPost) =>
    post.id === postId && post.isLiked !== isLiked
      ? { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }
      : post;
  queryClient.setQueryData<ForumPost>(
    getForumPostQueryKey({ path: { postId } }),
    (post) => post && updatePost(post),
  );
  queryClient.setQueriesData<InfiniteData<{ items: ForumPost[] }>>(
    createOperationFilters(['listForumPosts', 'listForumReplies']),
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updatePost) })) },
  );
}

/** Shows the like at once, and reverts it if the request fails. */
export function useSetForumPostLike() {
  const queryClient = useQueryClient();
  return useMutation({
    ...setForumPostLikeMutation(),
    meta: { skipsInvalidation: true },
    // Runs the requests in order, so that the stored state matches the last tap.
    scope: { id: 'forumLikes' },
    onMutate: ({ path, body }) => setCachedLike(queryClient, path.postId, body.isLiked),
    // A refetch that started before the request can have overwritten the optimistic value.
    onSuccess: (_data, { path, body }) => {
      if (queryClient.isMutating() === 1) setCachedLike(queryClient, path.postId, body.isLiked);
    },
    onError(error, { path, body }) {
      setCachedLike(queryClient, path.postId, !body.isLiked);
      showErrorToast(error);
    },
  });
}

export function useBlockedMembers() {
  return useQuery(listBlockedMembersOptions());
}

export function useSetMemberBlock() {
  return useMutation({
    ...setMemberBlockMutation(),
    meta: { awaitedOperations: ['listBlockedMembers'] },
    onError: showErrorToast,
  });
}
