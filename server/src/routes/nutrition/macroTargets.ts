import { z } from 'zod';
import { suggestTarget } from '../../domain/nutrition/macroTargets.js';
import { localDateSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  currentMacroTargetSchema,
  macroTargetInputSchema,
  macroTargetSchema,
  targetSuggestionSchema,
} from '../../schemas/nutrition/macroTargets.js';
import { ACCESS } from '../../services/access.js';
import { getBodyProfile } from '../../services/habits/weighIns.js';
import { listMacroTargets } from '../../services/nutrition/macroTargets.js';
import {
  getCurrentMacroTarget,
  markPregnancyReviewed,
  saveMacroTarget,
} from '../../services/nutrition/targetEditing.js';
import { defineRoute } from '../defineRoute.js';

export const macroTargetRoutes = [
  defineRoute({
    operationId: 'listMacroTargets',
    summary:
      "List a member's targets, newest first. The cursor is the effectiveFrom of the last one received",
    method: 'get',
    path: '/members/{memberId}/macro-targets',
    access: ACCESS.history,
    query: pageQuerySchema.extend({ cursor: localDateSchema.optional() }),
    response: z.array(macroTargetSchema),
    handle: ({ context, member, query }) => listMacroTargets(context, member.id, query),
  }),
  defineRoute({
    operationId: 'getCurrentMacroTarget',
    summary: "Get the target of the member's local date, and the kcal minimum that applies in pregnancy",
    method: 'get',
    path: '/members/{memberId}/macro-target',
    access: ACCESS.history,
    response: currentMacroTargetSchema,
    handle: ({ context, member }) => getCurrentMacroTarget(context, member),
  }),
  defineRoute({
    operationId: 'saveMacroTarget',
    summary: "Set a member's target from today on, and notify the member or the coach",
    method: 'put',
    path: '/members/{memberId}/macro-target',
    access: ACCESS.targetEditor,
    body: macroTargetInputSchema,
    response: macroTargetSchema,
    handle: ({ context, actor, member, body }) => saveMacroTarget(context, actor, member.id, body),
  }),
  defineRoute({
    operationId: 'markPregnancyReviewed',
    summary: "Record that staff have reviewed the member's plan for a reported pregnancy",
    method: 'put',
    path: '/members/{memberId}/pregnancy-review',
    access: ACCESS.staff,
    handle: ({ context, member }) => markPregnancyReviewed(context, member.id),
  }),
  defineRoute({
    operationId: 'getTargetSuggestion',
    summary: "Calculate a starting target from a member's intake and latest weight",
    method: 'get',
    path: '/members/{memberId}/target-suggestion',
    access: ACCESS.staff,
    response: targetSuggestionSchema,
    handle: async ({ context, member }) => suggestTarget(await getBodyProfile(context, member.id)),
  }),
];
