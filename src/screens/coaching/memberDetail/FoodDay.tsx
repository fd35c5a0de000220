import type { DaySummary } from '../../../api/generated';
import { AppText, ListRow, RowGroup } from '../../../components';
import { formatKcal, formatMacros } from '../../../utils/macros';
import { MacroRings } from '../../nutrition/foodLog/MacroRings';
import { sortFoodLogs } from '../../nutrition/foodLog/sortFoodLogs';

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
      <RowGroup variant="plain">
        {sortFoodLogs(foodLogs).map((log) => (
          <ListRow
            key={log.id}
            title={log.name}
            subtitle={`${formatMacros(log)}${log.plannedSlot ? ' · From her plan' : ''}`}
            trailing={<AppText variant="label">{formatKcal(log)}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
