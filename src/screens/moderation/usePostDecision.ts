import type { ForumPost, ModerateForumPostData } from '../../api/generated';
import { showToast } from '../../components';
import { useModeratePost } from '../../hooks/useModeration';

export type Decision = ModerateForumPostData['body']['decision'];

/** Hides a post or makes it visible, and confirms it in a toast. */
export function usePostDecision() {
  const { mutate, isPending, variables } = useModeratePost();

  function decide(post: ForumPost, decision: Decision): void {
    // Undo makes the post visible, which is not the previous state of a held or reported one.
    const onUndo = post.state === 'visible' ? () => decide(post, 'dismiss') : undefined;
    const onSuccess = () =>
      decision === 'hide' ? showToast('Post hidden', { onUndo }) : showToast('Everyone can see this post');
    mutate({ path: { postId: post.id }, body: { decision } }, { onSuccess });
  }

  const getPendingDecision = (postId: string) =>
    isPending && variables.path.postId === postId ? variables.body.decision : null;
  return { decide, getPendingDecision };
}
