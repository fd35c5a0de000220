import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cleanUpMediaJob } from '../../src/services/media/cleanup.js';
import { deleteUserMedia } from '../../src/services/media/deletion.js';
import { registerUpload } from '../../src/services/media/registerUpload.js';
import { createAdminRequests } from '../admin/adminRequests.js';
import {
  createFormCheckFields,
  getSubmission,
  PHOTO,
  sendFormCheck,
  sendPhoto,
  startMediaServer,
  uploadFile,
  VIDEO,
} from './fixtures.js';

const {
  anonymousApi,
  clock,
  context,
  createCoachedMember,
  createMember,
  createStaff,
  getStorageKey,
  isStored,
  runJobs,
} = await startMediaServer();

describe('deleting', () => {
  test('a submission removes its media', async () => {
    const member = await createMember();
    const { submissionId, media } = await sendFormCheck(member);
    const storageKey = await getStorageKey(media.id);

    await member.api.delete(`/submissions/${submissionId}`).expect(204);
    await runJobs();

    expect((await anonymousApi.get(media.url)).status).toBe(404);
    expect(isStored(storageKey)).toBe(false);
  });

  test('one photo keeps the rest of its set', async () => {
    const member = await createMember();
    const { submissionId, media } = await sendPhoto(member, { photoCount: 2 });
    await sendPhoto(member, { submissionId, photoCount: 2, pose: 'side' });

    await member.api.delete(`/media/${media.id}`).expect(204);

    expect(await getSubmission(member, submissionId)).toMatchObject({
      status: 'pending',
      files: [{ pose: 'side' }],
    });
  });

  test('the last photo deletes its set', async () => {
    const member = await createMember();
    const { submissionId, media } = await sendPhoto(member);

    await member.api.delete(`/media/${media.id}`).expect(204);

    expect(await getSubmission(member, submissionId)).toBeUndefined();
  });

  test('has no effect for the coach or another member', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId, media } = await sendPhoto(member);

    for (const { api } of [coach, await createMember()]) {
      await api.delete(`/media/${media.id}`);
      await api.delete(`/submissions/${submissionId}`);
    }

    expect((await getSubmission(member, submissionId)).files).toHaveLength(1);
  });

  test('a content video is refused to an uploader who is no longer a lead', async () => {
    const [lead, admin] = [await createStaff('lead'), await createStaff('admin')];
    const { body: video } = await uploadFile(lead, { kind: 'content_video' }, VIDEO);
    await createAdminRequests(() => admin).changeRole(lead, 'coach');

    const { body } = await lead.api.delete(`/media/${video.id}`);

    expect(body.code).toBe('role_forbidden');
  });

  test("a user's media removes the files of submissions and thread images", async () => {
    const { member, coach } = await createCoachedMember();
    const { media } = await sendPhoto(member);
    const { body: threadImage } = await uploadFile(
      coach,
      { kind: 'message_image', memberId: member.id },
      PHOTO,
    );
    const storageKeys = [await getStorageKey(media.id), await getStorageKey(threadImage.id)];

    await deleteUserMedia(context, member.id);
    await runJobs();

    expect(storageKeys.map(isStored)).toEqual([false, false]);
  });
});

describe('the cleanup job', () => {
  async function createEntry(storageKey = randomUUID()) {
    await context.mediaStorage.createEntry(storageKey);
    return storageKey;
  }

  async function runCleanupAfter(duration) {
    clock.advance(duration);
    await cleanUpMediaJob.run(context);
    await runJobs();
  }

  /** The row and partial file that a process leaves when it is killed during an upload. */
  async function abandonUpload(member) {
    const file = await registerUpload(context, member, createFormCheckFields({ note: '' }));
    await createEntry(file.storageKey);
    return file;
  }

  test('fails an abandoned upload and removes its partial file', async () => {
    const member = await createMember();
    const { submissionId, storageKey } = await abandonUpload(member);

    await runCleanupAfter({ hours: 4 });

    expect((await getSubmission(member, submissionId)).status).toBe('failed');
    expect(isStored(storageKey)).toBe(false);
  });

  test('removes the partial file of an abandoned upload that was retried', async () => {
    const member = await createMember();
    const { id, storageKey } = await abandonUpload(member);
    await member.api.post(`/media/${id}/retry`).attach('file', VIDEO, 'video').expect(200);

    await runCleanupAfter({ hours: 4 });

    expect([storageKey, await getStorageKey(id)].map(isStored)).toEqual([false, true]);
  });

  test('leaves an upload that may still be running', async () => {
    const member = await createMember();
    const { submissionId, storageKey } = await abandonUpload(member);

    await runCleanupAfter({ hours: 2 });

    expect((await getSubmission(member, submissionId)).status).toBe('uploading');
    expect(isStored(storageKey)).toBe(true);
  });

  test('keeps an entry without a row, and one in use', async () => {
    const unknownKey = await createEntry();
    const usedKey = await getStorageKey((await sendPhoto(await createMember())).media.id);

    await runCleanupAfter({ days: 30 });

    expect([unknownKey, usedKey].map(isStored)).toEqual([true, true]);
  });

  test('deletes an upload that nothing has used for a week', async () => {
    const { body: cover } = await uploadFile(await createStaff('lead'), { kind: 'content_cover' }, PHOTO);

    await runCleanupAfter({ days: 8 });

    expect(await getStorageKey(cover.id)).toBeUndefined();
  });
});
