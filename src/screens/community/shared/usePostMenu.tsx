import { useState } from 'react';

import type { ForumPost } from '../../../api/generated';
import { ActionSheet, Sheet } from '../../../components';
import { getAuthorName } from './postText';
import { ReportForm } from './ReportForm';
import { SuspendForm } from './SuspendForm';
import { usePostActions, type PostSheet } from './usePostActions';

/** One options menu for all the posts of a screen. Render `sheets` once. */
export function usePostMenu() {
  // `post` outlives `sheet`, so that a closing sheet keeps its content.
  const [post, setPost] = useState<ForumPost | null>(null);
  const [sheet, setSheet] = useState<PostSheet | null>(null);
  const [isReportDirty, setIsReportDirty] = useState(false);
  const closeSheet = () => setSheet(null);

  function openSheet(nextSheet: PostSheet, nextPost: ForumPost): void {
    setPost(nextPost);
    setSheet(nextSheet);
  }
  const listActions = usePostActions(openSheet);

  const sheets = post && (
    <>
      <ActionSheet
        isVisible={sheet === 'actions'}
        onClose={closeSheet}
        title={`${post.parentId ? 'Reply' : 'Post'} by ${getAuthorName(post)}`}
        subtitle={post.isReportedByViewer ? "You've reported this. Thank you." : undefined}
        actions={listActions(post)}
      />
      <Sheet
        isVisible={sheet === 'report'}
        onClose={closeSheet}
        title="What's the problem?"
        subtitle="Only the program leads see who reported it."
        hasUnsavedChanges={isReportDirty}
      >
        <ReportForm postId={post.id} onDirtyChange={setIsReportDirty} onDone={closeSheet} />
      </Sheet>
      <Sheet
        isVisible={sheet === 'suspend'}
        onClose={closeSheet}
        title="Suspend posting"
        subtitle={getAuthorName(post)}
      >
        {post.author && <SuspendForm member={post.author} onDone={closeSheet} />}
      </Sheet>
    </>
  );

  return {
    sheets,
    open: (nextPost: ForumPost) => openSheet('actions', nextPost),
    hasActions: (otherPost: ForumPost) => listActions(otherPost).length > 0,
  };
}

export type PostMenu = ReturnType<typeof usePostMenu>;
