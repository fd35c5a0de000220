import { StyleSheet } from 'react-native';

import type { ForumPost } from '../../../api/generated';
import { AppText, Avatar, Chip, IconButton, IconDisc, Row, Stack } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { getAuthorName } from './postText';

const ROLE_BADGES = { member: null, coach: 'Coach', lead: 'Lead', admin: 'Lead' };

interface PostHeaderProps {
  post: ForumPost;
  onOpenMenu?: () => void;
}

export function PostHeader({ post, onOpenMenu }: PostHeaderProps) {
  const { author, parentId, topic, createdAt, isEdited } = post;
  const avatarSize = parentId ? 32 : 40;
  const badge = author && ROLE_BADGES[author.role];
  const details = [!parentId && topic.name, formatRelativeTime(createdAt), isEdited && 'edited'].filter(
    Boolean,
  );

  return (
    <Row>
      {author ? (
        <Avatar name={author.displayName} size={avatarSize} />
      ) : (
        <IconDisc name="person" tone="muted" size={avatarSize} />
      )}
      <Stack flex gap={0}>
        <Row gap="xs">
          <AppText
            variant={parentId ? 'label' : 'bodyStrong'}
            tone={author ? 'default' : 'muted'}
            numberOfLines={1}
            style={styles.name}
          >
            {getAuthorName(post)}
          </AppText>
          {badge && <Chip label={badge} tone="primary" icon="ribbon" />}
        </Row>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      </Stack>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${getAuthorName(post)}'s ${parentId ? 'reply' : 'post'}`}
          variant="plain"
          tone="muted"
          size={24}
          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
