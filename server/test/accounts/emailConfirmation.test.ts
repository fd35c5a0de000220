import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { listEmails, readCodes } from '../support/emails.js';
import { createAddress, OWNER_PASSWORD, startAddressServer } from './addressFixtures.js';

const server = await startAddressServer();
const {
  clock,
  createClient,
  createMember,
  createStaff,
  createNewMember,
  createUnconfirmedMember,
  signUp,
  signIn,
  requestCode,
  confirmEmail,
  submitIntake,
  confirmAsAdmin,
  confirmByCode,
} = server;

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
