import { useNavigation } from '@react-navigation/native';

import type { ForumPost } from '../../../api/generated';
import { requestConfirmation, showToast, type MenuAction } from '../../../components';
import {
  useCacheForumPost,
  useDeleteForumPost,
  useForum,
  useSetMemberBlock,
} from '../../../hooks/community/useForum';
import { useSetPostPin } from '../../../hooks/community/useModeration';
import { useAccount, useIsLeadOrAdmin } from '../../../hooks/useAccount';
import { usePostDecision } from './usePostDecision';

export type PostSheet = 'actions' | 'report' | 'suspend';

/** Returns a function that lists what the signed-in user can do with a post. */
export function usePostActions(openSheet: (sheet: PostSheet, post: ForumPost) => void) {
  const navigation = useNavigation();
  const account = useAccount();
  const isModerator = useIsLeadOrAdmin();
  const isSuspended = Boolean(useForum().data?.suspension);
  const cachePost = useCacheForumPost();
  const deletion = useDeleteForumPost();
  const block = useSetMemberBlock();
  const pin = useSetPostPin();
  const { submitDecision } = usePostDecision();

  function editPost(post: ForumPost): void {
    cachePost(post);
    navigation.navigate('EditPost', { postId: post.id });
  }

  async function deletePost({ id, parentId, replyCount }: ForumPost): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: parentId ? 'Delete your reply?' : 'Delete your post?',
      message: replyCount > 0 ? "Its replies will stay. This can't be undone." : "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { postId: id } }, { onSuccess: () => showToast('Deleted') });
  }

  async function blockAuthor({ id, displayName }: NonNullable<ForumPost['author']>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's posts or replies. She isn't told, and you can unblock her from the guidelines page.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    block.mutate(
      { path: { userId: id }, body: { isBlocked: true } },
      { onSuccess: () => showToast(`${displayName} is blocked`) },
    );
  }

  function listSuspensionActions(post: ForumPost): MenuAction[] {
    if (!isModerator || post.author?.role !== 'member') return [];
    const onPress = () => openSheet('suspend', post);
    return [{ label: 'Suspend posting', icon: 'pause-circle', isDestructive: true, onPress }];
  }

  function listModeratorActions(post: ForumPost): (MenuAction | false)[] {
    const { id: postId, isPinned, state } = post;
    return [
      !post.parentId &&
        state === 'visible' && {
          label: isPinned ? 'Unpin' : 'Pin to the top',
          icon: 'pin',
          onPress: () => pin.mutate({ path: { postId }, body: { isPinned: !isPinned } }),
        },
      state !== 'visible' && {
        label: 'Show to everyone',
        icon: 'eye',
        onPress: () => submitDecision(post, 'dismiss'),
      },
      state !== 'hidden' && {
        label: 'Hide',
        icon: 'eye-off',
        isDestructive: true,
        onPress: () => submitDecision(post, 'hide'),
      },
      ...listSuspensionActions(post),
    ];
  }

  return function listActions(post: ForumPost): MenuAction[] {
    if (post.body === null) return listSuspensionActions(post);
    const { author } = post;
    const isOwn = author?.id === account.id;
    const canEdit = isOwn && !isSuspended && !post.topic.isArchived;
    const canBlock = !isOwn && account.role === 'member' && author?.role === 'member';
    const actions: (MenuAction | false)[] = [
      canEdit && { label: 'Edit', icon: 'create', onPress: () => editPost(post) },
      ...(isModerator ? listModeratorActions(post) : []),
      isOwn && { label: 'Delete', icon: 'trash', isDestructive: true, onPress: () => deletePost(post) },
      !isOwn &&
        !isModerator &&
        !post.isReportedByViewer && {
          label: 'Report',
          icon: 'flag',
          onPress: () => openSheet('report', post),
        },
      canBlock && {
        label: `Block ${author.displayName}`,
        icon: 'ban',
        isDestructive: true,
        onPress: () => blockAuthor(author),
      },
    ];
    return actions.filter((action) => action !== false);
  };
}
