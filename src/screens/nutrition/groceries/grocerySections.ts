import type { Aisle, GroceryList } from '../../../api/generated';
import type { Option } from '../../../components';
import { isManualItem, type GroceryItem } from '../../../hooks/nutrition/useGroceryList';
import { formatGroceryAmount, formatIngredientName } from '../../../utils/ingredientAmounts';
import type { UnitSystem } from '../../../utils/units';

/** In display order, which follows a typical store layout. */
export const AISLE_OPTIONS: Option<Aisle>[] = [
  { value: 'produce', label: 'Produce' },
  { value: 'meat_fish', label: 'Meat and fish' },
  { value: 'dairy_eggs', label: 'Dairy and eggs' },
  { value: 'bakery', label: 'Bakery' },
  { value: 'grains', label: 'Grains and pasta' },
  { value: 'canned', label: 'Cans and jars' },
  { value: 'pantry', label: 'Pantry' },
  { value: 'spices', label: 'Spices' },
  { value: 'frozen', label: 'Frozen' },
  { value: 'other', label: 'Other' },
];

export interface GrocerySection {
  title: string;
  items: GroceryItem[];
}

/** Manual items, each aisle that has any, then the pantry staples, with the items in name order. */
export function groupGroceries({ generatedItems, manualItems }: GroceryList): GrocerySection[] {
  const sections: GrocerySection[] = [
    { title: 'Added by you', items: manualItems },
    ...AISLE_OPTIONS.map(({ value, label }) => ({
      title: label,
      items: generatedItems.filter(({ aisle, isStaple }) => aisle === value && !isStaple),
    })),
    { title: 'Check that you have', items: generatedItems.filter(({ isStaple }) => isStaple) },
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => ({
      title,
      items: [...items].sort((left, right) => left.name.localeCompare(right.name)),
    }));
}

/** `2 more`, for a checked item whose amount now exceeds the rounded amount that was checked. */
export function formatMissingAmount(item: GroceryItem, units: UnitSystem): string | null {
  if (isManualItem(item)) return null;
  const coveredAmount = formatGroceryAmount(
    { ...item, quantity: item.quantity - item.missingQuantity },
    units,
  );
  if (coveredAmount === formatGroceryAmount(item, units)) return null;
  return `${formatGroceryAmount({ ...item, quantity: item.missingQuantity }, units)} more`;
}

export function isBought(item: GroceryItem, units: UnitSystem): boolean {
  return item.isChecked && formatMissingAmount(item, units) === null;
}

/** `Eggs, 6`, `Eggs, 2 more`, or the name alone for a manual item. */
export function describeGroceryItem(item: GroceryItem, units: UnitSystem): string {
  const name = formatIngredientName(item.name);
  return isManualItem(item)
    ? name
    : `${name}, ${formatMissingAmount(item, units) ?? formatGroceryAmount(item, units)}`;
}

/** The items still to buy, as plain text for the share sheet. */
export function formatGroceryText(list: GroceryList, units: UnitSystem): string {
  const paragraphs = groupGroceries(list).flatMap(({ title, items }) => {
    const lines = items
      .filter((item) => !isBought(item, units))
      .map((item) => `• ${describeGroceryItem(item, units)}`);
    return lines.length > 0 ? [[title, ...lines].join('\n')] : [];
  });
  return ['Grocery list', ...paragraphs].join('\n\n');
}
