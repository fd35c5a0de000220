import { getProblemCode } from '../../../api/apiProblem';
import type { ForumPost, ModerationDecisionInput } from '../../../api/generated';
import { showToast } from '../../../components';
import { fetchForumPost } from '../../../hooks/community/useForum';
import { useModeratePost } from '../../../hooks/community/useModeration';
import { showErrorToast } from '../../../hooks/showErrorToast';
import { reportError } from '../../../services/errorReporting';

export type Decision = ModerationDecisionInput['decision'];

/** Explains a decision on `post` that was refused as stale. `latest` is undefined when it could not be loaded. */
function describeConflict(post: ForumPost, latest: ForumPost | undefined): string {
  if (latest?.state === 'hidden' && post.state !== 'hidden')
    return 'Someone else has already hidden this post.';
  if (latest?.state === 'visible' && post.state !== 'visible' && latest.body === post.body)
    return 'Someone else has already approved this post.';
  if (latest?.body && latest.body !== post.body)
    return 'This post was just edited. Read it again, then decide.';
  return 'This post or its reports just changed. Take another look.';
}

async function showDecisionError(post: ForumPost, error: unknown): Promise<void> {
  if (getProblemCode(error) !== 'edit_conflict') return showErrorToast(error);
  const latest = await fetchForumPost(post.id).catch((fetchError) =>
    reportError('fetchForumPost', fetchError),
  );
  showToast(describeConflict(post, latest ?? undefined), { isError: true });
}

/** Hides a post or makes it visible, and reports the result in a toast. */
export function usePostDecision() {
  const { mutateAsync, isPending, variables } = useModeratePost();

  function showResult(post: ForumPost, decidedPost: ForumPost): void {
    if (decidedPost.body === null) return showToast('Reviewed. The post stays deleted.');
    if (decidedPost.state === 'visible') return showToast('Everyone can see this post');
    // Undo makes the post visible, which is not the previous state of a held or reported one.
    const onUndo = post.state === 'visible' ? () => submitDecision(decidedPost, 'dismiss') : undefined;
    showToast('Post hidden', { onUndo });
  }

  // Unlike the callbacks of `mutate`, the promise also settles after a later decision or an unmount.
  function submitDecision(post: ForumPost, decision: Decision): void {
    mutateAsync({
      path: { postId: post.id },
      body: { decision, version: post.moderationVersion ?? '' },
    }).then(
      (decidedPost) => showResult(post, decidedPost),
      (error) => showDecisionError(post, error),
    );
  }

  const getPendingDecision = (postId: string) =>
    isPending && variables.path.postId === postId ? variables.body.decision : null;
  return { submitDecision, getPendingDecision };
}
