import { z } from 'zod';
import { suggestTarget } from '../../domain/macroTargets.js';
import {
  macroTargetInputSchema,
  macroTargetSchema,
  targetSuggestionSchema,
} from '../../schemas/macroTargets.js';
import { ACCESS } from '../../services/access.js';
import { listMacroTargets, saveMacroTarget } from '../../services/coaching/macroTargets.js';
import { getBodyProfile } from '../../services/coaching/weighIns.js';
import { defineRoute } from '../defineRoute.js';

export const macroTargetRoutes = [
  defineRoute({
    operationId: 'listMacroTargets',
    summary: "List a member's targets, newest first",
    method: 'get',
    path: '/members/{memberId}/macro-targets',
    access: ACCESS.history,
    response: z.array(macroTargetSchema),
    handle: ({ context, member }) => listMacroTargets(context, member.id),
  }),
  defineRoute({
    operationId: 'saveMacroTarget',
    summary: 'Set her target from today on, and notify the member or her coach',
    method: 'put',
    path: '/members/{memberId}/macro-target',
    access: ACCESS.targetEditor,
    body: macroTargetInputSchema,
    response: macroTargetSchema,
    handle: ({ context, actor, member, body }) => saveMacroTarget(context, actor, member, body),
  }),
  defineRoute({
    operationId: 'getTargetSuggestion',
    summary: 'Calculate a starting target from her intake and latest weight',
    method: 'get',
    path: '/members/{memberId}/target-suggestion',
    access: ACCESS.staff,
    response: targetSuggestionSchema,
    handle: async ({ context, member }) => suggestTarget(await getBodyProfile(context, member.id)),
  }),
];
