import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { QueryFallback, Screen, SkeletonCards, type QueryState } from '../../../components';
import { useForum, useForumPost } from '../../../hooks/community/useForum';
import { useAccount } from '../../../hooks/useAccount';
import { NoTopicsState } from './NoTopicsState';
import { PostForm } from './PostForm';
import { canStartPost } from './topics';

export function NewPostScreen({ route }: StaticScreenProps<{ topicId?: string } | undefined>) {
  const { role } = useAccount();
  const forum = useForum();
  if (!forum.data) return <EditorFallback query={forum} />;
  const topics = forum.data.topics.filter((topic) => canStartPost(role, topic));
  if (topics.length === 0)
    return (
      <Screen>
        <NoTopicsState />
      </Screen>
    );
  return (
    <PostForm
      topics={topics}
      topicId={route.params?.topicId ?? (topics.length === 1 ? topics[0]?.id : undefined)}
    />
  );
}

export function EditPostScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const query = useForumPost(route.params.postId);
  // Outlives `query.data`, so that the typed text stays if the post is hidden during the edit.
  const [post, setPost] = useState(query.data);
  if (!post && query.data) setPost(query.data);
  return post ? <PostForm post={post} /> : <EditorFallback query={query} />;
}

function EditorFallback({ query }: { query: QueryState }) {
  return (
    <Screen>
      <QueryFallback query={query} skeleton={<SkeletonCards heights={[64, 140]} />} />
    </Screen>
  );
}
