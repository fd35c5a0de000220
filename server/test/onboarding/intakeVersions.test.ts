import { expect, test } from 'vitest';
import { saveIntake } from '../support/intakes.js';
import { startTestServer } from '../support/testServer.js';

const { createCoachedMember } = await startTestServer();

async function createMemberWithNewExclusion() {
  const { member, path } = await createCoachedMember();
  const getIntake = async () => (await member.api.get(`${path}/intake`)).body;
  const { version: staleVersion } = await getIntake();
  await saveIntake(member, { exclusions: ['peanut'] });
  return { member, staleVersion, getIntake };
}

test('refuses a stale intake and keeps the newer exclusion', async () => {
  const { member, staleVersion, getIntake } = await createMemberWithNewExclusion();

  const { body } = await saveIntake(member, { version: staleVersion, goal: 'gain' });

  expect(body.code).toBe('edit_conflict');
  expect((await getIntake()).exclusions).toEqual(['peanut']);
});

test('refuses a first submission when an intake already exists', async () => {
  const { member } = await createMemberWithNewExclusion();

  expect((await saveIntake(member, { version: undefined })).body.code).toBe('edit_conflict');
});

test('accepts a repeated save', async () => {
  const { member, staleVersion } = await createMemberWithNewExclusion();

  expect((await saveIntake(member, { version: staleVersion, exclusions: ['peanut'] })).status).toBe(200);
});
