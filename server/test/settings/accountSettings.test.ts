import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { DEFAULT_INTAKE, DEV_PASSWORD, insertCohort } from '../../dev/factories/accounts.js';
import { DEFAULT_TARGET } from '../../dev/factories/coaching.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousApi, clock, context, createMember, createStaff, deleteAllAccounts, runJobs, signInUser } =
  await startTestServer();

const NEW_PASSWORD = 'a new long password';

const signIn = (email, password) => anonymousApi.post('/auth/signin').send({ email, password });
const changePassword = (user, currentPassword = DEV_PASSWORD) =>
  user.api.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
const deleteAccount = (user, password = DEV_PASSWORD) =>
  user.api.post('/me/deletion').send({ password, shouldErasePosts: false });

describe('changePassword', () => {
  test('replaces the password', async () => {
    const member = await createMember();

    await changePassword(member);

    expect((await signIn(member.email, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(member.email, DEV_PASSWORD)).body.code).toBe('invalid_credentials');
  });

  test('revokes every auth session but the current one', async () => {
    const member = await createMember();
    const otherDevice = await signInUser(member);

    await changePassword(member);

    expect((await member.api.get('/me')).status).toBe(200);
    expect((await otherDevice.api.get('/me')).status).toBe(401);
  });

  test('returns the revocation reason to another device', async () => {
    const member = await createMember();
    const { refreshToken } = await signInUser(member);

    await changePassword(member);

    const { body } = await anonymousApi.post('/auth/refresh').send({ refreshToken });
    expect(body.code).toBe('password_changed');
  });

  test('refuses an incorrect current password', async () => {
    const { body } = await changePassword(await createMember(), 'incorrect');

    expect(body.code).toBe('invalid_credentials');
  });
});

describe('deleteAccount', () => {
  test.each(['pending_payment', 'onboarding', 'active', 'lapsed'])(
    'ends the access of a member who is %s before any job runs',
    async (status) => {
      const member = await createMember({ status });

      await deleteAccount(member);

      expect((await member.api.get('/me')).status).toBe(401);
      expect((await signIn(member.email, DEV_PASSWORD)).body.code).toBe('invalid_credentials');
    },
  );

  test('reports the deletion to a device that missed the response', async () => {
    const member = await createMember();

    await deleteAccount(member);

    const { body } = await anonymousApi.post('/auth/refresh').send({ refreshToken: member.refreshToken });
    expect(body.code).toBe('account_deleted');
  });

  test('keeps the account when the password is incorrect', async () => {
    const member = await createMember();

    const { body } = await deleteAccount(member, 'incorrect');

    expect(body.code).toBe('invalid_credentials');
    expect((await member.api.get('/me')).status).toBe(200);
  });

  test("removes the coach's notifications about the member", async () => {
    const coach = await createStaff('coach');
    const member = await createMember({ coachId: coach.id });
    await member.api.put(`/members/${member.id}/intake`).send(DEFAULT_INTAKE).expect(200);

    await deleteAccount(member);
    await runJobs();

    expect((await coach.api.get('/me/notifications')).body.items).toEqual([]);
  });

  test("removes members' notifications that name a deleted staff user", async () => {
    const [lead, member] = [await createStaff('lead'), await createMember()];
    await lead.api.put(`/members/${member.id}/macro-target`).send(DEFAULT_TARGET).expect(200);

    await deleteAccount(lead);

    expect((await member.api.get('/me/notifications')).body.items).toEqual([]);
  });

  test('releases the cohort seat to the waitlist', async () => {
    await deleteAllAccounts();
    const coach = await createStaff('coach');
    const cohortId = await insertCohort(context, {
      coachId: coach.id,
      capacity: 1,
      sessionAt: addDays(clock.now(), 3),
    });
    const seatedMember = await createMember({ status: 'onboarding', coachId: coach.id, cohortId });
    const waitlistedMember = await createMember({ status: 'onboarding', cohortId: null });

    await deleteAccount(seatedMember);
    await runJobs();

    expect((await waitlistedMember.api.get('/me')).body.member.coach.id).toBe(coach.id);
  });

  test('refuses a coach who has members', async () => {
    const coach = await createStaff('coach');
    await createMember({ coachId: coach.id });

    expect((await deleteAccount(coach)).body.code).toBe('coach_has_members');
  });

  test('keeps one admin when the last two delete their accounts simultaneously', async () => {
    await deleteAllAccounts();
    const admins = [await createStaff('admin'), await createStaff('admin')];

    const responses = await Promise.all(admins.map((admin) => deleteAccount(admin)));

    expect(responses.map(({ status, body }) => body.code ?? status).sort()).toEqual([204, 'last_admin']);
  });
});
