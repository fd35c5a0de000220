import { useState } from 'react';

import type { DaySummary, FoodLog, MealSlot } from '../../../api/generated';
import {
  AppText,
  Button,
  CardFallback,
  ListRow,
  RowGroup,
  SectionHeader,
  Sheet,
  SheetFooter,
  Stack,
  Tick,
} from '../../../components';
import { addFoods } from '../../../hooks/nutrition/useFoodLogs';
import { useAccount } from '../../../hooks/useAccount';
import { useDaySummary } from '../../../hooks/useDays';
import { addDaysToDate, formatRelativeDay } from '../../../utils/dates';
import { formatTotalKcal, sumNutrients } from '../../../utils/foodItems';
import { formatCount } from '../../../utils/numbers';
import { SLOT_STYLES } from '../shared/mealLabels';
import { formatFoodSummary } from './foodLabels';
import { LogDayPicker } from './LogDayPicker';
import { groupBySlot, type SlotGroup } from './slotGroups';

interface CopyTarget {
  targetDay: DaySummary;
  /** The slot that receives every copy. When null, each food keeps its own slot. */
  targetSlot: MealSlot | null;
  onClose: () => void;
}

/** Copies a meal, a day or single foods from any date. */
export function CopyFoodsSheet({ isVisible, ...target }: CopyTarget & { isVisible: boolean }) {
  const { targetDay, targetSlot, onClose } = target;
  return (
    <Sheet
      title={targetSlot ? `Copy to ${SLOT_STYLES[targetSlot].label.toLowerCase()}` : 'Copy a day'}
      subtitle={`Tick the foods to add to ${formatRelativeDay(targetDay.date)}.`}
      isVisible={isVisible}
      onClose={onClose}
    >
      <SourceDay {...target} />
    </Sheet>
  );
}

function SourceDay(target: CopyTarget) {
  const [date, setDate] = useState(addDaysToDate(target.targetDay.date, -1));
  const query = useDaySummary(date);
  return (
    <>
      <LogDayPicker date={date} onChange={setDate} />
      {query.data ? (
        <FoodChoices key={date} sourceLogs={query.data.foodLogs} {...target} />
      ) : (
        <CardFallback query={query} skeletonHeight={200} />
      )}
    </>
  );
}

function FoodChoices({ sourceLogs, targetDay, targetSlot, onClose }: CopyTarget & { sourceLogs: FoodLog[] }) {
  const { units } = useAccount();
  const [isTickedById, setIsTickedById] = useState<Record<string, boolean>>({});
  const [isCopying, setIsCopying] = useState(false);
  const getGroupOrder = ({ slot }: SlotGroup) => (targetSlot && slot === targetSlot ? 0 : 1);
  const groups = groupBySlot(sourceLogs)
    .filter(({ logs }) => logs.length > 0)
    .sort((left, right) => getGroupOrder(left) - getGroupOrder(right));
  const targetLogs = groupBySlot(targetDay.foodLogs).flatMap(({ logs }) => logs);

  /** By default, the foods of `targetSlot` that the target day does not have in that slot yet. */
  const isTicked = (log: FoodLog) =>
    isTickedById[log.id] ??
    (log.slot === (targetSlot ?? log.slot) &&
      !targetLogs.some(({ name, slot }) => name === log.name && slot === log.slot));
  const tickedLogs = groups.flatMap(({ logs }) => logs).filter(isTicked);

  function tickLogs(logs: FoodLog[], isChecked: boolean) {
    setIsTickedById({ ...isTickedById, ...Object.fromEntries(logs.map(({ id }) => [id, isChecked])) });
  }

  async function copyFoods() {
    setIsCopying(true);
    const foods = tickedLogs.map((log) => ({ ...log, slot: targetSlot ?? log.slot }));
    if (await addFoods(targetDay.date, foods)) onClose();
    else setIsCopying(false);
  }

  if (groups.length === 0) {
    return (
      <AppText tone="muted" align="center">
        Nothing was logged on this day. Choose another.
      </AppText>
    );
  }
  return (
    <>
      {groups.map(({ label, logs }) => {
        const isGroupTicked = logs.every(isTicked);
        const actionLabel = isGroupTicked ? 'Clear' : 'Select all';
        return (
          <Stack key={label} gap={0}>
            <SectionHeader
              title={label}
              action={{
                label: actionLabel,
                accessibilityLabel: `${actionLabel}: ${label}`,
                onPress: () => tickLogs(logs, !isGroupTicked),
              }}
            />
            <RowGroup variant="plain">
              {logs.map((log) => (
                <ListRow
                  key={log.id}
                  title={log.name}
                  subtitle={formatFoodSummary(log, units)}
                  control={
                    <Tick
                      label={log.name}
                      isChecked={isTicked(log)}
                      onChange={(isChecked) => tickLogs([log], isChecked)}
                    />
                  }
                />
              ))}
            </RowGroup>
          </Stack>
        );
      })}
      <SheetFooter>
        <Button
          label={`Copy ${formatCount(tickedLogs.length, 'food')} · ${formatTotalKcal(sumNutrients(tickedLogs))}`}
          disabled={tickedLogs.length === 0}
          isLoading={isCopying}
          onPress={copyFoods}
        />
      </SheetFooter>
    </>
  );
}
