import { callApi, createAccount, expect, signInAccount, test } from './fixtures';

test('weekly plans', async ({ openDemo, capture }) => {
  const page = await openDemo('dana');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  await capture(page, 'roster');
  await page.getByRole('button', { name: /^Next week's plans/ }).click();
  await expect(page.getByText(/^Drafted for/)).toBeVisible();
  await capture(page, 'list');

  await page.getByRole('button', { name: /Ana Lima.*Her program ends/ }).click();
  await expect(page.getByText('Show all 7 days')).toBeVisible();
  await capture(page, 'member');
  await page.goBack();

  const maya = await signInAccount('maya@example.com');
  await page.route('**/weekly-plans/publications', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: /^Publish \d/ }).click();
  await expect(page.getByText(/We couldn't confirm/)).toBeVisible();
  await capture(page, 'unconfirmed');

  await callApi(maya, 'PATCH', `/members/${maya.id}/cooking-preferences`, { weeknightMinutes: 15 });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(/something changed/)).toBeVisible();
  await capture(page, 'report');

  const leadPage = await openDemo('rosa', '/weekly-plans');
  await leadPage.getByRole('radio', { name: 'Imani Brooks' }).click();
  await expect(leadPage.getByText('Chloe Martin')).toBeVisible();
  await capture(leadPage, 'lead');

  const emptyPage = await openDemo(await createAccount({ role: 'coach' }), '/weekly-plans');
  await expect(emptyPage.getByText('No plans are due')).toBeVisible();
  await capture(emptyPage, 'empty');
});

test('program successor', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const { items } = await callApi(lead, 'GET', '/program-templates');
  const { id } = items.find(({ title }: { title: string }) => title === 'Foundations');
  const page = await openDemo(lead, `/program-editor/${id}`);
  await expect(page.getByText('Followed by')).toBeVisible();
  await capture(page, 'successor-field');

  await page.getByText('Followed by').click();
  await expect(page.getByText('Repeat this program')).toBeVisible();
  await capture(page, 'successor-sheet');
});
