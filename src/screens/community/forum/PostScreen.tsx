import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getProblemCode } from '../../../api/apiProblem';
import type { ForumPost } from '../../../api/generated';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  ListScreen,
  QueryFallback,
  Screen,
  SectionHeader,
  SkeletonCards,
  SkeletonRows,
} from '../../../components';
import { useForum, useForumPost, useForumReplies } from '../../../hooks/community/useForum';
import { spacing } from '../../../theme';
import { PostContent } from '../shared/PostContent';
import { usePostMenu } from '../shared/usePostMenu';
import { ReplyComposer } from './ReplyComposer';
import { SuspensionBanner } from './SuspensionBanner';

/** A post with its replies. */
export function PostScreen({ route: { params } }: StaticScreenProps<{ postId: string }>) {
  const navigation = useNavigation();
  const post = useForumPost(params.postId);
  const replies = useForumReplies(params.postId);
  const menu = usePostMenu();
  const isNotFound = getProblemCode(post.error) === 'not_found';

  if (!post.data) {
    return (
      <Screen>
        {isNotFound ? (
          <EmptyState
            icon="eye-off"
            tone="muted"
            title="This post isn't available"
            message="It may have been deleted or hidden."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={post} skeleton={<SkeletonCards heights={[170, 110]} />} />
        )}
      </Screen>
    );
  }

  return (
    <>
      <ListScreen
        query={{ ...replies, refetch: () => Promise.all([post.refetch(), replies.refetch()]) }}
        items={replies.data}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(reply) => (
          <View style={styles.reply}>
            <PostContent post={reply} menu={menu} />
          </View>
        )}
        listHeader={
          <>
            <Card>
              <PostContent post={post.data} menu={menu} />
            </Card>
            <SectionHeader title="Replies" />
          </>
        }
        skeleton={<SkeletonRows rowCount={2} />}
        emptyState={<AppText tone="muted">No replies yet. A kind word goes a long way.</AppText>}
        footer={<ReplyFooter post={post.data} />}
      />
      {menu.sheets}
    </>
  );
}

function ReplyFooter({ post }: { post: ForumPost }) {
  const suspension = useForum().data?.suspension;
  if (suspension) return <SuspensionBanner suspension={suspension} />;
  if (post.topic.isArchived) return <Banner tone="muted" icon="archive" message="This topic is closed." />;
  return <ReplyComposer post={post} />;
}

const styles = StyleSheet.create({ reply: { paddingVertical: spacing.lg } });
