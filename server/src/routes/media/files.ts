import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { MEDIA_VARIANTS } from '../../domain/media/media.js';
import { parseInput } from '../../problems/parseInput.js';
import { idSchema } from '../../schemas/common.js';
import { mediaSchema, uploadFieldsSchema } from '../../schemas/media/media.js';
import { ACCESS } from '../../services/access.js';
import { deleteOwnMedia } from '../../services/media/deletion.js';
import { getAccessibleMedia, resolveSignedUrl } from '../../services/media/files.js';
import { signMedia } from '../../services/media/signedUrls.js';
import { retryUpload, uploadMedia } from '../../services/media/uploads.js';
import { defineRoute } from '../defineRoute.js';
import { receiveMultipartFile } from './receiveMultipartFile.js';
import { sendMediaFile } from './sendMediaFile.js';

const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxAttempts: 200, windowSeconds: 3600 };

const mediaParamsSchema = z.object({ mediaId: idSchema });
const binarySchema = z.string().meta({ format: 'binary' });
const filePartSchema = z.object({ file: binarySchema });

const describeMultipartBody = (schema: z.ZodType) => ({
  requestBody: { required: true, content: { 'multipart/form-data': { schema } } },
});

export const fileRoutes = [
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Upload a file. The text parts must precede the file part. Repeating an id stores nothing twice',
    method: 'post',
    path: '/media',
    access: ACCESS.subscriberOrStaff,
    response: mediaSchema,
    openApi: describeMultipartBody(z.intersection(uploadFieldsSchema, filePartSchema)),
    async handle({ context, actor, request, response }) {
      await context.rateLimiter.consume(UPLOAD_LIMIT, actor.id);
      const file = await receiveMultipartFile(request, response, async (fields, source) =>
        uploadMedia(context, actor, parseInput(uploadFieldsSchema, fields, 'body'), source),
      );
      return signMedia(context, file);
    },
  }),
  defineRoute({
    operationId: 'retryMediaUpload',
    summary: 'Send the file of a failed or interrupted upload again',
    method: 'post',
    path: '/media/{mediaId}/retry',
    access: ACCESS.subscriberOrStaff,
    params: mediaParamsSchema,
    response: mediaSchema,
    openApi: describeMultipartBody(filePartSchema),
    async handle({ context, actor, params, request, response }) {
      await context.rateLimiter.consume(UPLOAD_LIMIT, actor.id);
      const file = await receiveMultipartFile(request, response, (_fields, source) =>
        retryUpload(context, actor, params.mediaId, source),
      );
      return signMedia(context, file);
    },
  }),
  defineRoute({
    operationId: 'getMedia',
    summary: "Get a file's status and new signed URLs",
    method: 'get',
    path: '/media/{mediaId}',
    access: ACCESS.history,
    params: mediaParamsSchema,
    response: mediaSchema,
    handle: async ({ context, actor, params }) =>
      signMedia(context, await getAccessibleMedia(context, actor, params.mediaId)),
  }),
  defineRoute({
    operationId: 'deleteMedia',
    summary: 'Delete a file that the caller uploaded',
    method: 'delete',
    path: '/media/{mediaId}',
    access: ACCESS.history,
    params: mediaParamsSchema,
    handle: ({ context, actor, params }) => deleteOwnMedia(context, actor, params.mediaId),
  }),
  defineRoute({
    operationId: 'getMediaContent',
    summary: "Get a file's bytes through a signed URL. Supports range requests",
    method: 'get',
    path: '/media/{mediaId}/content',
    access: 'public',
    params: mediaParamsSchema,
    query: z.object({
      variant: z.enum(MEDIA_VARIANTS),
      expires: z.coerce.number().int().min(0),
      signature: z.string().regex(/^[0-9a-f]{64}$/),
    }),
    openApi: {
      responses: {
        200: {
          description: 'The file',
          content: { 'image/jpeg': { schema: binarySchema }, 'video/mp4': { schema: binarySchema } },
        },
        206: { description: 'The requested range' },
        416: { description: 'The range is outside the file' },
      },
    },
    async handle({ context, params, query: { signature, ...claims }, response }) {
      await sendMediaFile(response, await resolveSignedUrl(context, { ...params, ...claims }, signature));
    },
  }),
];
