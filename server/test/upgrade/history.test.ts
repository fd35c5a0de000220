import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { addLocalDays } from '../../src/domain/dates.js';
import { remuxStoredVideosJob } from '../../src/services/media/remuxStoredVideos.js';
import { TODAY } from '../support/fakeClock.js';
import { startUpgradedServer } from './upgradedServer.js';

/** One media entry of each kind, as commit c334b8e wrote it. Every row of that kind gets a copy. */
const VERSION_1_MEDIA_URL = new URL('version1Media/', import.meta.url);

/** Each query names its columns after the fields of the response. */
const VERSION_1_QUERIES = {
  members: `select users.id, email from users join intakes on member_id = users.id where role = 'member'`,
  targets: `select member_id, id, kcal, effective_from::text as "effectiveFrom" from macro_targets`,
  messages: `select member_id, id, body from messages`,
  checkIns: `select member_id, id, date::text, energy, win, question, reply from check_ins`,
  workoutLogs: `select member_id, id, date::text, rpe from workout_logs where not is_deleted`,
  photoSets: `select member_id, id, date::text, note, status from media_submissions where kind = 'progress_photo'`,
  formChecks: `select member_id, id, date::text, note, status from media_submissions where kind = 'form_check'`,
  foodLogs: `select member_id, id, date::text, name, protein_g as "proteinG" from food_logs where not is_deleted`,
  habitEntries: `select member_id, date::text, habit_key as "habitKey", source, value from habit_entries
    where value is not null`,
  mediaFiles: `select id, kind, storage_key, member_id from media_files where status = 'ready'`,
};

const version1Rows: Record<string, Record<string, string>[]> = {};

const { anonymousApi, context, runJobs, signInDemoUser, signInUser } = await startUpgradedServer(
  async (client) => {
    for (const [name, query] of Object.entries(VERSION_1_QUERIES))
      version1Rows[name] = (await client.query(query)).rows;
  },
);

for (const { kind, storage_key: storageKey } of version1Rows.mediaFiles) {
  const entryDirectory = path.join(context.config.MEDIA_DIRECTORY, storageKey);
  await cp(new URL(kind, VERSION_1_MEDIA_URL), entryDirectory, { recursive: true });
}
await runJobs();
await remuxStoredVideosJob.run(context);

async function listAllPages(api, url: string, query = {}) {
  const { items, nextCursor: cursor } = (
    await api
      .get(url)
      .query({ ...query, limit: 100 })
      .expect(200)
  ).body;
  return cursor ? [...items, ...(await listAllPages(api, url, { ...query, cursor }))] : items;
}

/** The demo seed has under 93 days of history. */
async function listDays(api, memberPath: string) {
  const days = [];
  for (const dayOffset of [-92, -61, -30]) {
    const range = { from: addLocalDays(TODAY, dayOffset), to: addLocalDays(TODAY, dayOffset + 30) };
    days.push(...(await api.get(`${memberPath}/days`).query(range).expect(200)).body);
  }
  return days;
}

async function readHistory(memberId: string) {
  const { api } = await signInUser({ id: memberId });
  const memberPath = `/members/${memberId}`;
  const days = await listDays(api, memberPath);
  return {
    targets: (await api.get(`${memberPath}/macro-targets`).expect(200)).body,
    messages: await listAllPages(api, `${memberPath}/messages`),
    checkIns: await listAllPages(api, `${memberPath}/check-ins`),
    workoutLogs: await listAllPages(api, `${memberPath}/workout-logs`),
    photoSets: await listAllPages(api, `${memberPath}/submissions`, { kind: 'progress_photo' }),
    formChecks: await listAllPages(api, `${memberPath}/submissions`, { kind: 'form_check' }),
    foodLogs: days.flatMap(({ foodLogs }) => foodLogs),
    habitEntries: days.flatMap(({ habitEntries }) => habitEntries),
  };
}

test.each(version1Rows.members)('returns the version 1 history of $email', async ({ id }) => {
  const history = await readHistory(id);

  for (const [name, items] of Object.entries(history)) {
    const expectedRows = version1Rows[name].filter((row) => row.member_id === id);
    const fieldNames = Object.keys(version1Rows[name][0]).filter((fieldName) => fieldName !== 'member_id');
    const serializeRows = (rows) => rows.map((row) => JSON.stringify(row, fieldNames)).sort();
    expect(serializeRows(items), name).toEqual(serializeRows(expectedRows));
  }
});

describe.each([
  ['progress_photo', 'url', 'full.jpg'],
  ['progress_photo', 'thumbnailUrl', 'thumbnail.jpg'],
  ['form_check', 'url', 'full.mp4'],
  ['content_video', 'url', 'full.mp4'],
  ['session_recording', 'url', 'full.mp4'],
])('the %s files of version 1', (kind, urlField, fileName) => {
  test(`are served unchanged at ${urlField}`, async () => {
    const expectedBytes = await readFile(new URL(`${kind}/${fileName}`, VERSION_1_MEDIA_URL));
    const files = version1Rows.mediaFiles.filter((file) => file.kind === kind);
    expect(files).not.toEqual([]);

    for (const { id, member_id: memberId } of files) {
      const { api } = await (memberId ? signInUser({ id: memberId }) : signInDemoUser('maya'));
      const { body: media } = await api.get(`/media/${id}`).expect(200);
      const { body: bytes } = await anonymousApi.get(media[urlField]).responseType('blob').expect(200);

      expect(expectedBytes.equals(bytes), `media ${id}`).toBe(true);
    }
  });
});
