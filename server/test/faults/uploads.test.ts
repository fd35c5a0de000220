import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import {
  createFormCheckFields,
  getSubmission,
  sendFormCheck,
  startPartialUpload,
  uploadFile,
  VIDEO,
} from '../media/fixtures.js';
import { connectMember, startFaultServer } from './faultServer.js';

const { createMember, databaseUrl, startProcess } = await startFaultServer();

test('a process killed during an upload loses no acknowledged file', async () => {
  const member = await createMember();
  const killedProcess = await startProcess();
  const { media } = await sendFormCheck(connectMember(killedProcess, member));
  const fields = createFormCheckFields();
  startPartialUpload(killedProcess.url, member, fields);
  await expect.poll(async () => (await getSubmission(member, fields.submissionId))?.status).toBe('uploading');

  await killedProcess.stop('SIGKILL');
  const nextProcess = await startProcess();

  expect((await supertest(nextProcess.url).get(media.url)).status).toBe(200);
});

test('a media directory that cannot be written gives an error that names the setting', async () => {
  const pathBelowFile = `${fileURLToPath(import.meta.url)}/media`;
  const releaseProcess = await startProcess(databaseUrl, { MEDIA_DIRECTORY: pathBelowFile });

  const { body } = await uploadFile(
    connectMember(releaseProcess, await createMember()),
    createFormCheckFields(),
    VIDEO,
  );

  expect(body).toMatchObject({ status: 507, detail: 'MEDIA_DIRECTORY is full or not writable (ENOTDIR)' });
});
