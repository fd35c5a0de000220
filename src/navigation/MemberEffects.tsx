import { useQuery } from '@tanstack/react-query';

import { useAutomaticHealthSync } from '../hooks/habits/useHealthSync';
import { useReminderSchedule } from '../hooks/habits/useReminders';
import { useRecordingRecovery } from '../hooks/media/useRecordingRecovery';
import { useOfflinePrefetch } from '../hooks/today/useOfflinePrefetch';
import { useDownloadSync } from '../hooks/training/useDownloadSync';
import { useTodaySummaryOptions } from '../hooks/useDays';

/** Background work of an enrolled member. It starts once Today has data, so that it never delays the first paint. */
export function MemberEffects() {
  // Not deferred, because a download must play even when Today has no cached data.
  useDownloadSync();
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
