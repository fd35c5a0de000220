import { useEffect, useEffectEvent } from 'react';

import { saveDeviceToken } from '../../api/generated';
import { reportError } from '../../services/errorReporting';
import type { Notifier, ScheduledReminder } from '../../services/notifier';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';
import { planReminders } from '../../utils/reminders';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useTodaySummary } from '../useDays';
import { useLocalToday } from '../useLocalToday';
import { useOnForeground } from '../useOnForeground';
import { useHabitHistory, useHabitSettings } from './useHabits';

let lastReconciliation = Promise.resolve();

/** Makes the phone's pending notifications equal `planned`. Calls run one at a time, in order. */
export function reconcileReminders(notifier: Notifier, planned: ScheduledReminder[]): Promise<void> {
  async function applyDifference() {
    const scheduledIds = await notifier.listScheduledIds();
    for (const id of scheduledIds) {
      if (!planned.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    }
    // A reminder can become due while it waits here, and iOS rejects a date in the past.
    for (const reminder of planned) {
      if (!scheduledIds.includes(reminder.id) && reminder.fireAt > new Date())
        await notifier.schedule(reminder);
    }
  }
  // After a failure, the next log or foreground applies the remaining difference.
  lastReconciliation = lastReconciliation
    .then(applyDifference)
    .catch((error) => reportError('scheduleReminders', error));
  return lastReconciliation;
}

/** Reconciles reminders after each log, sync, foreground and settings change, and at midnight. */
export function useReminderSchedule(): void {
  const { notifier } = useServices();
  const { permission } = useNotificationPermission();
  const { data: settings } = useHabitSettings();
  const todayEntries = useTodaySummary().data?.day.habitEntries;
  // Offline beyond the cached week, only the history holds today's logs.
  const { data: history } = useHabitHistory({ isEnabled: false });
  const entries = todayEntries ?? history;
  const today = useLocalToday();

  function updateSchedule() {
    if (!settings || permission === null) return;
    const planned = permission === 'granted' ? planReminders(settings, entries ?? [], new Date()) : [];
    void reconcileReminders(notifier, planned);
  }
  const updateScheduleAfterChange = useEffectEvent(updateSchedule);

  useEffect(() => updateScheduleAfterChange(), [settings, permission, entries, today]);
  useOnForeground(updateSchedule);
}

/** Cancels every reminder while `isEnabled`, that is, while no account with access is signed in. */
export function useCancelReminders(isEnabled: boolean): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (isEnabled) void reconcileReminders(notifier, []);
  }, [notifier, isEnabled]);
}

/** Registers the push token, if the phone has one. The server deletes it with the auth session. */
export function useDeviceTokenRegistration(): void {
  const { notifier } = useServices();
  const { permission } = useNotificationPermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission !== 'granted' || isOffline) return;
    // A failed registration is repeated at the next start or reconnection.
    notifier
      .getToken()
      .then((deviceToken) => deviceToken && saveDeviceToken({ body: deviceToken }))
      .catch((error) => reportError('registerDeviceToken', error));
  }, [notifier, permission, isOffline]);
}
