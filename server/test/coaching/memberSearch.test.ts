import { beforeEach, expect, test } from 'vitest';
import nameSearchCases from '../../../rule-cases/nameSearch.json' with { type: 'json' };
import { searchMembers } from '../../src/services/memberSearch.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, deleteAllAccounts } = await startTestServer();

beforeEach(deleteAllAccounts);

async function countMatches(search: string) {
  return (await searchMembers(context, { search, limit: 10 }, undefined)).items.length;
}

test.each(nameSearchCases)('name search: $title', async ({ displayName, search, isMatch }) => {
  await createMember({ displayName });

  expect(await countMatches(search)).toBe(isMatch ? 1 : 0);
});

test('matches part of an email address', async () => {
  await createMember({ email: 'ana_lima@example.com' });

  expect(await countMatches('a_lima@')).toBe(1);
});

test.each(['%', 'p_rk', 'park\\'])('treats the LIKE pattern %s as text', async (search) => {
  await createMember({ displayName: 'Zoë Park' });

  expect(await countMatches(search)).toBe(0);
});

test('matches a changed displayName', async () => {
  const member = await createMember({ displayName: 'Zoë Park' });

  await member.api.patch('/me').send({ displayName: 'Zoë Nair' }).expect(200);

  expect(await countMatches('nair')).toBe(1);
});
