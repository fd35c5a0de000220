import { useState } from 'react';

import type { GroupSessionDetail } from '../../api/generated';
import { getErrorMessage } from '../../api/problemMessages';
import { Banner, Button, requestConfirmation, showToast, useDiscardGuard } from '../../components';
import { UploadField } from '../../components/media/UploadField';
import { useSaveRecording } from '../../hooks/useGroupSessions';

export function RecordingField({ session }: { session: GroupSessionDetail }) {
  const { mutate, variables, error } = useSaveRecording();
  const [isUploading, setIsUploading] = useState(false);
  useDiscardGuard(isUploading);

  function saveRecording(mediaId: string | null): void {
    mutate(
      { path: { sessionId: session.id }, body: { mediaId } },
      { onSuccess: () => showToast(mediaId ? 'Recording published' : 'Recording removed') },
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this recording?',
      message: "The video will be deleted, and members won't be able to watch it.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) saveRecording(null);
  }

  return (
    <>
      <UploadField
        kind="session_recording"
        label="Recording"
        value={session.recording}
        onChange={({ id }) => saveRecording(id)}
        onUploadingChange={setIsUploading}
      />
      {error && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => saveRecording(variables.body.mediaId) }}
        />
      )}
      {session.recording && <Button variant="danger" label="Remove recording" onPress={confirmRemoval} />}
    </>
  );
}
