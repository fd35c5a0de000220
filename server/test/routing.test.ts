import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer.js';

const { createMember } = await startTestServer();

test.each(['/', '/unknown', '/members/{memberId}/unknown', '/members/{memberId}/today/unknown'])(
  'answers GET %s with the problem not_found',
  async (path) => {
    const member = await createMember();

    const { body } = await member.api.get(path.replace('{memberId}', member.id));

    expect(body.code).toBe('not_found');
  },
);

test('answers HEAD like GET', async () => {
  const member = await createMember();

  const { status } = await member.api.head('/health');

  expect(status).toBe(204);
});
