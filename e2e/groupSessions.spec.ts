import { createAccount, expect, test } from './support/fixtures';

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
