import type { ForumPost } from '../../../api/generated';
import { fetchForumPost } from '../../../hooks/community/useForum';
import { useEditConflict } from '../../../hooks/useEditConflict';

/** `useEditConflict` for a post or reply. `post` is undefined while it is being created. */
export function usePostConflict(postId: string, post?: ForumPost) {
  return useEditConflict({
    record: post,
    fetchLatest: () => fetchForumPost(postId),
    describeFields: ({ topic, body }) => ({ 'Posted in': topic.name, 'It now says': body ?? '' }),
  });
}
