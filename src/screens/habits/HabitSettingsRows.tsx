import { useNavigation } from '@react-navigation/native';

import type { HabitSettings } from '../../api/generated';
import { ListRow, RowGroup } from '../../components';
import { useHabitSettings } from '../../hooks/habits/useHabits';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import type { NotificationPermission } from '../../services/notifier';
import { listHabits } from '../../utils/habitDefinitions';
import { HealthSyncSwitch } from './HealthSyncSwitch';

function describeReminders(
  settings: HabitSettings | undefined,
  permission: NotificationPermission | null,
): string {
  if (permission === 'denied') return "Off. Your phone doesn't allow notifications from Sorrel.";
  const enabledKeys = settings?.reminders
    .filter(({ isEnabled }) => isEnabled)
    .map(({ habitKey }) => habitKey);
  const names = (settings ? listHabits(settings) : [])
    .filter(({ key }) => enabledKeys?.includes(key))
    .map(({ name }) => name);
  return permission === 'granted' && names.length > 0
    ? names.join(', ')
    : "A nudge when you're below your goal";
}

/** The health switch and the link to the reminder times, for Settings and Habits. */
export function HabitSettingsRows() {
  const navigation = useNavigation();
  const { data: settings } = useHabitSettings();
  const { permission } = useNotificationPermission();
  const remindersRow = (
    <ListRow
      title="Reminders"
      subtitle={describeReminders(settings, permission)}
      icon="alarm"
      iconTone="amber"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
  if (!settings) return <RowGroup>{remindersRow}</RowGroup>;

  return (
    <HealthSyncSwitch healthSync={settings.healthSync}>
      <ListRow
        title="What Sorrel reads"
        icon="shield-checkmark"
        iconTone="blue"
        onPress={() => navigation.navigate('HealthData')}
      />
      {remindersRow}
    </HealthSyncSwitch>
  );
}
