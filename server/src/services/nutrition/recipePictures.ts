import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { recipePictures, recipes } from '../../db/schema/nutrition.js';
import { getFileName, type MediaVariant } from '../../domain/media/media.js';
import { illustrateRecipe } from '../../domain/nutrition/dishArt/illustrateRecipe.js';
import { Problem } from '../../problems/index.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';

type Recipe = typeof recipes.$inferSelect;

export const PICTURE_ID_LENGTH = 32;

function calculatePictureId(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, PICTURE_ID_LENGTH);
}

/** A photo's id derives from its secret `storageKey`, so that its URL cannot be guessed from `photoId`. */
function createPictureSource(
  { mediaStorage, pictureRenderer }: Context,
  recipe: Recipe,
  photoStorageKey: string | null,
) {
  if (photoStorageKey) {
    const photoPath = mediaStorage.getPath(photoStorageKey, getFileName('recipe_photo', 'full'));
    return { id: calculatePictureId(photoStorageKey), render: () => pictureRenderer.renderPhoto(photoPath) };
  }
  const svg = illustrateRecipe(recipe);
  return { id: calculatePictureId(svg), render: () => pictureRenderer.renderSvg(svg) };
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

/** Returns whether the picture changed. Renders only content that has no stored picture. */
async function updatePicture(
  context: Context,
  recipe: Recipe,
  photoStorageKey: string | null,
): Promise<boolean> {
  const { db } = context;
  const { id, render } = createPictureSource(context, recipe, photoStorageKey);
  if (id === recipe.pictureId) return false;
  if ((await db.$count(recipePictures, eq(recipePictures.id, id))) === 0) {
    const picture = { id, photoId: recipe.photoId, image: await render() };
    await db.insert(recipePictures).values(picture).onConflictDoNothing();
  }
  await db.update(recipes).set({ pictureId: id }).where(isUnchanged(recipe));
  return true;
}

/** Updates the picture of `recipeId`, or of every recipe. One that fails does not hold up the others. */
export async function renderRecipePictures(context: Context, recipeId?: string): Promise<void> {
  const rows = await context.db
    .select({ recipe: recipes, photoStorageKey: mediaFiles.storageKey })
    .from(recipes)
    .leftJoin(mediaFiles, eq(mediaFiles.id, recipes.photoId))
    .where(recipeId ? eq(recipes.id, recipeId) : undefined)
    .orderBy(recipes.title);

  const errors: unknown[] = [];
  let hasChanges = false;
  for (const { recipe, photoStorageKey } of rows) {
    try {
      if (await updatePicture(context, recipe, photoStorageKey)) hasChanges = true;
    } catch (error) {
      errors.push(error);
    }
    // An unchanged picture awaits no I/O, so the loop would otherwise hold the event loop.
    await setImmediate();
  }
  if (hasChanges) announceChange(context, 'recipes', 'everyone');
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} recipe pictures failed to render`);
}

export const renderRecipePicturesJob = defineJob({
  name: 'renderRecipePictures',
  run: (context, { recipeId }: { recipeId?: string }) => renderRecipePictures(context, recipeId),
});

/** Also called at each start, since a release can change the illustrations. */
export function enqueueAllRecipePictures(context: Pick<Context, 'db'>): Promise<void> {
  return enqueueJob(context, renderRecipePicturesJob, {}, { jobKey: renderRecipePicturesJob.name });
}

async function readImage({ db }: Context, pictureId: string): Promise<Buffer> {
  const [picture] = await db
    .select({ image: recipePictures.image })
    .from(recipePictures)
    .where(eq(recipePictures.id, pictureId));
  if (!picture) throw new Problem('not_found', `recipe picture ${pictureId} does not exist`);
  return picture.image;
}

/** Renders and stores the thumbnail on its first request. */
async function readThumbnail(context: Context, pictureId: string): Promise<Buffer> {
  const { db, pictureRenderer } = context;
  const [picture] = await db
    .select({ thumbnail: recipePictures.thumbnail })
    .from(recipePictures)
    .where(eq(recipePictures.id, pictureId));
  if (picture?.thumbnail) return picture.thumbnail;

  const thumbnail = await pictureRenderer.renderThumbnail(await readImage(context, pictureId));
  await db.update(recipePictures).set({ thumbnail }).where(eq(recipePictures.id, pictureId));
  return thumbnail;
}

export function getRecipePicture(
  context: Context,
  pictureId: string,
  variant: MediaVariant,
): Promise<Buffer> {
  return variant === 'thumbnail' ? readThumbnail(context, pictureId) : readImage(context, pictureId);
}
