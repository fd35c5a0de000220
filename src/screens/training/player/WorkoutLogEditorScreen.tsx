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
import {
  updateWorkoutLog,
  useWorkoutLog,
  type WorkoutLogReference,
} from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { formatRelativeDay } from '../../../utils/dates';
import { EffortPicker } from './EffortPicker';
import { createLogFormValues, minutesSchema, toLogChanges, type LogFormValues } from './logForm';
import { LoggedExerciseCard } from './LoggedExerciseCard';
import { parseSet, type SetInput } from './setInputs';

export function WorkoutLogEditorScreen({ route }: StaticScreenProps<WorkoutLogReference>) {
  const { log, dayQuery } = useWorkoutLog(route.params);
  if (log) return <WorkoutLogForm currentLog={log} />;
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

function WorkoutLogForm({ currentLog }: { currentLog: WorkoutLog }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  // Edits stay with `editedLog` when it merges into `currentLog`, whose sets they must not overwrite.
  const [editedLog, setEditedLog] = useState<WorkoutLog>();
  const log = editedLog && editedLog.id !== currentLog.id ? editedLog : currentLog;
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

  function editFields(fields: Partial<LogFormValues>) {
    setEditedLog(log);
    setEdits({ ...edits, ...fields });
  }

  function changeSets(exerciseIndex: number, sets: SetInput[]) {
    const exercises = values.exercises.map((exercise, index) =>
      index === exerciseIndex ? { ...exercise, sets } : exercise,
    );
    editFields({ exercises });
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
        <EffortPicker rpe={values.rpe} onChange={(rpe) => editFields({ rpe })} />
      </Card>
      <TextField
        label="Time (optional)"
        suffix="min"
        inputMode="numeric"
        maxLength={5}
        value={values.minutesText}
        error={minutesError}
        onChangeText={(minutesText) => editFields({ minutesText })}
      />
    </Screen>
  );
}
