import { expect, test, vi } from 'vitest';
import { startTestServer } from './support/testServer.js';

const { anonymousApi, context } = await startTestServer();

const REPORT = { source: 'purchase', name: 'TypeError', frames: ['buyPlan:1:4821'], platform: 'ios' };
const sendReport = (fields = {}) => anonymousApi.post('/error-reports').send({ ...REPORT, ...fields });

test('logs the declared fields of a report', async () => {
  const logWarning = vi.spyOn(context.logger, 'warn');

  await sendReport({ message: 'maya@example.com' }).expect(204);

  expect(logWarning).toHaveBeenCalledWith({ report: REPORT }, 'app error');
});

test('refuses free text in a field', async () => {
  expect((await sendReport({ code: 'maya@example.com' })).body.code).toBe('invalid_request');
});

test('refuses the 61st report of an hour from one address', async () => {
  const sendFromOneAddress = () => sendReport().set('X-Forwarded-For', '192.0.2.1');
  await Promise.all(Array.from({ length: 60 }, sendFromOneAddress));

  expect((await sendFromOneAddress()).status).toBe(429);
});
