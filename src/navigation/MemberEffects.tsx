import { useQuery } from '@tanstack/react-query';

import { useAutomaticHealthSync } from '../hooks/habits/useHealthSync';
import { useReminderSchedule } from '../hooks/habits/useReminders';
import { useRecordingRecovery } from '../hooks/media/useRecordingRecovery';
import { useOfflinePrefetch } from '../hooks/today/useOfflinePrefetch';
import { useTodaySummaryOptions } from '../hooks/useDays';

/** Background work of an enrolled member. It starts once Today has data, so that it never delays the first paint. */
export function MemberEffects() {
  const { data: hasSummary } = useQuery({ ...useTodaySummaryOptions(), select: () => true });
  return hasSummary ? <DeferredEffects /> : null;
}

function DeferredEffects() {
  useOfflinePrefetch();
  useRecordingRecovery();
  useAutomaticHealthSync();
  useReminderSchedule();
  return null;
}
