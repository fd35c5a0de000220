import { callApi, createAccount, expect, setOffline, test } from './support/fixtures';
import { IMAGE_PATH, pickFile, UNSUPPORTED_IMAGE } from './support/media';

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
