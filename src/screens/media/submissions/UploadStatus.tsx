import { StyleSheet } from 'react-native';

import { getUploadProblemMessage } from '../../../api/problemMessages';
import {
  AppText,
  Button,
  hideToast,
  IconDisc,
  ProgressBar,
  requestConfirmation,
  Row,
  Stack,
} from '../../../components';
import { useSubmissionUpload, type UploadEntry } from '../../../hooks/media/useSubmissionUpload';
import { useIsOffline } from '../../../stores/connectivity';

const INTERRUPTED_MESSAGE = "It's still on your phone, so you can try again.";

function describeProgress(percent: number | null, isOffline: boolean): string {
  if (percent === null) return isOffline ? "Will upload when you're back online" : 'Waiting to upload';
  return percent < 100 ? `Uploading ${percent}%` : 'Finishing up';
}

/** A queued submission: its progress with Cancel, or its failure with Retry. */
export function UploadStatus({ entry }: { entry: UploadEntry }) {
  const { percent, retry, discard } = useSubmissionUpload(entry);
  const isOffline = useIsOffline();
  const { problem, payload } = entry;

  /** Also hides the toast that announced the failure. */
  function retryUpload(): void {
    hideToast();
    void retry();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this upload?',
      message: "Anything you recorded in Sorrel for it won't be kept.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await discard();
  }

  return (
    <Stack>
      <Row gap="md">
        <IconDisc name={problem ? 'alert-circle' : 'cloud-upload'} tone={problem ? 'error' : 'blue'} />
        <Stack flex gap={1}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {payload.title}
          </AppText>
          <AppText variant="caption" tone={problem ? 'error' : 'muted'} role={problem ? 'alert' : undefined}>
            {problem ? 'Upload failed' : describeProgress(percent, isOffline)}
          </AppText>
        </Stack>
        {!problem && (
          <Button
            variant="text"
            tone="muted"
            label="Cancel"
            accessibilityLabel="Cancel upload"
            onPress={confirmDiscard}
          />
        )}
      </Row>
      {problem ? (
        <>
          <AppText variant="caption" tone="muted">
            {problem.kind === 'unexpected'
              ? INTERRUPTED_MESSAGE
              : getUploadProblemMessage(payload.kind, problem)}
          </AppText>
          <Row>
            <Button
              size="small"
              variant="secondary"
              label="Discard"
              accessibilityLabel="Discard upload"
              onPress={confirmDiscard}
              style={styles.button}
            />
            <Button
              size="small"
              variant="secondary"
              icon="refresh"
              label="Retry"
              accessibilityLabel="Retry upload"
              onPress={retryUpload}
              style={styles.button}
            />
          </Row>
        </>
      ) : (
        <ProgressBar label={`${payload.title} upload`} tone="blue" progress={(percent ?? 0) / 100} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
