import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { getSampleUrl } from '../../dev/factories/media.js';
import { mediaFiles } from '../../src/db/schema/media.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

export const readSample = (fileName) => readFileSync(getSampleUrl(fileName));

/** Two seconds long. */
export const VIDEO = readSample('rotated-with-location.mov');
export const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
export const PHOTO = await createImage().jpeg().toBuffer();

export const uploadFile = (user, fields, file, fileName = 'upload') =>
  user.api
    .post('/media')
    .field({ id: randomUUID(), ...fields })
    .attach('file', file, fileName);

export const createFormCheckFields = (overrides = {}) => ({
  id: randomUUID(),
  kind: 'form_check',
  submissionId: randomUUID(),
  date: TODAY,
  ...overrides,
});

export const createPhotoFields = (overrides = {}) =>
  createFormCheckFields({
    kind: 'progress_photo',
    pose: 'front',
    photoCount: 1,
    isPrivate: false,
    ...overrides,
  });

async function sendSubmission(member, fields, file) {
  const { body } = await uploadFile(member, fields, file).expect(200);
  return { submissionId: fields.submissionId, media: body };
}

export const sendFormCheck = (member, overrides?) =>
  sendSubmission(member, createFormCheckFields(overrides), VIDEO);
export const sendPhoto = (member, overrides?) => sendSubmission(member, createPhotoFields(overrides), PHOTO);

export const getSubmission = async (user, submissionId) =>
  (await user.api.get(`/submissions/${submissionId}`)).body.submission;
export const listQueueIds = async (staff) =>
  (await staff.api.get('/review-queue')).body.items.map(({ id }) => id);

export async function startMediaServer() {
  const server = await startTestServer();
  const { context, db } = server;
  return {
    ...server,
    getStorageKey: async (mediaId) =>
      (await db.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId)))[0]?.storageKey,
    isStored: (storageKey) => existsSync(context.mediaStorage.getPath(storageKey, '')),
  };
}

/** Starts a form check upload on a socket and stops halfway through the file. Returns the open request. */
export function startPartialUpload(serverUrl, member, fields) {
  const partialRequest = request(`${serverUrl}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${member.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=B',
    },
  });
  // The test ends the request by destroying it or by killing the server.
  partialRequest.on('error', () => {});
  for (const [name, value] of Object.entries(fields)) {
    partialRequest.write(`--B\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`);
  }
  partialRequest.write('--B\r\nContent-Disposition: form-data; name="file"; filename="video"\r\n\r\n');
  partialRequest.write(VIDEO.subarray(0, VIDEO.length / 2));
  return partialRequest;
}

/** Makes `mediaId` count as `sizeBytes` toward its member's storage limit. */
export const setStoredSize = (db, mediaId, sizeBytes) =>
  db.update(mediaFiles).set({ sizeBytes }).where(eq(mediaFiles.id, mediaId));
