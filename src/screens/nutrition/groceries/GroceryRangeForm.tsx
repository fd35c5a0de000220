import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useState } from 'react';

import { AppText, Button, ErrorBanner, LabeledField, SegmentedControl, Stack } from '../../../components';
import { useGenerateGroceryList } from '../../../hooks/nutrition/useGroceryList';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate, formatDateRange } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';

const START_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];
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

/** Defaults to the remaining days of `listRange`, or to a new range of equal length once it has passed. */
function getInitialChoice(listRange: GroceryRangeFormProps['listRange'], today: string) {
  if (!listRange) return { startOffset: 0, dayCount: LIMITS.MAX_GROCERY_DAYS };
  const { from, to } = listRange;
  const firstDate = from <= today && today <= to ? today : from;
  return {
    startOffset: from > today ? 1 : 0,
    dayCount: differenceInCalendarDays(parseISO(to), parseISO(firstDate)) + 1,
  };
}

export function GroceryRangeForm({ listRange, submitLabel, onGenerated }: GroceryRangeFormProps) {
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const generate = useGenerateGroceryList();
  const initialChoice = getInitialChoice(listRange, today);
  const [startOffset, setStartOffset] = useState(initialChoice.startOffset);
  const [dayCount, setDayCount] = useState(initialChoice.dayCount);
  const from = addDaysToDate(today, startOffset);
  const to = addDaysToDate(from, dayCount - 1);

  return (
    <Stack>
      <LabeledField label="Starting">
        <SegmentedControl options={START_OPTIONS} value={startOffset} onChange={setStartOffset} />
      </LabeledField>
      <LabeledField label="Number of days">
        <SegmentedControl options={DAY_COUNT_OPTIONS} value={dayCount} onChange={setDayCount} />
      </LabeledField>
      <AppText
        variant="caption"
        tone="muted"
      >{`Everything for your meals on ${formatDateRange(from, to)}.`}</AppText>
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
