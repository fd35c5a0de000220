import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { AppText, EmptyState, Icon, ListRow, ListScreen, Row, Stack } from '../../../components';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useMemberToday } from '../../../hooks/useMemberToday';
import { formatRelativeDay } from '../../../utils/dates';
import { formatSet } from '../../../utils/exerciseSets';
import { describeRecordLoad } from '../shared/exerciseLabels';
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
        const { exerciseId, name, measure, bestSet, bestDate, demonstration } = summary;
        const loadNote = describeRecordLoad(summary);
        return (
          <ListRow
            leading={<ExerciseThumbnail demonstration={demonstration} />}
            title={name}
            subtitle={formatRelativeDay(bestDate, today)}
            trailing={
              <Row gap={4}>
                <Stack gap={0} align="flex-end">
                  <AppText variant="label">{formatSet(bestSet, measure, units)}</AppText>
                  {loadNote && (
                    <AppText variant="small" tone="muted">
                      {loadNote}
                    </AppText>
                  )}
                </Stack>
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
