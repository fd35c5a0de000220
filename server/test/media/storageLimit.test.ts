import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { mediaFiles } from '../../src/db/schema/media.js';
import { MAX_MEMBER_FILE_COUNT, MAX_MEMBER_MEDIA_BYTES, MEDIA_RULES } from '../../src/domain/media/media.js';
import { cleanUpMediaJob } from '../../src/services/media/cleanup.js';
import {
  createFormCheckFields,
  createPhotoFields,
  getSubmission,
  PHOTO,
  sendFormCheck,
  setStoredSize,
  startMediaServer,
  startPartialUpload,
  uploadFile,
  VIDEO,
} from './fixtures.js';

const { anonymousApi, context, createCoachedMember, createMember, db, url } = await startMediaServer();

async function fillStorage(member, freeBytes = 0) {
  const { submissionId, media } = await sendFormCheck(member);
  await setStoredSize(db, media.id, MAX_MEMBER_MEDIA_BYTES - freeBytes);
  return submissionId;
}

describe('a member at the storage limit', () => {
  test('has no submission after a refused upload', async () => {
    const member = await createMember();
    await fillStorage(member);
    const fields = createPhotoFields();

    await uploadFile(member, fields, PHOTO).expect(409);

    expect(await getSubmission(member, fields.submissionId)).toBeUndefined();
  });

  test('can upload again after deleting a submission', async () => {
    const member = await createMember();
    await member.api.delete(`/submissions/${await fillStorage(member)}`);

    const { body } = await uploadFile(member, createPhotoFields(), PHOTO);

    expect(body.status).toBe('ready');
  });

  test("still receives the coach's images", async () => {
    const { member, coach } = await createCoachedMember();
    await fillStorage(member);

    const { body } = await uploadFile(coach, { kind: 'message_image', memberId: member.id }, PHOTO);

    expect(body.status).toBe('ready');
  });
});

test('an upload in progress counts toward the storage limit', async () => {
  const member = await createMember();
  await fillStorage(member, MEDIA_RULES.form_check.maxBytes);
  const fields = createFormCheckFields();
  const getStatus = async () => (await getSubmission(member, fields.submissionId))?.status;
  const request = startPartialUpload(url, member, fields);
  await expect.poll(getStatus).toBe('uploading');

  const { body } = await uploadFile(member, createFormCheckFields(), VIDEO);

  expect(body.code).toBe('media_limit_reached');
  request.destroy();
  await expect.poll(getStatus).toBe('failed');
});

test('a member with MAX_MEMBER_FILE_COUNT files is refused another', async () => {
  const member = await createMember();
  await db.execute(sql`
    insert into media_files (id, kind, status, member_id, uploaded_by, is_attached, storage_key, size_bytes, upload_started_at)
    select gen_random_uuid(), 'message_image', 'ready', ${member.id}, ${member.id}, true, gen_random_uuid(), 1, now()
    from generate_series(1, ${MAX_MEMBER_FILE_COUNT}::int)`);

  const { body } = await uploadFile(member, { kind: 'message_image', memberId: member.id }, PHOTO);

  expect(body.code).toBe('media_limit_reached');
});

test('the cleanup job measures a file that was stored without a size', async () => {
  const { media } = await sendFormCheck(await createMember());
  const { body: storedBytes } = await anonymousApi.get(media.url).responseType('blob');
  await setStoredSize(db, media.id, null);

  await cleanUpMediaJob.run(context);

  const [{ sizeBytes }] = await db.select().from(mediaFiles).where(eq(mediaFiles.id, media.id));
  expect(sizeBytes).toBe(storedBytes.length);
});
