import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { AppText, EmptyState, Icon, ListRow, ListScreen, Row } from '../../../components';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatSet } from '../../../utils/exerciseSets';
import { describeRecord } from '../shared/exerciseLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

export function RecordsScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const navigation = useNavigation();
  const { units } = useAccount();
  const today = useMemberToday();
  const query = useExerciseSummaries(memberId);
  const summaries =
    query.data && [...query.data].sort((first, second) => second.bestDate.localeCompare(first.bestDate));
  return (
    <ListScreen
      query={query}
      items={summaries}
      variant="rows"
      keyExtractor={({ exerciseId, name, measure }) => exerciseId ?? `${measure}:${name}`}
      renderItem={(summary) => {
        const { exerciseId, name, measure, bestSet, demonstration } = summary;
        return (
          <ListRow
            leading={<ExerciseThumbnail demonstration={demonstration} />}
            title={name}
            subtitle={describeRecord(summary, today)}
            trailing={
              <Row gap={4}>
                <AppText variant="label">{formatSet(bestSet, measure, units)}</AppText>
                {exerciseId && <Icon name="chevron-forward" size={18} tone="muted" />}
              </Row>
            }
            onPress={
              exerciseId ? () => navigation.navigate('ExerciseHistory', { memberId, exerciseId }) : undefined
            }
          />
        );
      }}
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
