import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { memberProfiles } from '../../src/db/schema/members.js';
import { createAuthSession } from '../../src/services/accounts/authSessions.js';
import { startServerOn, startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, db, clock, anonymousApi, createCoachedMember, createMember, createStaff } =
  await startTestServer();

async function startSecondServer() {
  const server = await startServerOn(context.config.DATABASE_URL, clock);
  onTestFinished(server.stop);
  return server.url;
}

describe("another member's thread", () => {
  test.each([
    ['member', () => createMember()],
    ['coach', () => createStaff('coach')],
  ])('refuses every event of an unrelated %s', async (_role, createOutsider) => {
    const { member } = await createCoachedMember();
    const { result: message } = await (await connectUser(url, member)).sendMessage(member.id, 'Hello');
    const outsiderApp = await connectUser(url, await createOutsider());

    const replies = [
      await outsiderApp.joinThread(member.id),
      await outsiderApp.sendMessage(member.id, 'Hello'),
      await outsiderApp.markRead(message),
    ];

    expect(replies.map(({ problem }) => problem.code)).toEqual(['not_found', 'not_found', 'not_found']);
  });

  test('sends nothing to a member whose join was refused', async () => {
    const { member } = await createCoachedMember();
    const outsiderApp = await connectUser(url, await createMember());
    await outsiderApp.joinThread(member.id);

    await (await connectUser(url, member)).sendMessage(member.id, 'Hello');
    await outsiderApp.waitForRoundTrip();

    expect(outsiderApp.createdEvents).toEqual([]);
  });
});

describe('two servers on one database', () => {
  test("a message larger than PostgreSQL's 8,000-byte notification limit crosses them", async () => {
    const { coach, member } = await createCoachedMember();
    const coachApp = await connectUser(await startSecondServer(), coach);
    const body = '語'.repeat(4000);

    await (await connectUser(url, member)).sendMessage(member.id, body);

    await expect.poll(coachApp.listReceivedBodies).toEqual([body]);
  });

  test('signing out on one disconnects the socket on the other', async () => {
    const member = await createMember();
    const { socket } = await connectUser(await startSecondServer(), member);

    await anonymousApi.post('/auth/signout').send({ refreshToken: member.refreshToken });

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe("the end of a socket's access", () => {
  test('token expiry disconnects it', async () => {
    const { socket } = await connectUser(url, await createAuthSession(context, (await createMember()).id));

    clock.advance({ minutes: 15 });

    await expect.poll(() => socket.connected).toBe(false);
  });

  test("a lapse refuses the member's messages", async () => {
    const { member } = await createCoachedMember();
    const memberApp = await connectUser(url, member);
    clock.advance({ years: 1 });

    const { problem } = await memberApp.sendMessage(member.id, 'Hello');

    expect(problem.code).toBe('status_forbidden');
  });

  test('a lapse stops live delivery', async () => {
    const { coach, member } = await createCoachedMember();
    const memberApp = await connectUser(url, member);
    await memberApp.joinThread(member.id);
    clock.advance({ years: 1 });

    await (await connectUser(url, coach)).sendMessage(member.id, 'Take care');
    await memberApp.waitForRoundTrip();

    expect(memberApp.createdEvents).toEqual([]);
  });

  test('the history stays readable after a lapse', async () => {
    const { coach, member } = await createCoachedMember();
    clock.advance({ years: 1 });

    await (await connectUser(url, coach)).sendMessage(member.id, 'Take care');

    expect((await member.api.get(`/members/${member.id}/messages`)).body.items).toMatchObject([
      { body: 'Take care' },
    ]);
  });

  async function reassignJoinedThread() {
    const { coach, member } = await createCoachedMember();
    const newCoach = await createStaff('coach');
    const [formerCoachApp, newCoachApp] = [await connectUser(url, coach), await connectUser(url, newCoach)];
    await formerCoachApp.joinThread(member.id);
    await db.update(memberProfiles).set({ coachId: newCoach.id }).where(eq(memberProfiles.userId, member.id));
    return { member, formerCoachApp, newCoachApp };
  }

  test('reassignment moves live delivery to the new coach', async () => {
    const { member, formerCoachApp, newCoachApp } = await reassignJoinedThread();

    await (await connectUser(url, member)).sendMessage(member.id, 'Hello');
    await Promise.all([formerCoachApp.waitForRoundTrip(), newCoachApp.waitForRoundTrip()]);

    expect(formerCoachApp.listReceivedBodies()).toEqual([]);
    expect(newCoachApp.listReceivedBodies()).toEqual(['Hello']);
  });

  test("reassignment refuses the former coach's messages", async () => {
    const { member, formerCoachApp } = await reassignJoinedThread();

    const { problem } = await formerCoachApp.sendMessage(member.id, 'Hello');

    expect(problem.code).toBe('not_found');
  });
});
