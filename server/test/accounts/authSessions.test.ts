import { once } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import { insertMember } from '../../dev/factories/accounts.js';
import { runInTransaction } from '../../src/context.js';
import { sessions, sessionTokens } from '../../src/db/schema/accounts.js';
import { createAuthSession, revokeUserAuthSessions } from '../../src/services/accounts/authSessions.js';
import { deleteExpiredCredentialsJob } from '../../src/services/accounts/cleanup.js';
import { connectSocket, startTestServer } from '../support/testServer.js';

const { anonymousApi, clock, context, createClient, db, url } = await startTestServer();

const signInNewMember = async () => createAuthSession(context, (await insertMember(context)).id);
const refreshTokens = ({ refreshToken }) => anonymousApi.post('/auth/refresh').send({ refreshToken });
const signOut = ({ refreshToken }) => anonymousApi.post('/auth/signout').send({ refreshToken });
const getProfileStatus = async ({ accessToken }) => (await createClient(accessToken).get('/me')).status;

describe('access tokens', () => {
  test.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes answer %i', async (minutes, expectedStatus) => {
    const tokens = await signInNewMember();

    clock.advance({ minutes });

    expect(await getProfileStatus(tokens)).toBe(expectedStatus);
  });

  test('are stored only as hashes', async () => {
    const tokens = await signInNewMember();

    const storedText = JSON.stringify(await db.select().from(sessionTokens));

    expect(storedText).not.toContain(tokens.accessToken);
    expect(storedText).not.toContain(tokens.refreshToken);
  });
});

describe('refreshSession', () => {
  test('replaces an expired access token', async () => {
    const tokens = await signInNewMember();
    clock.advance({ hours: 1 });

    const { body: newTokens } = await refreshTokens(tokens);

    expect(await getProfileStatus(newTokens)).toBe(200);
  });

  test('can be repeated when the response was lost', async () => {
    const tokens = await signInNewMember();
    await refreshTokens(tokens);

    const { body: retriedTokens } = await refreshTokens(tokens);

    expect((await refreshTokens(retriedTokens)).status).toBe(200);
  });

  test('revokes the auth session when a token is reused after its successor', async () => {
    const first = await signInNewMember();
    const { body: second } = await refreshTokens(first);
    const { body: third } = await refreshTokens(second);

    const { body } = await refreshTokens(first);

    expect(body.code).toBe('invalid_refresh_token');
    expect(await getProfileStatus(third)).toBe(401);
  });

  test('refuses the second of two successors once the first is used', async () => {
    const tokens = await signInNewMember();
    const { body: firstSuccessor } = await refreshTokens(tokens);
    const { body: secondSuccessor } = await refreshTokens(tokens);
    await refreshTokens(firstSuccessor);

    expect((await refreshTokens(secondSuccessor)).status).toBe(401);
  });

  test.each(['password_changed', 'account_deleted'])(
    'returns the reason %s for both usable tokens of a revoked auth session',
    async (reason) => {
      const { id } = await insertMember(context);
      const first = await createAuthSession(context, id);
      const { body: second } = await refreshTokens(first);

      await revokeUserAuthSessions(context, id, reason);

      const responses = await Promise.all([first, second].map(refreshTokens));
      expect(responses.map(({ body }) => body.code)).toEqual([reason, reason]);
    },
  );

  test('refuses an auth session that was idle for 90 days', async () => {
    const tokens = await signInNewMember();

    clock.advance({ days: 91 });

    expect((await refreshTokens(tokens)).status).toBe(401);
  });
});

describe('signOut', () => {
  test('revokes both tokens', async () => {
    const tokens = await signInNewMember();

    await signOut(tokens);

    expect(await getProfileStatus(tokens)).toBe(401);
    expect((await refreshTokens(tokens)).status).toBe(401);
  });

  test("keeps the user's other auth session valid", async () => {
    const { id } = await insertMember(context);
    const [phone, otherPhone] = [await createAuthSession(context, id), await createAuthSession(context, id)];

    await signOut(phone);

    expect(await getProfileStatus(otherPhone)).toBe(200);
  });
});

describe('sockets', () => {
  test('are refused without a valid token', async () => {
    await expect(connectSocket(url, 'forged')).rejects.toThrow('unauthenticated');
  });

  test('are disconnected at sign-out', async () => {
    const tokens = await signInNewMember();
    const disconnection = once(await connectSocket(url, tokens.accessToken), 'disconnect');

    await signOut(tokens);

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  test('are disconnected only after the revocation commits, so that they cannot reconnect', async () => {
    const { id } = await insertMember(context);
    await createAuthSession(context, id);
    const disconnectAuthSessions = vi.fn();
    const socketHub = { ...context.socketHub, disconnectAuthSessions };

    await runInTransaction({ ...context, socketHub }, async (transaction) => {
      await revokeUserAuthSessions(transaction, id, 'password_changed');
      expect(disconnectAuthSessions).not.toHaveBeenCalled();
    });

    expect(disconnectAuthSessions).toHaveBeenCalledOnce();
  });

  test('are disconnected when the token expires', async () => {
    const tokens = await signInNewMember();
    const disconnection = once(await connectSocket(url, tokens.accessToken), 'disconnect');

    clock.advance({ minutes: 15 });

    expect((await disconnection)[0]).toBe('io server disconnect');
  });
});

test('the cleanup job deletes only expired auth sessions', async () => {
  await signInNewMember();
  clock.advance({ days: 91 });
  const liveMember = await insertMember(context);
  await createAuthSession(context, liveMember.id);

  await deleteExpiredCredentialsJob.run(context);

  expect(await db.select({ userId: sessions.userId }).from(sessions)).toEqual([{ userId: liveMember.id }]);
});
