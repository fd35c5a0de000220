import { beforeEach, describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { normalizeCode } from '../../src/domain/accounts/longCodes.js';
import { startTestServer } from '../support/testServer.js';
import { createAdminRequests } from './adminRequests.js';

const { anonymousApi, clock, context, createMember, createStaff, deleteAllAccounts, runJobs } =
  await startTestServer();
const EMAIL = 'imani@example.com';

let admin;
beforeEach(async () => {
  await deleteAllAccounts();
  admin = await createStaff('admin');
});

const postInvitation = (role = 'coach', fields = {}) =>
  admin.api.post('/team/invitations').send({ id: crypto.randomUUID(), email: EMAIL, role, ...fields });

/** Returns the emailed code. */
async function inviteStaff(role = 'coach') {
  await postInvitation(role).expect(204);
  await runJobs();
  return context.mailer.sentEmails.findLast(({ to }) => to === EMAIL).text.match(/code (\w{5}-\w{5})/)[1];
}

const redeemCode = (code, fields = {}) =>
  anonymousApi.post('/auth/invitation').send({
    email: EMAIL,
    code,
    password: 'a new password',
    displayName: 'Imani',
    timezone: 'UTC',
    units: 'metric',
    ...fields,
  });

test('a code is normalized before verification', () => {
  expect(normalizeCode(' abOil – 2345z ')).toBe('AB0112345Z');
});

describe('redeemInvitation', () => {
  test('signs in with the invited role regardless of the requested role', async () => {
    const code = await inviteStaff('lead');

    const { body } = await redeemCode(code.toLowerCase(), { role: 'admin' });

    expect(body.user).toMatchObject({ email: EMAIL, role: 'lead', member: null });
  });

  test('signs in when repeated after a lost response', async () => {
    const code = await inviteStaff();
    const { body } = await redeemCode(code);

    expect((await redeemCode(code)).body.user.id).toBe(body.user.id);
  });

  test('accepts one of two simultaneous redemptions', async () => {
    const code = await inviteStaff();

    const responses = await Promise.all([
      redeemCode(code),
      redeemCode(code, { password: 'another password' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    ['is incorrect', async () => ({ code: '00000-00000' })],
    ['was sent to another address', async () => ({ email: 'other@example.com' })],
    ['is 7 days old', async () => clock.advance({ days: 7 })],
    ['was replaced by a new invitation', async () => void (await inviteStaff())],
    [
      'was revoked',
      async () => {
        const [{ id }] = (await admin.api.get('/team')).body.invitations;
        await admin.api.delete(`/team/invitations/${id}`);
      },
    ],
    [
      'was sent by an admin who has since been demoted',
      async () => {
        const otherAdmin = await createStaff('admin');
        await createAdminRequests(() => otherAdmin).changeRole(admin, 'coach');
      },
    ],
    [
      'was sent by an admin whose account has since been deleted',
      async () => {
        await createStaff('admin');
        await admin.api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts: false });
      },
    ],
  ])('refuses a code that %s', async (_, arrange) => {
    const code = await inviteStaff();
    const fields = await arrange();

    const { body } = await redeemCode(code, fields);

    expect(body.code).toBe('invalid_invitation_code');
  });

  test('accepts the code after 10 wrong ones', async () => {
    const code = await inviteStaff();
    await Promise.all(Array.from({ length: 10 }, () => redeemCode('00000-00000')));

    expect((await redeemCode(code)).status).toBe(200);
  });
});

describe('an existing account with the invited address', () => {
  test('keeps the member role while the code is unused', async () => {
    const registrant = await createMember({ email: EMAIL, status: 'pending_payment' });

    await inviteStaff('admin');

    expect((await registrant.api.get('/me')).body.role).toBe('member');
  });

  test('has its credentials revoked when the code is redeemed', async () => {
    const registrant = await createMember({ email: EMAIL, status: 'pending_payment' });

    await redeemCode(await inviteStaff()).expect(200);

    expect((await registrant.api.get('/me')).status).toBe(401);
    expect(
      (await anonymousApi.post('/auth/signin').send({ email: EMAIL, password: DEV_PASSWORD })).body.code,
    ).toBe('invalid_credentials');
  });
});

describe("an invitation to a former member's address", () => {
  test('is refused with invitee_has_history without changing the role', async () => {
    const member = await createMember({ email: EMAIL, status: 'lapsed' });

    const { body } = await redeemCode(await inviteStaff());

    expect(body.code).toBe('invitee_has_history');
    expect((await member.api.get('/me')).body.role).toBe('member');
  });

  test('converts the account once the warning is accepted', async () => {
    const member = await createMember({ email: EMAIL, status: 'lapsed' });
    const code = await inviteStaff();
    await redeemCode(code);

    const { body } = await redeemCode(code, { canHideHistory: true });

    expect(body.user).toMatchObject({ id: member.id, role: 'coach' });
  });

  test('does not convert an account that never confirmed the address', async () => {
    const member = await createMember({ email: EMAIL, status: 'lapsed', emailStatus: 'unconfirmed' });

    await redeemCode(await inviteStaff(), { canHideHistory: true }).expect(200);

    expect((await member.api.get('/me')).body).toMatchObject({ role: 'member', emailStatus: 'released' });
  });
});

describe('inviteStaff', () => {
  test('keeps the emailed code valid when repeated after a lost response', async () => {
    const code = await inviteStaff();
    const [{ id }] = (await admin.api.get('/team')).body.invitations;

    await postInvitation('coach', { id }).expect(204);

    expect((await redeemCode(code)).status).toBe(200);
  });

  test('revokes the first invitation when a repeat corrects the address', async () => {
    const id = crypto.randomUUID();
    await postInvitation('admin', { id, email: 'imnai@example.com' });

    await postInvitation('admin', { id });

    expect((await admin.api.get('/team')).body.invitations).toMatchObject([{ email: EMAIL }]);
  });

  test('refuses the address of a staff user', async () => {
    await createStaff('coach', { email: EMAIL });

    expect((await postInvitation()).body.code).toBe('already_staff');
  });

  test('refuses the address of a subscribed member', async () => {
    await createMember({ email: EMAIL });

    expect((await postInvitation()).body.code).toBe('invitee_is_subscribed');
  });
});
