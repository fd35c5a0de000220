import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, ListScreen } from '../../../components';
import { useWorkoutHistory } from '../../../hooks/training/useProgress';
import { WorkoutHistoryRow, WorkoutLogSheet } from './WorkoutHistoryRow';

export function WorkoutHistoryScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const query = useWorkoutHistory(route.params.memberId);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = query.data?.find(({ id }) => id === openEntryId) ?? null;
  return (
    <>
      <ListScreen
        query={query}
        items={query.data}
        variant="rows"
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <WorkoutHistoryRow entry={entry} onPress={() => setOpenEntryId(entry.id)} />}
        emptyState={
          <EmptyState
            icon="barbell"
            title="Nothing here yet"
            message="Completed workouts and sessions will be listed here."
          />
        }
      />
      <WorkoutLogSheet entry={openEntry} onClose={() => setOpenEntryId(null)} />
    </>
  );
}
