import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { PersonalRecord } from '../../../api/generated';
import { IconButton, showToast } from '../../../components';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import { isSameExercise } from '../../../utils/exerciseSets';
import { EffortSheet, type EffortAnswers } from './EffortSheet';
import { matchExerciseDrafts } from './exerciseMatching';
import { ExerciseSheets, type OpenSheet } from './ExerciseSheets';
import { GuidedWorkout } from './guided/GuidedWorkout';
import {
  buildExerciseRows,
  findRecords,
  findUnusualRecord,
  listLoggableRows,
  toLoggedExercises,
  type SetStatus,
} from './setRows';
import { useWorkoutTimer } from './useWorkoutTimer';
import { WorkoutList } from './WorkoutList';
import type { WorkoutSessionProps } from './workoutSessionProps';
import { findCurrentStep } from './workoutSteps';

/** Shows one draft as guided mode or as the list, and holds the sheets of both. */
export function WorkoutSession({
  item,
  memberExercises,
  draft,
  updateDraft,
  notices,
  isSaving,
  onComplete,
}: WorkoutSessionProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { id: memberId, units } = useAccount();
  const summaries = useExerciseSummaries(memberId).data ?? [];
  const exercises = buildExerciseRows(
    matchExerciseDrafts(memberExercises, draft.exercises),
    summaries,
    units,
  );
  const state = { draft, exercises };
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [isEffortSheetVisible, setIsEffortSheetVisible] = useState(false);
  const hasExercises = exercises.length > 0;
  const isGuided = hasExercises && (draft.view ? draft.view === 'guided' : item.videoId === null);
  const timer = useWorkoutTimer(state, updateDraft, isGuided && isFocused && !openSheet);

  const currentKey = findCurrentStep(exercises, draft)?.key;
  const exerciseNumber = exercises.findIndex(({ key }) => key === currentKey) + 1;
  const title = isGuided && currentKey ? `Exercise ${exerciseNumber} of ${exercises.length}` : item.title;
  const showList = useEffectEvent(() => updateDraft({ view: 'list' }));
  useLayoutEffect(() => {
    const renderListButton = () => (
      <IconButton icon="list" label="Show all exercises" onPress={() => showList()} />
    );
    navigation.setOptions({ title, headerRight: isGuided ? renderListButton : undefined });
  }, [navigation, title, isGuided]);

  const countSets = (status: SetStatus) =>
    exercises.flatMap(listLoggableRows).filter((row) => row.status === status).length;

  function requestEffort() {
    timer.setHoldPaused(true);
    const invalidExercise = exercises.find((other) => listLoggableRows(other).some(({ error }) => error));
    if (!invalidExercise) return setIsEffortSheetVisible(true);
    updateDraft({ view: 'list', selectedKey: invalidExercise.key });
    showToast(`Check the numbers for ${invalidExercise.exercise.name}.`, { isError: true });
  }

  function showRecordSets(record: PersonalRecord) {
    setIsEffortSheetVisible(false);
    const selectedKey = exercises.find(({ exercise }) => isSameExercise(exercise, record))?.key;
    updateDraft({ view: 'list', selectedKey });
  }

  function saveWorkout({ rpe, loggedStatuses }: EffortAnswers) {
    const loggedExercises = toLoggedExercises(exercises, loggedStatuses);
    onComplete({ rpe, exercises: loggedExercises, records: findRecords(loggedExercises, summaries) });
  }

  const WorkoutView = isGuided ? GuidedWorkout : WorkoutList;
  return (
    <>
      <WorkoutView
        item={item}
        state={state}
        timer={timer}
        updateDraft={updateDraft}
        notices={notices}
        onOpenSheet={(kind, key) => {
          timer.setHoldPaused(true);
          setOpenSheet({ kind, key });
        }}
        onComplete={requestEffort}
      />
      <ExerciseSheets state={state} updateDraft={updateDraft} openSheet={openSheet} onChange={setOpenSheet} />
      <EffortSheet
        isVisible={isEffortSheetVisible}
        onClose={() => setIsEffortSheetVisible(false)}
        typedSetCount={countSets('typed')}
        openSetCount={countSets('open')}
        unusualRecord={findUnusualRecord(exercises, summaries)}
        onCheckRecord={showRecordSets}
        isSaving={isSaving}
        onSave={saveWorkout}
      />
    </>
  );
}
