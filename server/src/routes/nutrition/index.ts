import { foodLogRoutes } from './foodLogs.js';
import { foodRoutes } from './foods.js';
import { groceryRoutes } from './groceries.js';
import { mealPlanRoutes } from './mealPlans.js';
import { mealRoutes } from './meals.js';
import { recipeRoutes } from './recipes.js';

export const nutritionRoutes = [
  ...foodLogRoutes,
  ...foodRoutes,
  ...groceryRoutes,
  ...mealPlanRoutes,
  ...mealRoutes,
  ...recipeRoutes,
];
