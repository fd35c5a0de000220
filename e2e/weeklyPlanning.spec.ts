import { callApi, callControl, createAccount, expect, test, type Account } from './support/fixtures';

const MEMBER_COUNT = 60;
const MAX_TAP_COUNT = 5;

async function createDraftedMember(coach: Account, index: number): Promise<Account> {
  const member = await createAccount({ coachId: coach.id, displayName: `Member ${index + 1}` });
  await callControl('POST', `/members/${member.id}/weekly-draft`);
  return member;
}

async function listNotificationTitles(member: Account): Promise<string[]> {
  const { items } = await callApi(member, 'GET', '/me/notifications');
  return items.map(({ title }: { title: string }) => title);
}

test('a coach publishes a week for 60 members in at most 5 taps, and each is notified once', async ({
  openApp,
}) => {
  test.slow();
  const coach = await createAccount({ role: 'coach' });
  await callApi(await createAccount({ role: 'lead' }), 'POST', '/starter-recipes');
  const members: Account[] = [];
  for (let index = 0; index < MEMBER_COUNT; index++) members.push(await createDraftedMember(coach, index));
  let tapCount = 0;
  const page = await openApp(coach, '/', {
    async preparePage(newPage) {
      await newPage.exposeFunction('countTap', () => tapCount++);
      await newPage.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
    },
  });

  await page.getByRole('button', { name: /^Next week's plans/ }).click();
  await test.step('the first response is lost', async () => {
    await page.route(
      '**/weekly-plans/publications',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await page.getByRole('button', { name: 'Publish 60 plans' }).click();
    await page.getByRole('button', { name: 'Try again' }).click();
  });

  await expect(page.getByText('60 plans published.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Everyone is planned')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  for (const member of members)
    expect(await listNotificationTitles(member)).toEqual(['Your next week is ready']);
});
