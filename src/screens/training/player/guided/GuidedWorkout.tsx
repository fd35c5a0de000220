import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  IconDisc,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Stack,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { formatCount } from '../../../../utils/numbers';
import { ExerciseThumbnail } from '../../shared/ExerciseThumbnail';
import { describeExerciseProgress } from '../playerLabels';
import { countTickedSets, type ExerciseRows } from '../setRows';
import type { WorkoutViewProps } from '../workoutSessionProps';
import { findCurrentStep } from '../workoutSteps';
import { GuidedFooter } from './GuidedFooter';
import { GuidedSet } from './GuidedSet';

function ProgressSegments({ exercises }: { exercises: ExerciseRows[] }) {
  return (
    <Row gap={4}>
      {exercises.map((exerciseRows) => {
        const { key, exercise, entry, rows } = exerciseRows;
        return (
          <Stack key={key} flex>
            <ProgressBar
              label={`${exercise.name}, ${describeExerciseProgress(exerciseRows)}`}
              progress={entry.isSkipped ? 1 : countTickedSets(exerciseRows) / rows.length}
              tone={entry.isSkipped ? 'muted' : 'primary'}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

function Recap({ exercises }: { exercises: ExerciseRows[] }) {
  const setCount = exercises.reduce((sum, exerciseRows) => sum + countTickedSets(exerciseRows), 0);
  return (
    <>
      <Stack gap="xs" align="center" style={styles.recapHeading}>
        <IconDisc name={setCount > 0 ? 'checkmark-done' : 'leaf'} size={72} />
        <AppText variant="display" role="heading" align="center">
          {setCount > 0 ? `${formatCount(setCount, 'set')} done` : 'Nothing left for today'}
        </AppText>
        <AppText tone="muted" align="center">
          Catch your breath, then save your workout.
        </AppText>
      </Stack>
      <RowGroup>
        {exercises.map((exerciseRows) => (
          <ListRow
            key={exerciseRows.key}
            title={exerciseRows.exercise.name}
            subtitle={describeExerciseProgress(exerciseRows)}
            leading={<ExerciseThumbnail demonstration={exerciseRows.exercise.demonstration} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** One set at a time, then a recap. */
export function GuidedWorkout({ notices, ...viewProps }: WorkoutViewProps) {
  const { draft, exercises } = viewProps.state;
  const step = findCurrentStep(exercises, draft);
  // The notices shrink the demonstration, so they are hidden between the first tick or skip and the recap.
  const [initialUndoEntries] = useState(draft.undoEntries);
  const hasNotices = !step || draft.undoEntries === initialUndoEntries;

  return (
    <Screen footer={<GuidedFooter step={step} {...viewProps} />}>
      <ProgressSegments exercises={exercises} />
      {hasNotices && notices}
      {step ? <GuidedSet step={step} {...viewProps} /> : <Recap exercises={exercises} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ recapHeading: { paddingVertical: spacing.lg } });
