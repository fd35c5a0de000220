import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { readSample, startMediaServer, uploadFile } from './fixtures.js';

const { anonymousApi, createStaff } = await startMediaServer();
const lead = await createStaff('lead');

async function uploadAndDownload(kind: string, video: Buffer): Promise<Buffer> {
  const { body: media } = await uploadFile(lead, { kind }, video);
  return (await anonymousApi.get(media.url).responseType('blob').expect(200)).body;
}

test.each(['content_video', 'session_recording'])('a %s tagged hev1 is stored as hvc1', async (kind) => {
  const storedVideo = await uploadAndDownload(kind, readSample('hev1.mp4'));

  const input = new Input({ source: new BufferSource(storedVideo), formats: [MP4] });
  expect(await (await input.getPrimaryVideoTrack()).getInternalCodecId()).toBe('hvc1');
});

test('a content_video tagged hvc1 keeps its bytes', async () => {
  const video = readSample('rotated-with-location.mov');

  expect((await uploadAndDownload('content_video', video)).equals(video)).toBe(true);
});
