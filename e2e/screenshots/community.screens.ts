import { callApi, createAccount, expect, signInAccount, test } from './fixtures';

test('community', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/community');
  await expect(page.getByText('First full push-up')).toBeVisible();
  await capture(page, 'feed');
  await page.getByRole('button', { name: "Options for Ana Lima's post" }).click();
  await capture(page, 'post-menu');
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await capture(page, 'report');
  await page.reload();
  await page.getByRole('radio', { name: 'Food' }).click();
  await expect(page.getByText('Recipes, meal prep')).toBeVisible();
  await capture(page, 'topic');
  await page.getByText('Vegetarians:').click();
  await expect(page.getByText('Edamame')).toBeVisible();
  await capture(page, 'post');
  await page.goto('/community/new');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await capture(page, 'new-post');
  await page.goto('/community/guidelines');
  await expect(page.getByText("You haven't blocked anyone.")).toBeVisible();
  await capture(page, 'guidelines');
});

test('a suspended member', async ({ openDemo, capture }) => {
  const member = await createAccount({ displayName: 'Robin Hale' });
  await callApi(await signInAccount('rosa@example.com'), 'PUT', `/members/${member.id}/forum-suspension`, {
    dayCount: 7,
  });
  const page = await openDemo(member, '/community');
  await expect(page.getByText('Your posting is paused')).toBeVisible();
  await capture(page, 'suspended');
});

test('moderation', async ({ openDemo, capture }) => {
  const page = await openDemo('avery', '/manage/moderation');
  await expect(page.getByText('Hidden by reports')).toBeVisible();
  await capture(page, 'moderation');
  await page.getByRole('button', { name: "Options for Jade Okafor's post" }).click();
  await page.getByRole('button', { name: 'Suspend posting' }).click();
  await capture(page, 'suspend');
  for (const [name, text] of [
    ['suspensions', /Until|Everyone can post/],
    ['held-terms', 'diet pills'],
    ['topics', 'Say hello'],
  ] as const) {
    await page.goto(`/moderation/${name}`);
    await expect(page.getByText(text)).toBeVisible();
    await capture(page, name);
  }
  await page.getByText('Say hello').click();
  await capture(page, 'edit-topic');
});
