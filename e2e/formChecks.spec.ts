import { callApi, createAccount, expect, test } from './support/fixtures';
import { getSamplePath, pickFile } from './support/media';

test(
  'check 9: a form check is reviewed and the member is notified',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const coach = await createAccount({ role: 'coach' });
    const member = await createAccount({ coachId: coach.id });
    const page = await openApp(member, '/form-checks/new?exerciseName=Goblet squat');
    await pickFile(page, 'Choose from library', getSamplePath('squat.mp4'));
    await page.getByLabel('Note for your coach').fill('Am I going too deep?');
    await page.getByRole('button', { name: 'Send to my coach' }).click();
    await expect(page.getByRole('button', { name: /Goblet squat.*Waiting/ })).toBeVisible();

    const coachPage = await openApp(coach, '/reviews');
    await coachPage.getByRole('button', { name: /Maya Thompson.*Goblet squat/ }).click();
    await expect(coachPage.getByText('Am I going too deep?')).toBeVisible();
    await coachPage.getByRole('slider', { name: 'Video position' }).click();
    await coachPage.getByRole('button', { name: 'Point to 0:07' }).click();
    await coachPage.getByLabel('Your feedback').fill('Depth is great. Push your knees out here.');
    await coachPage.getByRole('button', { name: 'Send feedback' }).click();
    await expect(coachPage.getByText('All caught up')).toBeVisible();

    await expect(page.getByRole('button', { name: /Goblet squat.*Reviewed/ })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await page.getByRole('button', { name: /Your form check was reviewed/ }).click();
    await expect(page.getByText('Depth is great. Push your knees out here.')).toBeVisible();
    await page.getByRole('button', { name: 'Jump to 0:07' }).click();
    await expect
      .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => Math.floor(video.currentTime)))
      .toBe(7);
  },
);

test(
  'check 10: a 90 second video is rejected with the length limit',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openApp(await createAccount(), '/form-checks/new');

    await pickFile(page, 'Choose from library', getSamplePath('90-seconds.mp4'));

    await expect(
      page.getByText('That video is 1:30 long. Form checks can be up to 60 seconds.'),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send to my coach' })).toBeHidden();
  },
);

test('a failed upload survives a restart and is retried', async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach' });
  const page = await openApp(await createAccount({ coachId: coach.id }), '/form-checks/new');
  await page.route('**/media', (route) => route.abort());
  await pickFile(page, 'Record a video', getSamplePath('squat.mp4'));
  await page.getByRole('button', { name: 'Send to my coach' }).click();
  await expect(page.getByText('Upload failed')).toBeVisible();

  await page.unroute('**/media');
  await page.reload();
  await page.getByRole('button', { name: 'Retry upload' }).click();

  await expect(page.getByRole('button', { name: /Form check.*Waiting/ })).toBeVisible();
  expect((await callApi(coach, 'GET', '/review-queue')).totalCount).toBe(1);
});
