import { useState } from 'react';

import type { FoodLog } from '../../../api/generated';
import { AppText, ListRow, RowGroup, Stack } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { calculateKcal, formatMacros } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';
import { formatQuantity, type UnitSystem } from '../../../utils/units';
import { SLOT_STYLES } from '../shared/mealLabels';
import { EditFoodLogSheet } from './EditFoodLogSheet';
import { sortFoodLogs } from './sortFoodLogs';

const UNPLANNED_STYLE = { icon: 'cafe', tone: 'blue' } as const;

function describeLog(log: FoodLog, units: UnitSystem): string {
  const slotLabel = log.plannedSlot && SLOT_STYLES[log.plannedSlot].label;
  const amount = log.grams && formatQuantity('foodMass', log.grams, units);
  return [slotLabel, amount, formatMacros(log)].filter(Boolean).join(' · ');
}

export function FoodLogRows({ logs, isEditable }: { logs: FoodLog[]; isEditable: boolean }) {
  const { units } = useAccount();
  const [editedLog, setEditedLog] = useState<FoodLog | null>(null);
  const [isEditing, setIsEditing] = useState(false);

  function startEditing(log: FoodLog) {
    setEditedLog(log);
    setIsEditing(true);
  }

  return (
    <>
      <RowGroup>
        {sortFoodLogs(logs).map((log) => {
          const { icon, tone } = log.plannedSlot ? SLOT_STYLES[log.plannedSlot] : UNPLANNED_STYLE;
          return (
            <ListRow
              key={log.plannedSlot ?? log.id}
              title={log.name}
              subtitle={describeLog(log, units)}
              icon={icon}
              iconTone={tone}
              onPress={isEditable ? () => startEditing(log) : undefined}
              trailing={
                <Stack gap={0} align="flex-end">
                  <AppText variant="bodyStrong">{formatNumber(calculateKcal(log))}</AppText>
                  <AppText variant="small" tone="muted">
                    kcal
                  </AppText>
                </Stack>
              }
            />
          );
        })}
      </RowGroup>
      {editedLog && (
        <EditFoodLogSheet log={editedLog} isVisible={isEditing} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
