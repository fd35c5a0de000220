import { PREVIEW_STORAGE_KEYS } from '../../dev/preview/storageKeys';
import { getSamplePath, IMAGE_PATH, pickFile, UNSUPPORTED_IMAGE } from '../support/media';
import { createAccount, expect, setOffline, test } from './fixtures';

test('sending a form check', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount(), '/form-checks');
  await expect(page.getByText('No form checks yet')).toBeVisible();
  await capture(page, 'form-checks-empty');
  await page.getByRole('button', { name: 'New form check' }).click();
  await capture(page, 'form-check-start');
  await pickFile(page, 'Choose from library', getSamplePath('90-seconds.mp4'));
  await expect(page.getByText('That video is 1:30 long.')).toBeVisible();
  await capture(page, 'form-check-too-long');
  await pickFile(page, 'Choose from library', getSamplePath('squat.mp4'));
  await page.getByLabel('Exercise').fill('Goblet squat');
  await capture(page, 'form-check-preview');

  await page.route('**/media', (route) => route.abort());
  await page.getByRole('button', { name: 'Send to my coach' }).click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await capture(page, 'upload-failed');
  await page.route('**/media', () => undefined);
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(page.getByText(/^Uploading/)).toBeVisible();
  await capture(page, 'uploading');
});

test('shrinking a video', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/form-checks/new', {
    storage: { [PREVIEW_STORAGE_KEYS.isShrinkingStalled]: 'true' },
  });
  await pickFile(page, 'Choose from library', getSamplePath('squat.mp4'));
  await expect(page.getByText('Preparing your video')).toBeVisible();
  await capture(page, 'form-check-shrinking');
});

test('denied access', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/form-checks/new', {
    storage: { [PREVIEW_STORAGE_KEYS.isMediaAccessDenied]: 'true' },
  });
  await page.getByRole('button', { name: 'Record a video' }).click();
  await capture(page, 'camera-denied');
});

test('form check feedback', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/form-checks');
  await expect(page.getByText('Romanian deadlift')).toBeVisible();
  await capture(page, 'form-checks');
  await page.getByText('Romanian deadlift').click();
  await page.getByRole('button', { name: 'Jump to 0:01' }).click();
  await capture(page, 'form-check-feedback');

  await page.route(
    (url) => url.pathname.startsWith('/media/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('Romanian deadlift')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText('Video needs a connection')).toBeVisible();
  await capture(page, 'video-offline');
});

test('photos', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/progress');
  await page.getByRole('button', { name: 'New check' }).scrollIntoViewIfNeeded();
  await capture(page, 'progress-cards');
  await page.getByRole('button', { name: 'Timeline' }).click();
  await capture(page, 'timeline');
  await page.getByRole('button', { name: 'Compare photos' }).click();
  await capture(page, 'compare');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /Your posture has changed/ }).click();
  await capture(page, 'photo-set');
  await page.getByRole('button', { name: 'Front photo' }).click();
  await capture(page, 'viewer');
  await page.goto('/photos/new');
  await page.getByRole('button', { name: 'Add front photo' }).click();
  await capture(page, 'add-photos-menu');
  await pickFile(page, 'Choose from library', IMAGE_PATH);
  await capture(page, 'add-photos');
});

test('a refused photo', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount(), '/photos/new');
  for (const pose of ['front', 'side', 'back']) {
    await page.getByRole('button', { name: `Add ${pose} photo` }).click();
    await pickFile(page, 'Choose from library', pose === 'side' ? UNSUPPORTED_IMAGE : IMAGE_PATH);
    await expect(page.getByRole('button', { name: `Change ${pose} photo` })).toBeVisible();
  }
  await capture(page, 'add-photos-date');
  await page.getByRole('button', { name: 'Send to my coach' }).click();
  await expect(page.getByText("Your side photo wasn't added")).toBeVisible();
  await capture(page, 'timeline-refused-photo');
  await page.getByText("Your side photo wasn't added").click();
  await expect(page.getByRole('button', { name: 'Replace side photo' })).toBeVisible();
  await capture(page, 'photo-set-refused-photo');
  await page.getByRole('button', { name: 'Replace side photo' }).click();
  await pickFile(page, 'Choose from library', UNSUPPORTED_IMAGE);
  await expect(page.getByText('Not replaced.')).toBeVisible();
  await capture(page, 'photo-set-refused-replacement');
  await page.getByRole('button', { name: 'Leave out side photo' }).click();
  await expect(page.getByText("Side photo wasn't added", { exact: true })).toBeHidden();
  await page.getByRole('button', { name: /^Taken on/ }).click();
  await page.getByLabel('Taken on picker').fill('2024-06-15');
  await capture(page, 'photo-set-date', { subject: page.getByRole('button', { name: 'Save date' }) });
});

test('the export limit', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount(), '/settings/export');
  for (let exportCount = 0; exportCount < 10; exportCount++) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export my data' }).click();
    await download;
  }
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByText('You can export 10 times an hour.')).toBeVisible();
  await capture(page, 'export-limit');
});

test('reviews', async ({ openDemo, capture }) => {
  const page = await openDemo('rosa', '/reviews');
  await expect(page.getByText(/waiting · oldest first/)).toBeVisible();
  await capture(page, 'queue');
  await page.getByRole('button', { name: /Maya Thompson Goblet squat/ }).click();
  await page.getByRole('slider').click();
  await page.getByRole('button', { name: 'Speed 1×' }).click();
  await page.getByRole('button', { name: /^Point to/ }).click();
  await page.getByLabel('Your feedback').fill('Depth is great. Push your knees out over your toes here.');
  await capture(page, 'review-form-check');
  await page.goto('/reviews');
  await page.getByRole('button', { name: /Sana Khan/ }).click();
  await expect(page.getByLabel('Your feedback')).toBeVisible();
  await capture(page, 'review-photos');
});

test('an empty queue', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ role: 'coach' }), '/reviews');
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture(page, 'queue-empty');
});
