import { openSettings } from 'expo-linking';
import { useState } from 'react';

import type { Reminder } from '../../api/generated';
import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Sheet,
  SwitchRow,
  TimeField,
} from '../../components';
import { useHabitSettings, useUpdateHabitSettings } from '../../hooks/habits/useHabits';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../services/services';
import { formatTimeOfDay } from '../../utils/dates';
import { ALL_WEEKDAYS, formatWeekdays, listHabits, type Habit } from '../../utils/habitDefinitions';
import { isGoalReminder, PRIVATE_REMINDER_TITLE } from '../../utils/reminders';
import { getHabitAppearance } from './habitAppearance';

export function RemindersScreen() {
  const settings = useHabitSettings();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <Screen onRefresh={settings.refetch}>
      {permission === 'denied' ? (
        <Banner
          icon="notifications-off"
          title="Reminders are off."
          message="Allow notifications for Sorrel in your phone's settings."
          action={{ label: 'Open', onPress: openSettings }}
        />
      ) : (
        <AppText tone="muted">
          A nudge at the time you choose, and none once you’ve reached that day’s goal.
        </AppText>
      )}
      <QueryView query={settings}>
        {(data) =>
          listHabits(data).map((habit) => {
            const reminder = data.reminders.find(({ habitKey }) => habitKey === habit.key);
            return (
              reminder && (
                <ReminderCard
                  key={habit.key}
                  habit={habit}
                  reminder={reminder}
                  hasPermission={permission === 'granted'}
                  requestPermission={requestPermission}
                />
              )
            );
          })
        }
      </QueryView>
      {permission === 'granted' && <ExactAlarmRow />}
    </Screen>
  );
}

/** Stays visible after the grant, which expo-notifications does not report. */
function ExactAlarmRow() {
  const { openExactAlarmSettings } = useServices().notifier;
  if (!openExactAlarmSettings) return null;
  return (
    <RowGroup>
      <ListRow
        icon="alarm"
        iconTone="amber"
        title="Reminders arriving late?"
        subtitle="Android can hold them for up to an hour. Allow Sorrel under Alarms & reminders."
        onPress={() => openExactAlarmSettings().catch(openSettings)}
      />
    </RowGroup>
  );
}

interface ReminderCardProps {
  habit: Habit;
  reminder: Reminder;
  hasPermission: boolean;
  requestPermission: () => Promise<boolean>;
}

function ReminderCard({ habit, reminder, hasPermission, requestPermission }: ReminderCardProps) {
  const { mutate: updateSettings, isPending, variables } = useUpdateHabitSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shownReminder = (isPending && variables.reminder) || reminder;
  const { time, isEnabled, isNameShown = false } = shownReminder;
  const { icon, tone } = getHabitAppearance(habit);
  const { name, custom } = habit;
  const isActive = isEnabled && hasPermission;

  function saveReminder(changes: Partial<Reminder>) {
    updateSettings({ reminder: { ...shownReminder, ...changes } }, { onError: showErrorToast });
  }

  async function setEnabled(shouldEnable: boolean) {
    if (shouldEnable && !(await requestPermission())) return;
    saveReminder({ isEnabled: shouldEnable });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={name}
          subtitle={isGoalReminder(habit.kind) ? "If you're below your goal" : "If you haven't logged it"}
          icon={icon}
          iconTone={tone}
          value={isActive}
          onChange={setEnabled}
        />
        {isActive && (
          <ListRow
            title={`${formatWeekdays(custom?.weekdays ?? ALL_WEEKDAYS)} at ${formatTimeOfDay(time)}`}
            accessibilityLabel={`${name} reminder time, ${formatTimeOfDay(time)}`}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {isActive && custom && (
          <SwitchRow
            title="Show its name"
            subtitle={`Your lock screen shows “${isNameShown ? name : PRIVATE_REMINDER_TITLE}”`}
            switchLabel={`Show ${name} on the lock screen`}
            value={isNameShown}
            onChange={(shouldShow) => saveReminder({ isNameShown: shouldShow })}
          />
        )}
      </RowGroup>
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={`${name} reminder`}>
        <ReminderTimeForm reminder={reminder} onSaved={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
}

function ReminderTimeForm({ reminder, onSaved }: { reminder: Reminder; onSaved: () => void }) {
  const [time, setTime] = useState(reminder.time);
  const { mutate: updateSettings, isPending, error } = useUpdateHabitSettings();
  return (
    <>
      <ErrorBanner error={error} />
      <TimeField label="Time" value={time} onChange={setTime} />
      <Button
        label="Save"
        isLoading={isPending}
        onPress={() => updateSettings({ reminder: { ...reminder, time } }, { onSuccess: onSaved })}
      />
    </>
  );
}
