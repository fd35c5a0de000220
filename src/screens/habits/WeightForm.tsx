import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { HabitEntry } from '../../api/generated';
import { AppText, Stack } from '../../components';
import { useWeightEntries } from '../../hooks/habits/useHabits';
import { useAccount, useIsWeightHidden } from '../../hooks/useAccount';
import { findWeightJump, type WeightJump } from '../../utils/weightJump';
import { getValueRange } from './habitRanges';
import { HabitValueForm } from './HabitValueForm';
import { WeightJumpQuestion } from './WeightJumpQuestion';

interface WeightFormProps {
  date: string;
  initialValue: number | null;
  /** The comparison baseline until the list of weigh-ins has loaded. */
  recentEntries: HabitEntry[];
  onSubmit: (weightKg: number) => Promise<unknown>;
  onDirtyChange: (isDirty: boolean) => void;
  /** Shown below the form, and hidden with it. */
  children: ReactNode;
}

/** Edits the weight of `date`, and asks before saving an implausible one. */
export function WeightForm({
  date,
  initialValue,
  recentEntries,
  onSubmit,
  onDirtyChange,
  children,
}: WeightFormProps) {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  const { entries = recentEntries, startingWeight } = useWeightEntries().data ?? {};
  const [jump, setJump] = useState<WeightJump | null>(null);

  async function submitWeight(weightKg: number) {
    const weighIns = entries.flatMap(({ habitKey, date: entryDate, value }) =>
      habitKey === 'weight_kg' && value !== null ? { date: entryDate, value } : [],
    );
    const foundJump = findWeightJump({ date, value: weightKg }, weighIns.concat(startingWeight ?? []), units);
    if (!foundJump) return onSubmit(weightKg);
    Keyboard.dismiss();
    setJump(foundJump);
  }

  return (
    <>
      {/* Stays mounted behind the question, so that it keeps the typed text. */}
      <Stack style={jump && styles.hidden}>
        {isWeightHidden && (
          <AppText variant="caption" tone="muted">
            {initialValue === null
              ? "Step on backwards and let someone type it, or sync a smart scale. Once saved, you won't see it."
              : 'This day has a weigh-in. Saving another replaces it.'}
          </AppText>
        )}
        <HabitValueForm
          key={String(isWeightHidden)}
          kind="weight_kg"
          label="Weight"
          initialValue={isWeightHidden ? null : initialValue}
          range={getValueRange('weight_kg')}
          onSubmit={submitWeight}
          onDirtyChange={onDirtyChange}
        />
        {children}
      </Stack>
      {jump && <WeightJumpQuestion jump={jump} onSave={onSubmit} onEdit={() => setJump(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
