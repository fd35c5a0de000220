import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mediaFiles } from '../../db/schema/media.js';
import { recipePictures, recipes } from '../../db/schema/nutrition.js';
import { getFileName, type MediaVariant } from '../../domain/media/media.js';
import { illustrateRecipe } from '../../domain/nutrition/dishArt/illustrateRecipe.js';
import { Problem } from '../../problems/index.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { announceRecipeChange, listRecipeMemberIds } from './recipeAudience.js';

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
  const { db, pictureRenderer } = context;
  const { id, render } = createPictureSource(context, recipe, photoStorageKey);
  if (id === recipe.pictureId) return false;
  if ((await db.$count(recipePictures, eq(recipePictures.id, id))) === 0) {
    const image = await render();
    const thumbnail = await pictureRenderer.renderThumbnail(image);
    await db
      .insert(recipePictures)
      .values({ id, photoId: recipe.photoId, image, thumbnail })
      .onConflictDoNothing();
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
  if (hasChanges && recipeId)
    await announceRecipeChange(context, await listRecipeMemberIds(context, recipeId));
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} recipe pictures failed to render`);
}

/** Adds a thumbnail to each picture that a release before 0.2.2 stored, reading one picture at a time. */
async function renderMissingThumbnails({ db, pictureRenderer }: Context): Promise<void> {
  for (;;) {
    const [picture] = await db.select().from(recipePictures).where(isNull(recipePictures.thumbnail)).limit(1);
    if (!picture) return;
    const thumbnail = await pictureRenderer.renderThumbnail(picture.image);
    await db.update(recipePictures).set({ thumbnail }).where(eq(recipePictures.id, picture.id));
  }
}

export const renderRecipePicturesJob = defineJob({
  name: 'renderRecipePictures',
  async run(context, { recipeId }: { recipeId?: string }) {
    if (!recipeId) await renderMissingThumbnails(context);
    await renderRecipePictures(context, recipeId);
  },
});

/** Also called at each start, since a release can change the illustrations. */
export function enqueueAllRecipePictures(context: Pick<Context, 'db'>): Promise<void> {
  return enqueueJob(context, renderRecipePicturesJob, {}, { jobKey: renderRecipePicturesJob.name });
}

const IMAGE_COLUMNS = { full: recipePictures.image, thumbnail: recipePictures.thumbnail };

export async function getRecipePicture(
  { db }: Context,
  pictureId: string,
  variant: MediaVariant,
): Promise<Buffer> {
  // A bytea would arrive as hex text, which is 1.5 times the length of base64.
  const [picture] = await db
    .select({ base64: sql<string | null>`encode(${IMAGE_COLUMNS[variant]}, 'base64')` })
    .from(recipePictures)
    .where(eq(recipePictures.id, pictureId));
  if (!picture?.base64)
    throw new Problem('not_found', `variant ${variant} of recipe picture ${pictureId} does not exist`);
  return Buffer.from(picture.base64, 'base64');
}
