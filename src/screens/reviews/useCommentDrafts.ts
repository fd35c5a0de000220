import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ReviewInput } from '../../api/generated';

export type CommentDraft = ReviewInput['comments'][number];

const createDraft = (): CommentDraft => ({ id: randomUUID(), text: '', atSeconds: null });

/** The comments of one review. There is always at least one, which may be blank. */
export function useCommentDrafts() {
  const [drafts, setDrafts] = useState(() => [createDraft()]);
  return {
    drafts,
    comments: drafts.filter(({ text }) => text.trim() !== ''),
    addDraft: () => setDrafts([...drafts, createDraft()]),
    updateDraft: (draft: CommentDraft) =>
      setDrafts(drafts.map((other) => (other.id === draft.id ? draft : other))),
  };
}
