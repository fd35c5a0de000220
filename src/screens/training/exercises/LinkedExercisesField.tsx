import { useState } from 'react';

import { AppText, IconButton, ListRow, RowGroup, SectionHeader, Sheet } from '../../../components';
import { LIMITS } from '../../../utils/limits';
import type { CatalogExercise } from '../../../utils/memberExercises';
import { ExercisePicker } from '../shared/ExercisePicker';
import { ExerciseThumbnail } from '../shared/ExerciseThumbnail';

interface LinkedExercisesFieldProps {
  title: string;
  emptyText: string;
  /** The exercises that can be linked. */
  catalog: CatalogExercise[];
  value: string[];
  onChange: (exerciseIds: string[]) => void;
}

export function LinkedExercisesField({
  title,
  emptyText,
  catalog,
  value: exerciseIds,
  onChange,
}: LinkedExercisesFieldProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const exercises = exerciseIds.flatMap((exerciseId) => catalog.find(({ id }) => id === exerciseId) ?? []);
  const addAction = {
    label: 'Add',
    accessibilityLabel: `Add to ${title}`,
    icon: 'add',
    onPress: () => setIsPickerVisible(true),
  } as const;

  function linkExercise({ id }: CatalogExercise) {
    setIsPickerVisible(false);
    onChange([...exerciseIds, id]);
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={exerciseIds.length < LIMITS.MAX_LINKED_EXERCISE_COUNT ? addAction : undefined}
      />
      {exercises.length === 0 ? (
        <AppText variant="caption" tone="muted">
          {emptyText}
        </AppText>
      ) : (
        <RowGroup>
          {exercises.map(({ id, name, demonstration }) => (
            <ListRow
              key={id}
              title={name}
              leading={<ExerciseThumbnail demonstration={demonstration} />}
              control={
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  variant="tinted"
                  tone="muted"
                  size={30}
                  onPress={() => onChange(exerciseIds.filter((otherId) => otherId !== id))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Sheet isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)} title={title}>
        <ExercisePicker
          exercises={catalog.filter(({ id }) => !exerciseIds.includes(id))}
          onSelect={linkExercise}
        />
      </Sheet>
    </>
  );
}
