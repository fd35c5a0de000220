import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ForumPost } from '../../../api/generated';
import {
  AppText,
  Card,
  ChipGroup,
  EmptyState,
  Icon,
  IconButton,
  ListScreen,
  Row,
  SkeletonCards,
  Touchable,
} from '../../../components';
import { useCacheForumPost, useForum, useForumPosts } from '../../../hooks/community/useForum';
import { useAccount } from '../../../hooks/useAccount';
import { colors, layout, radii, spacing } from '../../../theme';
import { PostContent } from '../shared/PostContent';
import { usePostMenu } from '../shared/usePostMenu';
import { NoTopicsState } from './NoTopicsState';
import { SuspensionBanner } from './SuspensionBanner';
import { canStartPost } from './topics';

/** The forum's feed, filtered by topic. */
export function CommunitySegment() {
  const navigation = useNavigation();
  const { role } = useAccount();
  const forum = useForum();
  const [selectedTopicId, setSelectedTopicId] = useState<string | null>(null);
  const topics = forum.data?.topics.filter(({ isArchived }) => !isArchived) ?? [];
  const topic = topics.find(({ id }) => id === selectedTopicId);
  const posts = useForumPosts(topic?.id);
  const cachePost = useCacheForumPost();
  const menu = usePostMenu();

  const suspension = forum.data?.suspension;
  const canPost = !suspension && (topic ? [topic] : topics).some((other) => canStartPost(role, other));
  const openEditor = () => navigation.navigate('NewPost', { topicId: topic?.id });

  function openPost(post: ForumPost): void {
    cachePost(post);
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <>
      <ListScreen
        query={{ ...posts, refetch: () => Promise.all([forum.refetch(), posts.refetch()]) }}
        items={posts.data}
        keyExtractor={({ id }) => id}
        renderItem={(post) => (
          <Card>
            <PostContent post={post} menu={menu} onOpen={() => openPost(post)} />
          </Card>
        )}
        listHeader={
          topics.length > 0 && (
            <>
              {suspension && <SuspensionBanner suspension={suspension} />}
              <Row>
                {canPost ? (
                  <PostPrompt onPress={openEditor} />
                ) : (
                  <AppText variant="heading" numberOfLines={1} style={styles.promptText}>
                    {topic?.isStaffOnly ? 'From the coaching team' : 'Latest posts'}
                  </AppText>
                )}
                <IconButton
                  icon="shield-checkmark-outline"
                  label="Community guidelines"
                  onPress={() => navigation.navigate('Guidelines')}
                />
              </Row>
              <ChipGroup
                isScrollable
                label="Topic"
                options={[
                  { value: null, label: 'All' },
                  ...topics.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={topic?.id ?? null}
                onChange={setSelectedTopicId}
              />
              {topic?.description ? (
                <AppText variant="caption" tone="muted">
                  {topic.description}
                </AppText>
              ) : null}
            </>
          )
        }
        skeleton={<SkeletonCards heights={[150, 150, 150]} />}
        emptyState={
          forum.data && topics.length === 0 ? (
            <NoTopicsState />
          ) : (
            <EmptyState
              icon="chatbubbles"
              title="No posts here yet"
              message={canPost ? 'Someone has to go first. Say hello, or ask a question.' : undefined}
              action={canPost ? { label: 'Write the first post', onPress: openEditor } : undefined}
            />
          )
        }
      />
      {menu.sheets}
    </>
  );
}

function PostPrompt({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Write a post" onPress={onPress} style={styles.prompt}>
      <Icon name="create-outline" tone="primary" />
      <AppText tone="muted" numberOfLines={1} style={styles.promptText}>
        Share a win or ask away
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  promptText: { flex: 1 },
});
