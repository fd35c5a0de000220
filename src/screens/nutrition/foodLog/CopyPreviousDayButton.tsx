import { useState } from 'react';

import type { DaySummary } from '../../../api/generated';
import { Button, ListRow, RowGroup, Sheet, Tick } from '../../../components';
import { addFoods } from '../../../hooks/nutrition/useFoodLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useDaySummary } from '../../../hooks/useDays';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { addDaysToDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { formatFoodSummary } from './foodLabels';

/** Offers the foods of the day before `day`, if it has any. */
export function CopyPreviousDayButton({ day }: { day: DaySummary }) {
  const today = useLocalToday();
  const { data: previousDay } = useDaySummary(addDaysToDate(day.date, -1));
  const [isOpen, setIsOpen] = useState(false);
  if (!previousDay?.foodLogs.length) return null;

  const label = day.date === today ? 'Copy yesterday' : 'Copy the day before';
  return (
    <>
      <Button
        label={label}
        icon="copy-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={label}
        subtitle="Choose what you had again."
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <FoodChoices sourceDay={previousDay} targetDay={day} onCopied={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function FoodChoices({
  sourceDay,
  targetDay,
  onCopied,
}: {
  sourceDay: DaySummary;
  targetDay: DaySummary;
  onCopied: () => void;
}) {
  const { units } = useAccount();
  const [skippedIds, setSkippedIds] = useState(() =>
    sourceDay.foodLogs
      .filter((log) => targetDay.foodLogs.some(({ name }) => name === log.name))
      .map(({ id }) => id),
  );
  const [isCopying, setIsCopying] = useState(false);
  const selectedLogs = sourceDay.foodLogs.filter(({ id }) => !skippedIds.includes(id));

  async function copyFoods() {
    setIsCopying(true);
    if (await addFoods(targetDay.date, selectedLogs)) onCopied();
    else setIsCopying(false);
  }

  return (
    <>
      <RowGroup variant="plain">
        {sourceDay.foodLogs.map((log) => (
          <ListRow
            key={log.id}
            title={log.name}
            subtitle={formatFoodSummary(log, units)}
            control={
              <Tick
                label={log.name}
                isChecked={!skippedIds.includes(log.id)}
                onChange={(isChecked) =>
                  setSkippedIds(
                    isChecked ? skippedIds.filter((id) => id !== log.id) : [...skippedIds, log.id],
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
      <Button
        label={`Add ${formatCount(selectedLogs.length, 'food')}`}
        disabled={selectedLogs.length === 0}
        isLoading={isCopying}
        onPress={copyFoods}
      />
    </>
  );
}
