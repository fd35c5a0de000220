import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import {
  catalogExerciseInputSchema,
  exerciseAdjustmentInputSchema,
  memberCatalogSchema,
  painReportInputSchema,
  painReportSchema,
  trainingProfileInputSchema,
  trainingProfileSchema,
  versionedExerciseSchema,
} from '../../schemas/training/exercises.js';
import { ACCESS } from '../../services/access.js';
import { saveExerciseAdjustment } from '../../services/training/exerciseAdjustments.js';
import {
  listCatalogExercises,
  presentExercise,
  saveCatalogExercise,
} from '../../services/training/exerciseCatalog.js';
import { getMemberCatalog } from '../../services/training/memberCatalog.js';
import { resolvePainReport, savePainReport } from '../../services/training/painReports.js';
import { saveTrainingProfile } from '../../services/training/trainingProfiles.js';
import { defineRoute } from '../defineRoute.js';

const exerciseParamsSchema = z.object({ exerciseId: idSchema });
const painReportParamsSchema = z.object({ painReportId: idSchema });

export const exerciseRoutes = [
  defineRoute({
    operationId: 'listExercises',
    summary: 'List the exercise catalog by name, including archived exercises',
    method: 'get',
    path: '/exercises',
    access: ACCESS.staff,
    response: z.array(versionedExerciseSchema),
    handle: async ({ context }) => (await listCatalogExercises(context)).map(presentExercise),
  }),
  defineRoute({
    operationId: 'saveExercise',
    summary: 'Create or edit a catalog exercise; an existing one keeps its measure',
    method: 'put',
    path: '/exercises/{exerciseId}',
    access: ACCESS.staff,
    params: exerciseParamsSchema,
    body: catalogExerciseInputSchema,
    response: versionedExerciseSchema,
    handle: async ({ context, params, body }) =>
      presentExercise(await saveCatalogExercise(context, params.exerciseId, body)),
  }),
  defineRoute({
    operationId: 'getMemberCatalog',
    summary: "Get every exercise with the member's conflicts, replacements and alternatives",
    method: 'get',
    path: '/members/{memberId}/exercises',
    access: ACCESS.subscriberOrStaff,
    response: memberCatalogSchema,
    handle: ({ context, member }) => getMemberCatalog(context, member),
  }),
  defineRoute({
    operationId: 'saveTrainingProfile',
    summary: "Save the member's equipment, weights and sore areas",
    method: 'put',
    path: '/members/{memberId}/training-profile',
    access: ACCESS.subscriber,
    body: trainingProfileInputSchema,
    response: trainingProfileSchema,
    handle: ({ context, member, body }) => saveTrainingProfile(context, member.id, body),
  }),
  defineRoute({
    operationId: 'saveExerciseAdjustment',
    summary: 'Set a standing substitute, load or cue for one exercise; empty fields remove it',
    method: 'put',
    path: '/members/{memberId}/exercises/{exerciseId}/adjustment',
    access: ACCESS.planEditor,
    params: exerciseParamsSchema,
    body: exerciseAdjustmentInputSchema,
    handle: ({ context, member, params, body }) =>
      saveExerciseAdjustment(context, { memberId: member.id, exerciseId: params.exerciseId }, body),
  }),
  defineRoute({
    operationId: 'savePainReport',
    summary: 'Report that an exercise hurts, or withdraw the report; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/pain-reports/{painReportId}',
    access: ACCESS.queuedLog,
    params: painReportParamsSchema,
    body: painReportInputSchema,
    response: painReportSchema,
    handle: ({ context, member, params, body }) =>
      savePainReport(context, member, { ...body, id: params.painReportId }),
  }),
  defineRoute({
    operationId: 'resolvePainReport',
    summary: 'Mark a pain report as resolved, which clears it from the Roster',
    method: 'put',
    path: '/members/{memberId}/pain-reports/{painReportId}/resolution',
    access: ACCESS.staff,
    params: painReportParamsSchema,
    handle: ({ context, member, params }) => resolvePainReport(context, member, params.painReportId),
  }),
];
