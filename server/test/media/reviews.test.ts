import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { getSubmission, listQueueIds, sendFormCheck, sendPhoto, startMediaServer } from './fixtures.js';

const server = await startMediaServer();
const { clock, createCoachedMember, createMember, createStaff, listSentNotifications } = server;
const { listEmailsAfter } = createEmailFixtures(server);

const createComment = (text, atSeconds = null) => ({ id: randomUUID(), text, atSeconds });
const postFeedback = (staff, submissionId, comments, removedCommentIds?) =>
  staff.api.post(`/submissions/${submissionId}/feedback`).send({ comments, removedCommentIds });

test('the queue is paged oldest first, with its total', async () => {
  const { member, coach } = await createCoachedMember();
  const oldest = await sendPhoto(member);
  clock.advance({ hours: 1 });
  const newest = await sendFormCheck(member);

  const { body: firstPage } = await coach.api.get('/review-queue').query({ limit: 1 });
  const { body: secondPage } = await coach.api
    .get('/review-queue')
    .query({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage).toMatchObject({ items: [{ id: oldest.submissionId }], totalCount: 2 });
  expect(secondPage).toMatchObject({ items: [{ id: newest.submissionId }], nextCursor: null });
});

test("a waitlisted member's form check notifies the lead", async () => {
  const lead = await createStaff('lead');

  await sendFormCheck(await createMember({ status: 'onboarding', cohortId: null }));

  expect(await listSentNotifications(lead.id)).toMatchObject([{ title: 'New form check' }]);
});

describe('a review', () => {
  test('removes the submission from the queue', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);

    await postFeedback(coach, submissionId, [
      createComment('Knees out.', 1.5),
      createComment('Good brace.', 0.5),
    ]).expect(204);

    expect(await listQueueIds(coach)).toEqual([]);
  });

  test('is returned as reviewed, with its comments in video order', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);

    await postFeedback(coach, submissionId, [
      createComment('Knees out.', 1.5),
      createComment('Good brace.', 0.5),
    ]).expect(204);

    expect(await getSubmission(member, submissionId)).toMatchObject({
      status: 'reviewed',
      feedback: [
        { text: 'Good brace.', atSeconds: 0.5, coach: { id: coach.id } },
        { text: 'Knees out.', atSeconds: 1.5 },
      ],
    });
  });

  test('is emailed when unread after two hours', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);

    await postFeedback(coach, submissionId, [createComment('Knees out.')]).expect(204);

    expect(await listEmailsAfter(120, member)).toMatchObject([{ subject: 'Your form check was reviewed' }]);
  });

  test('sent twice notifies the member once, without its text', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);
    const comments = [createComment('Knees out.'), createComment('Good brace.')];

    await postFeedback(coach, submissionId, comments).expect(204);
    await postFeedback(coach, submissionId, comments).expect(204);

    expect(await listSentNotifications(member.id)).toMatchObject([
      {
        title: 'Your form check was reviewed',
        body: 'Dana Reyes left you feedback.',
        target: { kind: 'submission', submissionId },
      },
    ]);
  });

  test('corrected before its retry keeps the corrected text and position', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);
    const comment = createComment('Knees in.');
    await postFeedback(coach, submissionId, [comment]);

    await postFeedback(coach, submissionId, [{ ...comment, text: 'Knees out.', atSeconds: 1 }]).expect(204);

    expect((await getSubmission(member, submissionId)).feedback).toMatchObject([
      { text: 'Knees out.', atSeconds: 1 },
    ]);
  });

  test('loses a comment that was removed before its retry', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);
    const [keptComment, removedComment] = [createComment('Good brace.'), createComment('Knees in.')];
    await postFeedback(coach, submissionId, [keptComment, removedComment]);

    await postFeedback(coach, submissionId, [keptComment], [removedComment.id]).expect(204);

    expect((await getSubmission(member, submissionId)).feedback).toMatchObject([{ text: 'Good brace.' }]);
  });

  test('extended before its retry notifies the member once', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);
    const comment = createComment('Good brace.');
    await postFeedback(coach, submissionId, [comment]);

    await postFeedback(coach, submissionId, [comment, createComment('Knees out.')]).expect(204);

    expect(await listSentNotifications(member.id)).toHaveLength(1);
  });

  test("cannot replace another author's comment", async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendFormCheck(member);
    const comment = createComment('Good brace.');
    await postFeedback(coach, submissionId, [comment]);

    await postFeedback(await createStaff('lead'), submissionId, [{ ...comment, text: 'No.' }]).expect(400);

    expect((await getSubmission(member, submissionId)).feedback).toMatchObject([{ text: 'Good brace.' }]);
  });

  test.each([
    ['past the end of a video', sendFormCheck],
    ['in a photo set', sendPhoto],
  ])('cannot point to a position %s', async (_name, sendSubmission) => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendSubmission(member);

    const { body } = await postFeedback(coach, submissionId, [createComment('Here.', 30)]);

    expect(body.code).toBe('invalid_request');
  });

  test('by another coach is refused', async () => {
    const { submissionId } = await sendFormCheck((await createCoachedMember()).member);

    const { body } = await postFeedback(await createStaff('coach'), submissionId, [createComment('Hello.')]);

    expect(body.code).toBe('not_found');
  });

  test('of a set that is still uploading is refused', async () => {
    const { member, coach } = await createCoachedMember();
    const { submissionId } = await sendPhoto(member, { photoCount: 2 });

    const { body } = await postFeedback(coach, submissionId, [createComment('Hello.')]);

    expect(body.code).toBe('not_found');
  });
});
