import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CustomHabit, CustomHabitInput } from '../../api/generated';
import { zCustomHabitInput } from '../../api/generated/zod.gen';
import {
  Button,
  ErrorBanner,
  FormChipsField,
  FormNumberField,
  FormTextField,
  LabeledField,
  requestConfirmation,
  Row,
  SheetFooter,
  showToast,
  Stack,
} from '../../components';
import { fetchCustomHabit, useSaveCustomHabit } from '../../hooks/habits/useCustomHabits';
import { rebaseForm } from '../../hooks/useEditConflict';
import { useVersionedSave } from '../../hooks/useVersionedSave';
import type { FieldTexts } from '../../utils/fieldChanges';
import { ALL_WEEKDAYS, describeSchedule } from '../../utils/habitDefinitions';
import { createIntegerSchema } from '../../utils/numbers';
import { WeekdayPicker } from './WeekdayPicker';

const { title, unit, kind, dailyGoal } = zCustomHabitInput.shape;

const commonFields = {
  title: z.string().trim().min(1, 'Give the habit a name.'),
  unit: z.string().trim(),
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
};
const habitSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: kind.extract(['count']), dailyGoal: createIntegerSchema(dailyGoal) }),
  // The field is hidden for this kind, so its text is ignored.
  z.object({ ...commonFields, kind: kind.extract(['yes_no']), dailyGoal: z.string().transform(() => 1) }),
]);

const BLANK_HABIT = { title: '', kind: 'yes_no', unit: '', dailyGoal: '', weekdays: ALL_WEEKDAYS } as const;

const KIND_OPTIONS = [
  { value: 'yes_no', label: 'Yes or no', icon: 'checkmark-circle' },
  { value: 'count', label: 'A count', icon: 'add-circle' },
] as const;

function toFormValues(habit: CustomHabit): z.input<typeof habitSchema> {
  return {
    title: habit.title,
    kind: habit.kind,
    unit: habit.unit,
    dailyGoal: String(habit.dailyGoal),
    weekdays: habit.weekdays,
  };
}

function describeHabitFields(habit: CustomHabit): FieldTexts {
  return { Name: habit.title, Plan: describeSchedule(habit), Stopped: habit.isStopped ? 'yes' : 'no' };
}

interface CustomHabitFormProps {
  memberId: string;
  /** Undefined for a new habit. */
  habit: CustomHabit | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (habit: CustomHabit) => void;
}

/** Saving a stopped habit restarts it. */
export function CustomHabitForm({ memberId, habit, onDirtyChange, onSaved }: CustomHabitFormProps) {
  const [habitId] = useState(() => habit?.id ?? randomUUID());
  const habitMutation = useSaveCustomHabit();
  const form = useForm<z.input<typeof habitSchema>, unknown, z.output<typeof habitSchema>>({
    resolver: zodResolver(habitSchema),
    defaultValues: habit ? toFormValues(habit) : BLANK_HABIT,
  });
  const { control, handleSubmit, formState } = form;
  const save = useVersionedSave({
    record: habit,
    sendSave: (input: CustomHabitInput, stored) =>
      habitMutation.mutateAsync({
        path: { memberId, habitId },
        body: { ...input, version: stored?.version },
      }),
    immutableFields: ['kind'],
    fetchLatest: () => fetchCustomHabit(memberId, habitId),
    describeFields: describeHabitFields,
    onRebase(latest) {
      rebaseForm(form, toFormValues(latest));
      // After a create whose response was lost, the stored `kind` is final.
      form.setValue('kind', latest.kind);
    },
  });
  const { base } = save;
  const isCounted = useWatch({ control, name: 'kind' }) === 'count';
  const isStopping = save.isPending && save.variables.isStopped;

  useEffect(() => {
    onDirtyChange(formState.isDirty);
    return () => onDirtyChange(false);
  }, [formState.isDirty, onDirtyChange]);

  function saveHabit(values: z.output<typeof habitSchema>, isStopped: boolean) {
    function onSuccess(savedHabit: CustomHabit) {
      onSaved(savedHabit);
      showToast(isStopped ? 'Habit stopped' : 'Habit saved');
    }
    save.mutate({ ...values, isStopped }, { onSuccess });
  }

  async function stopHabit(storedHabit: CustomHabit) {
    const isConfirmed = await requestConfirmation({
      title: `Stop ${storedHabit.title}?`,
      message: 'Its tile and reminder go away. Everything logged is kept, and it can start again any time.',
      confirmLabel: 'Stop habit',
    });
    if (isConfirmed) saveHabit(habitSchema.parse(toFormValues(storedHabit)), true);
  }

  return (
    <>
      <FormTextField control={control} name="title" label="Name" maxLength={title.maxLength ?? undefined} />
      {!base && <FormChipsField control={control} name="kind" label="Track it as" options={KIND_OPTIONS} />}
      {isCounted && (
        <Row align="flex-start">
          <Stack flex>
            <FormNumberField control={control} name="dailyGoal" label="Daily goal" isInteger />
          </Stack>
          <Stack flex>
            <FormTextField
              control={control}
              name="unit"
              label="Unit (optional)"
              placeholder="servings"
              autoCapitalize="none"
              maxLength={unit.maxLength ?? undefined}
            />
          </Stack>
        </Row>
      )}
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <LabeledField label="Days" error={fieldState.error?.message}>
            <WeekdayPicker weekdays={field.value} onChange={field.onChange} />
          </LabeledField>
        )}
      />
      {base && !base.isStopped && (
        <Button
          variant="text"
          tone="error"
          label="Stop this habit"
          isLoading={isStopping}
          disabled={save.isPending}
          onPress={() => stopHabit(base)}
        />
      )}
      <SheetFooter>
        <ErrorBanner error={save.error} changes={save.changes} />
        <Button
          label={base?.isStopped ? 'Start again' : 'Save habit'}
          isLoading={save.isPending && !isStopping}
          disabled={isStopping}
          onPress={handleSubmit((values) => saveHabit(values, false))}
        />
      </SheetFooter>
    </>
  );
}
