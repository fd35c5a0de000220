import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { rateLimits } from '../../src/db/schema/infrastructure.js';
import { listEmails, readCodes } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousApi, clock, createMember, db, runJobs, signInUser } = server;

const MEMBER_IP = '198.51.100.1';
const STRANGER_IP = '203.0.113.1';
const NEW_PASSWORD = 'a brand new password';

beforeEach(() => db.delete(rateLimits));

const postFrom = (ipAddress, path, body) =>
  anonymousApi.post(path).set('X-Forwarded-For', ipAddress).send(body);
const signIn = (ipAddress, email, fields = {}) =>
  postFrom(ipAddress, '/auth/signin', { email, password: DEV_PASSWORD, ...fields });
const requestReset = (ipAddress, email) => postFrom(ipAddress, '/auth/password-reset/request', { email });
const confirmReset = (ipAddress, email, code, fields = {}) =>
  postFrom(ipAddress, '/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD, ...fields });

const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
const guessPasswords = (count, email) =>
  repeatRequest(count, () => signIn(STRANGER_IP, email, { password: 'a wrong password' }));
const guessPasswordsFromManyClients = (email) =>
  repeatRequest(60, (index) => signIn(`203.0.113.${index}`, email, { password: 'a wrong password' }));

async function createMemberWithDevice() {
  const member = await createMember();
  const deviceKey = randomUUID();
  await signIn(MEMBER_IP, member.email, { deviceKey }).expect(200);
  return { ...member, deviceKey };
}

async function requestCodes(email) {
  await requestReset(MEMBER_IP, email).expect(204);
  return readCodes(server, email);
}

describe('wrong passwords', () => {
  test('block the client that sent 10 of them, with Retry-After', async () => {
    const { email } = await createMember();
    await guessPasswords(10, email);

    const { status, headers } = await signIn(STRANGER_IP, email);

    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(800);
  });

  test('from one client do not block another', async () => {
    const { email } = await createMember();

    await guessPasswords(70, email);

    expect((await signIn(MEMBER_IP, email)).status).toBe(200);
  });

  test('from 60 clients block unknown devices, but not a known one', async () => {
    const { email, deviceKey } = await createMemberWithDevice();

    await guessPasswordsFromManyClients(email);

    expect((await signIn(MEMBER_IP, email, { deviceKey: randomUUID() })).status).toBe(429);
    expect((await signIn(STRANGER_IP, email, { deviceKey })).status).toBe(200);
  });

  test('from 60 clients do not block a reset on a new device', async () => {
    const { email } = await createMember();
    await guessPasswordsFromManyClients(email);

    const { code } = await requestCodes(email);

    expect((await confirmReset(MEMBER_IP, email, code)).status).toBe(200);
  });

  test('do not block a device that became known by refreshing its tokens', async () => {
    const { email, refreshToken } = await createMember();
    const deviceKey = randomUUID();
    await postFrom(MEMBER_IP, '/auth/refresh', { refreshToken, deviceKey }).expect(200);

    await guessPasswords(10, email);

    expect((await signIn(STRANGER_IP, email, { deviceKey })).status).toBe(200);
  });

  test('block a device that was known only before a password change', async () => {
    const { api, email, deviceKey } = await createMemberWithDevice();
    await api.put('/me/password').send({ currentPassword: DEV_PASSWORD, newPassword: NEW_PASSWORD });

    await guessPasswords(10, email);

    expect((await signIn(STRANGER_IP, email, { deviceKey, password: NEW_PASSWORD })).status).toBe(429);
  });

  test.each([
    ['put', '/me/password', { currentPassword: DEV_PASSWORD, newPassword: NEW_PASSWORD }],
    ['post', '/me/deletion', { password: DEV_PASSWORD, shouldErasePosts: false }],
  ])('do not block %s %s in an auth session', async (method, path, body) => {
    const { api, email } = await createMember();

    await guessPasswords(10, email);

    expect((await api[method](path).set('X-Forwarded-For', STRANGER_IP).send(body)).status).toBe(204);
  });

  test('in an auth session block only that auth session', async () => {
    const member = await createMember();
    const otherDevice = await signInUser(member);
    const changePassword = ({ api }, currentPassword) =>
      api.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });

    await repeatRequest(10, () => changePassword(otherDevice, 'a wrong password'));

    expect((await changePassword(otherDevice, DEV_PASSWORD)).status).toBe(429);
    expect((await changePassword(member, DEV_PASSWORD)).status).toBe(204);
  });

  test('sent as sign-ups count toward the limit', async () => {
    const { email } = await createMember();
    const profile = { email, displayName: 'Maya', timezone: 'UTC', units: 'metric' };
    const signUp = (password) => postFrom(STRANGER_IP, '/auth/signup', { ...profile, password });

    await repeatRequest(10, () => signUp('a wrong password'));

    expect((await signUp(DEV_PASSWORD)).body.code).toBe('email_taken');
  });
});

