import { findLimitViolation, MEDIA_LIMITS } from './mediaLimits';

const MEGABYTE = 1024 * 1024;

test.each([
  ['form_check', { durationSeconds: 60.5, sizeBytes: 100 * MEGABYTE }, null],
  ['form_check', { durationSeconds: null, sizeBytes: null }, null],
  [
    'form_check',
    { durationSeconds: 60.6, sizeBytes: 1 },
    'That video is 1:01 long. Form checks can be up to 60 seconds.',
  ],
  [
    'form_check',
    { durationSeconds: 30, sizeBytes: 100 * MEGABYTE + 1 },
    'That video is 100.1 MB. Form checks can be up to 100 MB.',
  ],
  [
    'progress_photo',
    { durationSeconds: null, sizeBytes: 10 * MEGABYTE + 1 },
    'That photo is 10.1 MB. Photos can be up to 10 MB.',
  ],
  ['progress_photo', { pixelCount: 8160 * 6144 }, null],
  [
    'progress_photo',
    { pixelCount: 16_000 * 16_000 },
    'That photo is 256 megapixels. Photos can be up to 65 megapixels.',
  ],
  [
    'content_video',
    { durationSeconds: 3600, sizeBytes: 2560 * MEGABYTE },
    'That video is 2.5 GB. Videos can be up to 2 GB.',
  ],
])('a %s of %j gives %j', (kind, file, expectedMessage) => {
  expect(findLimitViolation(file, MEDIA_LIMITS[kind])).toBe(expectedMessage);
});
