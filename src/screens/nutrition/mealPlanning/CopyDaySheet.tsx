import { useState } from 'react';

import type { MealPlanWeek } from '../../../api/generated';
import { Button, ErrorBanner, MultiChipGroup, Sheet, showToast } from '../../../components';
import { useCopyMealPlanDays } from '../../../hooks/nutrition/useMealPlanning';
import { formatWeekday } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { useDraftVersion } from './draftChanges';

interface CopyDayFormProps {
  memberId: string;
  week: MealPlanWeek;
  date: string;
  onClose: () => void;
}

export function showCopyToast(destination: string, omittedTitles: string[]): void {
  const [firstTitle] = omittedTitles;
  if (!firstTitle) return showToast(`Copied to ${destination}`);
  const omitted = omittedTitles.length === 1 ? firstTitle : formatCount(omittedTitles.length, 'recipe');
  showToast(`Copied to ${destination}, without ${omitted} (archived or not for her).`, { isError: true });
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
  const { captureVersion, listChanges } = useDraftVersion(week.draft);
  const options = week.days
    .filter((day) => day.date !== date && day.date >= week.today)
    .map((day) => ({ value: day.date, label: formatWeekday(day.date, 'long') }));

  function finishCopying({ omittedTitles }: { omittedTitles: string[] }) {
    onClose();
    showCopyToast(formatCount(startDates.length, 'day'), omittedTitles);
  }

  return (
    <>
      <MultiChipGroup label="Days" options={options} values={startDates} onChange={setStartDates} />
      <ErrorBanner error={copy.error} changes={listChanges(copy.error)} />
      <Button
        label="Copy meals"
        disabled={startDates.length === 0}
        isLoading={copy.isPending}
        onPress={() =>
          copy.mutate(
            {
              path: { memberId },
              body: { source: { from: date, to: date }, startDates, version: captureVersion() },
            },
            { onSuccess: finishCopying },
          )
        }
      />
    </>
  );
}
