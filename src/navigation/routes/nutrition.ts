import { AddFoodScreen } from '../../screens/nutrition/addFood/AddFoodScreen';
import { FoodWeekScreen } from '../../screens/nutrition/foodLog/FoodWeekScreen';
import { CookingPreferencesScreen } from '../../screens/nutrition/cooking/CookingPreferencesScreen';
import { CookingWeekScreen } from '../../screens/nutrition/cooking/CookingWeekScreen';
import { TargetsScreen } from '../../screens/nutrition/foodLog/TargetsScreen';
import { MealOptionsScreen } from '../../screens/nutrition/mealPlanning/MealOptionsScreen';
import { MealPlanDayScreen } from '../../screens/nutrition/mealPlanning/MealPlanDayScreen';
import { MealDetailScreen } from '../../screens/nutrition/meals/MealDetailScreen';
import { SharedRecipeScreen } from '../../screens/nutrition/meals/SharedRecipeScreen';
import { MealsScreen } from '../../screens/nutrition/MealsScreen';
import { OwnDishScreen } from '../../screens/nutrition/ownFoods/OwnDishScreen';
import { OwnFoodScreen } from '../../screens/nutrition/ownFoods/OwnFoodScreen';
import { RecipeEditorScreen } from '../../screens/nutrition/recipes/RecipeEditorScreen';
import { ScanBarcodeScreen } from '../../screens/nutrition/scanning/ScanBarcodeScreen';
import { STAFF_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

export const nutritionRoutes = {
  Meals: defineTab({
    component: MealsScreen,
    title: 'Meals',
    path: 'meals/:section?',
    audiences: ['member', 'lapsed'],
    icon: 'restaurant',
    order: 2,
  }),
  MealDetail: defineScreen({
    component: MealDetailScreen,
    title: 'Meal',
    path: 'meals/:date/:slot',
    audiences: ['member'],
  }),
  SharedRecipe: defineScreen({
    component: SharedRecipeScreen,
    title: 'Recipe',
    path: 'members/:memberId/recipes/:recipeId',
    audiences: ['member', ...STAFF_AUDIENCES],
  }),
  AddFood: defineScreen({ component: AddFoodScreen, title: 'Add food', audiences: ['member'] }),
  ScanBarcode: defineScreen({ component: ScanBarcodeScreen, title: 'Scan a barcode', audiences: ['member'] }),
  OwnFood: defineScreen({ component: OwnFoodScreen, title: 'My food', audiences: ['member'] }),
  OwnDish: defineScreen({ component: OwnDishScreen, title: 'My recipe', audiences: ['member'] }),
  FoodWeek: defineScreen({
    component: FoodWeekScreen,
    title: 'Weekly averages',
    path: 'food-week',
    audiences: ['member', 'lapsed'],
  }),
  CookingWeek: defineScreen({
    component: CookingWeekScreen,
    title: 'Cooking this week',
    path: 'cooking',
    audiences: ['member'],
  }),
  CookingPreferences: defineScreen({
    component: CookingPreferencesScreen,
    title: 'How you cook',
    path: 'cooking/preferences',
    audiences: ['member'],
  }),
  Targets: defineScreen({
    component: TargetsScreen,
    title: 'Your targets',
    path: 'targets',
    audiences: ['member', 'lapsed'],
  }),
  MealPlanDay: defineScreen({ component: MealPlanDayScreen, title: 'Meal plan', audiences: STAFF_AUDIENCES }),
  MealOptions: defineScreen({
    component: MealOptionsScreen,
    title: 'Choose a recipe',
    audiences: STAFF_AUDIENCES,
  }),
  RecipeEditor: defineScreen({
    component: RecipeEditorScreen,
    title: 'Recipe',
    path: 'recipe/:recipeId?',
    audiences: STAFF_AUDIENCES,
  }),
};
