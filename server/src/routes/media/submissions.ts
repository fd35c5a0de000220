import { z } from 'zod';
import { createPageSchema, idSchema, localDateSchema, pageQuerySchema } from '../../schemas/common.js';
import { reviewInputSchema, submissionListQuerySchema, submissionSchema } from '../../schemas/media/media.js';
import { ACCESS } from '../../services/access.js';
import { deleteSubmission } from '../../services/media/deletion.js';
import { listReviewQueue, reviewSubmission } from '../../services/media/reviews.js';
import {
  getSubmissionWithPrevious,
  listSubmissions,
  setPhotoSetDate,
  setPhotoSetPrivacy,
} from '../../services/media/submissions.js';
import { defineRoute } from '../defineRoute.js';

const submissionParamsSchema = z.object({ submissionId: idSchema });

export const submissionRoutes = [
  defineRoute({
    operationId: 'listSubmissions',
    summary: "List a member's form checks or photo sets, newest first by the date taken",
    method: 'get',
    path: '/members/{memberId}/submissions',
    access: ACCESS.history,
    query: submissionListQuerySchema,
    response: createPageSchema(submissionSchema),
    handle: ({ context, actor, member, query }) =>
      listSubmissions(context, actor, { ...query, memberId: member.id }),
  }),
  defineRoute({
    operationId: 'getSubmission',
    summary: 'Get a form check, or a photo set with the set before it',
    method: 'get',
    path: '/submissions/{submissionId}',
    access: ACCESS.history,
    params: submissionParamsSchema,
    response: z.object({ submission: submissionSchema, previousSet: submissionSchema.nullable() }),
    handle: ({ context, actor, params }) => getSubmissionWithPrevious(context, actor, params.submissionId),
  }),
  defineRoute({
    operationId: 'setPhotoSetPrivacy',
    summary: "Make the caller's photo set private, or share it with staff",
    method: 'put',
    path: '/submissions/{submissionId}/privacy',
    access: ACCESS.anyMember,
    params: submissionParamsSchema,
    body: z.object({ isPrivate: z.boolean() }),
    handle: ({ context, actor, params, body }) =>
      setPhotoSetPrivacy(context, actor, params.submissionId, body.isPrivate),
  }),
  defineRoute({
    operationId: 'setPhotoSetDate',
    summary: "Update the capture date of the caller's photo set",
    method: 'put',
    path: '/submissions/{submissionId}/date',
    access: ACCESS.anyMember,
    params: submissionParamsSchema,
    body: z.object({ date: localDateSchema }),
    handle: ({ context, actor, params, body }) =>
      setPhotoSetDate(context, actor, params.submissionId, body.date),
  }),
  defineRoute({
    operationId: 'deleteSubmission',
    summary: "Delete the caller's submission with its files and feedback, if it exists",
    method: 'delete',
    path: '/submissions/{submissionId}',
    access: ACCESS.anyMember,
    params: submissionParamsSchema,
    handle: ({ context, actor, params }) => deleteSubmission(context, actor.id, params.submissionId),
  }),
  defineRoute({
    operationId: 'listReviewQueue',
    summary: 'List the submissions that wait for review, oldest first',
    method: 'get',
    path: '/review-queue',
    access: ACCESS.staff,
    query: pageQuerySchema,
    response: createPageSchema(submissionSchema).extend({ totalCount: z.int() }),
    handle: ({ context, actor, query }) => listReviewQueue(context, actor, query),
  }),
  defineRoute({
    operationId: 'reviewSubmission',
    summary: 'Comment on a submission, which sets it to reviewed and notifies the member',
    method: 'post',
    path: '/submissions/{submissionId}/feedback',
    access: ACCESS.staff,
    params: submissionParamsSchema,
    body: reviewInputSchema,
    handle: ({ context, actor, params, body }) => reviewSubmission(context, actor, params.submissionId, body),
  }),
];
