import { z } from 'zod';
import { LONG_CODE_LENGTH } from '../domain/accounts/longCodes.js';
import { TRIAL_NOTICE_DAYS } from '../domain/billing/trialNotice.js';
import { CHECK_IN_INTERVAL_DAYS } from '../domain/coaching/checkIns.js';
import { MAX_STEP_KCAL, STEP_DAY_COUNT } from '../domain/coaching/weeklyAdjustment.js';
import { DRAFT_LEAD_DAYS } from '../domain/coaching/weeklyPlans.js';
import { MAX_PINNED_POSTS_PER_TOPIC } from '../domain/community/community.js';
import { CYCLE_HISTORY_DAYS } from '../domain/cycle/periods.js';
import { MAX_COHORT_CAPACITY } from '../domain/groupSessions/groupSessions.js';
import { MAX_ACTIVE_CUSTOM_HABITS } from '../domain/habits/customHabits.js';
import { HABIT_TYPES, WATER_GOAL_TOLERANCE_ML } from '../domain/habits/habits.js';
import { PLAUSIBLE_CHANGE } from '../domain/habits/weightOutliers.js';
import { DAILY_POINT_COUNT, MIN_FIT_SPAN_DAYS } from '../domain/habits/weightTrend.js';
import { ACTIVITY_DAY_COUNT, FUNNEL_DAY_COUNT, MIN_RANKED_PLAN_COUNT } from '../domain/insights/insights.js';
import {
  MAX_FORM_CHECK_BYTES,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_PROGRAM_VIDEO_BYTES,
  MAX_VIDEO_SECONDS,
  VIDEO_TOLERANCE_SECONDS,
} from '../domain/media/media.js';
import { MAX_FOOD_LOG_DAYS_AHEAD, MAX_OWN_FOOD_ITEMS } from '../domain/nutrition/foodItems.js';
import { MAX_GROCERY_DAYS } from '../domain/nutrition/groceries.js';
import { MACRO_WEIGHT_TOLERANCE } from '../domain/nutrition/macros.js';
import {
  HIGH_PROTEIN_KCAL_SHARE,
  MACRO_KCAL_TOLERANCE,
  MIN_TARGET_KCAL,
  UNDERWEIGHT_BMI,
} from '../domain/nutrition/macroTargets.js';
import { ALLOWED_SERVINGS, SERVING_STEP } from '../domain/nutrition/portions.js';
import { MAX_SERVING_MACRO_GRAMS } from '../domain/nutrition/recipeIngredients.js';
import { LOAD_TOLERANCE_KG } from '../domain/training/personalRecords.js';
import { MAX_DAYS_AHEAD, MAX_DAYS_BACK, MAX_SCHEDULE_RANGE_DAYS } from '../domain/training/schedule.js';
import { MAX_ITEMS_PER_DAY, MAX_SET_COUNT, MAX_TEMPLATE_WEEK_COUNT } from '../domain/training/training.js';
import {
  MAX_TYPED_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  SHORT_CODE_LENGTH,
} from './accounts/accounts.js';
import { MAX_ABSENCE_DAYS } from './admin/absences.js';
import { MAX_WEEKLY_PLAN_BATCH_SIZE } from './coaching/weeklyPlans.js';
import { MAX_ERROR_FRAME_COUNT, MAX_SEARCH_LENGTH } from './common.js';
import { MAX_SYNC_DAYS } from './habits/habits.js';
import { MAX_COMMENT_COUNT, MAX_FORM_CHECK_NAME_LENGTH, MAX_SUBMISSION_NOTE_LENGTH } from './media/media.js';
import { MAX_BROADCAST_RECIPIENT_COUNT } from './messages/broadcasts.js';
import { MAX_SAVED_REPLY_COUNT } from './messages/savedReplies.js';
import { MAX_INGREDIENT_COUNT, MAX_RECIPE_STEP_COUNT } from './nutrition/recipes.js';
import { MAX_DISLIKE_COUNT } from './onboarding/onboarding.js';
import { MAX_EXERCISE_COUNT } from './training/content.js';
import { MAX_CUE_COUNT, MAX_LINKED_EXERCISE_COUNT, MAX_OWNED_WEIGHT_COUNT } from './training/exercises.js';

