import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startAddressServer } from './addressFixtures.js';

const server = await startAddressServer();
const {
  createMember,
  createStaff,
  createNewMember,
  createUnconfirmedMember,
  signUp,
  signIn,
  confirmAsAdmin,
  resetPassword,
  requestResetCode,
} = server;

describe('a reset for an unconfirmed address', () => {
  test.each([
    ['an intake', createUnconfirmedMember],
    ['only a purchase', createNewMember],
  ])('is refused for an account with %s, which stays signed in', async (_, createHolder) => {
    const holder = await createHolder();

    const { body } = await resetPassword(holder.email, await requestResetCode(holder.email));

    expect(body.code).toBe('email_unconfirmed');
    expect((await holder.api.get('/me')).status).toBe(200);
  });

  test('signs in to and confirms an account without history', async () => {
    const { email } = await createMember({ status: 'pending_payment', emailStatus: 'unconfirmed' });

    const { body } = await resetPassword(email, await requestResetCode(email));

    expect(body.user.emailStatus).toBe('confirmed');
  });

  test('succeeds on a device that has been signed in to the account', async () => {
    const [{ email }, deviceKey] = [await createUnconfirmedMember(), randomUUID()];
    await signIn(email, { deviceKey });

    expect((await resetPassword(email, await requestResetCode(email), { deviceKey })).status).toBe(200);
  });

  test('succeeds once an admin has confirmed the address', async () => {
    const member = await createUnconfirmedMember();

    await confirmAsAdmin(await createStaff('admin'), member);

    expect((await resetPassword(member.email, await requestResetCode(member.email))).status).toBe(200);
  });
});

describe('the owner of a mistyped address', () => {
  async function claimAddress() {
    const holder = await createUnconfirmedMember();
    const resetCode = await requestResetCode(holder.email);
    await resetPassword(holder.email, resetCode).expect(409);
    const { body } = await signUp(holder.email, { resetCode }).expect(200);
    return { holder, owner: body.user, resetCode };
  }

  test('gets an empty, confirmed account with the reset code', async () => {
    const { owner } = await claimAddress();

    expect(owner).toMatchObject({
      emailStatus: 'confirmed',
      member: { hasIntake: false, entitlement: null },
    });
  });

  test('can repeat the sign-up after a lost response', async () => {
    const { owner, resetCode } = await claimAddress();

    expect((await signUp(owner.email, { resetCode })).body.user.id).toBe(owner.id);
  });

  test('leaves the previous account able to sign in, with a confirmation prompt', async () => {
    const { holder } = await claimAddress();

    const { body } = await signIn(holder.email);

    expect(body.user).toMatchObject({ id: holder.id, emailStatus: 'released', isEmailPromptDue: true });
  });

  test("cannot bypass the previous account's password rate limit by changing the new account's password", async () => {
    const { holder } = await claimAddress();
    const guessPassword = () =>
      server.anonymousApi.post('/auth/signin').send({ email: holder.email, password: 'a wrong password' });
    await Promise.all(Array.from({ length: 10 }, guessPassword));

    await resetPassword(holder.email, await requestResetCode(holder.email)).expect(200);

    expect((await guessPassword()).status).toBe(429);
  });

  test("resets only the new account's password from then on", async () => {
    const { owner } = await claimAddress();

    const { body } = await resetPassword(owner.email, await requestResetCode(owner.email));

    expect(body.user.id).toBe(owner.id);
  });

  test('keeps the address when an admin confirms it for the previous account', async () => {
    const { holder } = await claimAddress();

    expect((await confirmAsAdmin(await createStaff('admin'), holder)).body.code).toBe('email_taken');
  });

  test('cannot claim it with a wrong code', async () => {
    const { email } = await createUnconfirmedMember();

    expect((await signUp(email, { resetCode: '00000-00000' })).body.code).toBe('invalid_reset_code');
  });
});

test('a confirmed address cannot be claimed with a reset code', async () => {
  const { email } = await createMember();

  const { body } = await signUp(email, { resetCode: await requestResetCode(email) });

  expect(body.code).toBe('email_taken');
});
