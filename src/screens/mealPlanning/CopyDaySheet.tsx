import { useState } from 'react';

import type { MealPlanWeek } from '../../api/generated';
import { Button, ErrorBanner, MultiChipGroup, Sheet, showToast } from '../../components';
import { useCopyMealPlanDays } from '../../hooks/useMealPlanning';
import { formatWeekday } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

interface CopyDayFormProps {
  memberId: string;
  week: MealPlanWeek;
  date: string;
  onClose: () => void;
}

export function CopyDaySheet({ isVisible, ...formProps }: CopyDayFormProps & { isVisible: boolean }) {
  return (
    <Sheet
      title={`Copy ${formatWeekday(formProps.date, 'long')}`}
      subtitle="Its meals replace those of the days you choose, as a draft."
      isVisible={isVisible}
      onClose={formProps.onClose}
    >
      <CopyDayForm {...formProps} />
    </Sheet>
  );
}

function CopyDayForm({ memberId, week, date, onClose }: CopyDayFormProps) {
  const [startDates, setStartDates] = useState<string[]>([]);
  const copy = useCopyMealPlanDays();
  const options = week.days
    .filter((day) => day.date !== date && day.date >= week.today)
    .map((day) => ({ value: day.date, label: formatWeekday(day.date, 'long') }));

  function finishCopying() {
    onClose();
    showToast(`Copied to ${formatCount(startDates.length, 'day')}`);
  }

  return (
    <>
      <MultiChipGroup label="Days" options={options} values={startDates} onChange={setStartDates} />
      <ErrorBanner error={copy.error} />
      <Button
        label="Copy meals"
        disabled={startDates.length === 0}
        isLoading={copy.isPending}
        onPress={() =>
          copy.mutate(
            { path: { memberId }, body: { source: { from: date, to: date }, startDates } },
            { onSuccess: finishCopying },
          )
        }
      />
    </>
  );
}
