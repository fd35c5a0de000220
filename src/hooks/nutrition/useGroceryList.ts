import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { GeneratedGroceryItem, GroceryList, ManualGroceryItem } from '../../api/generated';
import {
  generateGroceryListMutation,
  getGroceryListOptions,
  getGroceryListQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import { showToast } from '../../components';
import { createUpdatedAt } from '../../utils/timestamps';
import { useAccount } from '../useAccount';
import { saveLog, useQueryWithPendingLogs } from '../useLogs';

export type GroceryItem = GeneratedGroceryItem | ManualGroceryItem;

export function isManualItem(item: GroceryItem): item is ManualGroceryItem {
  return 'id' in item;
}

export function useGroceryList() {
  const { id: memberId } = useAccount();
  return useQueryWithPendingLogs(getGroceryListOptions({ path: { memberId } }));
}

export function useGenerateGroceryList() {
  const queryClient = useQueryClient();
  return useMutation({
    ...generateGroceryListMutation(),
    meta: { skipsInvalidation: true },
    onSuccess: (list, { path }) => queryClient.setQueryData(getGroceryListQueryKey({ path }), list),
  });
}

function writeManualItem({ id, name, isChecked }: Omit<ManualGroceryItem, 'updatedAt'>, isDeleted = false) {
  return saveLog('manualGroceryItem', { id, name, isChecked, isDeleted, updatedAt: createUpdatedAt() });
}

/** A `name` that `listedItems` already has, in any case, unchecks that item instead of adding a second. */
export function addManualItem(name: string, listedItems: ManualGroceryItem[]): Promise<boolean> {
  const listedItem = listedItems.find((item) => item.name.toLowerCase() === name.toLowerCase());
  return writeManualItem({ ...(listedItem ?? { id: randomUUID(), name }), isChecked: false });
}

export async function deleteManualItem(item: ManualGroceryItem): Promise<void> {
  if (await writeManualItem(item, true))
    showToast('Removed from your list', { onUndo: () => void writeManualItem(item) });
}

/** `range` is that of the list on screen. */
export function setItemChecked(
  item: GroceryItem,
  range: GroceryList['range'],
  isChecked: boolean,
): Promise<boolean> {
  if (isManualItem(item)) return writeManualItem({ ...item, isChecked });
  const { name, unit, quantity } = item;
  const purchase = range ? { quantity, range } : undefined;
  return saveLog('groceryCheck', { name, unit, isChecked, purchase, updatedAt: createUpdatedAt() });
}

/** Unchecks every item. Undo checks `checkedItems` again, each for the quantity that it covered. */
export async function uncheckAllItems(
  checkedItems: GroceryItem[],
  range: GroceryList['range'],
): Promise<void> {
  if (!(await saveLog('groceryReset', { updatedAt: createUpdatedAt() }))) return;
  const coveredItems = checkedItems.map((item) =>
    isManualItem(item) ? item : { ...item, quantity: item.quantity - item.missingQuantity },
  );
  showToast('Ready for a new shop', {
    onUndo: () => coveredItems.forEach((item) => void setItemChecked(item, range, true)),
  });
}
