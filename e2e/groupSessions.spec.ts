import { callApi, createAccount, expect, test } from './support/fixtures';

test('the lead schedules a group session that a member adds to the calendar and joins', async ({
  openApp,
}) => {
  const [lead, member] = [await createAccount({ role: 'lead' }), await createAccount()];
  const leadPage = await openApp(lead, '/sessions/new');
  await leadPage.getByRole('textbox', { name: 'Title' }).fill('Protein, simply');
  await leadPage.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/protein');
  await leadPage.getByRole('button', { name: 'Schedule and notify members' }).click();
  await expect(leadPage.getByText('Session scheduled')).toBeVisible();

  const memberPage = await openApp(member, '/notifications');
  await memberPage.getByText('New session: Protein, simply').click();
  const eventText = memberPage.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await memberPage.getByRole('button', { name: 'Add to calendar' }).click();
  expect(await eventText).toContain('Protein, simply');

  await memberPage
    .context()
    .route('https://meet.example.com/**', (route) => route.fulfill({ body: 'Meeting' }));
  const meetingRequest = memberPage
    .context()
    .waitForEvent('request', (request) => request.url().includes('meet.example.com'));
  await memberPage.getByRole('button', { name: 'Join' }).click();
  expect((await meetingRequest).url()).toBe('https://meet.example.com/protein');
});

test('a correction after a lost response replaces the first attempt', async ({ openApp }) => {
  const lead = await createAccount({ role: 'lead' });
  const page = await openApp(lead, '/sessions/new');
  await page.route('**/group-sessions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox', { name: 'Title' }).fill('Slepe and recovery');
  await page.getByRole('textbox', { name: 'Meeting link' }).fill('meet.example.com/sleep');
  const firstRequest = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/group-sessions'),
  );
  await page.getByRole('button', { name: 'Schedule and notify members' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('textbox', { name: 'Title' }).fill('Sleep and recovery');
  await page.getByRole('button', { name: 'Schedule and notify members' }).click();

  await expect(page.getByText('Session scheduled')).toBeVisible();
  const { id } = (await firstRequest).postDataJSON();
  expect(await callApi(lead, 'GET', `/group-sessions/${id}`)).toMatchObject({ title: 'Sleep and recovery' });
});
