import { randomUUID } from 'node:crypto';

import { callApi, createAccount, expect, test, type Account } from './support/fixtures';

async function createTopic(lead: Account, name: string): Promise<string> {
  const topicId = randomUUID();
  await callApi(lead, 'PUT', `/forum/topics/${topicId}`, {
    name,
    description: '',
    isStaffOnly: false,
    isArchived: false,
  });
  return topicId;
}

async function createPost(displayName: string, topicName: string, body: string) {
  const lead = await createAccount({ role: 'lead' });
  const author = await createAccount({ displayName });
  const topicId = await createTopic(lead, topicName);
  const postPath = `/forum/posts/${randomUUID()}`;
  await callApi(author, 'PUT', postPath, { topicId, parentId: null, body });

  async function reportPost(): Promise<Account> {
    const reporter = await createAccount();
    await callApi(reporter, 'PUT', `${postPath}/report`, { reason: 'harmful_advice', details: '' });
    return reporter;
  }

  async function dismissReports(): Promise<void> {
    const { moderationVersion } = await callApi(lead, 'GET', postPath);
    await callApi(lead, 'PUT', `${postPath}/decision`, { decision: 'dismiss', version: moderationVersion });
  }

  return { lead, author, topicId, reportPost, dismissReports };
}

test('dismissing the reports that hid a post restores it', async ({ openApp }) => {
  const body = 'Fasted walks work for me.';
  const { lead, reportPost } = await createPost('Ines Duarte', 'Walking', body);
  const reporter = await reportPost();
  await reportPost();
  await reportPost();
  const leadPage = await openApp(lead, '/manage/moderation');
  await expect(leadPage.getByText('Hidden by reports')).toBeVisible();
  await expect(leadPage.getByText('Harmful advice')).toHaveCount(3);

  await leadPage.getByRole('button', { name: 'Restore' }).click();

  await expect(leadPage.getByText('Nothing to review')).toBeVisible();
  const page = await openApp(reporter, '/community');
  await expect(page.getByText(body)).toBeVisible();
});

test(
  'check 12: a post reported by 3 members is hidden from everyone except the lead',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const body = 'Just skip dinner all week.';
    const { lead, author, topicId, reportPost, dismissReports } = await createPost(
      'Jade Okafor',
      'Food',
      body,
    );
    await reportPost();
    await reportPost();

    const page = await openApp(await createAccount(), '/community');
    await expect(page.getByText(body)).toBeVisible();
    await page.getByRole('button', { name: "Options for Jade Okafor's post" }).click();
    await page.getByRole('button', { name: 'Report' }).click();
    await page.getByRole('radio', { name: 'Harmful advice' }).click();
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText(body)).toBeHidden();
    for (const viewer of [author, await createAccount(), await createAccount({ role: 'coach' })]) {
      expect((await callApi(viewer, 'GET', `/forum/posts?topicId=${topicId}`)).items).toEqual([]);
    }
    const leadPage = await openApp(lead, '/manage/moderation');
    await expect(leadPage.getByText(body)).toBeVisible();

    // Cleanup: all flows share one moderation queue.
    await dismissReports();
  },
);

test('a lead opens a topic, a member posts in it, and a coach likes and replies', async ({ openApp }) => {
  const leadPage = await openApp(await createAccount({ role: 'lead' }), '/moderation/topics');
  await leadPage.getByRole('button', { name: 'New topic' }).click();
  await leadPage.getByLabel('Name').fill('Wins');
  await leadPage.getByRole('button', { name: 'Save topic' }).click();
  await expect(leadPage.getByRole('dialog')).toBeHidden();

  const page = await openApp(await createAccount(), '/community');
  await page.getByRole('radio', { name: 'Wins' }).click();
  await page.getByRole('button', { name: 'Write the first post' }).click();
  await page.getByLabel('Your post').fill('First full push-up today.');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('button', { name: 'First full push-up today.' })).toBeVisible();

  const coachPage = await openApp(await createAccount({ role: 'coach' }), '/community');
  await coachPage.getByRole('button', { name: 'First full push-up today.' }).click();
  await coachPage.getByRole('button', { name: 'Like, 0 likes' }).click();
  await coachPage.getByLabel('Your reply').fill('So proud of you.');
  await coachPage.getByRole('button', { name: 'Send reply' }).click();

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Dana Reyes replied to your post/ }).click();
  await expect(page.getByText('So proud of you.')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 like' })).toBeVisible();
});

test("a report reaches the lead's badge, and Hide clears the reporter's open screens", async ({
  openApp,
}) => {
  const body = 'Buy my meal replacement shakes.';
  const lead = await createAccount({ role: 'lead' });
  const author = await createAccount({ displayName: 'Tess Marlow' });
  const topicId = await createTopic(lead, 'Recipes');
  await callApi(author, 'PUT', `/forum/posts/${randomUUID()}`, { topicId, parentId: null, body });
  const leadPage = await openApp(lead, '/messages');
  const manageTab = leadPage.getByRole('tab', { name: /Manage/ });
  await expect(manageTab).toHaveAccessibleName('Manage');
  const page = await openApp(await createAccount(), '/community');

  await page.getByRole('button', { name: "Options for Tess Marlow's post" }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(manageTab).toHaveAccessibleName('Manage, 1 new');

  await page.getByRole('button', { name: body }).click();
  await expect(page.getByLabel('Your reply')).toBeVisible();
  await manageTab.click();
  await leadPage.getByRole('tab', { name: /Reports/ }).click();
  await leadPage.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText("This post isn't available")).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('radio', { name: 'Recipes' })).toBeVisible();
  await expect(page.getByText(body)).toBeHidden();

  await leadPage.getByRole('tab', { name: /Connect/ }).click();
  await leadPage.getByText('Community', { exact: true }).click();
  await leadPage.getByRole('button', { name: "Options for Tess Marlow's post" }).click();
  await leadPage.getByRole('button', { name: 'Show to everyone' }).click();
  await expect(page.getByText(body)).toBeVisible();

  await leadPage.getByRole('button', { name: "Options for Tess Marlow's post" }).click();
  await leadPage.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText(body)).toBeHidden();
});
