import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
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

/** Runs the first shell block after `heading` in docs/deployment.md. */
async function runDocumentedSteps(heading, environment) {
  const page = await readFile('../docs/deployment.md', 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(page.slice(page.indexOf(heading)));
  await runProgram('sh', ['-ec', script], { env: { ...process.env, ...environment } });
}

test('the documented backup and restore, each run twice, recover logs and media', async () => {
  const member = await createMember();
  const originalProcess = await startProcess();
  const { body: foodLog } = await saveFoodLog(originalProcess, member);
  const { media } = await sendFormCheck(connectMember(originalProcess, member));
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sorrel-backup-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  const BACKUP_DIRECTORY = path.join(temporaryDirectory, 'backups');
  const source = {
    BACKUP_DIRECTORY,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: context.config.MEDIA_DIRECTORY,
  };
  const target = {
    DATABASE_URL: await createEmptyDatabase(),
    MEDIA_DIRECTORY: path.join(temporaryDirectory, 'media'),
  };

  await runDocumentedSteps('### Backup', source);
  await runDocumentedSteps('### Backup', source);
  const BACKUP = path.join(BACKUP_DIRECTORY, (await readdir(BACKUP_DIRECTORY)).at(-1));
  await runDocumentedSteps('### Restore', { ...target, BACKUP });
  await runDocumentedSteps('### Restore', { ...target, BACKUP });

  const restoredProcess = await startProcess(target.DATABASE_URL, target);
  expect(await listFoodLogIds(restoredProcess, member)).toEqual([foodLog.id]);
  expect(await downloadMedia(restoredProcess, member, media.id)).toEqual(
    await downloadMedia(originalProcess, member, media.id),
  );
});
