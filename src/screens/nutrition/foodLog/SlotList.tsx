import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { DaySummary, FoodLog, MealSlot } from '../../../api/generated';
import { ActionSheet, Button, type MenuAction } from '../../../components';
import { CopyFoodsSheet } from './CopyFoodsSheet';
import { EditFoodLogSheet } from './EditFoodLogSheet';
import { SaveMealSheet } from './SaveMealSheet';
import { SlotCard } from './SlotCard';
import { groupBySlot } from './slotGroups';

type OpenSheet =
  { name: 'menu' | 'copy' | 'saveMeal'; slot: MealSlot | null } | { name: 'edit'; rowKey: string };

/** The server assigns the id of an eaten meal, so its slot identifies it. */
const getRowKey = (log: FoodLog) => log.plannedSlot ?? log.id;

/** The editable logs of `day`, by slot. */
export function SlotList({ day }: { day: DaySummary }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const groups = groupBySlot(day.foodLogs);
  const slot = sheet && sheet.name !== 'edit' ? sheet.slot : null;
  const selectedGroup = groups.find((group) => group.slot === slot);

  const copyAction: MenuAction = {
    label: 'Copy from another day',
    icon: 'copy-outline',
    onPress: () => setSheet({ name: 'copy', slot }),
  };
  const saveAction: MenuAction = {
    label: 'Save as a meal',
    description: 'Log these foods together next time.',
    icon: 'bookmark-outline',
    onPress: () => setSheet({ name: 'saveMeal', slot }),
  };

  return (
    <>
      {groups.map((group) => (
        <SlotCard
          key={group.label}
          group={group}
          actions={{
            onAdd: () => navigation.navigate('AddFood', { date: day.date, slot: group.slot ?? undefined }),
            onOpenMenu: () => setSheet({ name: 'menu', slot: group.slot }),
            onEdit: (log) => setSheet({ name: 'edit', rowKey: getRowKey(log) }),
          }}
        />
      ))}
      <Button
        label="Copy a day"
        icon="copy-outline"
        variant="secondary"
        size="small"
        onPress={() => setSheet({ name: 'copy', slot: null })}
      />
      <ActionSheet
        title={selectedGroup?.label ?? ''}
        actions={selectedGroup?.logs.length ? [copyAction, saveAction] : [copyAction]}
        isVisible={sheet?.name === 'menu'}
        onClose={closeSheet}
      />
      <CopyFoodsSheet
        targetDay={day}
        targetSlot={slot}
        isVisible={sheet?.name === 'copy'}
        onClose={closeSheet}
      />
      <SaveMealSheet
        items={selectedGroup?.logs ?? []}
        isVisible={sheet?.name === 'saveMeal' && Boolean(selectedGroup?.logs.length)}
        onClose={closeSheet}
      />
      <EditFoodLogSheet
        log={sheet?.name === 'edit' ? day.foodLogs.find((log) => getRowKey(log) === sheet.rowKey) : undefined}
        onClose={closeSheet}
      />
    </>
  );
}
