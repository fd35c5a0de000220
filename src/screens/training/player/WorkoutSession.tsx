import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Screen, showToast } from '../../../components';
import { useExerciseSummaries } from '../../../hooks/training/useWorkoutLogs';
import { useAccount } from '../../../hooks/useAccount';
import type { SetDraft } from '../../../stores/workoutDrafts';
import { spacing } from '../../../theme';
import { ContentDetails, ContentVideo } from './ContentVideo';
import { CountdownBar, createCountdown } from './CountdownBar';
import { EffortSheet, type EffortAnswers } from './EffortSheet';
import { CollapsedExercise, ExerciseCard } from './ExerciseCard';
import { matchExerciseDrafts } from './exerciseMatching';
import {
  buildExerciseRows,
  findRecords,
  isExerciseDone,
  toLoggedExercises,
  type ExerciseRows,
  type SetStatus,
} from './setRows';
import type { WorkoutSessionProps } from './workoutSessionProps';

/** Below this window height, a pinned video and the keyboard would cover the sets. */
const MIN_HEIGHT_FOR_PINNED_VIDEO = 800;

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
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { id: memberId, units } = useAccount();
  const summaries = useExerciseSummaries(memberId).data ?? [];
  const exercises = buildExerciseRows(
    matchExerciseDrafts(memberExercises, draft.exercises),
    summaries,
    units,
  );
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [isEffortSheetVisible, setIsEffortSheetVisible] = useState(false);
  const expandedExercise =
    exercises.find(({ key }) => key === selectedKey) ??
    exercises.find((exercise) => !isExerciseDone(exercise)) ??
    exercises.at(-1);
  const allRows = exercises.flatMap(({ rows }) => rows);
  const countSets = (status: SetStatus) => allRows.filter((row) => row.status === status).length;

  function storeSets(key: string, sets: SetDraft[]) {
    updateDraft({
      exercises: exercises.map((other) => ({
        exercise: other.exercise,
        sets: other.key === key ? sets : other.sets,
      })),
    });
  }

  function changeSet({ key, exercise, sets, rows }: ExerciseRows, setIndex: number, changes: SetDraft) {
    storeSets(
      key,
      Array.from({ length: Math.max(sets.length, setIndex + 1) }, (_, index) => ({
        ...sets[index],
        ...(index === setIndex && changes),
      })),
    );
    const isNewTick = changes.isDone && rows[setIndex]?.status !== 'ticked';
    const isLastOfExercise = rows.filter(({ status }) => status !== 'ticked').length === 1;
    // Without a selection, the first unfinished exercise is the expanded one.
    setSelectedKey(isNewTick && isLastOfExercise ? null : key);
    if (!isNewTick) return;
    Keyboard.dismiss();
    const needsRest = allRows.length - countSets('ticked') > 1 && exercise.restSeconds > 0;
    updateDraft({ countdown: needsRest ? createCountdown('Rest', exercise.restSeconds) : null });
  }

  function requestEffort() {
    const invalidExercise = exercises.find(({ rows }) => rows.some(({ error }) => error));
    if (!invalidExercise) return setIsEffortSheetVisible(true);
    setSelectedKey(invalidExercise.key);
    showToast(`Check the numbers for ${invalidExercise.exercise.name}.`, { isError: true });
  }

  function saveWorkout({ rpe, loggedStatuses }: EffortAnswers) {
    const loggedExercises = toLoggedExercises(exercises, loggedStatuses);
    onComplete({ rpe, exercises: loggedExercises, records: findRecords(loggedExercises, summaries) });
  }

  const openFormCheck = () =>
    navigation.navigate('FormCheck', { contentId: item.id, exerciseName: expandedExercise?.exercise.name });
  const video = <ContentVideo item={item} startSeconds={draft.positionSeconds} updateDraft={updateDraft} />;
  // The longer side, so that rotating into full screen does not remount the video.
  const isVideoPinned = item.videoId !== null && Math.max(width, height) >= MIN_HEIGHT_FOR_PINNED_VIDEO;

  return (
    <Screen
      header={isVideoPinned && video}
      footer={
        <>
          {draft.countdown && (
            <CountdownBar countdown={draft.countdown} onChange={(countdown) => updateDraft({ countdown })} />
          )}
          {/* The footer stays above the keyboard, where these buttons would cover the set being edited. */}
          {!isKeyboardVisible && (
            <>
              <Button label="Complete" onPress={requestEffort} />
              <Button
                label="Request form check"
                icon="videocam-outline"
                variant="text"
                style={styles.formCheckButton}
                onPress={openFormCheck}
              />
            </>
          )}
        </>
      }
    >
      {!isVideoPinned && video}
      {notices}
      <ContentDetails item={item} />
      {exercises.map((exerciseRows, index) =>
        exerciseRows === expandedExercise ? (
          <ExerciseCard
            key={exerciseRows.key}
            exerciseRows={exerciseRows}
            units={units}
            onChangeSet={(setIndex, changes) => changeSet(exerciseRows, setIndex, changes)}
            onRemoveLastSet={() => storeSets(exerciseRows.key, exerciseRows.sets.slice(0, -1))}
            onStartHold={(seconds) => updateDraft({ countdown: createCountdown('Hold', seconds) })}
          />
        ) : (
          <CollapsedExercise
            key={exerciseRows.key}
            exerciseRows={exerciseRows}
            exerciseNumber={index + 1}
            onExpand={() => setSelectedKey(exerciseRows.key)}
          />
        ),
      )}
      <EffortSheet
        isVisible={isEffortSheetVisible}
        onClose={() => setIsEffortSheetVisible(false)}
        typedSetCount={countSets('typed')}
        openSetCount={countSets('open')}
        isSaving={isSaving}
        onSave={saveWorkout}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ formCheckButton: { marginVertical: -spacing.sm } });
