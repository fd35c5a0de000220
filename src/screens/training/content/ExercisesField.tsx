import { useState } from 'react';

import type { Exercise } from '../../../api/generated';
import { AppText, Card, IconButton, ListRow, RowGroup, SectionHeader } from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { describePrescription } from '../shared/contentLabels';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';
import { ExerciseSheet } from './ExerciseSheet';

interface ExercisesFieldProps {
  value: Exercise[];
  onChange: (exercises: Exercise[]) => void;
}

export function ExercisesField({ value: exercises, onChange }: ExercisesFieldProps) {
  // An index past the last exercise adds one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const addAction = {
    label: 'Add exercise',
    icon: 'add',
    onPress: () => setEditedIndex(exercises.length),
  } as const;

  function replaceEditedExercise(replacement: Exercise[]) {
    if (editedIndex === null) return;
    onChange([...exercises.slice(0, editedIndex), ...replacement, ...exercises.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  function moveExerciseUp(index: number) {
    onChange([
      ...exercises.slice(0, index - 1),
      ...exercises.slice(index - 1, index + 1).reverse(),
      ...exercises.slice(index + 1),
    ]);
  }

  return (
    <>
      <SectionHeader
        title="Exercises"
        action={exercises.length < LIMITS.MAX_EXERCISE_COUNT ? addAction : undefined}
      />
      {exercises.length === 0 ? (
        <Card>
          <AppText variant="caption" tone="muted">
            Add exercises so that members can log their sets and train offline.
          </AppText>
        </Card>
      ) : (
        <RowGroup>
          {exercises.map((exercise, index) => (
            <ListRow
              key={index}
              title={exercise.name}
              subtitle={`${describePrescription(exercise)} · ${exercise.isSupersetWithNext && index < exercises.length - 1 ? 'superset with the next' : `${exercise.restSeconds} s rest`}`}
              leading={<ExerciseThumbnail demonstration={exercise.demonstration} />}
              onPress={() => setEditedIndex(index)}
              control={
                index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${exercise.name} up`}
                    variant="tinted"
                    tone="muted"
                    size={32}
                    onPress={() => moveExerciseUp(index)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <ExerciseSheet
        isVisible={editedIndex !== null}
        onClose={() => setEditedIndex(null)}
        exercise={editedIndex === null ? undefined : exercises[editedIndex]}
        onSave={(exercise) => replaceEditedExercise([exercise])}
        onRemove={() => replaceEditedExercise([])}
      />
    </>
  );
}
