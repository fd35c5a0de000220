import type { StaticScreenProps } from '@react-navigation/native';

import { AppText, EmptyState, ListRow, ListScreen } from '../../../components';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { formatSet } from '../../../utils/exerciseSets';

export function RecordsScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { units } = useAccount();
  const today = useMemberToday();
  const query = useExerciseSummaries(route.params.memberId);
  const summaries =
    query.data && [...query.data].sort((first, second) => second.bestDate.localeCompare(first.bestDate));
  return (
    <ListScreen
      query={query}
      items={summaries}
      variant="rows"
      keyExtractor={({ name, measure }) => `${measure}:${name}`}
      renderItem={({ name, measure, bestSet, bestDate }) => (
        <ListRow
          icon="trophy"
          iconTone="amber"
          title={name}
          subtitle={formatRelativeDay(bestDate, today)}
          trailing={<AppText variant="label">{formatSet(bestSet, measure, units)}</AppText>}
        />
      )}
      emptyState={
        <EmptyState
          icon="trophy"
          tone="amber"
          title="No records yet"
          message="Tick off sets during a workout, and the best of each exercise will be kept here."
        />
      }
    />
  );
}
