import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEFAULT_INTAKE, DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { rateLimits } from '../../src/db/schema/infrastructure.js';
import { listEmails, readCodes } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousApi, clock, createClient, createMember, createStaff, db } = server;

const OWNER_PASSWORD = 'the password of the owner';

beforeEach(() => db.delete(rateLimits));

const createAddress = () => `${randomUUID()}@example.com`;
const createNewMember = () =>
  createMember({ status: 'onboarding', intake: null, emailStatus: 'unconfirmed' });
const createUnconfirmedMember = () => createMember({ emailStatus: 'unconfirmed' });

const signUp = (email, fields = {}) =>
  anonymousApi.post('/auth/signup').send({
    email,
    password: OWNER_PASSWORD,
    displayName: 'May',
    timezone: 'UTC',
    units: 'metric',
    ...fields,
  });
const signIn = (email, fields = {}) =>
  anonymousApi.post('/auth/signin').send({ email, password: DEV_PASSWORD, ...fields });
const requestCode = ({ api }, email, fields = {}) => api.post('/me/email/code').send({ email, ...fields });
const confirmEmail = ({ api }, email, code) => api.put('/me/email').send({ email, code });
const submitIntake = ({ api, id }) => api.put(`/members/${id}/intake`).send(DEFAULT_INTAKE);
const confirmAsAdmin = (admin, { id, email }) =>
  admin.api.post(`/members/${id}/email-confirmation`).send({ email });
const resetPassword = (email, code, fields = {}) =>
  anonymousApi
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: OWNER_PASSWORD, ...fields });

async function requestResetCode(email) {
  await anonymousApi.post('/auth/password-reset/request').send({ email }).expect(204);
  return (await readCodes(server, email)).code;
}

async function confirmByCode(member, email, fields = {}) {
  await requestCode(member, email, fields).expect(200);
  return confirmEmail(member, email, (await readCodes(server, email)).code);
}

describe('confirmEmail', () => {
  test('accepts the code that the sign-up sent', async () => {
    const email = createAddress();
    const { body: authentication } = await signUp(email);
    const member = { api: createClient(authentication.tokens.accessToken) };

    const { body } = await confirmEmail(member, email, (await readCodes(server, email)).code);

    expect([authentication.user.emailStatus, body.emailStatus]).toEqual(['unconfirmed', 'confirmed']);
  });

  test('succeeds when it is repeated', async () => {
    const member = await createNewMember();
    await confirmByCode(member, member.email);

    const { status } = await confirmEmail(member, member.email, (await readCodes(server, member.email)).code);

    expect(status).toBe(200);
  });

  test('refuses the code of another address', async () => {
    const member = await createNewMember();
    await requestCode(member, member.email);
    const { code } = await readCodes(server, member.email);

    expect((await confirmEmail(member, createAddress(), code)).body.code).toBe('invalid_confirmation_code');
  });

  test('refuses a code that is 24 hours old', async () => {
    const member = await createNewMember();
    await requestCode(member, member.email);
    const { code } = await readCodes(server, member.email);

    clock.advance({ hours: 24 });

    expect((await confirmEmail(member, member.email, code)).body.code).toBe('code_expired');
  });

  test('accepts only the long code after 5 wrong ones', async () => {
    const member = await createNewMember();
    await requestCode(member, member.email);
    const { code, longCode, wrongCode } = await readCodes(server, member.email);

    await Promise.all(Array.from({ length: 5 }, () => confirmEmail(member, member.email, wrongCode)));

    expect((await confirmEmail(member, member.email, code)).body.code).toBe('long_code_required');
    expect((await confirmEmail(member, member.email, longCode)).status).toBe(200);
  });
});

describe('requestConfirmationCode', () => {
  test.each([
    [false, 1],
    [true, 2],
  ])('repeated with isResend %s leaves %i emails', async (isResend, expectedCount) => {
    const member = await createNewMember();
    await requestCode(member, member.email);

    await requestCode(member, member.email, { isResend });

    expect(await listEmails(server, member.email)).toHaveLength(expectedCount);
  });

  test('refuses the seventh email in an hour', async () => {
    const member = await createNewMember();
    const resendCode = () => requestCode(member, member.email, { isResend: true });
    await Promise.all(Array.from({ length: 6 }, resendCode));

    expect((await resendCode()).body.code).toBe('rate_limited');
  });

  test('corrects the address of a sign-up at once, without the password', async () => {
    const email = createAddress();

    const { body } = await requestCode(await createNewMember(), email);

    expect(body).toMatchObject({ email, emailStatus: 'unconfirmed' });
  });

  test("refuses another account's confirmed address", async () => {
    const { email } = await createMember();

    expect((await requestCode(await createNewMember(), email)).body.code).toBe('email_taken');
  });
});

