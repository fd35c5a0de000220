import { secondsInMinute } from 'date-fns/constants';
import type { ExerciseMeasure, ExercisePrescription, WorkoutStyle } from './training.js';

const SECONDS_PER_REP: Record<WorkoutStyle, number> = { strength: 4, pilates: 6 };
/** The time to get into position, once per set and side. */
const SETUP_SECONDS = 10;

type MeasuredPrescription = ExercisePrescription & { measure: ExerciseMeasure };

/** Assumes the middle of each repetition range. Rounds up. */
export function estimateDurationMin(style: WorkoutStyle, prescriptions: MeasuredPrescription[]): number {
  const totalSeconds = prescriptions.reduce((sum, prescription) => {
    const { sets, reps, maxReps, measure, isPerSide, isSupersetWithNext, restSeconds } = prescription;
    const amount = (reps + (maxReps ?? reps)) / 2;
    const sideSeconds = SETUP_SECONDS + amount * (measure === 'seconds' ? 1 : SECONDS_PER_REP[style]);
    return sum + sets * (sideSeconds * (isPerSide ? 2 : 1) + (isSupersetWithNext ? 0 : restSeconds));
  }, 0);
  return Math.ceil(totalSeconds / secondsInMinute);
}
