import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { ContentItem, WorkoutLog } from '../../../api/generated';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  EmptyState,
  QueryFallback,
  Screen,
  showToast,
  SkeletonCards,
  Stack,
  TextField,
  useDiscardGuard,
} from '../../../components';
import { usePlayableItem } from '../../../hooks/training/useContentItems';
import { useMemberExercises } from '../../../hooks/training/useMemberExercises';
import { updateWorkoutLog, useWorkoutLog } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { formatRelativeDay } from '../../../utils/dates';
import { EffortPicker } from './EffortPicker';
import { createLogFormValues, minutesSchema, toLogChanges, type LogFormValues } from './logForm';
import { LoggedExerciseCard } from './LoggedExerciseCard';
import { parseSet, type SetInput } from './setInputs';

export function WorkoutLogEditorScreen({ route }: StaticScreenProps<{ workoutLogId: string; date: string }>) {
  const { log, dayQuery } = useWorkoutLog(route.params.workoutLogId, route.params.date);
  if (log) return <WorkoutLogForm log={log} />;
  return (
    <Screen>
      {dayQuery.data && dayQuery.fetchStatus !== 'fetching' ? (
        <EmptyState icon="barbell" title="This log was removed" message="It's no longer in your history." />
      ) : (
        <QueryFallback query={dayQuery} skeleton={<SkeletonCards heights={[48, 200, 200]} />} />
      )}
    </Screen>
  );
}

function WorkoutLogForm({ log }: { log: WorkoutLog }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  // Undefined offline when it is not cached, which only hides the exercises that `log` lacks.
  const item: ContentItem | undefined = usePlayableItem(log.contentId).data;
  const plannedExercises = useMemberExercises(item?.exercises) ?? [];
  // Fields that are not edited follow `log` and `item` as they load.
  const [edits, setEdits] = useState<Partial<LogFormValues>>({});
  const [isSaving, setIsSaving] = useState(false);
  const savedValues = createLogFormValues(log, plannedExercises, units);
  const values = { ...savedValues, ...edits };
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues);
  const minutesError = minutesSchema.safeParse(values.minutesText).error?.issues[0]?.message;
  const { allowLeaving } = useDiscardGuard(hasChanges);

  function changeSets(exerciseIndex: number, sets: SetInput[]) {
    const exercises = values.exercises.map((exercise, index) =>
      index === exerciseIndex ? { ...exercise, sets } : exercise,
    );
    setEdits({ ...edits, exercises });
  }

  async function saveChanges() {
    const invalidExercise = values.exercises.find(({ sets }) => sets.some((set) => parseSet(set).error));
    if (invalidExercise)
      return showToast(`Check the numbers for ${invalidExercise.name}.`, { isError: true });
    if (minutesError) return showToast('Check the time.', { isError: true });
    setIsSaving(true);
    if (!(await updateWorkoutLog(log, toLogChanges(values, log)))) return setIsSaving(false);
    allowLeaving();
    navigation.goBack();
    showToast('Log updated');
  }

  return (
    <Screen
      footer={
        <Button label="Save changes" disabled={!hasChanges} isLoading={isSaving} onPress={saveChanges} />
      }
    >
      <Stack gap={2}>
        <AppText variant="title" role="heading">
          {item?.title ?? 'Your workout'}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatRelativeDay(log.date)}
        </AppText>
      </Stack>
      {values.exercises.map((exercise, index) => (
        <LoggedExerciseCard
          key={index}
          exercise={exercise}
          units={units}
          onChangeSets={(sets) => changeSets(index, sets)}
        />
      ))}
      <Card>
        <CardHeader title="How hard was it?" />
        <EffortPicker rpe={values.rpe} onChange={(rpe) => setEdits({ ...edits, rpe })} />
      </Card>
      <TextField
        label="Time (optional)"
        suffix="min"
        inputMode="numeric"
        maxLength={5}
        value={values.minutesText}
        error={minutesError}
        onChangeText={(minutesText) => setEdits({ ...edits, minutesText })}
      />
    </Screen>
  );
}
