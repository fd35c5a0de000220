import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { OwnFood } from '../../api/generated';
import { listOwnFoodsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { toStoredItem } from '../../utils/foodItems';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useListWithPendingLogs } from '../useLogs';

export type OwnFoodFields = Pick<OwnFood, 'kind' | 'name' | 'items'> & Partial<OwnFood>;

/** The member's foods, favorites, meals and recipes, with the unsent ones. */
export function useOwnFoods() {
  const { id: memberId } = useAccount();
  const options = listOwnFoodsOptions({ path: { memberId } });
  const query = useQuery(options);
  return { ownFoods: useListWithPendingLogs(options.queryKey, query.data), query };
}

/** Queues `fields`, as a new row when it has no `id`. Resolves to null if the phone could not store it. */
export async function writeOwnFood(fields: OwnFoodFields): Promise<OwnFood | null> {
  const food = {
    portions: [],
    cookedGrams: null,
    servingCount: null,
    barcode: null,
    isStarred: false,
    isDeleted: false,
    ...fields,
    id: fields.id ?? randomUUID(),
    items: fields.items.map(toStoredItem),
    updatedAt: createUpdatedAt(),
  };
  return (await saveLog('ownFood', food)) ? food : null;
}

export async function deleteOwnFood(food: OwnFood): Promise<void> {
  if (await writeOwnFood({ ...food, isDeleted: true })) {
    showToast(`Deleted ${food.name}`, { onUndo: () => void writeOwnFood(food) });
  }
}

/** A favorite exists only for its star, so removing the star deletes it. */
export function toggleOwnFoodStar(food: OwnFood): Promise<OwnFood | null> {
  return writeOwnFood({ ...food, isStarred: !food.isStarred, isDeleted: food.kind === 'favorite' });
}
