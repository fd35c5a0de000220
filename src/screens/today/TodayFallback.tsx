import type { ReactNode } from 'react';

import { Card, CardFallback, EmptyState, type QueryState } from '../../components';
import { useHabitHistory, useHabitSettings } from '../../hooks/habits/useHabits';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useIsOffline } from '../../stores/connectivity';
import type { Habit } from '../../utils/habitDefinitions';
import { HabitTiles } from './HabitTiles';

interface TodayFallbackProps {
  query: QueryState;
  onOpenHabit: (habit: Habit) => void;
  /** Rendered when the habits have not loaded either. */
  children: ReactNode;
}

/** Keeps the habit tiles when `query`, the day's summary, fails to load. */
export function TodayFallback({ query, onOpenHabit, children }: TodayFallbackProps) {
  const today = useLocalToday();
  const isOffline = useIsOffline();
  const { data: entries } = useHabitHistory();
  const { data: settings } = useHabitSettings();
  if (!entries || !settings) return children;

  return (
    <>
      {!isOffline && <CardFallback query={query} skeletonHeight={64} />}
      <HabitTiles
        date={today}
        entries={entries}
        goals={settings.goals}
        customHabits={settings.customHabits}
        onOpenHabit={onOpenHabit}
      />
      {isOffline && (
        <Card>
          <EmptyState
            icon="calendar"
            tone="amber"
            title="Today's plan isn't here yet"
            message="It will load once you're connected. Your habits still count."
          />
        </Card>
      )}
    </>
  );
}
