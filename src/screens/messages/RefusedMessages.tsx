import { StyleSheet } from 'react-native';

import type { ApiProblem } from '../../api/apiProblem';
import { getProblemMessage } from '../../api/problemMessages';
import { AppText, Button, Card, requestConfirmation, Row, SectionHeader, Stack } from '../../components';
import { messageQueue } from '../../offline/messageQueue';
import { radii } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { AttachmentRow } from './attachments/AttachmentRow';
import { LocalPhoto } from './LocalPhoto';
import type { UnsentMessage } from './threadItems';

export const THREAD_MOVED_REASON = 'She has another coach now, or has left Sorrel.';

/** A staff user's refused messages, shown outside their threads, which may no longer be accessible. */
export function RefusedMessages({ entries }: { entries: UnsentMessage[] }) {
  return (
    <Stack gap="sm">
      <SectionHeader title="Not sent" />
      {entries.map(
        (entry) =>
          entry.problem && <RefusedMessageCard key={entry.id} entry={entry} problem={entry.problem} />,
      )}
    </Stack>
  );
}

function RefusedMessageCard({ entry, problem }: { entry: UnsentMessage; problem: ApiProblem }) {
  const { memberName = 'a member', body, imageId, attachment } = entry.payload;
  const hasThreadMoved = problem.kind === 'refused' && problem.code === 'not_found';

  async function confirmMessageDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: "It wasn't sent, so it will be gone for good.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await messageQueue.discard(entry);
  }

  return (
    <Card>
      <Row gap="sm">
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {`To ${memberName}`}
        </AppText>
        <AppText variant="small" tone="muted">
          {formatRelativeTime(entry.createdAt)}
        </AppText>
      </Row>
      {imageId && <LocalPhoto imageId={imageId} style={styles.photo} />}
      {body ? <AppText selectable>{body}</AppText> : null}
      {attachment && <AttachmentRow attachment={attachment} />}
      <Row gap="lg">
        <AppText variant="caption" tone="error" style={styles.fill}>
          {hasThreadMoved ? THREAD_MOVED_REASON : getProblemMessage(problem)}
        </AppText>
        <Button
          variant="text"
          tone="muted"
          label="Delete"
          accessibilityLabel={`Delete the message to ${memberName}`}
          onPress={confirmMessageDiscard}
        />
        {!hasThreadMoved && (
          <Button
            variant="text"
            label="Retry"
            accessibilityLabel={`Retry the message to ${memberName}`}
            onPress={() => void messageQueue.retry(entry)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: { width: 72, height: 72, borderRadius: radii.field },
});
