import { z } from 'zod';

import type { BreathPattern, ContentItem, ContentItemInput, Exercise } from '../../../api/generated';
import { zContentItemInput } from '../../../api/generated/zod.gen';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { createIntegerSchema } from '../../../utils/numbers';
import { formatDuration } from '../../../utils/units';
import {
  CONTENT_CATEGORIES,
  describeEquipment,
  describePrescription,
  getContentAppearance,
  getContentCategory,
  type ContentCategory,
} from '../shared/contentLabels';

const DEFAULT_BREATH_PATTERN: BreathPattern = {
  inhaleSeconds: 4,
  holdInSeconds: 4,
  exhaleSeconds: 4,
  holdOutSeconds: 4,
};

/** The form keeps the fields of every type, so that changing the type and back loses nothing. */
export const contentFormSchema = zContentItemInput
  .pick({ description: true, equipment: true, videoId: true, coverId: true })
  .extend({
    category: z.custom<ContentCategory>(),
    exercises: z.array(z.custom<Exercise>()),
    title: z.string().trim().min(1, 'Give it a title.'),
    durationMin: createIntegerSchema(zContentItemInput.shape.durationMin, 'minutes'),
    hasPacer: z.boolean(),
    breathPattern: zContentItemInput.shape.breathPattern.unwrap(),
  })
  .transform(({ category, hasPacer, ...fields }): ContentItemInput => {
    const { type, workoutStyle } = CONTENT_CATEGORIES[category];
    return {
      ...fields,
      type,
      workoutStyle,
      equipment: type === 'workout' ? fields.equipment : [],
      exercises: type === 'workout' ? fields.exercises : [],
      breathPattern: type === 'breathwork' && hasPacer ? fields.breathPattern : null,
    };
  })
  .refine(
    ({ videoId, exercises, breathPattern }) =>
      videoId !== null || exercises.length > 0 || breathPattern !== null,
    {
      path: ['videoId'],
      message: 'Members need something to follow. Upload a video, or add exercises or a pacer.',
    },
  );

export type ContentFormValues = z.input<typeof contentFormSchema>;

export function toContentFormValues(item?: ContentItem): ContentFormValues {
  return {
    category: item ? getContentCategory(item) : 'strength',
    title: item?.title ?? '',
    description: item?.description ?? '',
    durationMin: String(item?.durationMin ?? ''),
    equipment: item?.equipment ?? [],
    exercises: item?.exercises ?? [],
    videoId: item?.videoId ?? null,
    coverId: item?.coverId ?? null,
    hasPacer: !item || item.breathPattern !== null,
    breathPattern: item?.breathPattern ?? DEFAULT_BREATH_PATTERN,
  };
}

function describeExercise(exercise: Exercise): string {
  const { isWeighted, isSupersetWithNext, restSeconds, cue } = exercise;
  return [
    describePrescription(exercise),
    isWeighted && 'with a weight',
    isSupersetWithNext && 'superset',
    `rest ${restSeconds} s`,
    cue,
  ]
    .filter(Boolean)
    .join(', ');
}

function describePacer({
  inhaleSeconds,
  holdInSeconds,
  exhaleSeconds,
  holdOutSeconds,
}: BreathPattern): string {
  return `In ${inhaleSeconds}, hold ${holdInSeconds}, out ${exhaleSeconds}, hold ${holdOutSeconds}`;
}

export function describeContentFields(item: ContentItem): FieldTexts {
  return {
    Title: item.title,
    Type: getContentAppearance(item).label,
    Length: formatDuration(item.durationMin),
    Description: item.description,
    Video: item.videoId ? 'Uploaded' : '',
    Cover: item.coverId ? 'Uploaded' : '',
    Equipment: describeEquipment(item.equipment),
    Exercises: item.exercises.map(({ name }) => name).join(', '),
    ...Object.fromEntries(item.exercises.map((exercise) => [exercise.name, describeExercise(exercise)])),
    Pacer: item.breathPattern ? describePacer(item.breathPattern) : '',
  };
}
