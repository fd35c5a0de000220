import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Screen, showToast } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useExerciseSummaries } from '../../hooks/useWorkoutLogs';
import type { SetDraft } from '../../stores/workoutDrafts';
import { spacing } from '../../theme';
import { ContentDetails, ContentVideo } from './ContentVideo';
import { CountdownBar, createCountdown, type Countdown } from './CountdownBar';
import { EffortSheet, type EffortAnswers } from './EffortSheet';
import { CollapsedExercise, ExerciseCard } from './ExerciseCard';
import type { SessionProps } from './sessionProps';
import {
  buildExerciseRows,
  findRecords,
  isExerciseDone,
  toLoggedExercises,
  type ExerciseRows,
} from './setRows';

/** On a shorter phone, a pinned video and the keyboard would leave no room for the sets. */
const MIN_HEIGHT_FOR_PINNED_VIDEO = 800;

export function WorkoutSession({ item, draft, updateDraft, notices, isSaving, onComplete }: SessionProps) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const summaries = useExerciseSummaries(useAccount().id).data ?? [];
  const exercises = buildExerciseRows(item.exercises, draft, summaries);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [countdown, setCountdown] = useState<Countdown | null>(null);
  const [isEffortSheetVisible, setIsEffortSheetVisible] = useState(false);
  const expandedExercise =
    exercises.find(({ key }) => key === selectedKey) ??
    exercises.find((exercise) => !isExerciseDone(exercise)) ??
    exercises.at(-1);
  const untickedSetCount = exercises.flatMap(({ rows }) => rows).filter(({ isDone }) => !isDone).length;

  function changeSet({ key, exercise, rows }: ExerciseRows, setIndex: number, changes: SetDraft) {
    const sets = Array.from({ length: Math.max(rows.length, setIndex + 1) }, (_, index) => {
      const set = draft.setsByExercise[key]?.[index] ?? {};
      return index === setIndex ? { ...set, ...changes } : set;
    });
    updateDraft({ setsByExercise: { ...draft.setsByExercise, [key]: sets } });
    // Without a selection, the first unfinished exercise is the expanded one.
    setSelectedKey(changes.isDone && sets.every(({ isDone }) => isDone) ? null : key);
    if (!changes.isDone) return;
    Keyboard.dismiss();
    const needsRest = untickedSetCount > 1 && exercise.restSeconds > 0;
    setCountdown(needsRest ? createCountdown('Rest', exercise.restSeconds) : null);
  }

  function removeLastSet({ key }: ExerciseRows) {
    const sets = draft.setsByExercise[key]?.slice(0, -1) ?? [];
    updateDraft({ setsByExercise: { ...draft.setsByExercise, [key]: sets } });
  }

  function requestEffort() {
    const invalidExercise = exercises.find(({ rows }) => rows.some(({ error }) => error));
    if (!invalidExercise) return setIsEffortSheetVisible(true);
    setSelectedKey(invalidExercise.key);
    showToast(`Check the numbers for ${invalidExercise.exercise.name}.`, { isError: true });
  }

  function saveWorkout({ rpe, includesUnticked }: EffortAnswers) {
    const loggedExercises = toLoggedExercises(exercises, includesUnticked);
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
          {countdown && <CountdownBar countdown={countdown} onChange={setCountdown} />}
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
            units={draft.units}
            onChangeSet={(setIndex, changes) => changeSet(exerciseRows, setIndex, changes)}
            onRemoveLastSet={() => removeLastSet(exerciseRows)}
            onStartHold={(seconds) => setCountdown(createCountdown('Hold', seconds))}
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
        untickedSetCount={untickedSetCount}
        isSaving={isSaving}
        onSave={saveWorkout}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ formCheckButton: { marginVertical: -spacing.sm } });
