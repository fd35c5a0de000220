import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/fakeClock.js';
import {
  createPhotoFields,
  getSubmission,
  listQueueIds,
  PHOTO,
  sendPhoto,
  startMediaServer,
  uploadFile,
} from './fixtures.js';

const { clock, createCoachedMember, createMember, listSentNotifications } = await startMediaServer();

const UNSUPPORTED_IMAGE = Buffer.from('This is not a photo.');

const listSets = async (member, query = {}) =>
  (await member.api.get(`/members/${member.id}/submissions`).query({ kind: 'progress_photo', ...query }))
    .body;
const listSetIds = async (member) => (await listSets(member)).items.map(({ id }) => id);

describe('photo sets', () => {
  /** The older set arrives an hour after the newer one. */
  async function sendSetsOutOfOrder(member, olderFields = { date: '2026-12-01' }, newerFields = {}) {
    const { submissionId: newerId } = await sendPhoto(member, newerFields);
    clock.advance({ hours: 1 });
    const { submissionId: olderId } = await sendPhoto(member, olderFields);
    return { newerId, olderId };
  }

  test('are listed by the date taken', async () => {
    const member = await createMember();

    const { newerId, olderId } = await sendSetsOutOfOrder(member);

    expect(await listSetIds(member)).toEqual([newerId, olderId]);
  });

  test('of one date are listed by the time of adding', async () => {
    const member = await createMember();

    const { newerId, olderId } = await sendSetsOutOfOrder(
      member,
      { createdAt: `${TODAY}T08:00:00Z` },
      { createdAt: `${TODAY}T09:00:00Z` },
    );

    expect(await listSetIds(member)).toEqual([newerId, olderId]);
  });

  test('are paged by the date taken', async () => {
    const member = await createMember();
    const { olderId } = await sendSetsOutOfOrder(member);
    const { nextCursor } = await listSets(member, { limit: 1 });

    const secondPage = await listSets(member, { limit: 1, cursor: nextCursor });

    expect(secondPage).toMatchObject({ items: [{ id: olderId }], nextCursor: null });
  });

  test('are reviewed beside the set that was taken before', async () => {
    const { member, coach } = await createCoachedMember();
    const { newerId, olderId } = await sendSetsOutOfOrder(member);

    const { body } = await coach.api.get(`/submissions/${newerId}`);

    expect(body.previousSet.id).toBe(olderId);
  });
});

describe("a photo set's date", () => {
  const setDate = (user, submissionId, date) =>
    user.api.put(`/submissions/${submissionId}/date`).send({ date });

  test('can be corrected', async () => {
    const member = await createMember();
    const { submissionId } = await sendPhoto(member);

    await setDate(member, submissionId, '2026-06-15').expect(204);

    expect((await getSubmission(member, submissionId)).date).toBe('2026-06-15');
  });

  test('cannot be corrected to a future date', async () => {
    const member = await createMember();
    const { submissionId } = await sendPhoto(member);

    const { body } = await setDate(member, submissionId, '2199-01-01');

    expect(body.detail).toBe(`date 2199-01-01 is after today, ${TODAY}`);
  });

  test('cannot be corrected by another member', async () => {
    const { submissionId } = await sendPhoto(await createMember());

    const { body } = await setDate(await createMember(), submissionId, '2026-06-15');

    expect(body.code).toBe('not_found');
  });

  test('is today when the device clock runs ahead', async () => {
    const member = await createMember();

    const { submissionId } = await sendPhoto(member, { date: '2199-01-01' });

    expect((await getSubmission(member, submissionId)).date).toBe(TODAY);
  });
});

describe('a set with an unsupported side photo', () => {
  async function sendSet(member, files = { front: PHOTO, side: UNSUPPORTED_IMAGE, back: PHOTO }) {
    const submissionId = randomUUID();
    const mediaIds = { front: randomUUID(), side: randomUUID(), back: randomUUID() };
    const photoCount = Object.keys(files).length;
    for (const [pose, file] of Object.entries(files)) {
      await uploadFile(
        member,
        createPhotoFields({ id: mediaIds[pose], submissionId, photoCount, pose }),
        file,
      );
    }
    return { submissionId, mediaIds };
  }

  const replacePhoto = (member, mediaId, file) =>
    member.api.post(`/media/${mediaId}/retry`).attach('file', file, 'photo');

  test('enters the review queue with its other photos', async () => {
    const { member, coach } = await createCoachedMember();

    const { submissionId } = await sendSet(member);

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });

  test('enters the review queue when that photo arrives last', async () => {
    const { member, coach } = await createCoachedMember();

    const { submissionId } = await sendSet(member, { front: PHOTO, side: UNSUPPORTED_IMAGE });

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });

  test('names the pose and the cause', async () => {
    const member = await createMember();

    const { submissionId, mediaIds } = await sendSet(member);

    expect(await getSubmission(member, submissionId)).toMatchObject({
      files: [{ pose: 'front' }, { pose: 'back' }],
      refusedPhotos: [{ id: mediaIds.side, pose: 'side', refusalCode: 'media_unsupported' }],
    });
  });

  test('notifies the member once when the photo is refused repeatedly', async () => {
    const member = await createMember();
    const { submissionId, mediaIds } = await sendSet(member);

    await replacePhoto(member, mediaIds.side, UNSUPPORTED_IMAGE).expect(415);

    expect(await listSentNotifications(member.id)).toMatchObject([
      { title: "We couldn't add your side photo", target: { kind: 'submission', submissionId } },
    ]);
  });

  test('accepts a replacement', async () => {
    const member = await createMember();
    const { submissionId, mediaIds } = await sendSet(member);

    await replacePhoto(member, mediaIds.side, PHOTO).expect(200);

    expect(await getSubmission(member, submissionId)).toMatchObject({
      files: [{ pose: 'front' }, { pose: 'side' }, { pose: 'back' }],
      refusedPhotos: [],
    });
  });

  test('can drop that photo', async () => {
    const member = await createMember();
    const { submissionId, mediaIds } = await sendSet(member);

    await member.api.delete(`/media/${mediaIds.side}`).expect(204);

    expect(await getSubmission(member, submissionId)).toMatchObject({ status: 'pending', refusedPhotos: [] });
  });

  test('is deleted with its last ready photo', async () => {
    const member = await createMember();
    const { submissionId, mediaIds } = await sendSet(member, { front: PHOTO, side: UNSUPPORTED_IMAGE });

    await member.api.delete(`/media/${mediaIds.front}`).expect(204);

    expect(await getSubmission(member, submissionId)).toBeUndefined();
  });

  test('and no other photo is failed', async () => {
    const member = await createMember();

    const { submissionId } = await sendSet(member, { side: UNSUPPORTED_IMAGE });

    expect((await getSubmission(member, submissionId)).status).toBe('failed');
  });

  test('and an unsupported front photo is complete once one is dropped and one replaced', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId, mediaIds } = await sendSet(member, {
      front: UNSUPPORTED_IMAGE,
      side: UNSUPPORTED_IMAGE,
    });

    await member.api.delete(`/media/${mediaIds.front}`).expect(204);
    await replacePhoto(member, mediaIds.side, PHOTO).expect(200);

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });
});
