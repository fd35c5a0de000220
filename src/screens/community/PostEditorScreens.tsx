import type { StaticScreenProps } from '@react-navigation/native';

import { QueryFallback, Screen, SkeletonCards, type QueryState } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useForum, useForumPost } from '../../hooks/useForum';
import { PostForm } from './PostForm';
import { canStartPost } from './topics';

export function NewPostScreen({ route }: StaticScreenProps<{ topicId?: string } | undefined>) {
  const { role } = useAccount();
  const forum = useForum();
  if (!forum.data) return <EditorFallback query={forum} />;
  const topics = forum.data.topics.filter((topic) => canStartPost(role, topic));
  return (
    <PostForm
      topics={topics}
      topicId={route.params?.topicId ?? (topics.length === 1 ? topics[0]?.id : undefined)}
    />
  );
}

export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const post = useForumPost(route.params.postId);
  return post.data ? <PostForm post={post.data} /> : <EditorFallback query={post} />;
}

function EditorFallback({ query }: { query: QueryState }) {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[64, 140]} />} />
    </Screen>
  );
}
