import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  programTemplateInputSchema,
  programTemplateSchema,
  programTemplateSummarySchema,
  templateApplicationResultSchema,
  templateApplicationSchema,
  templatePreviewSchema,
  templateStartSchema,
} from '../../schemas/training/programTemplates.js';
import { ACCESS } from '../../services/access.js';
import {
  deleteProgramTemplate,
  getProgramTemplate,
  listProgramTemplates,
  saveProgramTemplate,
} from '../../services/training/programTemplates.js';
import {
  applyTemplateToCohort,
  applyTemplateToMember,
  previewTemplate,
  previewTemplateForCohort,
} from '../../services/training/templateApplications.js';
import { defineRoute } from '../defineRoute.js';

const templateParamsSchema = z.object({ templateId: idSchema });
const cohortParamsSchema = z.object({ cohortId: idSchema });

export const programTemplateRoutes = [
  defineRoute({
    operationId: 'listProgramTemplates',
    summary: 'List program templates, newest first',
    method: 'get',
    path: '/program-templates',
    access: ACCESS.staff,
    query: pageQuerySchema,
    response: createPageSchema(programTemplateSummarySchema),
    handle: ({ context, query }) => listProgramTemplates(context, query),
  }),
  defineRoute({
    operationId: 'getProgramTemplate',
    summary: 'Get a program template with its days',
    method: 'get',
    path: '/program-templates/{templateId}',
    access: ACCESS.staff,
    params: templateParamsSchema,
    response: programTemplateSchema,
    handle: ({ context, params }) => getProgramTemplate(context, params.templateId),
  }),
  defineRoute({
    operationId: 'saveProgramTemplate',
    summary: 'Create or replace a program template; days that it has filled stay as they are',
    method: 'put',
    path: '/program-templates/{templateId}',
    access: ACCESS.lead,
    params: templateParamsSchema,
    body: programTemplateInputSchema,
    handle: ({ context, params, body }) => saveProgramTemplate(context, params.templateId, body),
  }),
  defineRoute({
    operationId: 'deleteProgramTemplate',
    summary: 'Delete a program template; days that it has filled stay as they are',
    method: 'delete',
    path: '/program-templates/{templateId}',
    access: ACCESS.lead,
    params: templateParamsSchema,
    handle: ({ context, params }) => deleteProgramTemplate(context, params.templateId),
  }),
  defineRoute({
    operationId: 'previewTemplateForMember',
    summary: 'List what applying a template to a member would replace',
    method: 'get',
    path: '/members/{memberId}/template-preview',
    access: ACCESS.planEditor,
    query: templateStartSchema,
    response: z.array(templatePreviewSchema),
    handle: ({ context, member, query }) => previewTemplate(context, [member], query),
  }),
  defineRoute({
    operationId: 'previewTemplateForCohort',
    summary: 'List what applying a template to a cohort would replace, by member',
    method: 'get',
    path: '/cohorts/{cohortId}/template-preview',
    access: ACCESS.lead,
    params: cohortParamsSchema,
    query: templateStartSchema,
    response: z.array(templatePreviewSchema),
    handle: ({ context, params, query }) => previewTemplateForCohort(context, params.cohortId, query),
  }),
  defineRoute({
    operationId: 'applyTemplateToMember',
    summary: "Fill a member's days from a template",
    method: 'post',
    path: '/members/{memberId}/template-applications',
    access: ACCESS.planEditor,
    body: templateApplicationSchema,
    response: templateApplicationResultSchema,
    handle: ({ context, actor, member, body }) =>
      applyTemplateToMember(context, member.id, { ...body, staffId: actor.id }),
  }),
  defineRoute({
    operationId: 'applyTemplateToCohort',
    summary: 'Fill the days of every member of a cohort from a template',
    method: 'post',
    path: '/cohorts/{cohortId}/template-applications',
    access: ACCESS.lead,
    params: cohortParamsSchema,
    body: templateApplicationSchema,
    response: templateApplicationResultSchema,
    handle: ({ context, actor, params, body }) =>
      applyTemplateToCohort(context, params.cohortId, { ...body, staffId: actor.id }),
  }),
];
