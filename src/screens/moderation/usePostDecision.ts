import type { ForumPost, ModerateForumPostData } from '../../api/generated';
import { showToast } from '../../components';
import { useModeratePost } from '../../hooks/useModeration';

export type Decision = ModerateForumPostData['body']['decision'];

/** Hides a post or makes it visible, and confirms it in a toast. Hiding can be undone there. */
export function usePostDecision() {
  const { mutate, isPending, variables } = useModeratePost();

  function decide(post: ForumPost, decision: Decision): void {
    const onSuccess = () =>
      decision === 'hide'
        ? showToast('Post hidden', { onUndo: () => decide(post, 'dismiss') })
        : showToast('Everyone can see this post');
    mutate({ path: { postId: post.id }, body: { decision } }, { onSuccess });
  }

  const getPendingDecision = (postId: string) =>
    isPending && variables.path.postId === postId ? variables.body.decision : null;
  return { decide, getPendingDecision };
}
