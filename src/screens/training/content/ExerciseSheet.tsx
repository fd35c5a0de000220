import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../../api/generated';
import { zExercise } from '../../../api/generated/zod.gen';
import {
  AppText,
  Button,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  QueryFallback,
  Row,
  RowGroup,
  Sheet,
  SheetFooter,
  SkeletonRows,
  type SheetProps,
} from '../../../components';
import { useExerciseCatalog } from '../../../hooks/training/useExerciseCatalog';
import { ExercisePicker } from '../shared/ExercisePicker';
import { createEntry, exerciseFormSchema, toExerciseFormValues } from './exerciseForm';

interface EntryProps {
  /** Undefined for a new entry, which starts with the picker. */
  exercise: Exercise | undefined;
  onSave: (exercise: Exercise) => void;
  onRemove: () => void;
}

export function ExerciseSheet({
  isVisible,
  onClose,
  ...entryProps
}: Pick<SheetProps, 'isVisible' | 'onClose'> & EntryProps) {
  const [isDirty, setIsDirty] = useState(false);
  const [pickedEntry, setPickedEntry] = useState<Exercise>();
  if (!isVisible && pickedEntry) setPickedEntry(undefined);
  const entry = entryProps.exercise ?? pickedEntry;
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={entry?.name ?? 'Add an exercise'}
      hasUnsavedChanges={entry !== undefined && isDirty}
    >
      {entry ? (
        <EntryForm
          {...entryProps}
          entry={entry}
          onDirtyChange={setIsDirty}
          onPickAgain={() => setPickedEntry(undefined)}
        />
      ) : (
        <CatalogPicker onSelect={setPickedEntry} />
      )}
    </Sheet>
  );
}

function CatalogPicker({ onSelect }: { onSelect: (entry: Exercise) => void }) {
  const query = useExerciseCatalog();
  if (!query.data) return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={6} />} />;
  return <ExercisePicker exercises={query.data} onSelect={(exercise) => onSelect(createEntry(exercise))} />;
}

interface EntryFormProps extends EntryProps {
  entry: Exercise;
  onDirtyChange: (isDirty: boolean) => void;
  onPickAgain: () => void;
}

function EntryForm({ exercise, entry, onSave, onRemove, onDirtyChange, onPickAgain }: EntryFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: toExerciseFormValues(entry),
  });
  const numberProps = { control, isInteger: true, style: styles.number };
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <>
      <Row align="flex-start">
        <FormNumberField {...numberProps} name="sets" label="Sets" />
        <FormNumberField {...numberProps} name="restSeconds" label="Rest" suffix="s" />
      </Row>
      <Row align="flex-start">
        <FormNumberField {...numberProps} name="reps" label={entry.measure === 'reps' ? 'Reps' : 'Seconds'} />
        <FormNumberField {...numberProps} name="maxReps" label="Up to (optional)" />
      </Row>
      <AppText variant="caption" tone="muted">
        With a range, a member who reaches the top in every set is offered her next weight.
      </AppText>
      <FormTextField
        control={control}
        name="cue"
        label="Coaching cue (optional)"
        maxLength={zExercise.shape.cue.maxLength ?? undefined}
      />
      <RowGroup variant="plain">
        <FormSwitchRow
          control={control}
          name="isWeighted"
          title="Uses a weight"
          subtitle="Members log the load of each set"
        />
        <FormSwitchRow
          control={control}
          name="isPerSide"
          title="Each side"
          subtitle="One set is left, then right"
        />
        <FormSwitchRow
          control={control}
          name="isSupersetWithNext"
          title="Superset with the next"
          subtitle="Alternate sets, and rest after the pair"
        />
      </RowGroup>
      {exercise ? (
        <Button label="Remove exercise" variant="text" tone="error" onPress={onRemove} />
      ) : (
        <Button label="Choose another" variant="text" tone="muted" onPress={onPickAgain} />
      )}
      <SheetFooter>
        <Button label={exercise ? 'Update exercise' : 'Add to workout'} onPress={handleSubmit(onSave)} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ number: { flex: 1 } });
