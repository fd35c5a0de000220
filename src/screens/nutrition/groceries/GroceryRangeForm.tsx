import { useState } from 'react';

import { AppText, Button, ErrorBanner, LabeledField, SegmentedControl, Stack } from '../../../components';
import { useCookingPreferences } from '../../../hooks/nutrition/useCooking';
import { useGenerateGroceryList } from '../../../hooks/nutrition/useGroceryList';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { getInitialChoice, listStartOptions } from './groceryRange';

const DAY_COUNT_OPTIONS = Array.from({ length: LIMITS.MAX_GROCERY_DAYS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface GroceryRangeFormProps {
  /** The range of the list being regenerated. */
  listRange?: { from: string; to: string };
  submitLabel: string;
  onGenerated?: () => void;
}

export function GroceryRangeForm({ listRange, submitLabel, onGenerated }: GroceryRangeFormProps) {
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const generate = useGenerateGroceryList();
  const shoppingWeekday = useCookingPreferences().data?.shoppingWeekday ?? null;
  const [edits, setEdits] = useState<{ startOffset?: number; dayCount?: number }>({});
  const initialChoice = getInitialChoice(today, shoppingWeekday, listRange);
  const { startOffset, dayCount } = { ...initialChoice, ...edits };
  const from = addDaysToDate(today, startOffset);
  const to = addDaysToDate(from, dayCount - 1);

  return (
    <Stack>
      <LabeledField label="Starting">
        <SegmentedControl
          options={listStartOptions(today, shoppingWeekday, initialChoice.startOffset)}
          value={startOffset}
          onChange={(value) => setEdits({ ...edits, startOffset: value })}
        />
      </LabeledField>
      <LabeledField label="Number of days">
        <SegmentedControl
          options={DAY_COUNT_OPTIONS}
          value={dayCount}
          onChange={(value) => setEdits({ ...edits, dayCount: value })}
        />
      </LabeledField>
      <AppText
        variant="caption"
        tone="muted"
      >{`Everything that you cook on ${formatDateRange(from, to)}, leftovers included.`}</AppText>
      <ErrorBanner error={generate.error} />
      <Button
        label={submitLabel}
        isLoading={generate.isPending}
        onPress={() =>
          generate.mutate({ path: { memberId }, body: { from, to } }, { onSuccess: onGenerated })
        }
      />
    </Stack>
  );
}
