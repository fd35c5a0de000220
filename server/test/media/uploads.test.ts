import { randomUUID } from 'node:crypto';
import { existsSync, symlinkSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createFormCheckFields,
  createPhotoFields,
  getSubmission,
  listQueueIds,
  PHOTO,
  sendFormCheck,
  sendPhoto,
  startMediaServer,
  startPartialUpload,
  uploadFile,
  VIDEO,
} from './fixtures.js';

const { url, context, createCoachedMember, createMember, getStorageKey, isStored, listSentNotifications } =
  await startMediaServer();

const getStatus = async (member, submissionId) => (await getSubmission(member, submissionId))?.status;

async function abortUpload(member) {
  const fields = createFormCheckFields();
  const request = startPartialUpload(url, member, fields);
  await expect.poll(async () => isStored((await getStorageKey(fields.id)) ?? randomUUID())).toBe(true);
  request.destroy();
  await expect.poll(() => getStatus(member, fields.submissionId)).toBe('failed');
  return fields;
}

describe('an aborted upload', () => {
  test('becomes failed and leaves no file', async () => {
    const { id } = await abortUpload(await createMember());

    expect(isStored(await getStorageKey(id))).toBe(false);
  });

  test('is retried into the same submission', async () => {
    const { member, coach } = await createCoachedMember();
    const { id, submissionId } = await abortUpload(member);

    await member.api.post(`/media/${id}/retry`).attach('file', VIDEO, 'video').expect(200);

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });

  test('cannot be retried by the coach', async () => {
    const { member, coach } = await createCoachedMember();
    const { id } = await abortUpload(member);

    const { body } = await coach.api.post(`/media/${id}/retry`).attach('file', VIDEO, 'video');

    expect(body.code).toBe('not_found');
  });
});

test('a stalled attempt that ends after its retry does not undo the retry', async () => {
  const member = await createMember();
  const fields = createFormCheckFields();
  const stalledRequest = startPartialUpload(url, member, fields);
  await expect.poll(async () => isStored((await getStorageKey(fields.id)) ?? randomUUID())).toBe(true);
  const stalledKey = await getStorageKey(fields.id);
  await uploadFile(member, fields, VIDEO).expect(200);

  stalledRequest.destroy();

  await expect.poll(() => isStored(stalledKey)).toBe(false);
  expect(await getStatus(member, fields.submissionId)).toBe('pending');
});

test('the same upload twice is one submission and one notification', async () => {
  const { member, coach } = await createCoachedMember();
  const fields = createFormCheckFields();

  await uploadFile(member, fields, VIDEO).expect(200);
  await uploadFile(member, fields, VIDEO).expect(200);

  expect(await listQueueIds(coach)).toEqual([fields.submissionId]);
  expect(await listSentNotifications(coach.id)).toHaveLength(1);
});

test('a note keeps its accents and emoji', async () => {
  const member = await createMember();

  const { submissionId } = await sendFormCheck(member, { note: ' Glúteos 💪 ' });

  expect((await getSubmission(member, submissionId)).note).toBe('Glúteos 💪');
});

describe('a photo set', () => {
  test('is not queued before its last photo arrives', async () => {
    const { member, coach } = await createCoachedMember();

    await sendPhoto(member, { photoCount: 2, pose: 'back' });
    expect(await listQueueIds(coach)).toEqual([]);
  });

  test('is queued once when its last photo arrives', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendPhoto(member, { photoCount: 2, pose: 'back' });

    await sendPhoto(member, { submissionId, photoCount: 2, pose: 'front' });

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });

  test('is complete when its photos arrive at the same time', async () => {
    const member = await createMember();
    const submissionId = randomUUID();

    await Promise.all(
      ['back', 'side', 'front'].map((pose) => sendPhoto(member, { submissionId, photoCount: 3, pose })),
    );

    expect(await getSubmission(member, submissionId)).toMatchObject({
      status: 'pending',
      files: [{ pose: 'front' }, { pose: 'side' }, { pose: 'back' }],
    });
  });

  test.each([
    ['a second photo of one pose', { photoCount: 3, pose: 'front' }],
    ['more photos than it announced', { photoCount: 1, pose: 'side' }],
  ])('refuses %s', async (_name, { photoCount, pose }) => {
    const member = await createMember();
    const { submissionId } = await sendPhoto(member, { photoCount });

    const { body } = await uploadFile(member, createPhotoFields({ submissionId, photoCount, pose }), PHOTO);

    expect(body.code).toBe('media_conflict');
  });

  test("refuses another member's photo", async () => {
    const { submissionId } = await sendPhoto(await createMember(), { photoCount: 2 });

    const { body } = await uploadFile(
      await createMember(),
      createPhotoFields({ submissionId, pose: 'side' }),
      PHOTO,
    );

    expect(body.code).toBe('media_conflict');
  });
});

describe('a malformed request', () => {
  test.each([
    ['no file', (request) => request.field(createFormCheckFields())],
    [
      'fields after the file',
      (request) => request.attach('file', VIDEO, 'video').field(createFormCheckFields()),
    ],
    ['an unknown kind', (request) => request.field({ kind: 'resume' }).attach('file', VIDEO, 'video')],
    [
      'a NUL in the note',
      (request) => request.field(createFormCheckFields({ note: 'a\0b' })).attach('file', VIDEO, 'video'),
    ],
    [
      'a file under another name',
      (request) => request.field(createFormCheckFields()).attach('video', VIDEO, 'video'),
    ],
    ['no boundary', (request) => request.type('multipart/form-data').send('text')],
    [
      'no closing boundary',
      (request) =>
        request.type('multipart/form-data; boundary=B').send(
          Object.entries(createFormCheckFields())
            .map(
              ([name, value]) => `--B\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
            )
            .join('') + '--B\r\nContent-Disposition: form-data; name="file"; filename="video"\r\n\r\nbytes',
        ),
    ],
  ])('with %s is invalid', async (_name, addBody) => {
    const { api } = await createMember();

    const { body } = await addBody(api.post('/media'));

    expect(body.code).toBe('invalid_request');
  });
});

describe('a media directory', () => {
  const { createEntry, getPath } = context.mediaStorage;

  async function uploadWith(replacementCreateEntry) {
    vi.spyOn(context.mediaStorage, 'createEntry').mockImplementation(replacementCreateEntry);
    vi.spyOn(context.logger, 'error').mockReturnValue();
    onTestFinished(() => void vi.restoreAllMocks());
    const member = await createMember();
    const fields = createFormCheckFields();
    const { body } = await uploadFile(member, fields, Buffer.alloc(1024 * 1024));
    return { problem: body, submissionStatus: await getStatus(member, fields.submissionId) };
  }

  test('that is read-only fails the upload with an error that names the setting', async () => {
    const result = await uploadWith(() =>
      Promise.reject(Object.assign(new Error('read-only'), { code: 'EROFS' })),
    );

    expect(result).toMatchObject({
      problem: { status: 507, detail: 'MEDIA_DIRECTORY is full or not writable (EROFS)' },
      submissionStatus: 'failed',
    });
  });

  // Linux fails every write to /dev/full with ENOSPC.
  test.runIf(existsSync('/dev/full'))(
    'that is full fails the upload with an error that names the setting',
    async () => {
      const result = await uploadWith(async (key) => {
        await createEntry(key);
        symlinkSync('/dev/full', getPath(key, 'source'));
      });

      expect(result).toMatchObject({
        problem: { status: 507, detail: 'MEDIA_DIRECTORY is full or not writable (ENOSPC)' },
        submissionStatus: 'failed',
      });
    },
  );
});
