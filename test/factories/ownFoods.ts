import type { FoodItem, OwnFood } from '../../src/api/generated';

export function createFoodItem(overrides: Partial<FoodItem> = {}): FoodItem {
  return {
    name: 'Boiled egg',
    grams: 50,
    quantity: 1,
    unit: 'egg',
    proteinG: 6,
    carbsG: 1,
    fatG: 5,
    kcalWithoutMacros: 0,
    fiberG: 0,
    ...overrides,
  };
}

export function createOwnFood(overrides: Partial<OwnFood> = {}): OwnFood {
  return {
    id: 'own-food-1',
    kind: 'food',
    name: 'Boiled egg',
    items: [createFoodItem()],
    portions: [],
    cookedGrams: null,
    servingCount: null,
    barcode: null,
    isStarred: false,
    isDeleted: false,
    updatedAt: '2020-01-01T00:00:00Z',
    ...overrides,
  };
}
