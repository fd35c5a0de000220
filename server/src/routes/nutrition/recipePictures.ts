import { z } from 'zod';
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
    openApi: {
      responses: {
        200: {
          description: 'A square image with a transparent background',
          content: { 'image/webp': { schema: z.string().meta({ format: 'binary' }) } },
        },
      },
    },
    async handle({ context, params, response }) {
      const image = await getRecipePicture(context, params.pictureId);
      response.type('webp').set('Cache-Control', 'private, max-age=31536000, immutable').send(image);
    },
  }),
];