describe('the first intake', () => {
  test('is refused while the address is unconfirmed', async () => {
    expect((await submitIntake(await createNewMember())).body.code).toBe('email_unconfirmed');
  });

  test('is accepted once a corrected address is confirmed', async () => {
    const member = await createNewMember();

    await confirmByCode(member, createAddress());

    expect((await submitIntake(member)).status).toBe(200);
  });

  test('is accepted once an admin has confirmed the address', async () => {
    const member = await createNewMember();

    await confirmAsAdmin(await createStaff('admin'), member);

    expect((await submitIntake(member)).status).toBe(200);
  });
});

describe('confirmMemberEmail', () => {
  test('records one audit event when repeated', async () => {
    const [admin, member] = [await createStaff('admin'), await createNewMember()];

    await Promise.all([confirmAsAdmin(admin, member), confirmAsAdmin(admin, member)]);

    const { items } = (await admin.api.get('/program/audit-events')).body;
    expect(items.filter(({ subject }) => subject.id === member.id)).toMatchObject([
      { type: 'email_confirmed', actor: { id: admin.id } },
    ]);
  });

  test('refuses an address that the member has since corrected', async () => {
    const member = await createNewMember();
    await requestCode(member, createAddress());

    expect((await confirmAsAdmin(await createStaff('admin'), member)).body.code).toBe('edit_conflict');
  });
});

describe('a change of address', () => {
  test.each(['confirmed', 'unconfirmed'])(
    'by an enrolled member whose address is %s needs the password',
    async (emailStatus) => {
      const { body } = await requestCode(await createMember({ emailStatus }), createAddress());

      expect(body.code).toBe('invalid_credentials');
    },
  );

  test('does not apply before the code is entered', async () => {
    const member = await createMember();

    const { body } = await requestCode(member, createAddress(), { password: DEV_PASSWORD });

    expect(body.email).toBe(member.email);
  });

  test('moves sign-in to the new address', async () => {
    const [member, email] = [await createMember(), createAddress()];

    await confirmByCode(member, email, { password: DEV_PASSWORD });

    expect([(await signIn(email)).status, (await signIn(member.email)).status]).toEqual([200, 400]);
  });

  test('is reported to the previous address, without the new one', async () => {
    const [member, email] = [await createMember(), createAddress()];

    await confirmByCode(member, email, { password: DEV_PASSWORD });

    expect(await listEmails(server, member.email)).toMatchObject([
      { subject: 'Your Sorrel email address was changed', text: expect.not.stringContaining(email) },
    ]);
  });

  test('is cancelled by a password change', async () => {
    const [member, email] = [await createMember(), createAddress()];
    await requestCode(member, email, { password: DEV_PASSWORD });
    const { code } = await readCodes(server, email);

    await member.api.put('/me/password').send({ currentPassword: DEV_PASSWORD, newPassword: OWNER_PASSWORD });

    expect((await confirmEmail(member, email, code)).body.code).toBe('invalid_confirmation_code');
  });

  test('is refused when another account confirms the address first', async () => {
    const [member, otherMember, email] = [await createMember(), await createMember(), createAddress()];
    await requestCode(member, email, { password: DEV_PASSWORD });
    const { code } = await readCodes(server, email);

    await confirmByCode(otherMember, email, { password: DEV_PASSWORD });

    expect((await confirmEmail(member, email, code)).body.code).toBe('email_taken');
  });

  test('reassigns the address from an account that has not confirmed it', async () => {
    const holder = await createUnconfirmedMember();

    await confirmByCode(await createMember(), holder.email, { password: DEV_PASSWORD });

    expect((await holder.api.get('/me')).body.emailStatus).toBe('released');
  });
});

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
