import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { createMember, createStaff } = await startTestServer();

test("isWeightHidden is stored on the member's account", async () => {
  const member = await createMember();

  await member.api.patch('/me').send({ isWeightHidden: true }).expect(200);

  expect((await member.api.get('/me')).body.member.isWeightHidden).toBe(true);
});

test.each(['overview', 'thread'])('the coach reads isWeightHidden in the %s', async (resource) => {
  const coach = await createStaff('coach');
  const member = await createMember({ coachId: coach.id });

  await member.api.patch('/me').send({ isWeightHidden: true }).expect(200);

  expect((await coach.api.get(`/members/${member.id}/${resource}`).expect(200)).body.isWeightHidden).toBe(
    true,
  );
});
