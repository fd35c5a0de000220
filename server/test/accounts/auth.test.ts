import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { users } from '../../src/db/schema/accounts.js';
import { rateLimits } from '../../src/db/schema/infrastructure.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousApi, createMember, db } = await startTestServer();

const signUp = (fields) =>
  anonymousApi.post('/auth/signup').send({
    password: 'a long password',
    displayName: 'Maya',
    timezone: 'Asia/Kolkata',
    units: 'metric',
    ...fields,
  });
const signIn = (email, password) => anonymousApi.post('/auth/signin').send({ email, password });

test("a member's data is not stored in the phone's HTTP cache", async () => {
  const { api } = await createMember();

  const { headers } = await api.get('/me').expect(200);

  expect(headers['cache-control']).toBe('no-store');
});

describe('signUp', () => {
  test('creates an unpaid member regardless of the requested role', async () => {
    const { body } = await signUp({ email: 'role@example.com', role: 'admin' });

    expect(body.user).toMatchObject({
      role: 'member',
      member: { status: 'pending_payment', hasIntake: false },
    });
  });

  test('refuses an address that differs from an existing one only in case and spaces', async () => {
    await createMember({ email: 'taken@example.com' });

    const { body } = await signUp({ email: ' Taken@Example.com ' });

    expect(body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  test.each([
    ['password', '123456789'],
    ['email', 'maya.example.com'],
    ['displayName', '   '],
    ['displayName', '\u200B'],
    ['displayName', 'deleted  MEMBER'],
    ['timezone', 'Mars/Olympus'],
  ])('names an invalid %s', async (field, value) => {
    const { body } = await signUp({ email: 'invalid@example.com', [field]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ path: field }] });
  });

  test('returns the same account for a repeated request', async () => {
    const [first, second] = await Promise.all([1, 2].map(() => signUp({ email: 'retry@example.com' })));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test('stores the password as an Argon2id hash', async () => {
    const { body } = await signUp({ email: 'hash@example.com' });

    const storedUser = (await db.select().from(users)).find(({ id }) => id === body.user.id);
    expect(storedUser.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('signIn', () => {
  test('ignores case and outer spaces in the address', async () => {
    const member = await createMember({ email: 'name@example.com' });

    const { body } = await signIn(' Name@Example.com ', DEV_PASSWORD);

    expect(body.user.id).toBe(member.id);
  });

  test('accepts an accented password in either Unicode form', async () => {
    await signUp({ email: 'accent@example.com', password: 'crème brûlée'.normalize('NFC') });

    const { status } = await signIn('accent@example.com', 'crème brûlée'.normalize('NFD'));

    expect(status).toBe(200);
  });

  test('returns the same response for a wrong password and an unknown address', async () => {
    const member = await createMember();

    const wrongPassword = await signIn(member.email, 'incorrect password');
    const unknownAddress = await signIn('nobody@example.com', 'incorrect password');

    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});

test.each([
  ['a sign-in', ({ email }) => signIn(email, DEV_PASSWORD)],
  [
    'a password change',
    ({ api }) =>
      api.put('/me/password').send({ currentPassword: DEV_PASSWORD, newPassword: 'another password' }),
  ],
])('%s is refused when the password is replaced during its verification', async (_, sendRequest) => {
  const member = await createMember();
  let problemCode;

  await db.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash: 'replaced' }).where(eq(users.id, member.id));
    problemCode = sendRequest(member).then(({ body }) => body.code);
    await waitForBlockedQuery(db);
  });

  expect(await problemCode).toBe('invalid_credentials');
});

test('a name cannot be changed to the label of deleted members', async () => {
  const { api } = await createMember();

  const { body } = await api.patch('/me').send({ displayName: 'Deleted member' });

  expect(body).toMatchObject({ status: 400, errors: [{ path: 'displayName' }] });
});

test('sign-up is refused after 30 attempts from one IP address', async () => {
  onTestFinished(() => db.delete(rateLimits));
  await Promise.all(Array.from({ length: 30 }, () => signUp({ email: 'invalid' })));

  const { body } = await signUp({ email: 'late@example.com' });

  expect(body.code).toBe('rate_limited');
});
