import { useState } from 'react';

import { AppText, Button, ErrorBanner, LabeledField, SegmentedControl, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useGenerateGroceryList } from '../../hooks/useGroceryList';
import { useLocalToday } from '../../hooks/useLocalToday';
import { addDaysToDate, formatDateRange } from '../../utils/dates';

const START_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];
const DAY_COUNT_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: String(value) }));

interface GroceryRangeFormProps {
  initialDayCount?: number;
  submitLabel: string;
  onGenerated?: () => void;
}

export function GroceryRangeForm({ initialDayCount = 7, submitLabel, onGenerated }: GroceryRangeFormProps) {
  const { id: memberId } = useAccount();
  const today = useLocalToday();
  const generate = useGenerateGroceryList();
  const [startOffset, setStartOffset] = useState(0);
  const [dayCount, setDayCount] = useState(initialDayCount);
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
