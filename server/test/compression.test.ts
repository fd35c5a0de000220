import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer.js';

const { createMember } = await startTestServer();

test('compresses a large JSON response for a client that accepts gzip', async () => {
  const member = await createMember();

  const response = await member.api
    .get(`/members/${member.id}/days?from=2027-01-01&to=2027-01-14`)
    .set('Accept-Encoding', 'gzip')
    .expect(200);

  expect(response.headers['content-encoding']).toBe('gzip');
});
