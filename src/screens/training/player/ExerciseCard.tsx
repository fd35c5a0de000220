import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  CardHeader,
  Icon,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Stack,
  TextDisc,
  Tick,
} from '../../../components';
import type { SetDraft } from '../../../stores/workoutDrafts';
import { spacing } from '../../../theme';
import { formatSet } from '../../../utils/exerciseSets';
import { LIMITS } from '../../../utils/limits';
import type { UnitSystem } from '../../../utils/units';
import { describePrescription } from '../shared/contentLabels';
import { SetColumnHeadings, SetInputRow } from './SetInputRow';
import { isExerciseDone, type ExerciseRows } from './setRows';

interface CollapsedExerciseProps {
  exerciseRows: ExerciseRows;
  exerciseNumber: number;
  onExpand: () => void;
}

export function CollapsedExercise({ exerciseRows, exerciseNumber, onExpand }: CollapsedExerciseProps) {
  const { exercise, rows } = exerciseRows;
  const doneCount = rows.filter(({ status }) => status === 'ticked').length;
  return (
    <RowGroup>
      <ListRow
        title={exercise.name}
        subtitle={doneCount > 0 ? `${doneCount} of ${rows.length} sets done` : describePrescription(exercise)}
        leading={
          isExerciseDone(exerciseRows) ? (
            <IconDisc name="checkmark" size={34} />
          ) : (
            <TextDisc text={String(exerciseNumber)} size={34} />
          )
        }
        trailing={<Icon name="chevron-down" size={18} tone="muted" />}
        onPress={onExpand}
      />
    </RowGroup>
  );
}

interface ExerciseCardProps {
  exerciseRows: ExerciseRows;
  units: UnitSystem;
  /** A `setIndex` past the last set adds one. */
  onChangeSet: (setIndex: number, changes: SetDraft) => void;
  onRemoveLastSet: () => void;
  onStartHold: (seconds: number) => void;
}

export function ExerciseCard({
  exerciseRows: { exercise, rows },
  units,
  onChangeSet,
  onRemoveLastSet,
  onStartHold,
}: ExerciseCardProps) {
  const hasUnusedExtraSet = rows.length > exercise.sets && rows.at(-1)?.status !== 'ticked';
  const holdSeconds =
    exercise.measure === 'seconds' && rows.find(({ status }) => status !== 'ticked')?.value?.reps;
  return (
    <Card>
      <CardHeader
        title={exercise.name}
        subtitle={exercise.cue}
        trailing={
          <AppText variant="caption" tone="muted">
            {describePrescription(exercise)}
          </AppText>
        }
      />
      <Stack gap="xs">
        <SetColumnHeadings exercise={exercise} units={units} captionHeading="LAST TIME" />
        {rows.map((row, index) => {
          const isDone = row.status === 'ticked';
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
              onChange={(changes) => onChangeSet(index, { ...changes, isDone: isDone || undefined })}
              control={
                <Tick
                  label={`${exercise.name} set ${index + 1} done`}
                  isChecked={isDone}
                  disabled={!isDone && !row.value}
                  onChange={() =>
                    onChangeSet(index, { load: row.load, repsText: row.repsText, isDone: !isDone })
                  }
                />
              }
            />
          );
        })}
      </Stack>
      {holdSeconds ? (
        <Button
          label={`Start ${holdSeconds} s timer`}
          icon="timer-outline"
          variant="secondary"
          size="small"
          onPress={() => onStartHold(holdSeconds)}
        />
      ) : null}
      <Row wrap gap={0} justify="space-between" style={styles.actions}>
        <Button
          label="Add set"
          icon="add"
          variant="text"
          tone="muted"
          disabled={rows.length >= LIMITS.MAX_SET_COUNT}
          onPress={() => onChangeSet(rows.length, {})}
        />
        {hasUnusedExtraSet && (
          <Button label="Remove set" icon="remove" variant="text" tone="muted" onPress={onRemoveLastSet} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: -spacing.xs, marginBottom: -spacing.sm } });
