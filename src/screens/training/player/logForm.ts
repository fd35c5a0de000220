import type { Exercise, LoggedExercise, WorkoutLog } from '../../../api/generated';
import { zWorkoutLogInput } from '../../../api/generated/zod.gen';
import { isSameExercise } from '../../../utils/exerciseSets';
import { createOptionalNumberSchema, formatNumberInput, getNumberRange } from '../../../utils/numbers';
import type { UnitSystem } from '../../../utils/units';
import { createLoadInput, parseSet, type SetInput } from './setInputs';

const MAX_DURATION_SECONDS = getNumberRange(
  zWorkoutLogInput.shape.durationSeconds.unwrap().unwrap().unwrap(),
).max;

export const minutesSchema = createOptionalNumberSchema({
  min: 1,
  max: MAX_DURATION_SECONDS / 60,
  unit: 'min',
});

export interface ExerciseInput extends Omit<LoggedExercise, 'sets'>, Pick<Exercise, 'isWeighted'> {
  /** The `reps` of an added set while `sets` is empty. */
  defaultReps: number;
  /** Empty for an exercise that is not logged. */
  sets: SetInput[];
}

export interface LogFormValues {
  rpe: number | null;
  minutesText: string;
  exercises: ExerciseInput[];
}

type LogChanges = Pick<WorkoutLog, 'rpe' | 'durationSeconds' | 'exercises'>;

function formatMinutesInput({ durationSeconds }: WorkoutLog): string {
  return formatNumberInput(durationSeconds ? Math.max(1, durationSeconds / 60) : null, 0);
}

/** The exercises of `log`, followed by those of `plannedExercises` that it lacks. */
export function createLogFormValues(
  log: WorkoutLog,
  plannedExercises: Exercise[],
  units: UnitSystem,
): LogFormValues {
  const loggedInputs = log.exercises.map(({ sets, ...exercise }) => {
    const planned = plannedExercises.find((other) => isSameExercise(other, exercise));
    return {
      ...exercise,
      isWeighted: (planned?.isWeighted ?? true) || sets.some(({ loadKg }) => loadKg !== null),
      defaultReps: sets[0]?.reps ?? 1,
      sets: sets.map(({ loadKg, reps }) => ({
        load: createLoadInput(loadKg, units),
        repsText: String(reps),
      })),
    };
  });
  const unloggedInputs = plannedExercises
    .filter((planned) => !log.exercises.some((exercise) => isSameExercise(exercise, planned)))
    .map(({ exerciseId, name, measure, loadType, isWeighted, reps }) => ({
      exerciseId,
      name,
      measure,
      loadType,
      isWeighted,
      defaultReps: reps,
      sets: [],
    }));
  return {
    rpe: log.rpe,
    minutesText: formatMinutesInput(log),
    exercises: [...loggedInputs, ...unloggedInputs],
  };
}

/** `values` must be valid. An unedited duration keeps the seconds of `log`. */
export function toLogChanges({ rpe, minutesText, exercises }: LogFormValues, log: WorkoutLog): LogChanges {
  const minutes = minutesSchema.parse(minutesText);
  const isDurationEdited = minutesText !== formatMinutesInput(log);
  return {
    rpe,
    durationSeconds: isDurationEdited ? minutes && Math.round(minutes * 60) : log.durationSeconds,
    exercises: exercises
      .map(({ exerciseId, name, measure, loadType, sets }) => ({
        exerciseId,
        name,
        measure,
        loadType,
        sets: sets.flatMap((set) => parseSet(set).value ?? []),
      }))
      .filter(({ sets }) => sets.length > 0),
  };
}
