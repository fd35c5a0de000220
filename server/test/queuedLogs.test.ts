import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { START_TIME, TODAY } from './support/fakeClock.js';
import { startTestServer } from './support/testServer.js';

const { createMember, createStaff } = await startTestServer();

const MORNING = '2027-01-11T08:00:00.000Z';
const LATER_MORNING = '2027-01-11T09:00:00.000Z';

const saveLog = (member, { id = randomUUID(), ...fields } = {}) =>
  member.api.put(`/members/${member.id}/food-logs/${id}`).send({
    date: TODAY,
    name: 'Yoghurt',
    grams: 200,
    proteinG: 20,
    carbsG: 30,
    fatG: 10,
    isDeleted: false,
    updatedAt: MORNING,
    ...fields,
  });

async function listLogNames(member, { date = TODAY, reader = member } = {}) {
  const { body } = await reader.api.get(`/members/${member.id}/days`).query({ from: date, to: date });
  return body[0].foodLogs.map(({ name }) => name);
}

test('the same request twice makes one row', async () => {
  const member = await createMember();
  const id = randomUUID();

  await Promise.all([saveLog(member, { id }), saveLog(member, { id })]);

  expect(await listLogNames(member)).toEqual(['Yoghurt']);
});

test('the same food logged twice makes two rows', async () => {
  const member = await createMember();

  await Promise.all([saveLog(member), saveLog(member)]);

  expect(await listLogNames(member)).toEqual(['Yoghurt', 'Yoghurt']);
});

test('an older write that arrives last is answered with the newer row', async () => {
  const member = await createMember();
  const id = randomUUID();
  await saveLog(member, { id, name: 'Newer', updatedAt: LATER_MORNING });

  const { body } = await saveLog(member, { id, name: 'Older' });

  expect(body.name).toBe('Newer');
});

test('an older write does not undo a deletion', async () => {
  const member = await createMember();
  const id = randomUUID();
  await saveLog(member, { id, isDeleted: true, updatedAt: LATER_MORNING });

  await saveLog(member, { id });

  expect(await listLogNames(member)).toEqual([]);
});

test('a log dated 2199 is refused', async () => {
  const { body } = await saveLog(await createMember(), { date: '2199-01-11' });

  expect(body.code).toBe('log_date_in_future');
});

test.each([
  ['a log dated tomorrow', { date: '2027-01-12' }],
  ['the deletion of a log dated 2199', { date: '2199-01-11', isDeleted: true }],
])('%s is accepted', async (_description, fields) => {
  expect((await saveLog(await createMember(), fields)).status).toBe(200);
});

test('a future updatedAt is clamped to server time', async () => {
  const { body } = await saveLog(await createMember(), { updatedAt: '2030-01-01T00:00:00Z' });

  expect(body.updatedAt).toBe(START_TIME.toISOString());
});

test("reusing another member's log id does not change that log", async () => {
  const [member, otherMember] = [await createMember(), await createMember()];
  const id = randomUUID();
  await saveLog(member, { id });

  await saveLog(otherMember, { id, name: 'Other', updatedAt: LATER_MORNING });

  expect(await listLogNames(member)).toEqual(['Yoghurt']);
});

test('a log made at 00:55 in Kolkata stays on that date for a coach in Los Angeles', async () => {
  const coach = await createStaff('coach', { timezone: 'America/Los_Angeles' });
  const member = await createMember({ coachId: coach.id, timezone: 'Asia/Kolkata' });

  await saveLog(member, { date: '2026-12-18', updatedAt: '2026-12-18T00:55:00+05:30' });

  expect(await listLogNames(member, { date: '2026-12-18', reader: coach })).toEqual(['Yoghurt']);
});

describe('after a lapse', () => {
  const BEFORE_LAPSE = { date: '2026-12-30', updatedAt: '2026-12-30T08:00:00Z' };

  test.each([
    ['made before it is accepted', BEFORE_LAPSE, 200],
    ['made after it is refused', { ...BEFORE_LAPSE, updatedAt: MORNING }, 403],
    ['for a later day is refused, however it is dated', { ...BEFORE_LAPSE, date: TODAY }, 403],
  ])('a log %s', async (_, fields, expectedStatus) => {
    const { status } = await saveLog(await createMember({ status: 'lapsed' }), fields);

    expect(status).toBe(expectedStatus);
  });
});
