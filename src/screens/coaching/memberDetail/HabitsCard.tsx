import { useState } from 'react';

import type { HabitKey } from '../../../api/generated';
import { Card, CardFallback, CardHeader, SegmentedControl } from '../../../components';
import { useMemberHabits } from '../../../hooks/coaching/useRoster';
import { HABIT_HISTORY_DAYS } from '../../../hooks/habits/useHabits';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { HABIT_KEYS, HABIT_NAMES } from '../../../utils/habits';
import { HabitChart } from '../../habits/HabitChart';

/** Weight has its own card, with the trend. */
const HABIT_OPTIONS = HABIT_KEYS.filter((key) => key !== 'weight_kg').map((value) => ({
  value,
  label: HABIT_NAMES[value],
}));

export function HabitsCard({ memberId, today }: { memberId: string; today: string }) {
  const [habitKey, setHabitKey] = useState<HabitKey>('water_ml');
  const { entriesQuery, settingsQuery } = useMemberHabits(memberId, today);
  const dates = listDates(addDaysToDate(today, 1 - HABIT_HISTORY_DAYS), HABIT_HISTORY_DAYS);
  return (
    <Card>
      <CardHeader title={`Habits · ${HABIT_HISTORY_DAYS} days`} />
      <SegmentedControl options={HABIT_OPTIONS} value={habitKey} onChange={setHabitKey} />
      {entriesQuery.data && settingsQuery.data ? (
        <HabitChart
          habitKey={habitKey}
          dates={dates}
          entries={entriesQuery.data}
          settings={settingsQuery.data}
        />
      ) : (
        <CardFallback query={entriesQuery.data ? settingsQuery : entriesQuery} skeletonHeight={160} />
      )}
    </Card>
  );
}
