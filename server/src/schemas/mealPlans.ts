import { z } from 'zod';
import { NUTRIENTS } from '../domain/mealPlanTolerance.js';
import { macroTargetSchema } from './macroTargets.js';
import { macroFields, plannedMealSchema } from './nutrition.js';

const mealPlanDaySchema = z
  .object({
    date: z.string(),
    target: macroTargetSchema.nullable(),
    meals: z.array(plannedMealSchema.extend({ isEaten: z.boolean() }).meta({ id: 'MealPlanMeal' })),
    totals: z.object({ kcal: z.int(), ...macroFields }),
    misses: z.array(
      z.object({ nutrient: z.enum(NUTRIENTS), difference: z.int() }).meta({ id: 'TargetMiss' }),
    ),
    hasDraft: z.boolean(),
  })
  .meta({ id: 'MealPlanDay' });

export const mealPlanWeekSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    today: z.string().meta({ description: "The member's local date. Earlier days are read-only." }),
    days: z.array(mealPlanDaySchema),
  })
  .meta({
    id: 'MealPlanWeek',
    description: 'Seven days as staff see them: the draft over the published plan.',
  });
