import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HabitEntry } from '../../api/generated';
import { Button, Card, SegmentedControl } from '../../components';
import { HABIT_HISTORY_DAYS } from '../../hooks/habits/useHabits';
import { useAccount, useIsEnrolledMember } from '../../hooks/useAccount';
import { useLastLogDate } from '../../hooks/useLastLogDate';
import { spacing } from '../../theme';
import { addDaysToDate, listDates } from '../../utils/dates';
import { describeSchedule, findDailyGoal, type Habit } from '../../utils/habitDefinitions';
import { findDayEntries, formatHabitValue, hasBuiltInGoal } from '../../utils/habits';
import { EditHabitSheet } from './CustomHabitSheet';
import { HabitChart } from './HabitChart';
import { HabitGoalSheet } from './HabitGoalSheet';
import { HabitLogButtons } from './HabitLogButtons';
import { HabitRow } from './HabitRow';
import { SyncedValueOffer } from './SyncedValueOffer';

const RANGE_OPTIONS = [7, HABIT_HISTORY_DAYS].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

interface HabitDetailCardProps {
  habit: Habit;
  entries: HabitEntry[];
  onEdit: () => void;
}

export function HabitDetailCard({ habit, entries, onEdit }: HabitDetailCardProps) {
  const navigation = useNavigation();
  const canEdit = useIsEnrolledMember();
  const lastDate = useLastLogDate();
  const [dayCount, setDayCount] = useState(7);
  const day = findDayEntries(entries, habit.key, lastDate);

  return (
    <Card>
      <View style={styles.header}>
        <HabitRow habit={habit} date={lastDate} day={day} />
      </View>
      {canEdit && hasBuiltInGoal(habit.kind) && (
        <SyncedValueOffer habitKey={habit.kind} date={lastDate} day={day} />
      )}
      <HabitChart
        habit={habit}
        dates={listDates(addDaysToDate(lastDate, 1 - dayCount), dayCount)}
        entries={entries}
      />
      <SegmentedControl options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
      {canEdit && !habit.custom?.isStopped && (
        <HabitLogButtons habit={habit} date={lastDate} day={day} onEdit={onEdit} />
      )}
      {canEdit && <GoalButton habit={habit} date={lastDate} />}
      {habit.kind === 'weight_kg' && (
        <Button
          variant="text"
          icon="list"
          label="All weigh-ins"
          style={styles.textButton}
          onPress={() => navigation.navigate('WeighIns')}
        />
      )}
    </Card>
  );
}

/** Opens the editor of the habit's goal. Renders nothing for a habit without one. */
function GoalButton({ habit, date }: { habit: Habit; date: string }) {
  const { id: memberId, units } = useAccount();
  const [isVisible, setIsVisible] = useState(false);
  const { kind, custom } = habit;
  const goal = findDailyGoal(habit, date);
  const buttonProps = {
    variant: 'text',
    style: styles.textButton,
    onPress: () => setIsVisible(true),
  } as const;
  const sheetProps = { isVisible, onClose: () => setIsVisible(false) };

  if (custom) {
    const label = custom.isStopped ? 'Start again' : describeSchedule(custom);
    return (
      <>
        <Button
          {...buttonProps}
          icon={custom.isStopped ? 'refresh' : 'options-outline'}
          label={label}
          accessibilityLabel={`${label}, change habit`}
        />
        <EditHabitSheet {...sheetProps} memberId={memberId} habit={custom} />
      </>
    );
  }
  if (!hasBuiltInGoal(kind) || goal === null) return null;
  return (
    <>
      <Button
        {...buttonProps}
        icon="flag-outline"
        label={`Daily goal: ${formatHabitValue(kind, goal, units)}`}
      />
      <HabitGoalSheet {...sheetProps} habitKey={kind} goal={goal} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md },
  textButton: { marginVertical: -spacing.sm },
});
