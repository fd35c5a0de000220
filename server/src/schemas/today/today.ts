import { z } from 'zod';
import { checkInPromptSchema } from '../coaching/checkIns.js';
import { announcementSchema } from '../community/community.js';
import { groupSessionSchema } from '../groupSessions/groupSessions.js';
import { customHabitSchema } from '../habits/customHabits.js';
import { habitEntrySchema, habitGoalsSchema } from '../habits/habits.js';
import { macroTargetSchema } from '../nutrition/macroTargets.js';
import { foodLogSchema, plannedMealSchema } from '../nutrition/nutrition.js';
import { onboardingSchema } from '../onboarding/onboarding.js';
import { programDaySchema, workoutLogSchema } from '../training/training.js';

export const daySummarySchema = z
  .object({
    date: z.string(),
    program: programDaySchema.nullable(),
    target: macroTargetSchema.nullable(),
    meals: z.array(plannedMealSchema),
    workoutLogs: z.array(workoutLogSchema),
    foodLogs: z.array(foodLogSchema),
    habitEntries: z.array(habitEntrySchema),
  })
  .meta({ id: 'DaySummary', description: "One day's plan and logs." });

export const todaySummarySchema = z
  .object({
    day: daySummarySchema,
    habitGoals: habitGoalsSchema,
    customHabits: z.array(customHabitSchema).meta({ description: 'Without the stopped ones.' }),
    nextSession: groupSessionSchema.nullable(),
    onboarding: onboardingSchema.nullable().meta({ description: 'Null once the member is active.' }),
    checkInPrompt: checkInPromptSchema.nullable(),
    announcements: z.array(announcementSchema).meta({ description: 'Not dismissed, newest first.' }),
    unreadMessageCount: z.int(),
    unreadNotificationCount: z.int(),
  })
  .meta({ id: 'TodaySummary' });
