import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ForumPost } from '../../../api/generated';
import {
  ComposerInput,
  ErrorBanner,
  FieldMessage,
  IconButton,
  Row,
  showToast,
  useDiscardGuard,
} from '../../../components';
import { useSaveForumPost } from '../../../hooks/community/useForum';
import { findLengthError, HELD_MESSAGE } from '../shared/postText';
import { usePostConflict } from './usePostConflict';

export function ReplyComposer({ post }: { post: ForumPost }) {
  const [replyId, setReplyId] = useState(randomUUID);
  const [text, setText] = useState('');
  const save = useSaveForumPost();
  const conflict = usePostConflict(replyId);
  const body = text.trim();
  const lengthError = findLengthError(body);
  useDiscardGuard(body !== '');

  function finishReply({ state }: ForumPost): void {
    setText('');
    setReplyId(randomUUID());
    conflict.setBase(undefined);
    Keyboard.dismiss();
    showToast(state === 'held' ? HELD_MESSAGE : 'Reply posted');
  }

  const sendReply = () =>
    save.mutate(
      {
        path: { postId: replyId },
        body: { topicId: post.topic.id, parentId: post.id, body, version: conflict.base?.version },
      },
      { onSuccess: finishReply, onError: conflict.handleSaveError },
    );

  return (
    <>
      <ErrorBanner error={save.error} changes={conflict.changes} />
      <FieldMessage error={lengthError} />
      <Row align="flex-end">
        <ComposerInput
          aria-label="Your reply"
          placeholder="Write a reply"
          value={text}
          onChangeText={setText}
          readOnly={save.isPending}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label="Send reply"
          disabled={!body || !!lengthError || save.isPending}
          onPress={sendReply}
        />
      </Row>
    </>
  );
}
