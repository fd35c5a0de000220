import { StyleSheet } from 'react-native';

import type { ForumPost } from '../../../api/generated';
import { AppText, Chip, Icon, Row, Stack, Touchable, type IconName } from '../../../components';
import { useSetForumPostLike } from '../../../hooks/community/useForum';
import { useAccount } from '../../../hooks/useAccount';
import { layout, spacing, type Tone } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { PostHeader } from './PostHeader';
import type { PostMenu } from './usePostMenu';

const PREVIEW_LINE_COUNT = 6;

const STATE_CHIPS = {
  held: { label: 'Waiting for review', tone: 'amber', icon: 'time' },
  reported: { label: 'Hidden by reports', tone: 'error', icon: 'eye-off' },
  hidden: { label: 'Hidden', tone: 'error', icon: 'eye-off' },
} as const;

export function PostStateChip({ state }: Pick<ForumPost, 'state'>) {
  return state === 'visible' ? null : <Chip {...STATE_CHIPS[state]} />;
}

interface PostContentProps {
  post: ForumPost;
  menu: PostMenu;
  /** Makes it a preview that opens the post's own screen. */
  onOpen?: () => void;
}

/** A post or reply, without a background. */
export function PostContent({ post, menu, onOpen }: PostContentProps) {
  const account = useAccount();
  const { mutate: setLike } = useSetForumPostLike();
  const { id: postId, body, state, isLiked, likeCount, replyCount } = post;
  const canLike = post.author?.id !== account.id;
  const text = (
    <AppText
      tone={body ? 'default' : 'muted'}
      selectable={!onOpen}
      numberOfLines={onOpen && PREVIEW_LINE_COUNT}
    >
      {body ?? 'This post was deleted.'}
    </AppText>
  );

  return (
    <Stack gap="sm">
      {body !== null && (
        <PostHeader post={post} onOpenMenu={menu.hasActions(post) ? () => menu.open(post) : undefined} />
      )}
      {post.isAnnouncement && body !== null && (
        <Row>
          <Chip label="Announcement" tone="violet" icon="megaphone" />
        </Row>
      )}
      {onOpen ? <Touchable onPress={onOpen}>{text}</Touchable> : text}
      <Row gap="md" wrap style={styles.footer}>
        {body !== null && (
          <Counter
            icon={isLiked ? 'heart' : 'heart-outline'}
            tone={isLiked ? 'error' : 'muted'}
            count={likeCount}
            prompt="Like"
            label={
              canLike
                ? `${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`
                : formatCount(likeCount, 'like')
            }
            onPress={canLike ? () => setLike({ path: { postId }, body: { isLiked: !isLiked } }) : undefined}
          />
        )}
        {!post.parentId && (
          <Counter
            icon="chatbubble-outline"
            tone="muted"
            count={replyCount}
            prompt="Reply"
            label={formatCount(replyCount, 'reply', 'replies')}
            onPress={onOpen}
          />
        )}
        <Row flex gap="xs" justify="flex-end">
          {post.isPinned && state === 'visible' && <Chip label="Pinned" tone="violet" icon="pin" />}
          <PostStateChip state={state} />
        </Row>
      </Row>
    </Stack>
  );
}

interface CounterProps {
  icon: IconName;
  tone: Tone;
  count: number;
  /** Shown instead of a `count` of 0 when the counter can be pressed. */
  prompt: string;
  label: string;
  onPress?: () => void;
}

function Counter({ icon, tone, count, prompt, label, onPress }: CounterProps) {
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.counter}>
      <Icon name={icon} size={19} tone={tone} />
      <AppText variant="label" tone={tone}>
        {count === 0 && onPress ? prompt : formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  counter: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
