import type { CycleLog } from '../../api/generated';
import { Button, ErrorBanner, requestConfirmation, RowGroup, SwitchRow } from '../../components';
import { useEraseCycleLog, useSaveCycleSharing } from '../../hooks/cycle/useCycleLog';

function confirmSharing(): Promise<boolean> {
  return requestConfirmation({
    title: 'Share your log?',
    message:
      "Your coach, anyone covering for her, and the program's leads and admins will see your period days and symptoms, past ones too. Your weekly adjustment will allow for water weight. You can stop at any time.",
    confirmLabel: 'Share',
  });
}

function confirmErasure(): Promise<boolean> {
  return requestConfirmation({
    title: 'Erase your whole log?',
    message: "Every period day and symptom is erased, and the log turns off. This can't be undone.",
    confirmLabel: 'Erase',
    isDestructive: true,
  });
}

/** The switch shows what the server has confirmed, so that it never claims a privacy that is not in effect. */
export function CyclePrivacyRows({ log }: { log: CycleLog }) {
  const saveSharing = useSaveCycleSharing();
  const eraseLog = useEraseCycleLog();

  async function changeSharing(isShared: boolean) {
    if (isShared && !(await confirmSharing())) return;
    saveSharing.mutate({ body: { logId: log.id, isShared } });
  }

  async function requestErasure() {
    if (await confirmErasure()) eraseLog.mutate({});
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={log.isShared ? 'people' : 'lock-closed'}
          iconTone="blue"
          title="Share with my coach"
          subtitle={log.isShared ? 'Shown in your check-ins and weight chart' : 'Only you can see this log'}
          value={log.isShared}
          disabled={saveSharing.isPending}
          onChange={(isShared) => void changeSharing(isShared)}
        />
      </RowGroup>
      <ErrorBanner error={saveSharing.error ?? eraseLog.error} />
      <Button
        label="Erase and turn off"
        variant="text"
        tone="error"
        icon="trash-outline"
        isLoading={eraseLog.isPending}
        onPress={() => void requestErasure()}
      />
    </>
  );
}
