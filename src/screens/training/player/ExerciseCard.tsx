import { Keyboard, StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Icon,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Stack,
  Tick,
  Touchable,
} from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { layout, spacing } from '../../../theme';
import { formatSet } from '../../../utils/exerciseSets';
import { LIMITS } from '../../../utils/limits';
import { describePrescription } from '../shared/contentLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';
import {
  createStepCountdown,
  editSet,
  removeLastSet,
  skipExercise,
  tickSet,
  untickSet,
} from './draftChanges';
import { ExerciseActions } from './ExerciseActions';
import { ExerciseNotes } from './ExerciseNotes';
import { describeExerciseProgress } from './playerLabels';
import { SetColumnHeadings, SetInputRow } from './SetInputRow';
import { isExerciseDone, type ExerciseRows, type SetRow } from './setRows';
import type { WorkoutViewProps } from './workoutSessionProps';
import { listPendingSteps, listSupersetPartners } from './workoutSteps';

interface CollapsedExerciseProps {
  exerciseRows: ExerciseRows;
  onExpand: () => void;
  onRestore: () => void;
}

export function CollapsedExercise({ exerciseRows, onExpand, onRestore }: CollapsedExerciseProps) {
  const { exercise, entry } = exerciseRows;
  const rowProps = {
    title: exercise.name,
    subtitle: describeExerciseProgress(exerciseRows),
    leading: <ExerciseThumbnail demonstration={exercise.demonstration} />,
  };
  return (
    <RowGroup>
      {entry.isSkipped ? (
        <ListRow
          {...rowProps}
          titleTone="muted"
          control={
            <Button
              label="Bring back"
              accessibilityLabel={`Bring back ${exercise.name}`}
              variant="text"
              onPress={onRestore}
            />
          }
        />
      ) : (
        <ListRow
          {...rowProps}
          trailing={
            isExerciseDone(exerciseRows) ? (
              <IconDisc name="checkmark" size={28} />
            ) : (
              <Icon name="chevron-down" size={18} tone="muted" />
            )
          }
          onPress={onExpand}
        />
      )}
    </RowGroup>
  );
}

interface ExerciseCardProps extends Pick<WorkoutViewProps, 'state' | 'updateDraft' | 'onOpenSheet'> {
  exerciseRows: ExerciseRows;
}

export function ExerciseCard({ exerciseRows, state, updateDraft, onOpenSheet }: ExerciseCardProps) {
  const { units } = useAccount();
  const { key, exercise, rows } = exerciseRows;
  const pendingSteps = listPendingSteps(state.exercises).filter((step) => step.key === key);
  const [firstStep] = pendingSteps;
  const hasUnusedExtraSet = rows.length > exercise.sets && rows.at(-1)?.status !== 'ticked';

  function toggleSet(setIndex: number) {
    const step = pendingSteps.find((other) => other.setIndex === setIndex);
    Keyboard.dismiss();
    updateDraft(step ? tickSet(state, step) : untickSet(state, exerciseRows, setIndex));
  }

  function renderSet(row: SetRow, index: number) {
    const { doneAs, value } = row;
    const isDone = row.status === 'ticked';
    const tick = (
      <Tick
        label={`${(doneAs ?? exercise).name} set ${index + 1} done`}
        isChecked={isDone}
        disabled={!isDone && !value}
        onChange={() => toggleSet(index)}
      />
    );
    if (doneAs) {
      return (
        <Row key={index} gap={8} style={styles.swappedSet}>
          <AppText variant="label" tone="primary" style={styles.setNumber}>
            {index + 1}
          </AppText>
          <AppText variant="caption" tone="muted" style={styles.fill}>
            {`Done as ${doneAs.name}\n${value ? formatSet(value, doneAs.measure, units) : '–'}`}
          </AppText>
          {tick}
        </Row>
      );
    }
    return (
      <SetInputRow
        key={index}
        exercise={exercise}
        input={row}
        error={row.error}
        setNumber={index + 1}
        caption={row.lastSet ? formatSet(row.lastSet, exercise.measure, units) : '–'}
        isHighlighted={isDone}
        // Typing cancels an earlier untick, so that the set is logged.
        onChange={(changes) =>
          updateDraft(editSet(state, exerciseRows, index, { ...changes, isDone: isDone || undefined }))
        }
        control={tick}
      />
    );
  }

  return (
    <Card>
      <Touchable aria-label={`How to do ${exercise.name}`} onPress={() => onOpenSheet('demonstration', key)}>
        <Row gap="md">
          <ExerciseThumbnail demonstration={exercise.demonstration} />
          <Stack flex gap={1}>
            <AppText variant="heading">{exercise.name}</AppText>
            <AppText variant="caption" tone="muted">
              {describePrescription(exercise)}
            </AppText>
          </Stack>
          <Icon
            name={exercise.clipId ? 'play-circle-outline' : 'information-circle-outline'}
            size={24}
            tone="muted"
          />
        </Row>
      </Touchable>
      {exercise.cue ? (
        <AppText variant="caption" tone="muted">
          {exercise.cue}
        </AppText>
      ) : null}
      <ExerciseNotes exercise={exercise} partners={listSupersetPartners(state.exercises, key)} />
      <Stack gap="xs">
        <SetColumnHeadings exercise={exercise} units={units} captionHeading="LAST TIME" />
        {rows.map(renderSet)}
      </Stack>
      {exercise.measure === 'seconds' && firstStep?.row.value && !state.draft.countdown?.hold && (
        <Button
          label={`Start ${firstStep.row.value.reps} s timer`}
          icon="timer-outline"
          variant="secondary"
          size="small"
          onPress={() => updateDraft({ countdown: createStepCountdown(firstStep) })}
        />
      )}
      <Row wrap gap={0} justify="space-between" style={styles.setActions}>
        <Button
          label="Add set"
          icon="add"
          variant="text"
          tone="muted"
          disabled={rows.length >= LIMITS.MAX_SET_COUNT}
          onPress={() => updateDraft(editSet(state, exerciseRows, rows.length, {}))}
        />
        {hasUnusedExtraSet && (
          <Button
            label="Remove set"
            icon="remove"
            variant="text"
            tone="muted"
            onPress={() => updateDraft(removeLastSet(state, exerciseRows))}
          />
        )}
      </Row>
      <ExerciseActions
        exerciseName={exercise.name}
        isDone={!firstStep}
        onOpenSheet={(kind) => onOpenSheet(kind, key)}
        onSkip={() => updateDraft(skipExercise(state, exerciseRows))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  swappedSet: { minHeight: layout.touchTarget },
  setNumber: { width: 28 },
  setActions: { marginVertical: -spacing.sm },
});
