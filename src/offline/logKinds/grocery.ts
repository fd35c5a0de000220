import {
  saveGroceryCheck,
  saveManualGroceryItem,
  uncheckGroceries,
  type ManualGroceryItem,
  type SaveGroceryCheckData,
} from '../../api/generated';
import { replaceRow, type LogKind } from './logKind';

export const groceryCheckKind: LogKind<SaveGroceryCheckData['body']> = {
  getRowKey: ({ name, unit }) => `${name}:${unit}`,
  describe: ({ name, isChecked }) => `${isChecked ? 'Checked' : 'Unchecked'} ${name} on your grocery list`,
  async send(log, memberId) {
    await saveGroceryCheck({ path: { memberId }, body: log });
    return log;
  },
  apply: {
    getGroceryList: (list, { name, unit, isChecked }) => ({
      ...list,
      generatedItems: list.generatedItems.map((item) =>
        item.name.toLowerCase() === name.toLowerCase() && item.unit === unit
          ? { ...item, isChecked, missingQuantity: 0 }
          : item,
      ),
    }),
  },
};

export const manualGroceryItemKind: LogKind<ManualGroceryItem & { isDeleted: boolean }> = {
  getRowKey: ({ id }) => id,
  describe: ({ name }) => `${name} on your grocery list`,
  async send(log, memberId) {
    const { id, ...body } = log;
    await saveManualGroceryItem({ path: { memberId, itemId: id }, body });
    return log;
  },
  apply: {
    getGroceryList: (list, log) => ({
      ...list,
      manualItems: replaceRow(list.manualItems, ({ id }) => id === log.id, log.isDeleted ? null : log),
    }),
  },
};

export const groceryResetKind: LogKind<{ updatedAt: string }> = {
  getRowKey: () => 'list',
  describe: () => 'Unchecked your grocery list',
  async send(log, memberId) {
    await uncheckGroceries({ path: { memberId }, body: log });
    return log;
  },
  apply: {
    getGroceryList: (list) => ({
      ...list,
      generatedItems: list.generatedItems.map((item) => ({ ...item, isChecked: false, missingQuantity: 0 })),
      manualItems: list.manualItems.map((item) => ({ ...item, isChecked: false })),
    }),
  },
};
