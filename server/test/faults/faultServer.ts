import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { beforeEach, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/databases.js';
import { startReleaseProcess } from '../../dev/releaseProcess.js';
import { startTestServer } from '../support/testServer.js';

/** A past date, since the release process reads the real time. */
const LOG_DATE = '2025-01-06';

/** An in-process server that arranges data, on the real time that the release process reads. */
export async function startFaultServer() {
  const testServer = await startTestServer();
  const databaseUrl = testServer.context.config.DATABASE_URL;
  beforeEach(() => testServer.clock.setTime(new Date()));

  return {
    ...testServer,
    databaseUrl,
    async startProcess(processDatabaseUrl = databaseUrl, environment = {}) {
      const releaseProcess = await startReleaseProcess(processDatabaseUrl, environment);
      onTestFinished(() => void releaseProcess.stop('SIGKILL'));
      return releaseProcess;
    },
    async createEmptyDatabase() {
      const emptyDatabaseUrl = getSiblingDatabaseUrl(databaseUrl, 'empty');
      await dropDatabase(emptyDatabaseUrl);
      await createDatabaseIfMissing(emptyDatabaseUrl);
      return emptyDatabaseUrl;
    },
  };
}

export const createClient = ({ url }, { accessToken }) =>
  supertest.agent(url).auth(accessToken, { type: 'bearer' });

/** `member`, with `api` bound to `releaseProcess`. */
export const connectMember = (releaseProcess, member) => ({
  ...member,
  api: createClient(releaseProcess, member),
});

export function saveFoodLog(releaseProcess, member) {
  return createClient(releaseProcess, member).put(`/members/${member.id}/food-logs/${randomUUID()}`).send({
    date: LOG_DATE,
    name: 'Yoghurt',
    grams: 200,
    proteinG: 20,
    carbsG: 30,
    fatG: 10,
    isDeleted: false,
    updatedAt: new Date(),
  });
}

export async function listFoodLogIds(releaseProcess, member) {
  const { body } = await createClient(releaseProcess, member)
    .get(`/members/${member.id}/days`)
    .query({ from: LOG_DATE, to: LOG_DATE });
  return body[0].foodLogs.map(({ id }) => id);
}

/** Edits the current target. Returns the response of the read instead when that fails. */
export async function saveMacroTarget(releaseProcess, coach, member, kcal) {
  const client = createClient(releaseProcess, coach);
  const path = `/members/${member.id}/macro-target`;
  const current = await client.get(path);
  if (!current.ok) return current;
  const carbsG = Math.round((kcal - 974) / 4);
  return client
    .put(path)
    .send({ kcal, proteinG: 140, carbsG, fatG: 46, version: current.body.target?.version });
}

/** Jobs that are waiting, running or to be retried, apart from those scheduled over a minute ahead. */
export async function countDueJobs(db) {
  const { rowCount } = await db.execute(
    sql`select from graphile_worker.jobs where run_at < now() + interval '1 minute'`,
  );
  return rowCount;
}
