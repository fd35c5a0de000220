import { z } from 'zod';
import { MEDIA_VARIANTS } from '../../domain/media/media.js';
import { getRecipePicture, PICTURE_ID_LENGTH } from '../../services/nutrition/recipePictures.js';
import { defineRoute } from '../defineRoute.js';

export const recipePictureRoutes = [
  defineRoute({
    operationId: 'getRecipePicture',
    summary: "Get a recipe's picture. The id cannot be guessed, and its content never changes",
    method: 'get',
    path: '/recipe-pictures/{pictureId}',
    access: 'public',
    params: z.object({ pictureId: z.hex().length(PICTURE_ID_LENGTH) }),
    query: z.object({ variant: z.enum(MEDIA_VARIANTS).default('full') }),
    openApi: {
      responses: {
        200: {
          description: 'A square image with a transparent background: 720 px, or 240 px for a thumbnail',
          content: { 'image/webp': { schema: z.string().meta({ format: 'binary' }) } },
        },
      },
    },
    async handle({ context, params, query, response }) {
      const image = await getRecipePicture(context, params.pictureId, query.variant);
      response.type('webp').set('Cache-Control', 'private, max-age=31536000, immutable').send(image);
    },
  }),
];
