import type { ForumPost } from '../../../api/generated';
import { useEditConflict } from '../../../hooks/useEditConflict';
import { fetchForumPost } from '../../../hooks/community/useForum';

/** `useEditConflict` for a post or reply. `post` is undefined while it is being created. */
export function usePostConflict(postId: string, post?: ForumPost) {
  return useEditConflict({
    record: post,
    fetchLatest: () => fetchForumPost(postId),
    describeFields: ({ topic, body }) => ({ 'Posted in': topic.name, 'It now says': body ?? '' }),
  });
}