/** The constants that a client needs and cannot read from the schema of one request field. */
const PUBLISHED_LIMITS = {
  // Accounts
  LONG_CODE_LENGTH,
  MAX_TYPED_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  SHORT_CODE_LENGTH,

  // Coaching
  CHECK_IN_INTERVAL_DAYS,
  DRAFT_LEAD_DAYS,
  HIGH_PROTEIN_KCAL_SHARE,
  MACRO_KCAL_TOLERANCE,
  MAX_STEP_KCAL,
  MAX_WEEKLY_PLAN_BATCH_SIZE,
  MIN_FIT_SPAN_DAYS,
  MIN_TARGET_KCAL,
  STEP_DAY_COUNT,
  UNDERWEIGHT_BMI,

  // Cycle
  CYCLE_HISTORY_DAYS,

  // Habits
  DAILY_POINT_COUNT,
  MAX_ACTIVE_CUSTOM_HABITS,
  MAX_SYNC_DAYS,
  MAX_WATER_ML: HABIT_TYPES.water_ml.maxValue,
  PLAUSIBLE_WEIGHT_CHANGE_BASE: PLAUSIBLE_CHANGE.base,
  PLAUSIBLE_WEIGHT_CHANGE_MAX: PLAUSIBLE_CHANGE.max,
  PLAUSIBLE_WEIGHT_CHANGE_PER_DAY: PLAUSIBLE_CHANGE.perDay,
  WATER_GOAL_TOLERANCE_ML,

  // Media
  MAX_COMMENT_COUNT,
  MAX_FORM_CHECK_BYTES,
  MAX_FORM_CHECK_NAME_LENGTH,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_PROGRAM_VIDEO_BYTES,
  MAX_SUBMISSION_NOTE_LENGTH,
  MAX_VIDEO_SECONDS,
  VIDEO_TOLERANCE_SECONDS,

  // Messages
  MAX_BROADCAST_RECIPIENT_COUNT,
  MAX_SAVED_REPLY_COUNT,

  // Nutrition
  MACRO_WEIGHT_TOLERANCE_FACTOR: MACRO_WEIGHT_TOLERANCE.factor,
  MACRO_WEIGHT_TOLERANCE_GRAMS: MACRO_WEIGHT_TOLERANCE.grams,
  MAX_DISLIKE_COUNT,
  MAX_FOOD_LOG_DAYS_AHEAD,
  MAX_GROCERY_DAYS,
  MAX_INGREDIENT_COUNT,
  MAX_OWN_FOOD_ITEMS,
  MAX_RECIPE_STEP_COUNT,
  MAX_SERVING_MACRO_GRAMS,
  MAX_SERVINGS: ALLOWED_SERVINGS.max,
  MIN_SERVINGS: ALLOWED_SERVINGS.min,
  SERVING_STEP,

  // Training
  LOAD_TOLERANCE_KG,
  MAX_CUE_COUNT,
  MAX_DAYS_AHEAD,
  MAX_DAYS_BACK,
  MAX_EXERCISE_COUNT,
  MAX_ITEMS_PER_DAY,
  MAX_LINKED_EXERCISE_COUNT,
  MAX_OWNED_WEIGHT_COUNT,
  MAX_SCHEDULE_RANGE_DAYS,
  MAX_SET_COUNT,
  MAX_TEMPLATE_WEEK_COUNT,

  // Other areas
  MAX_ABSENCE_DAYS,
  ACTIVITY_DAY_COUNT,
  FUNNEL_DAY_COUNT,
  MIN_RANKED_PLAN_COUNT,
  MAX_COHORT_CAPACITY,
  MAX_ERROR_FRAME_COUNT,
  MAX_PINNED_POSTS_PER_TOPIC,
  MAX_SEARCH_LENGTH,
  TRIAL_NOTICE_DAYS,
};

export const limitsSchema = z
  .object(
    Object.fromEntries(
      Object.entries(PUBLISHED_LIMITS).map(([name, value]) => [name, z.number().default(value)]),
    ),
  )
  .meta({
    id: 'Limits',
    description: 'Constants for clients to read at build time. The `default` of each property is its value.',
  });
