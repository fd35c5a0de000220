import { callApi, createAccount, expect, setOffline, test, type OpenApp } from './support/fixtures';
import { getSamplePath, IMAGE_PATH, pickFile, UNSUPPORTED_IMAGE } from './support/media';

test('a private set added offline uploads later, and reaches the coach only when shared', async ({
  openApp,
}) => {
  const coach = await createAccount({ role: 'coach' });
  const page = await openApp(await createAccount({ coachId: coach.id }), '/photos/new');
  const listQueue = async () => (await callApi(coach, 'GET', '/review-queue')).items;
  for (const pose of ['front', 'side']) {
    await page.getByRole('button', { name: `Add ${pose} photo` }).click();
    await pickFile(page, 'Choose from library', IMAGE_PATH);
    await expect(page.getByRole('button', { name: `Change ${pose} photo` })).toBeVisible();
  }
  await page.getByRole('switch', { name: 'Keep to myself' }).click();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save for myself' }).click();
  await expect(page.getByText("Will upload when you're back online")).toBeVisible();
  await setOffline(page, false);
  await page.getByRole('button', { name: /Only you/ }).click();
  expect(await listQueue()).toEqual([]);

  await page.getByRole('button', { name: 'Side photo' }).click();
  await page.getByRole('button', { name: 'Delete photo', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Side photo' })).toBeHidden();
  await page.getByRole('switch', { name: 'Keep to myself' }).click();

  await expect.poll(listQueue).toMatchObject([{ files: [{ pose: 'front' }] }]);
});

test('an older set reaches the coach without its unsupported photo, then is completed and redated', async ({
  openApp,
}) => {
  const coach = await createAccount({ role: 'coach' });
  const page = await openApp(await createAccount({ coachId: coach.id }), '/photos/new');
  const listQueue = async () => (await callApi(coach, 'GET', '/review-queue')).items;
  for (const [pose, file] of [
    ['front', UNSUPPORTED_IMAGE],
    ['side', IMAGE_PATH],
  ] as const) {
    await page.getByRole('button', { name: `Add ${pose} photo` }).click();
    await pickFile(page, 'Choose from library', file);
    await expect(page.getByRole('button', { name: `Change ${pose} photo` })).toBeVisible();
  }
  await page.getByRole('button', { name: /^Taken on/ }).click();
  await page.getByLabel('Taken on picker').fill('2024-06-15');
  await page.getByRole('button', { name: 'Send to my coach' }).click();
  await page.getByText("Your front photo wasn't added").click();
  expect(await listQueue()).toMatchObject([{ date: '2024-06-15', files: [{ pose: 'side' }] }]);

  await page.getByRole('button', { name: 'Replace front photo' }).click();
  await pickFile(page, 'Choose from library', IMAGE_PATH);
  await expect(page.getByText('2 progress photos')).toBeVisible();
  await page.getByRole('button', { name: /^Taken on/ }).click();
  await page.getByLabel('Taken on picker').fill('2024-07-01');
  await page.getByRole('button', { name: 'Save date' }).click();

  await expect
    .poll(listQueue)
    .toMatchObject([{ date: '2024-07-01', files: [{ pose: 'front' }, { pose: 'side' }] }]);
});

test("a set that is made private leaves the coach's open viewer and queue", async ({ openApp }) => {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id, displayName: 'Maya Thompson' });
  const coachPage = await openApp(coach, '/reviews');
  const memberPage = await openApp(member, '/photos/new');
  await memberPage.getByRole('button', { name: 'Add front photo' }).click();
  await pickFile(memberPage, 'Choose from library', IMAGE_PATH);
  await expect(memberPage.getByRole('button', { name: 'Change front photo' })).toBeVisible();
  await memberPage.getByRole('button', { name: 'Send to my coach' }).click();
  await coachPage.getByRole('button', { name: /^Maya Thompson/ }).click();
  await coachPage.getByRole('button', { name: /^Front photo, \w+ \d/ }).click();
  await expect(coachPage.getByRole('button', { name: 'Close' })).toBeVisible();

  await memberPage.getByRole('button', { name: /Waiting/ }).click();
  await memberPage.getByRole('switch', { name: 'Keep to myself' }).click();

  await expect(coachPage.getByText("This isn't available any more")).toBeVisible();
  await expect(coachPage.getByRole('button', { name: 'Close' })).toBeHidden();
  await coachPage.getByRole('button', { name: 'Go back' }).click();
  await expect(coachPage.getByText('All caught up')).toBeVisible();
});

/** Uploads a form check as a member, and opens it from the coach's review queue. */
async function openNewFormCheck(openApp: OpenApp) {
  const coach = await createAccount({ role: 'coach' });
  const member = await createAccount({ coachId: coach.id });
  const page = await openApp(member, '/form-checks/new?exerciseName=Goblet squat');
  await pickFile(page, 'Choose from library', getSamplePath('squat.mp4'));
  await page.getByLabel('Note for your coach').fill('Am I going too deep?');
  await page.getByRole('button', { name: 'Send to my coach' }).click();
  await expect(page.getByRole('button', { name: /Goblet squat.*Waiting/ })).toBeVisible();
  const coachPage = await openApp(coach, '/reviews');
  await coachPage.getByRole('button', { name: /Maya Thompson.*Goblet squat/ }).click();
  return { page, coachPage };
}

test(
  'check 9: a form check is reviewed and the member is notified',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { page, coachPage } = await openNewFormCheck(openApp);

    await coachPage.getByLabel('Your feedback').fill('Depth is great.');
    await coachPage.getByRole('button', { name: 'Send feedback' }).click();

    await expect(page.getByRole('button', { name: /Goblet squat.*Reviewed/ })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await expect(page.getByRole('button', { name: /Your form check was reviewed/ })).toBeVisible();
  },
);

test("a form check's notification opens feedback that seeks to its time", async ({ openApp }) => {
  const { page, coachPage } = await openNewFormCheck(openApp);
  await expect(coachPage.getByText('Am I going too deep?')).toBeVisible();
  await coachPage.getByRole('slider', { name: 'Video position' }).click();
  await coachPage.getByRole('button', { name: 'Point to 0:07' }).click();
  await coachPage.getByLabel('Your feedback').fill('Push your knees out here.');
  await coachPage.getByRole('button', { name: 'Send feedback' }).click();
  await expect(coachPage.getByText('All caught up')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Your form check was reviewed/ }).click();
  await page.getByRole('button', { name: 'Jump to 0:07' }).click();

  await expect(page.getByText('Push your knees out here.')).toBeVisible();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => Math.floor(video.currentTime)))
    .toBe(7);
});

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
