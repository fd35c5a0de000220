import type { DaySummary } from '../../../api/generated';
import { AppText, ListRow, RowGroup, SectionHeader, Stack } from '../../../components';
import { formatTotalKcal, sumNutrients } from '../../../utils/foodItems';
import { formatNutrients } from '../../nutrition/foodLog/foodLabels';
import { MacroRings } from '../../nutrition/foodLog/MacroRings';
import { groupBySlot } from '../../nutrition/foodLog/slotGroups';

export function FoodDay({ day: { foodLogs, target } }: { day: DaySummary }) {
  if (foodLogs.length === 0) {
    return (
      <AppText tone="muted" align="center">
        No food logged on this day.
      </AppText>
    );
  }

  return (
    <>
      <MacroRings foodLogs={foodLogs} target={target} />
      {groupBySlot(foodLogs)
        .filter(({ logs }) => logs.length > 0)
        .map(({ label, logs }) => (
          <Stack key={label} gap={0}>
            <SectionHeader title={`${label} · ${formatTotalKcal(sumNutrients(logs))}`} />
            <RowGroup variant="plain">
              {logs.map((log) => (
                <ListRow
                  key={log.id}
                  title={log.name}
                  subtitle={`${formatNutrients(log)}${log.plannedSlot ? ' · From her plan' : ''}`}
                  trailing={<AppText variant="label">{formatTotalKcal(log)}</AppText>}
                />
              ))}
            </RowGroup>
          </Stack>
        ))}
    </>
  );
}
