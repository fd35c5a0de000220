import { announcementDismissalKind } from './announcement';
import { cycleDayKind } from './cycleDay';
import { eatenMealKind, foodLogKind } from './foodLog';
import { groceryCheckKind, groceryResetKind, manualGroceryItemKind } from './grocery';
import { countAdditionKind, habitEntryKind, waterAdditionKind, weighInRemovalKind } from './habitEntry';
import { painReportKind } from './painReport';
import { ownFoodKind } from './ownFood';
import { mealAdjustmentKind, recipeRatingKind } from './meals';
import { measurementKind } from './measurement';
import { workoutLogKind } from './workoutLog';

/** The keys are stored in the outbox, so renaming one makes the unsent logs of that kind undeliverable. */
export const LOG_KINDS = {
  announcementDismissal: announcementDismissalKind,
  countAddition: countAdditionKind,
  cycleDay: cycleDayKind,
  eatenMeal: eatenMealKind,
  foodLog: foodLogKind,
  groceryCheck: groceryCheckKind,
  groceryReset: groceryResetKind,
  habitEntry: habitEntryKind,
  manualGroceryItem: manualGroceryItemKind,
  measurement: measurementKind,
  painReport: painReportKind,
  ownFood: ownFoodKind,
  mealAdjustment: mealAdjustmentKind,
  recipeRating: recipeRatingKind,
  waterAddition: waterAdditionKind,
  weighInRemoval: weighInRemovalKind,
  workoutLog: workoutLogKind,
};
