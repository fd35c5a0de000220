import type { LocalDate } from '../dates.js';

export const WORKOUT_DAY_STATUSES = ['completed', 'missed', 'scheduled', 'paused', 'rest', 'extra'] as const;
export type WorkoutDayStatus = (typeof WORKOUT_DAY_STATUSES)[number];

/** The counts cover workouts only, not mindfulness items. */
export interface WorkoutDay {
  date: LocalDate;
  isPaused: boolean;
  scheduledCount: number;
  /** Scheduled workouts that have a log on `date`. */
  completedCount: number;
  /** Whether `date` has any workout log, scheduled or not. */
  hasLog: boolean;
}

export function getWorkoutDayStatus(day: WorkoutDay, today: LocalDate): WorkoutDayStatus {
  if (day.scheduledCount > 0 && day.completedCount === day.scheduledCount) return 'completed';
  if (day.isPaused) return 'paused';
  if (day.scheduledCount === 0) return day.hasLog ? 'extra' : 'rest';
  return day.date < today ? 'missed' : 'scheduled';
}

/** Counts consecutive completed days. Only a missed day ends a streak. `statuses` is in date order, after `earlierStreak`. */
export function calculateStreak(
  statuses: WorkoutDayStatus[],
  earlierStreak = { current: 0, best: 0 },
): { current: number; best: number } {
  let { current, best } = earlierStreak;
  for (const status of statuses) {
    if (status === 'completed') current += 1;
    if (status === 'missed') current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

/** A day with any workout log counts, whether or not that workout was scheduled. */
export function countTrainedDays(days: { isTrained: boolean }[]): number {
  return days.filter(({ isTrained }) => isTrained).length;
}
