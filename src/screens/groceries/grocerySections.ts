import type { Aisle, GroceryList } from '../../api/generated';
import type { Option } from '../../components';
import { isManualItem, type GroceryItem } from '../../hooks/useGroceryList';
import { formatGroceryAmount, formatIngredientName } from '../../utils/ingredientAmounts';
import type { UnitSystem } from '../../utils/units';

/** In the order of a walk through a store. */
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

/** Her own items, then each aisle that has any, with the items in name order. */
export function groupGroceries({ generatedItems, manualItems }: GroceryList): GrocerySection[] {
  const sections: GrocerySection[] = [
    { title: 'Added by you', items: manualItems },
    ...AISLE_OPTIONS.map(({ value, label }) => ({
      title: label,
      items: generatedItems.filter(({ aisle }) => aisle === value),
    })),
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => ({
      title,
      items: [...items].sort((left, right) => left.name.localeCompare(right.name)),
    }));
}

/** `Eggs, 6`, or the name alone for a manual item. */
export function describeGroceryItem(item: GroceryItem, units: UnitSystem): string {
  const name = formatIngredientName(item.name);
  return isManualItem(item) ? name : `${name}, ${formatGroceryAmount(item, units)}`;
}

/** The items still to buy, as plain text for the share sheet. */
export function formatGroceryText(list: GroceryList, units: UnitSystem): string {
  const paragraphs = groupGroceries(list).flatMap(({ title, items }) => {
    const lines = items
      .filter(({ isChecked }) => !isChecked)
      .map((item) => `• ${describeGroceryItem(item, units)}`);
    return lines.length > 0 ? [[title, ...lines].join('\n')] : [];
  });
  return ['Grocery list', ...paragraphs].join('\n\n');
}
