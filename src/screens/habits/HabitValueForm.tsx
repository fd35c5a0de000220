import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormNumberField, Row, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import type { HabitKind } from '../../utils/habits';
import { createNumberSchema, createOptionalNumberSchema, formatNumberInput } from '../../utils/numbers';
import {
  convertFromMetric,
  createQuantitySchema,
  formatDuration,
  getUnitLabel,
  type UnitSystem,
} from '../../utils/units';
import type { ValueRange } from './habitRanges';

type NumericKind = Exclude<HabitKind, 'mood_1_5' | 'yes_no'>;

/** `amount` holds the hours for sleep, the only habit that uses `minutes`. */
interface FormText {
  amount: string;
  minutes: string;
}

interface FormDefinition {
  schema: z.ZodType<{ value: number }, FormText>;
  defaultValues: FormText;
  suffix?: string;
}

function defineSleepForm(initialValue: number | null, { min, max }: ValueRange): FormDefinition {
  const totalMinutes = initialValue === null ? null : Math.round(initialValue);
  const schema = z
    .object({
      amount: createOptionalNumberSchema({ min: 0, max: 24 }),
      minutes: createOptionalNumberSchema({ min: 0, max, isInteger: true }),
    })
    .refine(({ amount, minutes }) => amount !== null || minutes !== null, {
      path: ['amount'],
      message: 'Enter hours or minutes.',
    })
    // 450 minutes typed beside the prefilled 7 hours would otherwise be saved as 14h 30m.
    .refine(({ amount, minutes }) => !amount || (minutes ?? 0) < 60, {
      path: ['minutes'],
      message: 'Use 0 to 59, or clear the hours.',
    })
    // 7.5 hours typed beside the prefilled 20 minutes would otherwise be saved as 7h 50m.
    .refine(({ amount, minutes }) => Number.isInteger(amount ?? 0) || !minutes, {
      path: ['amount'],
      message: 'Use whole hours, or clear the minutes.',
    })
    .transform(({ amount, minutes }) => ({ value: Math.round((amount ?? 0) * 60) + (minutes ?? 0) }))
    .refine(({ value }) => value >= min && value <= max, {
      path: ['amount'],
      message: `Enter ${formatDuration(min)} to ${formatDuration(max)}.`,
    });
  return {
    schema,
    defaultValues: {
      amount: formatNumberInput(totalMinutes && Math.floor(totalMinutes / 60)),
      minutes: formatNumberInput(totalMinutes && totalMinutes % 60),
    },
  };
}

function defineForm(
  kind: NumericKind,
  initialValue: number | null,
  range: ValueRange,
  units: UnitSystem,
): FormDefinition {
  if (kind === 'sleep_min') return defineSleepForm(initialValue, range);

  const quantity = ({ water_ml: 'volume', weight_kg: 'weight', steps: null, count: null } as const)[kind];
  const isInteger = quantity === null || (quantity === 'volume' && units === 'metric');
  const amountSchema = quantity
    ? createQuantitySchema(quantity, units, range)
    : createNumberSchema({ ...range, isInteger: true });
  const amount =
    quantity && initialValue !== null ? convertFromMetric(quantity, initialValue, units) : initialValue;
  return {
    schema: z
      .object({ amount: amountSchema, minutes: z.string() })
      .transform(({ amount: value }) => ({ value })),
    defaultValues: { amount: formatNumberInput(amount, isInteger ? 0 : 1), minutes: '' },
    suffix: quantity ? getUnitLabel(quantity, units) : undefined,
  };
}

interface HabitValueFormProps {
  kind: NumericKind;
  label: string;
  /** Metric, like `range` and the argument of `onSubmit`. Read on mount only. */
  initialValue: number | null;
  range: ValueRange;
  onSubmit: (value: number) => Promise<unknown>;
  onDirtyChange: (isDirty: boolean) => void;
}

/** Edits a day's value or a daily goal, in the member's units. */
export function HabitValueForm({
  kind,
  label,
  initialValue,
  range,
  onSubmit,
  onDirtyChange,
}: HabitValueFormProps) {
  const { units } = useAccount();
  const { schema, defaultValues, suffix } = defineForm(kind, initialValue, range, units);
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting } = formState;
  const submitForm = handleSubmit(({ value }) => onSubmit(value));

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return (
    <Stack>
      {kind === 'sleep_min' ? (
        <Row align="flex-start">
          <Stack flex>
            <FormNumberField control={control} name="amount" label="Hours" suffix="h" />
          </Stack>
          <Stack flex>
            <FormNumberField
              control={control}
              name="minutes"
              label="Minutes"
              suffix="min"
              isInteger
              onSubmitEditing={submitForm}
            />
          </Stack>
        </Row>
      ) : (
        <FormNumberField
          control={control}
          name="amount"
          label={label}
          suffix={suffix}
          isInteger={kind === 'steps' || kind === 'count'}
          onSubmitEditing={submitForm}
        />
      )}
      <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
    </Stack>
  );
}
