import type { ReactNode } from 'react';

import { Card, EmptyState } from '../../components';
import { useHabitHistory, useHabitSettings } from '../../hooks/habits/useHabits';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useIsOffline } from '../../stores/connectivity';
import { HabitTiles } from './HabitTiles';

/** Keeps the habit tiles when the day's summary fails to load. `children` explains the failure. */
export function TodayFallback({ children }: { children: ReactNode }) {
  const today = useLocalToday();
  const isOffline = useIsOffline();
  const { data: entries } = useHabitHistory();
  const { data: settings } = useHabitSettings();
  if (!entries || !settings) return children;

  return (
    <>
      <HabitTiles
        date={today}
        entries={entries}
        goals={settings.goals}
        customHabits={settings.customHabits}
      />
      {isOffline ? (
        <Card>
          <EmptyState
            icon="calendar"
            tone="amber"
            title="Today's plan isn't here yet"
            message="It will load once you're connected. Your habits still count."
          />
        </Card>
      ) : (
        children
      )}
    </>
  );
}
