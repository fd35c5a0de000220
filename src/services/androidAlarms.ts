import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** A date trigger as Android returns it. The library declares no type for it. */
interface StoredDateTrigger {
  type: string;
  value: number;
  channelId?: string;
}

let areAlarmsCurrent = false;

/**
 * A force stop deletes an Android app's alarms, but expo-notifications still lists their notifications.
 * Schedules those again, once per process and after `openExactAlarmSettings`.
 */
export async function restoreAlarms(): Promise<void> {
  if (Platform.OS !== 'android' || areAlarmsCurrent) return;
  for (const { identifier, content, trigger } of await Notifications.getAllScheduledNotificationsAsync()) {
    const { type, value, channelId } = trigger as unknown as StoredDateTrigger;
    if (type !== 'date') continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, sound: true, data: content.data },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: value, channelId },
    });
  }
  areAlarmsCurrent = true;
}

/** From Android 12, an alarm can be an hour late unless the app has the "Alarms & reminders" access. */
export function needsExactAlarmAccess(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

export async function openExactAlarmSettings(): Promise<void> {
  await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  // An alarm that was set before the grant stays inexact.
  areAlarmsCurrent = false;
}
