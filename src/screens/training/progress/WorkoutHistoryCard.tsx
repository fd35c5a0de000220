import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, CardFallback, CardHeader, RowGroup, Stack } from '../../../components';
import { useWorkoutHistory } from '../../../hooks/training/useProgress';
import { spacing } from '../../../theme';
import { WorkoutHistoryRow, WorkoutLogSheet } from './WorkoutHistoryRow';

const VISIBLE_ROW_COUNT = 3;

/** A member's latest workout logs, in the member and staff views. */
export function WorkoutHistoryCard({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const query = useWorkoutHistory(memberId);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = query.data?.find(({ id }) => id === openEntryId) ?? null;
  const entries = query.data?.slice(0, VISIBLE_ROW_COUNT);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('WorkoutHistory', { memberId }),
  };

  return (
    <Card>
      <CardHeader title="Workout history" action={entries?.length ? seeAllAction : undefined} />
      {!entries && <CardFallback query={query} skeletonHeight={170} />}
      {entries?.length === 0 && (
        <AppText variant="caption" tone="muted">
          Completed workouts and sessions will be listed here.
        </AppText>
      )}
      {entries && entries.length > 0 && (
        <Stack style={styles.rows}>
          <RowGroup variant="plain">
            {entries.map((entry) => (
              <WorkoutHistoryRow key={entry.id} entry={entry} onPress={() => setOpenEntryId(entry.id)} />
            ))}
          </RowGroup>
        </Stack>
      )}
      <WorkoutLogSheet entry={openEntry} onClose={() => setOpenEntryId(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -spacing.sm } });
