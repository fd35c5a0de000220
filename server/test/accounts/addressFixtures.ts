import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { DEFAULT_INTAKE, DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { rateLimits } from '../../src/db/schema/infrastructure.js';
import { readCodes } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';

export const OWNER_PASSWORD = 'the password of the owner';

export const createAddress = () => `${randomUUID()}@example.com`;

/**
 * `startTestServer` with members whose address is unconfirmed, and the requests that confirm, change or claim
 * one. Resets the rate limits before each test.
 */
export async function startAddressServer() {
  const server = await startTestServer();
  const { anonymousApi, createMember, db } = server;
  beforeEach(() => db.delete(rateLimits));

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

  return {
    ...server,
    createNewMember,
    createUnconfirmedMember,
    signUp,
    signIn,
    requestCode,
    confirmEmail,
    submitIntake,
    confirmAsAdmin,
    resetPassword,
    requestResetCode,
    confirmByCode,
  };
}
