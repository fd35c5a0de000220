import type {
  Exercise,
  ExerciseSummary,
  MemberCatalog,
  PersonalizedExercise,
  VersionedExercise,
} from '../api/generated';
import { isSameExercise, matchLoggedEntries, selectLastLog } from './exerciseSets';
import { proposeSets, type Proposal } from './progression';
import type { UnitSystem } from './units';

export type CatalogExercise = Omit<VersionedExercise, 'version'>;

/** The range of a new workout entry, and of a replacement that is counted in another measure. */
export const DEFAULT_RANGES = { reps: { reps: 8, maxReps: 12 }, seconds: { reps: 20, maxReps: 40 } };

/** An entry of a workout as one member does it. `cue` is the coach's cue for the member, or else the workout's. */
export interface PerformedExercise extends Exercise {
  /** A staff video, to show in place of `demonstration` when it can be played. */
  clipId: string | null;
  /** The catalog's form cues. */
  cues: string[];
  /** The exercise that the workout lists. `swap` is set on the elements of `alternatives`. */
  replaces: { exerciseId: string; name: string; reason: 'coach' | 'pregnancy' | 'swap' } | null;
  proposal: Proposal;
}

export interface MemberExercise extends PerformedExercise {
  /** The exercises that the member can swap to, closest first, with this entry's sets and rest. */
  alternatives: PerformedExercise[];
}

interface MemberData {
  /** Undefined when it could not be loaded, which leaves the workout as written. */
  catalog: MemberCatalog | undefined;
  summaries: ExerciseSummary[];
  units: UnitSystem;
}

type ResolvedExercise = Omit<PerformedExercise, 'proposal'> & { coachLoadKg: number | null };

export function findCatalogExercise(catalog: MemberCatalog | undefined, exerciseId: string | null) {
  return catalog?.exercises.find(({ id }) => id === exerciseId);
}

function replaceExercise(
  entry: Exercise,
  replacement: PersonalizedExercise,
  { loadKg, cue }: PersonalizedExercise['performed'],
  reason: NonNullable<PerformedExercise['replaces']>['reason'],
): ResolvedExercise {
  const { id, name, demonstration, measure, loadType, isPerSide, clipId, cues } = replacement;
  return {
    ...entry,
    ...(measure !== entry.measure && DEFAULT_RANGES[measure]),
    ...{ exerciseId: id, name, demonstration, measure, loadType, isPerSide, clipId, cues, cue },
    isWeighted: loadType !== 'none',
    replaces: { exerciseId: entry.exerciseId, name: entry.name, reason },
    coachLoadKg: loadKg,
  };
}

/** Undefined for an entry that is left out, because nothing that suits the pregnancy can replace it. */
function resolveExercise(entry: Exercise, catalog: MemberCatalog | undefined): ResolvedExercise | undefined {
  const listed = findCatalogExercise(catalog, entry.exerciseId);
  if (!listed) return { ...entry, clipId: null, cues: [], replaces: null, coachLoadKg: null };
  const { clipId, cues, performed } = listed;
  if (performed.reason === null)
    return {
      ...entry,
      clipId,
      cues,
      cue: performed.cue || entry.cue,
      replaces: null,
      coachLoadKg: performed.loadKg,
    };
  const replacement = findCatalogExercise(catalog, performed.exerciseId);
  return replacement && replaceExercise(entry, replacement, performed, performed.reason);
}

export function listOwnedWeights({ exerciseId }: Exercise, catalog: MemberCatalog | undefined): number[] {
  const exercise = findCatalogExercise(catalog, exerciseId);
  if (!catalog?.profile || !exercise || exercise.loadType === 'assisted') return [];
  return exercise.equipment.includes('kettlebell')
    ? catalog.profile.kettlebellsKg
    : catalog.profile.dumbbellsKg;
}

/** `workout` holds `resolved`, and tells apart the entries of an exercise that is listed twice. */
function attachProposal(
  resolved: ResolvedExercise,
  workout: ResolvedExercise[],
  data: MemberData,
): PerformedExercise {
  const { catalog, summaries, units } = data;
  const { coachLoadKg, ...exercise } = resolved;
  const summary = summaries.find((other) => isSameExercise(other, exercise));
  const entries = workout.filter((other) => isSameExercise(other, exercise));
  const lastLog = summary && selectLastLog(summary, entries);
  const lastEntries = matchLoggedEntries(
    entries.map(({ reps }) => reps),
    lastLog?.entries ?? [],
  );
  const sets = lastEntries[entries.indexOf(resolved)] ?? [];
  const proposal = proposeSets({
    exercise,
    last:
      lastLog && sets.length > 0 ? { sets, rpe: lastLog.rpe, completedAt: lastLog.completedAt } : undefined,
    coachLoadKg,
    hasPainReport: catalog?.painReports.some(({ exerciseId }) => exerciseId === exercise.exerciseId) ?? false,
    ownedWeightsKg: listOwnedWeights(exercise, catalog),
    units,
  });
  return { ...exercise, proposal };
}

function listAlternatives(
  { coachLoadKg, ...entry }: ResolvedExercise,
  data: MemberData,
): PerformedExercise[] {
  const { catalog } = data;
  return (findCatalogExercise(catalog, entry.exerciseId)?.alternativeIds ?? [])
    .flatMap((alternativeId) => findCatalogExercise(catalog, alternativeId) ?? [])
    .map((alternative) => replaceExercise(entry, alternative, alternative.performed, 'swap'))
    .map((alternative) => attachProposal(alternative, [alternative], data));
}

/** Where a replacement for pregnancy would repeat another exercise of the workout, takes an unused alternative. */
function resolveWorkout(
  entries: Exercise[],
  catalog: MemberCatalog | undefined,
): (ResolvedExercise | undefined)[] {
  const workout = entries.map((entry) => resolveExercise(entry, catalog));
  entries.forEach((entry, index) => {
    const resolved = workout[index];
    const isUsed = (exerciseId: string) =>
      workout.some(
        (other, otherIndex) =>
          other?.exerciseId === exerciseId &&
          entries[otherIndex]?.exerciseId !== entry.exerciseId &&
          (otherIndex < index || other.replaces?.reason !== 'pregnancy'),
      );
    if (resolved?.replaces?.reason !== 'pregnancy' || !isUsed(resolved.exerciseId)) return;
    const unusedId = findCatalogExercise(catalog, entry.exerciseId)?.alternativeIds.find((id) => !isUsed(id));
    const alternative = findCatalogExercise(catalog, unusedId ?? null);
    if (alternative) workout[index] = replaceExercise(entry, alternative, alternative.performed, 'pregnancy');
  });
  return workout;
}

/** Applies the member's replacements, cues and progression to the `entries` of a workout. */
export function personalizeExercises(entries: Exercise[], data: MemberData): MemberExercise[] {
  const resolvedEntries = resolveWorkout(entries, data.catalog);
  const workout = resolvedEntries.flatMap((resolved, index) => {
    if (!resolved) return [];
    // A superset ends early when its last entries are left out.
    const nextIndex = resolvedEntries.findIndex((other, otherIndex) => otherIndex > index && other);
    const isSupersetWithNext =
      nextIndex > 0 && entries.slice(index, nextIndex).every((entry) => entry.isSupersetWithNext);
    return { ...resolved, isSupersetWithNext };
  });
  return workout.map((resolved) => ({
    ...attachProposal(resolved, workout, data),
    alternatives: listAlternatives(resolved, data),
  }));
}
