import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { insertMedia } from '../../dev/factories/media.js';
import { memberProfiles } from '../../src/db/schema/members.js';
import {
  createFormCheckFields,
  listQueueIds,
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
  db,
  createCoachedMember,
  createMember,
  createStaff,
  listSentNotifications,
} = await startMediaServer();
const lead = await createStaff('lead');

/** The statuses of reading the file and of reading its submission. */
const getReadStatuses = async (user, { media, submissionId }) => [
  (await user.api.get(`/media/${media.id}`)).status,
  (await user.api.get(`/submissions/${submissionId}`)).status,
];

describe("a member's form check", () => {
  test('is readable by the member, the coach and the lead', async () => {
    const { member, coach } = await createCoachedMember();
    const formCheck = await sendFormCheck(member);

    for (const user of [member, coach, lead])
      expect(await getReadStatuses(user, formCheck)).toEqual([200, 200]);
  });

  test('is not found for another member or another coach', async () => {
    const formCheck = await sendFormCheck((await createCoachedMember()).member);
    const { member: otherMember, coach: otherCoach } = await createCoachedMember();

    for (const user of [otherMember, otherCoach])
      expect(await getReadStatuses(user, formCheck)).toEqual([404, 404]);
  });

  test('is readable by the new coach after reassignment', async () => {
    const { member, coach: formerCoach } = await createCoachedMember();
    const newCoach = await createStaff('coach');
    const formCheck = await sendFormCheck(member);

    await db.update(memberProfiles).set({ coachId: newCoach.id }).where(eq(memberProfiles.userId, member.id));

    expect(await listQueueIds(newCoach)).toEqual([formCheck.submissionId]);
    expect(await getReadStatuses(formerCoach, formCheck)).toEqual([404, 404]);
  });
});

describe('a private photo set', () => {
  test('is not found for the coach or the lead', async () => {
    const { member, coach } = await createCoachedMember();

    const photoSet = await sendPhoto(member, { isPrivate: true });

    for (const staff of [coach, lead]) {
      const { body } = await staff.api.get(`/members/${member.id}/submissions?kind=progress_photo`);
      expect(body.items).toEqual([]);
      expect(await getReadStatuses(staff, photoSet)).toEqual([404, 404]);
      expect(await listQueueIds(staff)).not.toContain(photoSet.submissionId);
    }
    expect(await listSentNotifications(coach.id)).toEqual([]);
  });

  test('is skipped when the coach gets the previous set', async () => {
    const { member, coach } = await createCoachedMember();
    const submissionIds = [];
    for (const isPrivate of [false, true, false]) {
      submissionIds.push((await sendPhoto(member, { isPrivate })).submissionId);
      clock.advance({ days: 1 });
    }

    const { body } = await coach.api.get(`/submissions/${submissionIds[2]}`);

    expect(body.previousSet.id).toBe(submissionIds[0]);
  });

  test('enters the queue when it is shared', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendPhoto(member, { isPrivate: true });

    await member.api.put(`/submissions/${submissionId}/privacy`).send({ isPrivate: false }).expect(204);

    expect(await listQueueIds(coach)).toEqual([submissionId]);
  });

  test('cannot be shared by another member', async () => {
    const { submissionId } = await sendPhoto(await createMember(), { isPrivate: true });
    const otherMember = await createMember();

    const { body } = await otherMember.api
      .put(`/submissions/${submissionId}/privacy`)
      .send({ isPrivate: false });

    expect(body.code).toBe('not_found');
  });
});

describe('a signed URL', () => {
  test('serves a range', async () => {
    const { media } = await sendFormCheck(await createMember());

    const { status, headers } = await anonymousApi.get(media.url).set('Range', 'bytes=100-199');

    expect(status).toBe(206);
    expect(headers).toMatchObject({ 'content-length': '100', 'content-type': 'video/mp4' });
  });

  test('answers a range beyond the file with 416', async () => {
    const { media } = await sendFormCheck(await createMember());

    const { status } = await anonymousApi.get(media.url).set('Range', 'bytes=99999999-');

    expect(status).toBe(416);
  });

  test('expires after 10 minutes', async () => {
    const { media } = await sendPhoto(await createMember());

    clock.advance({ minutes: 10 });

    expect((await anonymousApi.get(media.url)).body.code).toBe('media_url_expired');
  });

  test('serves nothing with another expiry or for another file', async () => {
    const member = await createMember();
    const [{ media }, { media: otherMedia }] = [await sendPhoto(member), await sendPhoto(member)];

    for (const url of [
      media.url.replace('expires=', 'expires=9'),
      media.url.replace(media.id, otherMedia.id),
    ]) {
      expect((await anonymousApi.get(url)).status).toBe(404);
    }
  });
});

describe('uploading', () => {
  test('a content video is refused for a member', async () => {
    const { member } = await createCoachedMember();

    expect((await uploadFile(member, { kind: 'content_video' }, VIDEO)).body.code).toBe('role_forbidden');
  });

  test('a session recording is refused for a coach', async () => {
    const { coach } = await createCoachedMember();

    expect((await uploadFile(coach, { kind: 'session_recording' }, VIDEO)).body.code).toBe('role_forbidden');
  });

  test('a form check is refused for staff', async () => {
    expect((await uploadFile(lead, createFormCheckFields(), VIDEO)).body.code).toBe('role_forbidden');
  });

  test("an image to another coach's thread is refused", async () => {
    const { member } = await createCoachedMember();

    const { body } = await uploadFile(
      await createStaff('coach'),
      { kind: 'message_image', memberId: member.id },
      PHOTO,
    );

    expect(body.code).toBe('not_found');
  });
});

describe('a content video', () => {
  test('is not found for a member until content uses it', async () => {
    const { body: media } = await uploadFile(lead, { kind: 'content_video' }, VIDEO);

    expect((await (await createMember()).api.get(`/media/${media.id}`)).status).toBe(404);
  });

  test('is refused to a lapsed member', async () => {
    const mediaId = await insertMedia(context, { kind: 'content_video', source: VIDEO });
    const { api } = await createMember({ status: 'lapsed' });

    expect((await api.get(`/media/${mediaId}`)).body.code).toBe('status_forbidden');
  });
});
