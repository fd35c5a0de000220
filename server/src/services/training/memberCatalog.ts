import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { contentItems, programDayItems } from '../../db/schema/training.js';
import { requiresPregnancyExercises } from '../../domain/lifeStage.js';
import { personalizeCatalog } from '../../domain/training/personalization.js';
import { findMentionedJoints } from '../../domain/training/soreAreas.js';
import { getIntake } from '../intakeAnswers.js';
import { getMemberToday, type Member } from '../members.js';
import { listExerciseAdjustments } from './exerciseAdjustments.js';
import { listCatalogExercises } from './exerciseCatalog.js';
import { listOpenPainReports } from './painReports.js';
import { findTrainingProfile } from './trainingProfiles.js';

async function listScheduledExerciseIds(context: Context, member: Member): Promise<Set<string>> {
  const { db } = context;
  const scheduledContentIds = db
    .select({ contentId: programDayItems.contentId })
    .from(programDayItems)
    .where(
      and(
        eq(programDayItems.memberId, member.id),
        gte(programDayItems.date, getMemberToday(context, member)),
      ),
    );
  const items = await db
    .select({ exercises: contentItems.exercises })
    .from(contentItems)
    .where(inArray(contentItems.id, scheduledContentIds));
  return new Set(items.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)));
}

/** The whole catalog as `member` does it, so that the app can personalize any workout offline. */
export async function getMemberCatalog(context: Context, member: Member) {
  const [catalog, profile, intake, adjustments, painReports, scheduledIds] = await Promise.all([
    listCatalogExercises(context),
    findTrainingProfile(context, member.id),
    member.intakeSubmittedAt ? getIntake(context, member.id) : null,
    listExerciseAdjustments(context, member.id),
    listOpenPainReports(context, member.id),
    listScheduledExerciseIds(context, member),
  ]);
  const mentionedAreas = findMentionedJoints(intake?.injuries ?? '');
  const isPregnant = requiresPregnancyExercises(intake?.lifeStage ?? null);
  const constraints = {
    equipment: profile?.equipment ?? null,
    soreAreas: [
      ...(profile?.soreAreas ?? []),
      ...mentionedAreas,
      ...painReports.flatMap(({ area }) => area ?? []),
    ],
    isPregnant,
    painfulExerciseIds: painReports.map(({ exerciseId }) => exerciseId),
  };
  const exercises = personalizeCatalog(catalog, constraints, adjustments).map((exercise) => ({
    ...exercise,
    isScheduled: scheduledIds.has(exercise.id),
  }));
  return { profile, mentionedAreas, isPregnant, exercises, adjustments, painReports };
}
