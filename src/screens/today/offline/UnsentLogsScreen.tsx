import { getProblemMessage } from '../../../api/problemMessages';
import {
  AppText,
  Button,
  Card,
  Chip,
  EmptyState,
  ListScreen,
  requestConfirmation,
  Row,
  Stack,
} from '../../../components';
import { useQueueEntries, type QueueEntry } from '../../../offline/durableQueue';
import { describeLog, logOutbox, type QueuedLog } from '../../../offline/logOutbox';
import { formatRelativeTime } from '../../../utils/dates';

/** Pull to refresh sends the pending logs without waiting for the next retry. */
const OUTBOX_QUERY = { error: null, fetchStatus: 'idle', refetch: logOutbox.flush } as const;

export function UnsentLogsScreen() {
  const entries = useQueueEntries(logOutbox);
  return (
    <ListScreen
      query={OUTBOX_QUERY}
      items={[...entries.filter(({ problem }) => problem), ...entries.filter(({ problem }) => !problem)]}
      keyExtractor={({ id }) => String(id)}
      renderItem={(entry) => <UnsentLogCard entry={entry} />}
      emptyState={
        <EmptyState icon="cloud-done" title="All synced" message="Everything you've logged is saved." />
      }
    />
  );
}

function UnsentLogCard({ entry }: { entry: QueueEntry<QueuedLog> }) {
  const description = describeLog(entry.payload);

  async function discardLog() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this log?',
      message: `"${description}" hasn't been saved, so it will be gone for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await logOutbox.discard(entry);
  }

  return (
    <Card>
      <Row>
        <Stack flex gap={2}>
          <AppText variant="bodyStrong">{description}</AppText>
          <AppText variant="caption" tone="muted">
            Logged {formatRelativeTime(entry.createdAt)}
          </AppText>
        </Stack>
        <Chip label={entry.problem ? 'Not saved' : 'Waiting'} tone={entry.problem ? 'error' : 'amber'} />
      </Row>
      {entry.problem && (
        <>
          <AppText variant="caption">{getProblemMessage(entry.problem)}</AppText>
          <Row justify="flex-end" gap="xl">
            <Button
              variant="text"
              tone="error"
              label="Delete"
              accessibilityLabel={`Delete ${description}`}
              onPress={discardLog}
            />
            <Button
              variant="secondary"
              size="small"
              icon="refresh"
              label="Retry"
              accessibilityLabel={`Retry ${description}`}
              onPress={() => logOutbox.retry(entry)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
