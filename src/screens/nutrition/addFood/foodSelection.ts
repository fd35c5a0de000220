import { create } from 'zustand';

import { upsertChoice, type FoodChoice } from './foodChoices';

/** The foods that the Add food screen is about to log. The screens that it opens can add to them. */
export const useFoodSelection = create<FoodChoice[]>(() => []);

export function selectFood(choice: FoodChoice): void {
  useFoodSelection.setState((choices) => upsertChoice(choices, choice), true);
}

export function deselectFood(key: string): void {
  useFoodSelection.setState((choices) => choices.filter((choice) => choice.key !== key), true);
}

export function clearFoodSelection(): void {
  useFoodSelection.setState([], true);
}
