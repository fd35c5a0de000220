import { callApi, createAccount, expect, setOffline, signInAccount, test } from './fixtures';

test('a shared log', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/progress');
  await expect(page.getByText('Period days')).toBeVisible();
  await page.getByText(/around your period/).scrollIntoViewIfNeeded();
  await capture(page, 'weight-chart');

  await page.getByRole('button', { name: /^Cycle and symptoms/ }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await capture(page, 'log');
  await setOffline(page, true);
  await page.getByRole('switch', { name: 'Share with my coach' }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'privacy-offline', { subject: page.getByText(/predict fertility/) });
  await page.getByRole('button', { name: 'Erase and turn off' }).click();
  await capture(page, 'erase');
});

test('Today and the check-in', async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await page.getByRole('checkbox', { name: 'Period today' }).click();
  await capture(page, 'today', { subject: page.getByText('Period day', { exact: true }) });

  const member = await signInAccount('maya@example.com');
  const { items } = await callApi(member, 'GET', `/members/${member.id}/check-ins`);
  const coachPage = await openDemo('avery', `/members/${member.id}/check-ins/${items[0].id}`);
  await coachPage.getByText('She shares this with you').scrollIntoViewIfNeeded();
  await capture(coachPage, 'check-in');
});

test('turning the log on in pregnancy', async ({ openDemo, capture }) => {
  const page = await openDemo(await createAccount({ intake: { lifeStage: 'pregnant' } }), '/cycle');
  await expect(page.getByText('Know your own pattern')).toBeVisible();
  await capture(page, 'off');
  await page.getByRole('button', { name: 'Turn on my log' }).click();
  await page.getByRole('checkbox', { name: 'Nausea' }).click();
  await capture(page, 'pregnant');
  await page.getByRole('switch', { name: 'Share with my coach' }).click();
  await capture(page, 'share');
});

test('an unspecified life stage', async ({ openDemo, capture }) => {
  const member = await createAccount({ intake: { lifeStage: 'pregnant_or_breastfeeding' } });
  const page = await openDemo(member, '/settings/intake');
  await page.getByRole('radio', { name: 'Rather not say' }).scrollIntoViewIfNeeded();
  await capture(page, 'life-stage');
});
