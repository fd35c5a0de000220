import { memo } from 'react';

import type { CustomHabit, HabitEntry, HabitGoals } from '../../api/generated';
import { Row } from '../../components';
import { isScheduledOn, listHabits, type Habit } from '../../utils/habitDefinitions';
import { findDayEntries, HABIT_KEYS, hasBuiltInGoal } from '../../utils/habits';
import { SyncedValueOffer } from '../habits/SyncedValueOffer';
import { AllHabitsTile, CompactHabitTile, HabitTile } from './HabitTile';

const isCompact = ({ kind }: Habit) => kind === 'weight_kg' || kind === 'mood_1_5';

interface HabitTilesProps {
  date: string;
  entries: HabitEntry[];
  goals: HabitGoals;
  customHabits: CustomHabit[];
  onOpenHabit: (habit: Habit) => void;
}

/** A custom habit has a tile only on its scheduled days. */
export const HabitTiles = memo(function HabitTiles({
  date,
  entries,
  goals,
  customHabits,
  onOpenHabit,
}: HabitTilesProps) {
  const habits = listHabits({ goals, customHabits }).filter((habit) => isScheduledOn(habit, date));

  return (
    <>
      <Row align="stretch" gap={8} wrap>
        {habits
          .filter((habit) => !isCompact(habit))
          .map((habit) => (
            <HabitTile
              key={habit.key}
              habit={habit}
              date={date}
              day={findDayEntries(entries, habit.key, date)}
              onPress={() => onOpenHabit(habit)}
            />
          ))}
      </Row>
      {HABIT_KEYS.filter(hasBuiltInGoal).map((habitKey) => (
        <SyncedValueOffer
          key={habitKey}
          habitKey={habitKey}
          date={date}
          day={findDayEntries(entries, habitKey, date)}
        />
      ))}
      <Row align="stretch" gap={8}>
        {habits.filter(isCompact).map((habit) => (
          <CompactHabitTile
            key={habit.key}
            habit={habit}
            value={findDayEntries(entries, habit.key, date).value}
            onPress={() => onOpenHabit(habit)}
          />
        ))}
        <AllHabitsTile />
      </Row>
    </>
  );
});
