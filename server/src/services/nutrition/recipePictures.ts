import { createHash } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { recipePictures, recipes } from '../../db/schema/nutrition.js';
import { getFileName } from '../../domain/media/media.js';
import { Problem } from '../../problems/index.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';

type Recipe = typeof recipes.$inferSelect;

export const PICTURE_ID_LENGTH = 32;

function calculatePictureId(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, PICTURE_ID_LENGTH);
}

/** A photo's id derives from its secret `storageKey`, so that its URL cannot be guessed from `photoId`. */
function createPictureSource({ mediaStorage, pictureRenderer }: Context, photoStorageKey: string) {
  const photoPath = mediaStorage.getPath(photoStorageKey, getFileName('recipe_photo', 'full'));
  return { id: calculatePictureId(photoStorageKey), render: () => pictureRenderer.renderPhoto(photoPath) };
}

/** Matches `recipe` only while the fields that determine its picture are unchanged. */
function isUnchanged({ id, title, ingredients, photoId }: Recipe) {
  return and(
    eq(recipes.id, id),
    eq(recipes.title, title),
    eq(recipes.ingredients, ingredients),
    photoId ? eq(recipes.photoId, photoId) : isNull(recipes.photoId),
  );
}

/** Brings the picture of `recipeId`, or of every recipe, up to date. Renders only content that has no picture yet. */
export async function renderRecipePictures(context: Context, recipeId?: string): Promise<void> {
  const { db } = context;
  const rows = await db
    .select({ recipe: recipes, photoStorageKey: mediaFiles.storageKey })
    .from(recipes)
    .leftJoin(mediaFiles, eq(mediaFiles.id, recipes.photoId))
    .where(recipeId ? eq(recipes.id, recipeId) : undefined);

  let hasChanges = false;
  for (const { recipe, photoStorageKey } of rows) {
    if (!photoStorageKey) continue;
    const { id, render } = createPictureSource(context, photoStorageKey);
    if (id === recipe.pictureId) continue;
    if ((await db.$count(recipePictures, eq(recipePictures.id, id))) === 0) {
      const picture = { id, photoId: recipe.photoId, image: await render() };
      await db.insert(recipePictures).values(picture).onConflictDoNothing();
    }
    await db.update(recipes).set({ pictureId: id }).where(isUnchanged(recipe));
    hasChanges = true;
  }
  if (hasChanges) announceChange(context, 'recipes', 'everyone');
}

export const renderRecipePicturesJob = defineJob({
  name: 'renderRecipePictures',
  run: (context, { recipeId }: { recipeId?: string }) => renderRecipePictures(context, recipeId),
});

/** Also called at each start, since a release can change the illustrations. */
export function enqueueAllRecipePictures(context: Pick<Context, 'db'>): Promise<void> {
  return enqueueJob(context, renderRecipePicturesJob, {}, { jobKey: renderRecipePicturesJob.name });
}

export async function getRecipePicture({ db }: Context, pictureId: string): Promise<Buffer> {
  const [picture] = await db.select().from(recipePictures).where(eq(recipePictures.id, pictureId));
  if (!picture) throw new Problem('not_found', `recipe picture ${pictureId} does not exist`);
  return picture.image;
}
