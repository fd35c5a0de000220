import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { sharpPictureRenderer } from '../../src/adapters/pictureRenderer.js';
import { recipePictures } from '../../src/db/schema/nutrition.js';
import { illustrateRecipe } from '../../src/domain/nutrition/dishArt/illustrateRecipe.js';
import { enqueueAllRecipePictures } from '../../src/services/nutrition/recipePictures.js';
import { PHOTO, startMediaServer, uploadFile } from '../media/fixtures.js';
import { createIngredient, createMemberWithTarget, createRecipeInput } from './fixtures.js';

const server = await startMediaServer();
const { anonymousApi, context, runJobs } = server;
const { coach, createRecipe, editRecipe, getDay, publishMeal, markEaten } =
  await createMemberWithTarget(server);

async function getRenderedPictureId(recipe) {
  await runJobs();
  return (await coach.api.get(`/recipes/${recipe.id}`)).body.pictureId;
}

const uploadPhoto = async () =>
  (await uploadFile(coach, { kind: 'recipe_photo', id: randomUUID() }, PHOTO).expect(200)).body.id;
const createRecipeOf = (name) => createRecipe({ ingredients: [createIngredient(name)] });

describe('an illustration', () => {
  test('is rendered by the job, not by the save', async () => {
    const recipe = await createRecipeOf('broccoli');

    expect(recipe.pictureId).toBeNull();
    expect(await getRenderedPictureId(recipe)).toEqual(expect.any(String));
  });

  test('changes with the ingredients', async () => {
    const recipe = await createRecipeOf('carrots');
    const firstId = await getRenderedPictureId(recipe);

    await editRecipe(recipe, { ingredients: [createIngredient('mushrooms')] });

    expect(await getRenderedPictureId(recipe)).not.toBe(firstId);
  });

  test('is rendered once for equal content', async () => {
    await runJobs();
    const renderSvg = vi.spyOn(context.pictureRenderer, 'renderSvg');

    const firstId = await getRenderedPictureId(await createRecipeOf('asparagus'));
    const secondId = await getRenderedPictureId(await createRecipeOf('asparagus'));

    expect(secondId).toBe(firstId);
    expect(renderSvg).toHaveBeenCalledOnce();
  });

  test("leaves the recipe's version unchanged", async () => {
    const recipe = await createRecipeOf('spinach');

    await runJobs();

    expect((await coach.api.get(`/recipes/${recipe.id}`)).body.version).toBe(recipe.version);
  });

  test('is named by a planned meal and by its food log', async () => {
    const recipe = await createRecipeOf('quinoa');
    const pictureId = await getRenderedPictureId(recipe);
    await publishMeal(recipe);
    await markEaten(recipe);

    expect(await getDay()).toMatchObject({ meals: [{ pictureId }], foodLogs: [{ pictureId }] });
  });

  test('encodes as a square WebP with transparency', async () => {
    const image = await sharpPictureRenderer.renderSvg(illustrateRecipe(createRecipeInput()));

    expect(await sharp(image).metadata()).toMatchObject({
      format: 'webp',
      width: 720,
      height: 720,
      hasAlpha: true,
    });
  });
});

describe('a photo', () => {
  test('is served square, with a permanent cache header', async () => {
    const pictureId = await getRenderedPictureId(await createRecipe({ photoId: await uploadPhoto() }));

    const { body, headers } = await anonymousApi.get(`/recipe-pictures/${pictureId}`).expect(200);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 720, height: 720 });
    expect(headers['cache-control']).toContain('immutable');
  });

  test('is no longer served after its removal, and the illustration returns', async () => {
    const recipe = await createRecipe();
    const illustrationId = await getRenderedPictureId(recipe);
    await editRecipe(recipe, { photoId: await uploadPhoto() });
    const photoPictureId = await getRenderedPictureId(recipe);

    await editRecipe(recipe, { photoId: null });

    await anonymousApi.get(`/recipe-pictures/${photoPictureId}`).expect(404);
    expect(await getRenderedPictureId(recipe)).toBe(illustrationId);
  });

  test('stays when a save omits photoId', async () => {
    const recipe = await createRecipe({ photoId: await uploadPhoto() });

    expect((await editRecipe(recipe, { prepMinutes: 20 })).photoId).toBe(recipe.photoId);
  });

  test('cannot belong to two recipes', async () => {
    const { photoId } = await createRecipe({ photoId: await uploadPhoto() });

    const { body } = await coach.api.put(`/recipes/${randomUUID()}`).send(createRecipeInput({ photoId }));

    expect(body.code).toBe('media_not_ready');
  });
});

describe('a thumbnail', () => {
  const requestThumbnail = (pictureId) => anonymousApi.get(`/recipe-pictures/${pictureId}?variant=thumbnail`);

  beforeEach(() => {
    vi.spyOn(context.pictureRenderer, 'renderThumbnail').mockImplementation(
      sharpPictureRenderer.renderThumbnail,
    );
  });

  test('is a 240 px WebP with transparency', async () => {
    const pictureId = await getRenderedPictureId(await createRecipe({ photoId: await uploadPhoto() }));

    const { body } = await requestThumbnail(pictureId).expect(200);

    expect(await sharp(body).metadata()).toMatchObject({
      format: 'webp',
      width: 240,
      height: 240,
      hasAlpha: true,
    });
  });

  describe('of a picture that was stored without one', () => {
    async function createPictureWithoutThumbnail() {
      const pictureId = await getRenderedPictureId(await createRecipe({ photoId: await uploadPhoto() }));
      await context.db
        .update(recipePictures)
        .set({ thumbnail: null })
        .where(eq(recipePictures.id, pictureId));
      return pictureId;
    }

    test('is an uncacheable 404 before the job has run', async () => {
      const { status, headers } = await requestThumbnail(await createPictureWithoutThumbnail());

      expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
    });

    test('is rendered by the job that each start enqueues', async () => {
      const pictureId = await createPictureWithoutThumbnail();

      await enqueueAllRecipePictures(context);
      await runJobs();

      const { body } = await requestThumbnail(pictureId).expect(200);
      expect((await sharp(body).metadata()).width).toBe(240);
    });
  });

  test('is no longer served after the removal of its photo', async () => {
    const recipe = await createRecipe({ photoId: await uploadPhoto() });
    const pictureId = await getRenderedPictureId(recipe);
    await requestThumbnail(pictureId).expect(200);

    await editRecipe(recipe, { photoId: null });

    await requestThumbnail(pictureId).expect(404);
  });
});
