import { randomUUID } from 'node:crypto';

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

async function createPost(displayName: string, body: string) {
  const author = await createAccount({ displayName });
  const { topics } = await callApi(author, 'GET', '/forum');
  const fields = { topicId: topics.find(({ name }) => name === 'Food').id, parentId: null };
  const post = await callApi(author, 'PUT', `/forum/posts/${randomUUID()}`, { ...fields, body });
  const path = `/forum/posts/${post.id}`;
  const editPost = (nextBody: string) =>
    callApi(author, 'PUT', path, { ...fields, body: nextBody, version: post.version });
  return { author, path, editPost };
}

test('reported posts that were edited or deleted', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const reporter = await signInAccount('priya@example.com');
  for (const { post } of (await callApi(lead, 'GET', '/forum/moderation-queue')).items) {
    await callApi(lead, 'PUT', `/forum/posts/${post.id}/decision`, {
      decision: 'hide',
      version: post.moderationVersion,
    });
  }
  const edited = await createPost('Tess Marlow', 'Message me for 20% off the shakes I sell.');
  const deleted = await createPost('Robin Hale', 'Some of you clearly are not even trying.');
  await callApi(reporter, 'PUT', `${edited.path}/report`, { reason: 'spam', details: '' });
  await callApi(reporter, 'PUT', `${deleted.path}/report`, { reason: 'unkind', details: '' });
  await edited.editPost('Does anyone have a good shake recipe?');
  await callApi(deleted.author, 'DELETE', deleted.path);

  const page = await openDemo(lead, '/manage/moderation');
  await expect(page.getByText('What it says now')).toBeVisible();
  await capture(page, 'reported-edited');
  await page.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText('What it says now')).toBeHidden();
  await capture(page, 'reported-deleted');

  const authorPage = await openDemo(edited.author, '/notifications');
  await expect(authorPage.getByText('Your post was hidden')).toBeVisible();
  await capture(authorPage, 'hidden-notification');
  await authorPage.goto(edited.path.replace('/forum', '/community'));
  await expect(authorPage.getByText("This post isn't available")).toBeVisible();
  await capture(authorPage, 'post-unavailable');
});

test('edit conflicts', async ({ openDemo, capture }) => {
  const { author, editPost } = await createPost('Nell Avery', 'Overnight oats are saving my mornings.');
  const page = await openDemo(author, '/community');
  await page.getByRole('button', { name: "Options for Nell Avery's post" }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Your post').fill('Overnight oats with cherries are saving my mornings.');
  await editPost('Overnight oats are saving my mornings. I make five jars on Sunday.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'post-conflict');

  const lead = await signInAccount('rosa@example.com');
  const leadPage = await openDemo(lead, '/moderation/topics');
  await leadPage.getByText('Training').click();
  await leadPage.getByLabel('Name').fill('Workouts');
  const topic = (await callApi(lead, 'GET', '/forum')).topics.find(({ name }) => name === 'Training');
  await callApi(lead, 'PUT', `/forum/topics/${topic.id}`, { ...topic, description: 'Soreness and swaps.' });
  await leadPage.getByRole('button', { name: 'Save topic' }).click();
  await expect(leadPage.getByText('This changed while you were editing')).toBeVisible();
  await capture(leadPage, 'topic-conflict');
});

test('a community without topics', async ({ openDemo, capture }) => {
  for (const [account, title] of [
    ['maya', 'The community opens soon'],
    ['rosa', 'Open the community'],
  ]) {
    const page = await openDemo(account, '/community', {
      async preparePage(page) {
        const headers = { 'access-control-allow-origin': '*' };
        await page.route(/\/forum$/, (route) =>
          route.fulfill({ headers, json: { topics: [], suspension: null } }),
        );
        await page.route(/\/forum\/posts(\?|$)/, (route) =>
          route.fulfill({ headers, json: { items: [], nextCursor: null } }),
        );
      },
    });
    await expect(page.getByText(title)).toBeVisible();
    await capture(page, `no-topics-${account}`);
  }
});
