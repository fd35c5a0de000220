import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { zStaffNoteInput } from '../../../api/generated/zod.gen';
import { Button, ErrorBanner, Sheet, TextField } from '../../../components';
import { useCreateStaffNote } from '../../../hooks/coaching/useStaffNotes';

interface AddNoteSheetProps {
  memberId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function AddNoteSheet({ memberId, isVisible, onClose }: AddNoteSheetProps) {
  const [id, setId] = useState(randomUUID);
  const [body, setBody] = useState('');
  const createNote = useCreateStaffNote();
  const hasText = body.trim() !== '';

  function closeSheet() {
    setId(randomUUID());
    setBody('');
    createNote.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Add a note"
      subtitle="Only staff can read it."
      hasUnsavedChanges={hasText}
    >
      <TextField
        label="Note"
        multiline
        maxLength={zStaffNoteInput.shape.body.maxLength ?? undefined}
        onChangeText={setBody}
      />
      <ErrorBanner error={createNote.error} />
      <Button
        label="Save note"
        disabled={!hasText}
        isLoading={createNote.isPending}
        onPress={() =>
          createNote.mutate({ path: { memberId }, body: { id, body } }, { onSuccess: closeSheet })
        }
      />
    </Sheet>
  );
}
