import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { GeneratedGroceryItem, ManualGroceryItem } from '../api/generated';
import {
  generateGroceryListMutation,
  getGroceryListOptions,
  getGroceryListQueryKey,
} from '../api/generated/@tanstack/react-query.gen';
import { showToast } from '../components';
import { createUpdatedAt } from '../utils/timestamps';
import { useAccount } from './useAccount';
import { saveLog, useQueryWithPendingLogs } from './useLogs';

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
    onSuccess: (list, { path }) => queryClient.setQueryData(getGroceryListQueryKey({ path }), list),
  });
}

function writeManualItem({ id, name, isChecked }: Omit<ManualGroceryItem, 'updatedAt'>, isDeleted = false) {
  return saveLog('manualGroceryItem', { id, name, isChecked, isDeleted, updatedAt: createUpdatedAt() });
}

export function addManualItem(name: string): Promise<boolean> {
  return writeManualItem({ id: randomUUID(), name, isChecked: false });
}

export async function deleteManualItem(item: ManualGroceryItem): Promise<void> {
  if (await writeManualItem(item, true))
    showToast('Removed from your list', { onUndo: () => void writeManualItem(item) });
}

export function setItemChecked(item: GroceryItem, isChecked: boolean): Promise<boolean> {
  return isManualItem(item)
    ? writeManualItem({ ...item, isChecked })
    : saveLog('groceryCheck', { name: item.name, unit: item.unit, isChecked, updatedAt: createUpdatedAt() });
}

/** Unchecks every item. Undo checks `checkedItems` again. */
export async function uncheckAllItems(checkedItems: GroceryItem[]): Promise<void> {
  if (!(await saveLog('groceryReset', { updatedAt: createUpdatedAt() }))) return;
  showToast('Ready for a new shop', {
    onUndo: () => checkedItems.forEach((item) => void setItemChecked(item, true)),
  });
}
