import { useState } from 'react';

import type { CustomHabit } from '../../../api/generated';
import { AppText, Button, Card, CardFallback, CardHeader, ChipGroup, Row, Stack } from '../../../components';
import { useMemberHabits } from '../../../hooks/coaching/useRoster';
import { HABIT_HISTORY_DAYS } from '../../../hooks/habits/useHabits';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { describeSchedule, listHabits, type Habit } from '../../../utils/habitDefinitions';
import { AddHabitSheet, EditHabitSheet } from '../../habits/CustomHabitSheet';
import { HabitChart } from '../../habits/HabitChart';

interface HabitsCardProps {
  memberId: string;
  today: string;
  canEdit: boolean;
}

export function HabitsCard({ memberId, today, canEdit }: HabitsCardProps) {
  const [habitKey, setHabitKey] = useState('water_ml');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { entriesQuery, settingsQuery } = useMemberHabits(memberId, today);
  const { data: settings } = settingsQuery;
  const dates = listDates(addDaysToDate(today, 1 - HABIT_HISTORY_DAYS), HABIT_HISTORY_DAYS);
  // Weight has its own card, with the trend. A habit that was stopped before `dates` has nothing to chart.
  const isListed = (habit: Habit) =>
    habit.kind !== 'weight_kg' &&
    (!habit.custom?.isStopped || habit.schedules.some(({ effectiveFrom }) => dates.includes(effectiveFrom)));
  const habits = settings ? listHabits(settings).filter(isListed) : [];
  const habit = habits.find(({ key }) => key === habitKey) ?? habits[0];
  const assignAction = {
    label: 'Assign',
    accessibilityLabel: 'Assign a habit',
    icon: 'add',
    onPress: () => setIsSheetVisible(true),
  } as const;

  return (
    <Card>
      <CardHeader
        title={`Habits · ${HABIT_HISTORY_DAYS} days`}
        action={canEdit && settings ? assignAction : undefined}
      />
      {entriesQuery.data && habit ? (
        <>
          <ChipGroup
            label="Habit"
            options={habits.map(({ key, name }) => ({ value: key, label: name }))}
            value={habit.key}
            onChange={setHabitKey}
          />
          <HabitChart habit={habit} dates={dates} entries={entriesQuery.data} />
          {habit.custom && <ScheduleRow memberId={memberId} habit={habit.custom} canEdit={canEdit} />}
        </>
      ) : (
        <CardFallback query={entriesQuery.data ? settingsQuery : entriesQuery} skeletonHeight={200} />
      )}
      <AddHabitSheet
        memberId={memberId}
        existingHabits={settings?.customHabits ?? []}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSaved={({ id }) => setHabitKey(id)}
      />
    </Card>
  );
}

function ScheduleRow({
  memberId,
  habit,
  canEdit,
}: {
  memberId: string;
  habit: CustomHabit;
  canEdit: boolean;
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Row>
      <Stack flex gap={0}>
        <AppText variant="captionStrong">{habit.isStopped ? 'Stopped' : describeSchedule(habit)}</AppText>
        <AppText variant="small" tone="muted">
          {habit.isAssigned ? 'Assigned by a coach' : 'She added this one'}
        </AppText>
      </Stack>
      {canEdit && (
        <Button
          variant="secondary"
          size="small"
          label="Edit"
          accessibilityLabel={`Edit ${habit.title}`}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <EditHabitSheet
        memberId={memberId}
        habit={habit}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}
