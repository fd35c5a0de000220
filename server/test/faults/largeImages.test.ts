import { describe, expect, test } from 'vitest';
import { IS_PEAK_MEMORY_REPORTED, readPeakResidentMb } from '../../dev/peakMemory.js';
import { createImage, createPhotoFields, uploadFile } from '../media/fixtures.js';
import { connectMember, startFaultServer } from './faultServer.js';

const { createMember, startProcess } = await startFaultServer();

/** Uploads `copyCount` copies of `image` at once, and measures the growth of the process's peak memory. */
async function uploadCopies(image: Buffer, copyCount: number) {
  const releaseProcess = await startProcess();
  const member = connectMember(releaseProcess, await createMember());
  const initialMegabytes = readPeakResidentMb(releaseProcess.child.pid);
  const responses = await Promise.all(
    Array.from({ length: copyCount }, () => uploadFile(member, createPhotoFields(), image)),
  );
  return {
    bodies: responses.map(({ body }) => body),
    addedMegabytes: readPeakResidentMb(releaseProcess.child.pid) - initialMegabytes,
  };
}

describe.runIf(IS_PEAK_MEMORY_REPORTED)('a release process', () => {
  test('refuses a PNG of 16,000 x 16,000 pixels without decoding it', async () => {
    const image = await createImage(16_000, 16_000)
      .toColourspace('b-w')
      .png({ progressive: true })
      .toBuffer();

    const { bodies, addedMegabytes } = await uploadCopies(image, 1);

    expect(bodies).toMatchObject([
      { code: 'image_too_many_pixels', detail: '16000 x 16000 pixels exceeds MAX_IMAGE_PIXELS 65000000' },
    ]);
    expect(addedMegabytes).toBeLessThan(100);
  });

  test('converts 8 concurrent 50 MP photos without multiplying its memory', async () => {
    // A progressive JPEG of this size takes about 300 MB to decode.
    const image = await createImage(8160, 6144)
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();

    const { bodies, addedMegabytes } = await uploadCopies(image, 8);

    expect(bodies.map(({ status }) => status)).toEqual(Array(8).fill('ready'));
    expect(addedMegabytes).toBeLessThan(700);
  });
});
