import { existsSync, readdirSync, rmSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { mediaFiles } from '../../src/db/schema/media.js';
import { MAX_MEMBER_MEDIA_BYTES } from '../../src/domain/media/media.js';
import {
  createFormCheckFields,
  sendFormCheck,
  sendPhoto,
  setStoredSize,
  startPartialUpload,
  uploadFile,
  VIDEO,
} from '../media/fixtures.js';
import { downloadExport } from '../settings/downloadExport.js';
import { connectMember, startFaultServer } from './faultServer.js';

const { context, createEmptyDatabase, createMember, databaseUrl, db, startProcess } =
  await startFaultServer();
const { MEDIA_DIRECTORY } = context.config;
const JOB_TIMEOUT = { timeout: 20_000 };

async function findEntryPath(mediaId: string): Promise<string | undefined> {
  const [file] = await db.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId));
  return file && path.join(MEDIA_DIRECTORY, file.storageKey);
}

/** Queues the hourly job for the release process on `jobDatabaseUrl`, and waits until it has succeeded. */
async function runCleanup(jobDatabaseUrl: string): Promise<void> {
  const client = new pg.Client(jobDatabaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`select graphile_worker.add_job('cleanUpMedia')`);
  const query = `select from graphile_worker.jobs where task_identifier in ('cleanUpMedia', 'deleteStoredFiles')`;
  await expect.poll(async () => (await client.query(query)).rowCount, JOB_TIMEOUT).toBe(0);
}

/** Leaves a partial file and an `uploading` row that is 4 hours old. Returns the entry's path. */
async function killUpload(member, fields = createFormCheckFields()) {
  const killedProcess = await startProcess();
  startPartialUpload(killedProcess.url, member, fields);
  await expect
    .poll(async () => existsSync(`${await findEntryPath(fields.id)}/source`), JOB_TIMEOUT)
    .toBe(true);
  await killedProcess.stop('SIGKILL');
  await db
    .update(mediaFiles)
    .set({ uploadStartedAt: subHours(new Date(), 4) })
    .where(eq(mediaFiles.id, fields.id));
  return findEntryPath(fields.id);
}

test('a process on an empty database deletes nothing from MEDIA_DIRECTORY', async () => {
  const entryPath = await findEntryPath((await sendFormCheck(await createMember())).media.id);
  const modifiedAt = subDays(new Date(), 30);
  utimesSync(entryPath, modifiedAt, modifiedAt);
  const emptyDatabaseUrl = await createEmptyDatabase();
  await startProcess(emptyDatabaseUrl, { MEDIA_DIRECTORY });

  await runCleanup(emptyDatabaseUrl);

  expect(readdirSync(entryPath)).toEqual(['full.mp4']);
});

test('the partial file of a killed upload is deleted', async () => {
  const entryPath = await killUpload(await createMember());
  await startProcess();

  await runCleanup(databaseUrl);

  expect(existsSync(entryPath)).toBe(false);
});

test('the partial file of a killed upload is deleted after its retry', async () => {
  const [member, fields] = [await createMember(), createFormCheckFields()];
  const entryPath = await killUpload(member, fields);

  await uploadFile(connectMember(await startProcess(), member), fields, VIDEO).expect(200);

  await expect.poll(() => existsSync(entryPath), JOB_TIMEOUT).toBe(false);
});

test("a deleted account's stored and partial files are deleted", async () => {
  const member = await createMember();
  const entryPaths = [await findEntryPath((await sendPhoto(member)).media.id), await killUpload(member)];
  const { api } = connectMember(await startProcess(), member);

  await api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts: false }).expect(204);

  await expect.poll(() => entryPaths.filter(existsSync), JOB_TIMEOUT).toEqual([]);
});

test('an upload beyond MAX_MEMBER_MEDIA_BYTES is refused with the limit', async () => {
  const member = connectMember(await startProcess(), await createMember());
  await setStoredSize(db, (await sendFormCheck(member)).media.id, MAX_MEMBER_MEDIA_BYTES);

  const { body } = await uploadFile(member, createFormCheckFields(), VIDEO);

  expect(body).toMatchObject({
    code: 'media_limit_reached',
    detail: expect.stringContaining(`MAX_MEMBER_MEDIA_BYTES ${20 * 1024 ** 3}`),
  });
});

test('an export with one stored file missing has the other files, and names the missing one', async () => {
  const member = connectMember(await startProcess(), await createMember());
  const [{ media: photo }, { media: video }] = [await sendPhoto(member), await sendFormCheck(member)];
  rmSync(await findEntryPath(photo.id), { recursive: true });

  const { entries, readRows } = await downloadExport(member);

  expect(Object.keys(entries).filter((name) => name.startsWith('media/'))).toEqual([
    `media/form_check/${video.id}.mp4`,
  ]);
  expect(readRows('missing_files')).toMatchObject([
    { entryName: `media/progress_photo/${photo.id}.jpg`, pose: 'front' },
  ]);
});
