import { readdir, readFile, writeFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { mediaFiles } from '../../src/db/schema/media.js';
import { getFileName } from '../../src/domain/media/media.js';
import { remuxStoredVideosJob } from '../../src/services/media/remuxStoredVideos.js';
import { readSample, VIDEO } from '../media/fixtures.js';
import { startUpgradedServer } from './upgradedServer.js';

const { context, db } = await startUpgradedServer();
const listDueFiles = () => db.select().from(mediaFiles).where(eq(mediaFiles.isRemuxCheckDue, true));

async function storeVideo({ kind, storageKey }, video: Buffer): Promise<string> {
  const filePath = context.mediaStorage.getPath(storageKey, getFileName(kind, 'full'));
  await context.mediaStorage.createEntry(storageKey);
  await writeFile(filePath, video);
  return filePath;
}

const [hev1File, hvc1File, damagedFile] = await listDueFiles();
const hev1Path = await storeVideo(hev1File, readSample('hev1.mp4'));
const hvc1Path = await storeVideo(hvc1File, VIDEO);
await storeVideo(damagedFile, Buffer.from('not a video'));
await remuxStoredVideosJob.run(context);

test('a stored hev1 video becomes hvc1', async () => {
  const input = new Input({ source: new BufferSource(await readFile(hev1Path)), formats: [MP4] });

  expect(await (await input.getPrimaryVideoTrack()).getInternalCodecId()).toBe('hvc1');
});

test('a remux leaves no temporary file', async () => {
  expect(await readdir(context.mediaStorage.getPath(hev1File.storageKey, ''))).toHaveLength(1);
});

test('a stored hvc1 video keeps its bytes', async () => {
  expect((await readFile(hvc1Path)).equals(VIDEO)).toBe(true);
});

test('no video is checked again, including a damaged one', async () => {
  expect(await listDueFiles()).toEqual([]);
});
