import { z } from 'zod';

import type { CatalogExerciseInput, MovementPattern } from '../../../api/generated';
import { zCatalogExerciseInput } from '../../../api/generated/zod.gen';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { LIMITS } from '../../../utils/limits';
import type { CatalogExercise } from '../../../utils/memberExercises';
import { CONTENT_CATEGORIES, describeEquipment } from '../shared/contentLabels';
import { describeJoints, LOAD_TYPE_LABELS, PATTERN_LABELS } from '../shared/exerciseLabels';

const { cues: cuesSchema } = zCatalogExerciseInput.shape;

export const catalogFormSchema = zCatalogExerciseInput.omit({ version: true }).extend({
  name: z.string().trim().min(1, 'Name the exercise.'),
  pattern: z
    .custom<MovementPattern | null>()
    .refine((pattern) => pattern !== null, 'Choose the closest one.'),
  cues: z
    .string()
    .transform((text) =>
      text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    )
    .refine(
      (cues) => cuesSchema.safeParse(cues).success,
      `Write up to ${LIMITS.MAX_CUE_COUNT} short cues, one on each line.`,
    ),
}) satisfies z.ZodType<CatalogExerciseInput>;

export const MEASURE_LABELS = { reps: 'Reps', seconds: 'Time' };

export type CatalogFormValues = z.input<typeof catalogFormSchema>;

/** A new exercise is unsuited to pregnancy until staff say otherwise. */
const NEW_EXERCISE_VALUES: CatalogFormValues = {
  name: '',
  clipId: null,
  style: 'strength',
  pattern: null,
  equipment: [],
  joints: [],
  suitsPregnancy: false,
  loadType: 'none',
  measure: 'reps',
  isPerSide: false,
  isArchived: false,
  cues: '',
  easierIds: [],
  harderIds: [],
};

export function toCatalogFormValues(exercise: CatalogExercise | undefined): CatalogFormValues {
  if (!exercise) return NEW_EXERCISE_VALUES;
  const { id, demonstration, ...fields } = exercise;
  // The `suitsPregnancy` of an untagged exercise is not a decision by staff.
  return {
    ...fields,
    cues: fields.cues.join('\n'),
    suitsPregnancy: fields.suitsPregnancy && fields.pattern !== null,
  };
}

export function describeCatalogFields(exercise: CatalogExercise, catalog: CatalogExercise[]): FieldTexts {
  const listNames = (ids: string[]) =>
    catalog.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');
  const describeSwitch = (isOn: boolean) => (isOn ? 'Yes' : 'No');
  return {
    Name: exercise.name,
    Clip: exercise.clipId ? 'Uploaded' : '',
    Cues: exercise.cues.join(' '),
    Style: CONTENT_CATEGORIES[exercise.style].label,
    Movement: exercise.pattern ? PATTERN_LABELS[exercise.pattern] : '',
    'Counted in': MEASURE_LABELS[exercise.measure],
    Load: LOAD_TYPE_LABELS[exercise.loadType],
    Equipment: describeEquipment(exercise.equipment),
    Joints: describeJoints(exercise.joints),
    'Suits pregnancy': describeSwitch(exercise.suitsPregnancy),
    'Each side': describeSwitch(exercise.isPerSide),
    Easier: listNames(exercise.easierIds),
    Harder: listNames(exercise.harderIds),
    Archived: describeSwitch(exercise.isArchived),
  };
}
