import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../../api/generated';
import { zExerciseInput } from '../../../api/generated/zod.gen';
import {
  Button,
  FormChipsField,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  Row,
  Sheet,
  type SheetProps,
} from '../../../components';
import { exerciseFormSchema, toExerciseFormValues } from './contentForm';

const MEASURE_OPTIONS = [
  { value: 'reps', label: 'Reps' },
  { value: 'seconds', label: 'Time' },
];

interface ExerciseFormProps {
  /** Undefined for a new exercise. */
  exercise: Exercise | undefined;
  onSave: (exercise: Exercise) => void;
  onRemove: () => void;
}

export function ExerciseSheet({
  isVisible,
  onClose,
  ...formProps
}: Pick<SheetProps, 'isVisible' | 'onClose'> & ExerciseFormProps) {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={formProps.exercise ? 'Edit exercise' : 'New exercise'}
      hasUnsavedChanges={isDirty}
    >
      <ExerciseForm {...formProps} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function ExerciseForm({
  exercise,
  onSave,
  onRemove,
  onDirtyChange,
}: ExerciseFormProps & { onDirtyChange: (isDirty: boolean) => void }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: toExerciseFormValues(exercise),
  });
  const measure = useWatch({ control, name: 'measure' });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        maxLength={zExerciseInput.shape.name.maxLength ?? undefined}
        hint="Members' history follows the name, across workouts."
      />
      <FormChipsField control={control} name="measure" label="Counted in" options={MEASURE_OPTIONS} />
      <Row align="flex-start">
        <FormNumberField control={control} name="sets" label="Sets" isInteger style={styles.number} />
        <FormNumberField
          control={control}
          name="reps"
          label={measure === 'reps' ? 'Reps' : 'Seconds'}
          isInteger
          style={styles.number}
        />
        <FormNumberField
          control={control}
          name="restSeconds"
          label="Rest"
          suffix="s"
          isInteger
          style={styles.number}
        />
      </Row>
      <FormTextField
        control={control}
        name="cue"
        label="Coaching cue (optional)"
        maxLength={zExerciseInput.shape.cue.maxLength ?? undefined}
      />
      <FormSwitchRow
        control={control}
        name="isWeighted"
        title="Uses a weight"
        subtitle="Members can log the load of each set"
      />
      <Button label={exercise ? 'Update exercise' : 'Add to workout'} onPress={handleSubmit(onSave)} />
      {exercise && <Button label="Remove exercise" variant="text" tone="error" onPress={onRemove} />}
    </>
  );
}

const styles = StyleSheet.create({ number: { flex: 1 } });
