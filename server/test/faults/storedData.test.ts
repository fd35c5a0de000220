import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import {
  createFormCheckFields,
  getSubmission,
  sendFormCheck,
  startPartialUpload,
  VIDEO,
} from '../media/fixtures.js';
import { connectMember, createClient, listFoodLogIds, saveFoodLog, startFaultServer } from './faultServer.js';

const { context, createEmptyDatabase, createMember, databaseUrl, startProcess } = await startFaultServer();

const runProgram = promisify(execFile);

async function downloadMedia(releaseProcess, member, mediaId): Promise<Buffer> {
  const { body: media } = await createClient(releaseProcess, member).get(`/media/${mediaId}`).expect(200);
  return (await supertest(releaseProcess.url).get(media.url).responseType('blob').expect(200)).body;
}

test('an acknowledged upload survives a kill', async () => {
  const member = await createMember();
  const killedProcess = await startProcess();
  const { media } = await sendFormCheck(connectMember(killedProcess, member));
  const expectedBytes = await downloadMedia(killedProcess, member, media.id);

  await killedProcess.stop('SIGKILL');

  expect(await downloadMedia(await startProcess(), member, media.id)).toEqual(expectedBytes);
});

test('an upload that a kill interrupted is retried into the same submission', async () => {
  const member = await createMember();
  const killedProcess = await startProcess();
  const fields = createFormCheckFields();
  const getStatus = async () => (await getSubmission(member, fields.submissionId))?.status;
  startPartialUpload(killedProcess.url, member, fields);
  await expect.poll(getStatus).toBe('uploading');
  await killedProcess.stop('SIGKILL');

  await createClient(await startProcess(), member)
    .post(`/media/${fields.id}/retry`)
    .attach('file', VIDEO, 'video');

  expect(await getStatus()).toBe('pending');
});

test('a backup made as docs/deployment.md describes restores logs and media', async () => {
  const member = await createMember();
  const originalProcess = await startProcess();
  const { body: foodLog } = await saveFoodLog(originalProcess, member);
  const { media } = await sendFormCheck(connectMember(originalProcess, member));
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const [dumpFile, MEDIA_DIRECTORY] = ['sorrel.dump', 'media'].map((name) =>
    path.join(backupDirectory, name),
  );
  const restoredDatabaseUrl = await createEmptyDatabase();

  await runProgram('pg_dump', ['--format=custom', '--file', dumpFile, databaseUrl]);
  await cp(context.config.MEDIA_DIRECTORY, MEDIA_DIRECTORY, { recursive: true });
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    restoredDatabaseUrl,
    dumpFile,
  ]);

  const restoredProcess = await startProcess(restoredDatabaseUrl, { MEDIA_DIRECTORY });
  expect(await listFoodLogIds(restoredProcess, member)).toEqual([foodLog.id]);
  expect(await downloadMedia(restoredProcess, member, media.id)).toEqual(
    await downloadMedia(originalProcess, member, media.id),
  );
});
