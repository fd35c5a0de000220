import { useState } from 'react';

import type { CycleLog } from '../../api/generated';
import { AppText, QueryView, Screen, SkeletonCards } from '../../components';
import { useCycleLog } from '../../hooks/cycle/useCycleLog';
import { useLastLogDate } from '../../hooks/useLastLogDate';
import { CycleCalendar } from './CycleCalendar';
import { CycleDayCard } from './CycleDayCard';
import { CycleIntro } from './CycleIntro';
import { CyclePrivacyRows } from './CyclePrivacyRows';
import { RecentPeriodsCard } from './RecentPeriodsCard';

export function CycleScreen() {
  const query = useCycleLog();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[320, 220]} />}>
        {({ log }) => (log ? <CycleLogContent log={log} /> : <CycleIntro />)}
      </QueryView>
    </Screen>
  );
}

function CycleLogContent({ log }: { log: CycleLog }) {
  const lastDate = useLastLogDate();
  // Null follows `lastDate` past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? lastDate;
  return (
    <>
      <CycleCalendar log={log} lastDate={lastDate} selectedDate={date} onSelect={setChosenDate} />
      <CycleDayCard log={log} date={date} />
      <RecentPeriodsCard periods={log.periods} />
      <CyclePrivacyRows log={log} />
      <AppText variant="caption" tone="muted" align="center">
        {
          "This log doesn't predict fertility or diagnose anything. If something worries you, see your doctor."
        }
      </AppText>
    </>
  );
}
