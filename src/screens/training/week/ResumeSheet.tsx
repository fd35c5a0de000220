import { Button, ErrorBanner, QueryView, Sheet, showToast, SkeletonCards } from '../../../components';
import { useResumeDays, useSchedule } from '../../../hooks/training/useSchedule';
import { useAccount } from '../../../hooks/useAccount';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';

export function ResumeSheet({ date, onClose }: { date: string | null; onClose: () => void }) {
  return (
    <Sheet
      isVisible={date !== null}
      onClose={onClose}
      title="Ready to pick it up again?"
      subtitle="Resumed days count toward your streak again."
    >
      {date && <ResumeChoices from={date} onResumed={onClose} />}
    </Sheet>
  );
}

function ResumeChoices({ from, onResumed }: { from: string; onResumed: () => void }) {
  const { id: memberId } = useAccount();
  const schedule = useSchedule(memberId, from, LIMITS.MAX_SCHEDULE_RANGE_DAYS);
  const resume = useResumeDays();

  function renderChoice(to: string, variant: 'primary' | 'secondary') {
    const onSuccess = () => {
      onResumed();
      showToast('Welcome back');
    };
    return (
      <Button
        label={`Resume ${formatDateRange(from, to)}${variant === 'secondary' ? ' only' : ''}`}
        variant={variant}
        disabled={resume.isPending}
        onPress={() => resume.mutate({ path: { memberId }, query: { from, to } }, { onSuccess })}
      />
    );
  }

  return (
    <QueryView query={schedule} skeleton={<SkeletonCards heights={[50]} />}>
      {(days) => {
        const activeDay = days.find(({ date, isPaused }) => date > from && !isPaused);
        const lastPausedDate = activeDay
          ? addDaysToDate(activeDay.date, -1)
          : addDaysToDate(from, days.length - 1);
        return (
          <>
            <ErrorBanner error={resume.error} />
            {renderChoice(lastPausedDate, 'primary')}
            {lastPausedDate > from && renderChoice(from, 'secondary')}
          </>
        );
      }}
    </QueryView>
  );
}
