import { useState } from 'react';

import { getProblemCode } from '../../api/apiProblem';
import type { GroupSessionDetail } from '../../api/generated';
import { getErrorMessage } from '../../api/problemMessages';
import { Banner, Button, requestConfirmation, showToast, useDiscardGuard } from '../../components';
import { useSaveRecording } from '../../hooks/groupSessions/useGroupSessions';
import { UploadField } from '../media/shared/UploadField';

export function RecordingField({ session }: { session: GroupSessionDetail }) {
  const { mutate, variables, error } = useSaveRecording();
  const [isUploading, setIsUploading] = useState(false);
  useDiscardGuard(isUploading);
  // An upload replaces the recording that was on screen when it started, not one that arrived meanwhile.
  const [uploadVersion, setUploadVersion] = useState(session.version);
  if (!isUploading && uploadVersion !== session.version) setUploadVersion(session.version);

  function saveRecording(mediaId: string | null, version: string | undefined): void {
    mutate(
      { path: { sessionId: session.id }, body: { mediaId, version } },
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
    if (isConfirmed) saveRecording(null, session.version);
  }

  function renderError() {
    if (!error) return null;
    const { mediaId, version } = variables.body;
    if (getProblemCode(error) !== 'edit_conflict') {
      const retry = { label: 'Retry', onPress: () => saveRecording(mediaId, version) };
      return <Banner tone="error" message={getErrorMessage(error)} action={retry} />;
    }
    const replace = { label: 'Use mine', onPress: () => saveRecording(mediaId, session.version) };
    return (
      <Banner
        icon="git-compare"
        message="Someone just changed this recording."
        action={mediaId ? replace : undefined}
      />
    );
  }

  return (
    <>
      <UploadField
        kind="session_recording"
        label="Recording"
        value={session.recording}
        onChange={({ id }) => saveRecording(id, uploadVersion)}
        onUploadingChange={setIsUploading}
      />
      {renderError()}
      {session.recording && <Button variant="danger" label="Remove recording" onPress={confirmRemoval} />}
    </>
  );
}
