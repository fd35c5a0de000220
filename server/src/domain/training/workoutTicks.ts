interface LogDetails {
  rpe: number | null;
  durationSeconds: number | null;
  exercises: unknown[];
}

/** A tick is a workout log without details: it records only that its item was completed on its date. */
export function isTick({ rpe, durationSeconds, exercises }: LogDetails): boolean {
  return rpe === null && durationSeconds === null && exercises.length === 0;
}
