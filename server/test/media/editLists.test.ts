import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { describe, expect, test } from 'vitest';
import { createFormCheckFields, readSample, startMediaServer, uploadFile } from './fixtures.js';

const { anonymousApi, createMember, createStaff } = await startMediaServer();
const member = await createMember();

/** 10 frames a second with B-frames, and a key frame every 2 seconds. Its `moov` box is last. */
const SOURCE_VIDEO = readSample('90-seconds-with-sound.mp4');
const KEY_FRAME_INTERVAL_SECONDS = 2;

const readTimescale = (file, boxName, offset) => file.readUInt32BE(file.indexOf(boxName, offset) + 16);

/** `SOURCE_VIDEO`, with each track's edit list replaced by `[startSeconds, durationSeconds, rate]` entries. */
function applyEdits(...edits: number[][]): Buffer {
  let file = SOURCE_VIDEO;
  const movieOffset = file.lastIndexOf('moov');
  for (
    let offset = file.indexOf('elst', movieOffset);
    offset > 0;
    offset = file.indexOf('elst', offset + 4)
  ) {
    const box = Buffer.alloc(16 + 12 * edits.length);
    box.writeUInt32BE(box.length);
    box.write('elst', 4);
    box.writeUInt32BE(edits.length, 12);
    for (const [index, [startSeconds, durationSeconds, rate = 1]] of edits.entries()) {
      box.writeUInt32BE(durationSeconds * readTimescale(file, 'mvhd', movieOffset), 16 + 12 * index);
      box.writeInt32BE(startSeconds * readTimescale(file, 'mdhd', offset), 20 + 12 * index);
      box.writeInt32BE(rate * 0x10000, 24 + 12 * index);
    }
    const replacedSize = file.readUInt32BE(offset - 4);
    file = Buffer.concat([file.subarray(0, offset - 4), box, file.subarray(offset - 4 + replacedSize)]);
    for (const parentName of ['edts', 'trak', 'moov']) {
      const sizeOffset = file.lastIndexOf(parentName, offset) - 4;
      file.writeUInt32BE(file.readUInt32BE(sizeOffset) + box.length - replacedSize, sizeOffset);
    }
  }
  return file;
}

const uploadFormCheck = async (video) => (await uploadFile(member, createFormCheckFields(), video)).body;

async function listStoredTimestamps(media, getTrack) {
  const { body } = await anonymousApi.get(media.url).responseType('blob').expect(200);
  const track = await getTrack(new Input({ source: new BufferSource(body), formats: [MP4] }));
  const timestamps = [];
  for await (const packet of new EncodedPacketSink(track).packets()) timestamps.push(packet.timestamp);
  return timestamps;
}

describe('a 90 s form check', () => {
  test.each([
    ['at its end', [[0, 45]]],
    ['at its start', [[45, 45]]],
    ['at both ends', [[21, 45]]],
    [
      'by two adjacent edits',
      [
        [21, 20],
        [41, 25],
      ],
    ],
    [
      'with a slow motion edit',
      [
        [21, 40],
        [61, 20, 0.25],
      ],
    ],
  ])('trimmed %s to 45 s of footage is accepted with that duration', async (_name, edits) => {
    const media = await uploadFormCheck(applyEdits(...edits));

    expect(media).toMatchObject({ status: 'ready', durationSeconds: expect.closeTo(45, 0) });
  });

  test.each([
    ['video', (input) => input.getPrimaryVideoTrack()],
    ['audio', (input) => input.getPrimaryAudioTrack()],
  ])('keeps no trimmed %s beyond what decoding needs', async (_name, getTrack) => {
    const media = await uploadFormCheck(applyEdits([21, 45]));

    const timestamps = await listStoredTimestamps(media, getTrack);

    expect(Math.min(...timestamps)).toBeGreaterThan(-KEY_FRAME_INTERVAL_SECONDS);
    expect(Math.max(...timestamps)).toBeCloseTo(45, 0);
  });

  test('trimmed to 70 s is refused with that duration', async () => {
    expect(await uploadFormCheck(applyEdits([10, 70]))).toMatchObject({
      code: 'video_too_long',
      detail: 'durationSeconds 70 exceeds MAX_VIDEO_SECONDS 60',
    });
  });

  test('with a cut in its middle is refused', async () => {
    const { code } = await uploadFormCheck(applyEdits([0, 10], [60, 10]));

    expect(code).toBe('video_has_cuts');
  });
});

test('a content video has the duration of its edits', async () => {
  const lead = await createStaff('lead');

  const { body } = await uploadFile(lead, { kind: 'content_video' }, applyEdits([0, 10], [60, 15]));

  expect(body.durationSeconds).toBe(25);
});
