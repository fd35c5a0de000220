import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ReviewInput } from '../../../api/generated';

export type CommentDraft = ReviewInput['comments'][number];

const createDraft = (): CommentDraft => ({ id: randomUUID(), text: '', atSeconds: null });
const isBlank = ({ text }: CommentDraft) => text.trim() === '';

/** The comments of one review. There is always at least one, which may be blank. */
export function useCommentDrafts() {
  const [drafts, setDrafts] = useState(() => [createDraft()]);
  return {
    drafts,
    comments: drafts.filter((draft) => !isBlank(draft)),
    /** A draft that is blank now may have been stored by an attempt whose response was lost. */
    removedCommentIds: drafts.filter(isBlank).map(({ id }) => id),
    addDraft: () => setDrafts([...drafts, createDraft()]),
    updateDraft: (draft: CommentDraft) =>
      setDrafts(drafts.map((other) => (other.id === draft.id ? draft : other))),
  };
}
