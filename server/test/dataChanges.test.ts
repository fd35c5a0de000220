import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertContentItem } from '../dev/factories/training.js';
import { runInTransaction } from '../src/context.js';
import { announceChange } from '../src/services/dataChanges.js';
import { PHOTO, sendPhoto, uploadFile } from './media/fixtures.js';
import { connectUser } from './messages/support.js';
import { START_TIME, TODAY } from './support/fakeClock.js';
import { startTestServer } from './support/testServer.js';

const { url, context, createCoachedMember, createMember, createStaff } = await startTestServer();

/** Connects `user`, and returns a function that lists the `data:changed` events emitted since. */
async function watchChanges(user) {
  const { changeEvents, waitForRoundTrip } = await connectUser(url, user);
  return async () => {
    await waitForRoundTrip();
    return changeEvents;
  };
}

describe('announceChange', () => {
  test("reaches every socket for 'everyone'", async () => {
    const listChanges = await watchChanges(await createMember());

    announceChange(context, 'forum', 'everyone');

    await expect.poll(listChanges).toEqual([{ topic: 'forum' }]);
  });

  test('emits nothing from a transaction that rolls back', async () => {
    const listChanges = await watchChanges(await createMember());

    const transaction = runInTransaction(context, async (transactionContext) => {
      announceChange(transactionContext, 'forum', 'everyone');
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    announceChange(context, 'moderation', 'everyone');
    await expect.poll(listChanges).toEqual([{ topic: 'moderation' }]);
  });
});

describe('a shared photo set', () => {
  const unsharePhotoSet = (member, { submissionId }) =>
    member.api.put(`/submissions/${submissionId}/privacy`).send({ isPrivate: true }).expect(204);
  const deleteSet = (member, { submissionId }) =>
    member.api.delete(`/submissions/${submissionId}`).expect(204);
  const withdrawals = [
    ['made private', unsharePhotoSet],
    ['deleted', deleteSet],
  ] as const;

  test.each(withdrawals)('that is %s is announced to the member, coach and lead', async (_name, withdraw) => {
    const { coach, member } = await createCoachedMember();
    const photoSet = await sendPhoto(member);
    const watchers = await Promise.all([member, coach, await createStaff('lead')].map(watchChanges));

    await withdraw(member, photoSet);

    for (const listChanges of watchers)
      await expect.poll(listChanges).toEqual([{ topic: 'submissions', memberId: member.id }]);
  });

  test.each(withdrawals)("that is %s leaves the coach's notifications", async (_name, withdraw) => {
    const { coach, member } = await createCoachedMember();

    await withdraw(member, await sendPhoto(member));

    expect((await coach.api.get('/me/notifications')).body.items).toEqual([]);
  });

  test('that loses one of its photos is announced', async () => {
    const { coach, member } = await createCoachedMember();
    const { submissionId, media } = await sendPhoto(member, { photoCount: 2 });
    await sendPhoto(member, { submissionId, photoCount: 2, pose: 'side' });
    const listChanges = await watchChanges(coach);

    await member.api.delete(`/media/${media.id}`).expect(204);

    await expect.poll(listChanges).toEqual([{ topic: 'submissions', memberId: member.id }]);
  });

  test('is not announced to another coach', async () => {
    const { member } = await createCoachedMember();
    const listMemberChanges = await watchChanges(member);
    const listOtherChanges = await watchChanges(await createStaff('coach'));

    await sendPhoto(member);

    await expect.poll(listMemberChanges).toHaveLength(1);
    expect(await listOtherChanges()).toEqual([]);
  });
});

test('the deletion of a private photo set is announced to the member alone', async () => {
  const { coach, member } = await createCoachedMember();
  const { submissionId } = await sendPhoto(member, { isPrivate: true });
  const [listMemberChanges, listCoachChanges] = await Promise.all([member, coach].map(watchChanges));

  await member.api.delete(`/submissions/${submissionId}`).expect(204);

  await expect.poll(listMemberChanges).toEqual([{ topic: 'submissions' }]);
  expect(await listCoachChanges()).toEqual([]);
});

test('a deleted chat photo is announced', async () => {
  const { coach, member } = await createCoachedMember();
  const { body: image } = await uploadFile(member, { kind: 'message_image', memberId: member.id }, PHOTO);
  await (await connectUser(url, member)).sendMessage(member.id, '', { imageId: image.id });
  const listChanges = await watchChanges(coach);

  await member.api.delete(`/media/${image.id}`).expect(204);

  await expect.poll(listChanges).toEqual([{ topic: 'messages', memberId: member.id }]);
});

describe('a log', async () => {
  const { id: contentId } = await insertContentItem(context);
  const macros = { kcal: 95, proteinG: 0, carbsG: 25, fatG: 0 };

  test.each([
    {
      path: `workout-logs/${randomUUID()}`,
      log: { date: TODAY, contentId, completedAt: START_TIME, rpe: null, isDeleted: false },
      removal: { isDeleted: true },
      name: 'workout',
    },
    {
      path: `food-logs/${randomUUID()}`,
      log: { date: TODAY, name: 'Apple', grams: 180, ...macros, isDeleted: false },
      removal: { isDeleted: true },
      name: 'food',
    },
    {
      path: 'habit-entries',
      log: { date: TODAY, habitKey: 'weight_kg', value: 70 },
      removal: { value: null },
      name: 'weight',
    },
  ])('of $name is announced when it is removed, not when it is added', async ({ path, log, removal }) => {
    const { coach, member } = await createCoachedMember();
    const listChanges = await watchChanges(coach);
    const saveLog = (body) =>
      member.api
        .put(`/members/${member.id}/${path}`)
        .send({ ...body, updatedAt: START_TIME })
        .expect(200);

    await saveLog(log);
    await saveLog({ ...log, ...removal });

    await expect.poll(listChanges).toEqual([{ topic: 'logs', memberId: member.id }]);
  });
});
