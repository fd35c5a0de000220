import { eq, inArray, sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, beforeEach, onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createDevApp } from '../../dev/devApp.js';
import { parseDevConfig } from '../../dev/devConfig.js';
import {
  insertMember,
  insertStaff,
  type MemberOptions,
  type UserOptions,
} from '../../dev/factories/accounts.js';
import { createFakeAdapters } from '../../dev/fakeAdapters.js';
import { loadExercises } from '../../src/db/loadExercises.js';
import { sessions, sessionTokens } from '../../src/db/schema/accounts.js';
import type { StaffRole } from '../../src/domain/enums.js';
import { sharpPictureRenderer } from '../../src/adapters/pictureRenderer.js';
import { generalJobs, mailJobs } from '../../src/jobs/index.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { createSorrelServer } from '../../src/server.js';
import { createAuthSession } from '../../src/services/accounts/authSessions.js';
import { deleteAccountRows } from './accountRows.js';
import { getTestDatabaseUrl, TEMPLATE_DATABASE_URL } from './databaseUrls.js';
import { createFakeClock, START_TIME } from './fakeClock.js';

/** Starts one more server on an existing database, as a second process would. */
export async function startServerOn(databaseUrl: string, clock: ReturnType<typeof createFakeClock>) {
  const config = parseDevConfig({ DATABASE_URL: databaseUrl, PORT: '0' });
  const server = await createSorrelServer(config, createLogger('error'), (infrastructure) => ({
    ...createFakeAdapters(infrastructure, clock),
    // Stores the SVG unrendered in both sizes, since many tests load the starter library and then run the jobs.
    pictureRenderer: {
      ...sharpPictureRenderer,
      renderSvg: async (svg: string) => Buffer.from(svg),
      renderThumbnail: async (image: Buffer) => image,
    },
  }));
  return { ...server, url: `http://127.0.0.1:${await server.listen(createDevApp(server.context))}` };
}

/** Connects a socket that closes when the test ends. Rejects if the handshake is refused. */
export function connectSocket(url: string, accessToken: string) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { accessToken },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise<typeof socket>((resolve, reject) => {
    socket.on('connect', () => resolve(socket)).on('connect_error', reject);
  });
}

const cloneTemplate = (databaseUrl: string) => createDatabaseIfMissing(databaseUrl, TEMPLATE_DATABASE_URL);

/** Starts a server on a new database for the calling test file. Await it once, at the top level. */
export async function startTestServer(createTestDatabase = cloneTemplate) {
  const databaseUrl = getTestDatabaseUrl(process.env.VITEST_POOL_ID ?? '0');
  await dropDatabase(databaseUrl);
  await createTestDatabase(databaseUrl);
  const clock = createFakeClock();
  const { context, pool, url, stop } = await startServerOn(databaseUrl, clock);
  const { db } = context;

  beforeEach(() => clock.setTime(START_TIME));
  afterAll(stop);

  const createClient = (accessToken: string) => supertest.agent(url).auth(accessToken, { type: 'bearer' });

  /** The access token does not expire, so that tests can advance the clock. */
  async function signInUser<User extends { id: string }>(user: User) {
    const { accessToken, refreshToken } = await createAuthSession(context, user.id);
    const sessionIds = db.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, user.id));
    await db
      .update(sessionTokens)
      .set({ accessExpiresAt: new Date('2100-01-01') })
      .where(inArray(sessionTokens.sessionId, sessionIds));
    return { ...user, accessToken, refreshToken, api: createClient(accessToken) };
  }

  /** Runs every queued job that is due. Scheduled jobs are tested by calling their `run`. */
  const runJobs = () =>
    runOnce({ ...createWorkerOptions(context, pool, [...generalJobs, ...mailJobs]), concurrency: 1 });

  const createMember = async (options?: MemberOptions) => signInUser(await insertMember(context, options));
  const createStaff = async (role: StaffRole, options?: UserOptions) =>
    signInUser(await insertStaff(context, role, options));

  /** Runs the queued jobs, then returns the notifications sent to the user. */
  async function listSentNotifications(userId: string) {
    await runJobs();
    return context.notifier.sentNotifications.filter((notification) => notification.userId === userId);
  }

  return {
    url,
    context,
    db,
    clock,
    runJobs,
    createClient,
    signInUser,
    anonymousApi: supertest(url),
    createMember,
    createStaff,
    listSentNotifications,
    /** For a test that causes a server error. Returns a mock that receives the error log until the test ends. */
    captureErrorLog() {
      const logError = vi.spyOn(context.logger, 'error').mockImplementation(() => {});
      onTestFinished(() => logError.mockRestore());
      return logError;
    },
    /** A coach, an assigned member, and the path of the member's resources. */
    async createCoachedMember(memberOptions?: MemberOptions) {
      const coach = await createStaff('coach');
      const member = await createMember({ coachId: coach.id, ...memberOptions });
      return { coach, member, path: `/members/${member.id}` };
    },
    async listNotificationTitles(user: { id: string }) {
      return (await listSentNotifications(user.id)).map(({ title }) => title);
    },
    /** For tests of organization-wide state. Empties `users`, every table that references it, and the job queue. */
    async deleteAllAccounts() {
      await deleteAccountRows(context);
      // `exercises` references `users` through `media_files`.
      await loadExercises(db);
      await db.execute(sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
    },
  };
}
