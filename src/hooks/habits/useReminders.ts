import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { saveDeviceToken } from '../../api/generated';
import { reportError } from '../../services/errorReporting';
import type { NotificationPermission, Notifier, ScheduledReminder } from '../../services/notifier';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';
import { planReminders } from '../../utils/reminders';
import { useTodaySummary } from '../useDays';
import { useLocalToday } from '../useLocalToday';
import { useOnForeground } from '../useOnForeground';
import { useOpenTarget } from '../useOpenTarget';
import { useHabitHistory, useHabitSettings } from './useHabits';

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

let lastReconciliation = Promise.resolve();

/** Makes the phone's pending notifications equal `planned`. Calls run one at a time, in order. */
function reconcileReminders(notifier: Notifier, planned: ScheduledReminder[]): void {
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
}

/** The notification permission, or null until it is read. It can change while the app is in the background. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const permission = usePermissionStore((state) => state.permission);
  useOnForeground(async () => usePermissionStore.setState({ permission: await notifier.getPermission() }));

  async function requestPermission(): Promise<boolean> {
    const answer = await notifier.requestPermission();
    usePermissionStore.setState({ permission: answer });
    return answer === 'granted';
  }
  return { permission, requestPermission };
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
    const reminders = permission === 'granted' ? settings.reminders : [];
    reconcileReminders(notifier, planReminders(reminders, settings.goals, entries ?? [], new Date()));
  }
  const updateScheduleAfterChange = useEffectEvent(updateSchedule);

  useEffect(() => updateScheduleAfterChange(), [settings, permission, entries, today]);
  useOnForeground(updateSchedule);
}

/** Cancels every reminder while `isEnabled`, that is, while no account with access is signed in. */
export function useCancelReminders(isEnabled: boolean): void {
  const { notifier } = useServices();
  useEffect(() => {
    if (isEnabled) reconcileReminders(notifier, []);
  }, [notifier, isEnabled]);
}

/** Opens the target of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const openTarget = useEffectEvent(useOpenTarget());
  useEffect(() => notifier.onReceive((target) => openTarget(target)), [notifier]);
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
