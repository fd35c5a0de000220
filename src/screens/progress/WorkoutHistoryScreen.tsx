import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { WorkoutHistoryEntry } from '../../api/generated';
import { EmptyState, ListScreen } from '../../components';
import { useWorkoutHistory } from '../../hooks/useProgress';
import { WorkoutHistoryRow, WorkoutLogSheet } from './WorkoutHistoryRow';

export function WorkoutHistoryScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const query = useWorkoutHistory(route.params.memberId);
  const [openEntry, setOpenEntry] = useState<WorkoutHistoryEntry | null>(null);
  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <WorkoutHistoryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        emptyState={
          <EmptyState
            icon="barbell"
            title="Nothing here yet"
            message="Completed workouts and sessions will be listed here."
          />
        }
      />
      <WorkoutLogSheet entry={openEntry} onClose={() => setOpenEntry(null)} />
    </>
  );
}
