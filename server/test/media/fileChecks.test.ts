import { Readable } from 'node:stream';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { limitSize } from '../../src/services/media/storeFile.js';
import {
  createFormCheckFields,
  createImage,
  createPhotoFields,
  PHOTO,
  readSample,
  sendFormCheck,
  startMediaServer,
  uploadFile,
  VIDEO,
} from './fixtures.js';

const { anonymousApi, createMember, createStaff, getStorageKey, isStored } = await startMediaServer();
const member = await createMember();
const lead = await createStaff('lead');

const MEGABYTE = 1024 * 1024;
const padToSize = (file, byteCount) => Buffer.concat([file], byteCount);
const downloadFile = async (url) => (await anonymousApi.get(url).responseType('blob').expect(200)).body;

describe('a form check', () => {
  test('of 60 seconds is accepted', async () => {
    const { body } = await uploadFile(member, createFormCheckFields(), readSample('60-seconds.mp4'));

    expect(body).toMatchObject({ status: 'ready', durationSeconds: expect.closeTo(60, 0) });
  });

  test('of 90 seconds is refused although its fields and headers claim 30', async () => {
    const video = readSample('90-seconds.mp4');
    for (const boxName of ['mvhd', 'mdhd']) {
      const timescaleOffset = video.indexOf(boxName) + 16;
      video.writeUInt32BE(video.readUInt32BE(timescaleOffset) * 30, timescaleOffset + 4);
    }

    const { body } = await uploadFile(member, createFormCheckFields({ durationSeconds: 30 }), video);

    expect(body).toMatchObject({
      code: 'video_too_long',
      detail: 'durationSeconds 90 exceeds MAX_VIDEO_SECONDS 60',
    });
  });

  test('is stored without its location tag', async () => {
    const { media } = await sendFormCheck(member);

    expect(VIDEO.includes('+48.8584')).toBe(true);
    expect((await downloadFile(media.url)).includes('+48.8584')).toBe(false);
  });

  test('keeps its rotation', async () => {
    const { media } = await sendFormCheck(member);

    const stored = new Input({ source: new BufferSource(await downloadFile(media.url)), formats: [MP4] });
    expect(await (await stored.getPrimaryVideoTrack()).getRotation()).toBe(270);
  });

  test('keeps its audio track', async () => {
    const { media } = await sendFormCheck(member);

    const stored = new Input({ source: new BufferSource(await downloadFile(media.url)), formats: [MP4] });
    expect(await stored.getAudioTracks()).toHaveLength(1);
  });

  test.each([
    ['a text file named .mp4', Buffer.from('This is not a video.')],
    ['an empty file', Buffer.alloc(0)],
    ['an MP4 without a video track', readSample('audio-only.mp4')],
    ['a truncated video', VIDEO.subarray(0, 2000)],
    ['a photo', PHOTO],
  ])('that is %s is refused and leaves no file', async (_name, file) => {
    const fields = createFormCheckFields();

    const { body } = await uploadFile(member, fields, file, 'squat.mp4');

    expect(body.code).toBe('media_unsupported');
    expect(isStored(await getStorageKey(fields.id))).toBe(false);
  });
});

describe('a photo', () => {
  test('with EXIF rotation and GPS is stored upright without GPS', async () => {
    const photo = await createImage(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .jpeg()
      .toBuffer();

    const { body } = await uploadFile(member, createPhotoFields(), photo);

    for (const url of [body.url, body.thumbnailUrl]) {
      const { width, height, exif } = await sharp(await downloadFile(url)).metadata();
      expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
    }
  });

  test.each([
    ['48 MP', 8064, 6048],
    ['50 MP', 8160, 6144],
  ])('of %s is accepted', async (_name, width, height) => {
    const { body } = await uploadFile(
      member,
      createPhotoFields(),
      await createImage(width, height).jpeg().toBuffer(),
    );

    expect(body).toMatchObject({ status: 'ready', width: 2400 });
  });

  test('gets a thumbnail of at most 640 pixels', async () => {
    const { body } = await uploadFile(
      member,
      createPhotoFields(),
      await createImage(1280, 960).png().toBuffer(),
    );

    expect(await sharp(await downloadFile(body.thumbnailUrl)).metadata()).toMatchObject({
      width: 640,
      height: 480,
    });
  });

  test.each([
    ['a text file', Buffer.from('This is not a photo.')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('that is %s is refused', async (_name, file) => {
    const { body } = await uploadFile(member, createPhotoFields(), file, 'front.jpg');

    expect(body.code).toBe('media_unsupported');
  });
});

describe('the size limit', () => {
  test('accepts a photo of exactly 10 MB', async () => {
    const { body } = await uploadFile(member, createPhotoFields(), padToSize(PHOTO, 10 * MEGABYTE));

    expect(body.status).toBe('ready');
  });

  test.each([
    ['progress_photo', member, createPhotoFields(), 10],
    ['message_image', member, { kind: 'message_image', memberId: member.id }, 10],
    ['content_cover', lead, { kind: 'content_cover' }, 10],
    ['form_check', member, createFormCheckFields(), 100],
  ])('refuses a %s that is one byte over', async (_kind, user, fields, maxMegabytes) => {
    const { body } = await uploadFile(user, fields, Buffer.alloc(maxMegabytes * MEGABYTE + 1));

    expect(body).toMatchObject({ status: 413, code: 'media_too_large' });
  });

  test.each(['content_video', 'session_recording'])('of a %s is exactly 2 GB', async (kind) => {
    const chunks = Array(2048).fill(Buffer.alloc(MEGABYTE));
    const readChunks = (source) => Readable.from(limitSize(Readable.from(source), kind)).toArray();

    await expect(readChunks(chunks)).resolves.toHaveLength(2048);
    await expect(readChunks([...chunks, Buffer.alloc(1)])).rejects.toMatchObject({ code: 'media_too_large' });
  });
});

test("a lead's content video has no length limit", async () => {
  const { body } = await uploadFile(lead, { kind: 'content_video' }, readSample('90-seconds.mp4'));

  expect(body).toMatchObject({ status: 'ready', durationSeconds: 90 });
});
