import { useState } from 'react';

import type { ForumTopic } from '../../../api/generated';
import { Button, EmptyState, IconButton, ListRow, ListScreen, Sheet } from '../../../components';
import { useForum } from '../../../hooks/community/useForum';
import { useOrderTopics } from '../../../hooks/community/useModeration';
import { TopicForm } from './TopicForm';

function getTopicAppearance({ isArchived, isStaffOnly, description }: ForumTopic) {
  if (isArchived) return { icon: 'archive', iconTone: 'muted', subtitle: 'Archived' } as const;
  if (isStaffOnly)
    return { icon: 'megaphone', iconTone: 'violet', subtitle: 'Only staff start posts' } as const;
  return { icon: 'chatbubbles', iconTone: 'primary', subtitle: description } as const;
}

export function TopicsScreen() {
  const query = useForum();
  const ordering = useOrderTopics();
  const [editor, setEditor] = useState<{ topic?: ForumTopic; isVisible: boolean }>({ isVisible: false });
  const [isDirty, setIsDirty] = useState(false);
  const topics = query.data?.topics;
  const closeEditor = () => setEditor({ ...editor, isVisible: false });

  function moveTopicUp(topicId: string, index: number): void {
    const topicIds = (topics ?? []).map(({ id }) => id).filter((id) => id !== topicId);
    topicIds.splice(index - 1, 0, topicId);
    ordering.mutate({ body: { topicIds, version: query.data?.topicOrderVersion } });
  }

  return (
    <>
      <ListScreen
        query={query}
        items={topics}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(topic, index) => (
          <ListRow
            title={topic.name}
            {...getTopicAppearance(topic)}
            subtitleLines={2}
            onPress={() => setEditor({ topic, isVisible: true })}
            control={
              index > 0 && (
                <IconButton
                  icon="arrow-up"
                  variant="tinted"
                  tone="muted"
                  size={32}
                  label={`Move ${topic.name} up`}
                  disabled={ordering.isPending}
                  onPress={() => moveTopicUp(topic.id, index)}
                />
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="albums"
            title="No topics yet"
            message="Members can post as soon as there's one. Wins, Food and Say hello make a good start."
          />
        }
        footer={<Button icon="add" label="New topic" onPress={() => setEditor({ isVisible: true })} />}
      />
      <Sheet
        isVisible={editor.isVisible}
        onClose={closeEditor}
        title={editor.topic ? 'Edit topic' : 'New topic'}
        hasUnsavedChanges={isDirty}
      >
        <TopicForm topic={editor.topic} onDirtyChange={setIsDirty} onDone={closeEditor} />
      </Sheet>
    </>
  );
}