test('correct passwords do not count toward the limit', async () => {
  const { email } = await createMember();

  for (let count = 0; count < 10; count++) await signIn(MEMBER_IP, email);

  expect((await signIn(MEMBER_IP, email)).status).toBe(200);
});

describe('reset requests', () => {
  test('do not invalidate the code that was already sent', async () => {
    const { email } = await createMember();
    const { code } = await requestCodes(email);

    await repeatRequest(8, () => requestReset(STRANGER_IP, email));
    await runJobs();

    expect((await confirmReset(MEMBER_IP, email, code)).status).toBe(200);
  });

  test('send a valid code at most 5 times an hour', async () => {
    const { email } = await createMember();
    await requestCodes(email);

    await repeatRequest(8, () => requestReset(STRANGER_IP, email));

    expect(await listEmails(server, email)).toHaveLength(5);
  });

  test('beyond the limit still send a new code once the last has expired', async () => {
    const { email } = await createMember();
    await repeatRequest(8, () => requestReset(STRANGER_IP, email));
    await runJobs();
    clock.advance({ minutes: 20 });

    const { code } = await requestCodes(email);

    expect((await confirmReset(MEMBER_IP, email, code)).status).toBe(200);
  });
});

describe('wrong reset codes', () => {
  test.each([
    [4, undefined],
    [5, 'long_code_required'],
  ])('%i from one client make its correct code return %s', async (count, expectedCode) => {
    const { email } = await createMember();
    const { code, wrongCode } = await requestCodes(email);

    await repeatRequest(count, () => confirmReset(STRANGER_IP, email, wrongCode));

    expect((await confirmReset(STRANGER_IP, email, code)).body.code).toBe(expectedCode);
  });

  test('from one client do not block another', async () => {
    const { email } = await createMember();
    const { code, wrongCode } = await requestCodes(email);

    await repeatRequest(20, () => confirmReset(STRANGER_IP, email, wrongCode));

    expect((await confirmReset(MEMBER_IP, email, code)).status).toBe(200);
  });

  describe('from 15 clients', () => {
    async function exhaustShortCode() {
      const member = await createMemberWithDevice();
      const codes = await requestCodes(member.email);
      await repeatRequest(15, (index) => confirmReset(`203.0.113.${index}`, member.email, codes.wrongCode));
      return { ...member, ...codes };
    }

    test('disable the six-digit code, a newly requested one too', async () => {
      const { email } = await exhaustShortCode();
      clock.advance({ minutes: 20 });

      const { code } = await requestCodes(email);

      expect((await confirmReset(MEMBER_IP, email, code)).body.code).toBe('long_code_required');
    });

    test('leave the long code valid, in non-normalized form', async () => {
      const { email, longCode } = await exhaustShortCode();

      expect((await confirmReset(STRANGER_IP, email, ` ${longCode.toLowerCase()} `)).status).toBe(200);
    });

    test('leave the six-digit code valid on a known device', async () => {
      const { email, code, deviceKey } = await exhaustShortCode();

      expect((await confirmReset(STRANGER_IP, email, code, { deviceKey })).status).toBe(200);
    });
  });
});
