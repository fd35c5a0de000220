import { randomUUID } from 'node:crypto';

import type { ExerciseInput, TrainingProfileInput, VersionedExercise } from '../../src/api/generated';
import { callApi, type Account } from './api';

/** `name` is the name of a catalog exercise. */
type EntryFields = Partial<ExerciseInput> & { name: string };

export async function findExercise(staff: Account, name: string): Promise<VersionedExercise> {
  const catalog: VersionedExercise[] = await callApi(staff, 'GET', '/exercises');
  const exercise = catalog.find((other) => other.name === name);
  if (!exercise) throw new Error(`name "${name}" is not in the catalog`);
  return exercise;
}

async function createEntry(lead: Account, { name, ...fields }: EntryFields): Promise<ExerciseInput> {
  const { id: exerciseId, loadType, isPerSide } = await findExercise(lead, name);
  return {
    exerciseId,
    sets: 2,
    reps: 10,
    maxReps: null,
    isWeighted: loadType !== 'none',
    isPerSide,
    isSupersetWithNext: false,
    restSeconds: 60,
    cue: '',
    ...fields,
  };
}

/** Creates a workout without a video, and returns its id. */
export async function createWorkout(
  lead: Account,
  title: string,
  entries: EntryFields[] = [{ name: 'Goblet squat' }],
): Promise<string> {
  const { id } = await callApi(lead, 'PUT', `/content-items/${randomUUID()}`, {
    type: 'workout',
    workoutStyle: 'strength',
    title,
    description: '',
    durationMin: 20,
    equipment: [],
    exercises: await Promise.all(entries.map((entry) => createEntry(lead, entry))),
    breathPattern: null,
    videoId: null,
    coverId: null,
  });
  return id;
}

export async function scheduleToday(lead: Account, member: Account, ...contentIds: string[]): Promise<void> {
  const { today } = await callApi(lead, 'GET', `/members/${member.id}/overview`);
  await callApi(lead, 'PATCH', `/members/${member.id}/schedule`, { days: [{ date: today, contentIds }] });
}

export async function saveTrainingProfile(
  member: Account,
  fields: Partial<TrainingProfileInput>,
): Promise<void> {
  const { profile } = await callApi(member, 'GET', `/members/${member.id}/exercises`);
  await callApi(member, 'PUT', `/members/${member.id}/training-profile`, {
    equipment: ['mat', 'dumbbells', 'bench'],
    dumbbellsKg: [],
    kettlebellsKg: [],
    soreAreas: [],
    ...fields,
    version: profile?.version,
  });
}
