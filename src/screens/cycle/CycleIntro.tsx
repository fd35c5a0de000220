import { Button, EmptyState, ErrorBanner, ListRow, RowGroup } from '../../components';
import { useStartCycleLog } from '../../hooks/cycle/useCycleLog';
import { useIsEnrolledMember } from '../../hooks/useAccount';

export function CycleIntro() {
  const canLog = useIsEnrolledMember();
  const startLog = useStartCycleLog();
  if (!canLog) {
    return (
      <EmptyState
        icon="flower"
        tone="muted"
        title="Your log is off"
        message="You can turn it on after you renew."
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="flower"
        tone="error"
        title="Know your own pattern"
        message="One tap for a period day, and a few symptoms. Irregular or no periods are welcome."
      />
      <RowGroup>
        <ListRow
          icon="analytics"
          title="The scale, in context"
          subtitle="See how your weight moves around your period"
        />
        <ListRow
          icon="lock-closed"
          iconTone="blue"
          title="Private"
          subtitle="Staff see nothing unless you share it. Erase it any time."
        />
      </RowGroup>
      <ErrorBanner error={startLog.error} />
      <Button label="Turn on my log" isLoading={startLog.isPending} onPress={() => startLog.mutate({})} />
    </>
  );
}
