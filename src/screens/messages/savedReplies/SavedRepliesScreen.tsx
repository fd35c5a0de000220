import { useState } from 'react';

import type { SavedReply } from '../../../api/generated';
import { Banner, Button, EmptyState, ListRow, ListScreen, Sheet } from '../../../components';
import { useSavedReplies } from '../../../hooks/messages/useSavedReplies';
import { LIMITS } from '../../../utils/limits';
import { SavedReplyForm } from './SavedReplyForm';

export function SavedRepliesScreen() {
  const query = useSavedReplies();
  const [editor, setEditor] = useState<{ savedReply?: SavedReply } | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  const replyCount = query.data?.length ?? 0;
  const closeEditor = () => setEditor(null);

  const footer =
    replyCount < LIMITS.MAX_SAVED_REPLY_COUNT ? (
      <Button label="New saved reply" icon="add" onPress={() => setEditor({})} />
    ) : (
      <Banner message={`You have ${replyCount} saved replies. Delete one to add another.`} />
    );

  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(savedReply) => (
          <ListRow
            title={savedReply.title}
            subtitle={savedReply.body}
            subtitleLines={2}
            onPress={() => setEditor({ savedReply })}
          />
        )}
        emptyState={
          <EmptyState
            icon="flash"
            title="No saved replies yet"
            message="Keep the answers you give most. Only you can see this list."
            action={{ label: 'Write your first', onPress: () => setEditor({}) }}
          />
        }
        footer={replyCount > 0 && footer}
      />
      <Sheet
        isVisible={editor !== null}
        onClose={closeEditor}
        title={editor?.savedReply ? 'Edit saved reply' : 'New saved reply'}
        hasUnsavedChanges={isDirty}
      >
        <SavedReplyForm savedReply={editor?.savedReply} onDirtyChange={setIsDirty} onDone={closeEditor} />
      </Sheet>
    </>
  );
}
