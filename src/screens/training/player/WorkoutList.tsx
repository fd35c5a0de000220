import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Row, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { ContentDetails, ContentVideo } from './ContentVideo';
import { CountdownBar } from './CountdownBar';
import { restoreExercise } from './draftChanges';
import { CollapsedExercise, ExerciseCard } from './ExerciseCard';
import type { WorkoutViewProps } from './workoutSessionProps';
import { findCurrentStep } from './workoutSteps';

/** The video and every exercise. The video scrolls with them, so that the sets can use the whole screen. */
export function WorkoutList({
  item,
  state,
  timer,
  updateDraft,
  notices,
  onOpenSheet,
  onComplete,
}: WorkoutViewProps) {
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { draft, exercises } = state;
  const step = findCurrentStep(exercises, draft);
  const unskippedExercises = exercises.filter(({ entry }) => !entry.isSkipped);
  const expandedExercise =
    unskippedExercises.find(({ key }) => key === draft.selectedKey) ?? step ?? unskippedExercises.at(-1);

  const footer = (
    <>
      {draft.countdown && <CountdownBar countdown={draft.countdown} timer={timer} />}
      {/* The footer stays above the keyboard, where these buttons would cover the set being edited. */}
      {!isKeyboardVisible && (
        <Row>
          <Button
            label="Complete"
            variant={step ? 'secondary' : 'primary'}
            style={styles.button}
            onPress={onComplete}
          />
          {step && (
            <Button
              label="Guided mode"
              icon="play"
              style={styles.button}
              onPress={() => updateDraft({ view: 'guided' })}
            />
          )}
        </Row>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {item.videoId && (
        <ContentVideo item={item} startSeconds={draft.positionSeconds} updateDraft={updateDraft} />
      )}
      {notices}
      <ContentDetails item={item} />
      {exercises.map((exerciseRows) =>
        exerciseRows.key === expandedExercise?.key ? (
          <ExerciseCard
            key={exerciseRows.key}
            exerciseRows={exerciseRows}
            state={state}
            updateDraft={updateDraft}
            onOpenSheet={onOpenSheet}
          />
        ) : (
          <CollapsedExercise
            key={exerciseRows.key}
            exerciseRows={exerciseRows}
            onExpand={() => updateDraft({ selectedKey: exerciseRows.key })}
            onRestore={() => updateDraft(restoreExercise(state, exerciseRows))}
          />
        ),
      )}
      <Button
        label="Request form check"
        icon="videocam-outline"
        variant="text"
        onPress={() => {
          timer.setHoldPaused(true);
          navigation.navigate('FormCheck', {
            contentId: item.id,
            exerciseName: expandedExercise?.exercise.name,
          });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md } });
