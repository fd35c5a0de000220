import { addDaysToDate } from '../../src/utils/dates';
import { callApi, createAccount, expect, signInAccount, test, type Account } from './fixtures';

async function findByTitle(lead: Account, path: string, title: string) {
  const { items } = await callApi(lead, 'GET', path);
  return items.find((item: { title: string }) => item.title === title);
}

async function getScheduleDay(lead: Account, memberId: string, date: string) {
  const [day] = await callApi(lead, 'GET', `/members/${memberId}/schedule?from=${date}&to=${date}`);
  return day;
}

/** A new member with Foundations applied from today. */
async function createProgramMember() {
  const lead = await signInAccount('rosa@example.com');
  const member = await createAccount({ displayName: 'Isla Moreno' });
  const { today } = await callApi(lead, 'GET', `/members/${member.id}/overview`);
  const { id: templateId } = await findByTitle(lead, '/program-templates', 'Foundations');
  await callApi(lead, 'POST', `/members/${member.id}/template-applications`, {
    templateId,
    startDate: today,
  });
  const [workout] = (await getScheduleDay(lead, member.id, today)).items;
  return { lead, member, today, workout };
}

test('a corrected Day 1 for a cohort', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const { id: memberId } = await signInAccount('nora@example.com');
  const { today } = await callApi(lead, 'GET', `/members/${memberId}/overview`);
  const { id: templateId } = await findByTitle(lead, '/program-templates', 'Foundations');
  const { id: contentId } = await findByTitle(lead, '/content-items', 'Pilates core');
  const { items } = await callApi(lead, 'GET', '/group-sessions?period=upcoming&kind=onboarding');
  const { cohort } = items.find((item: unknown) => JSON.stringify(item).includes(memberId));
  const startDate = addDaysToDate(today, 7);
  await callApi(lead, 'POST', `/cohorts/${cohort.id}/template-applications`, { templateId, startDate });
  const { version } = await getScheduleDay(lead, memberId, startDate);
  await callApi(lead, 'PATCH', `/members/${memberId}/schedule`, {
    days: [{ date: startDate, version, contentIds: [contentId] }],
  });

  async function openPreview() {
    const page = await openDemo(lead, '/content/programs');
    await page.getByRole('button', { name: 'Apply Foundations' }).click();
    await page.getByRole('tab', { name: 'A cohort' }).click();
    await page.getByRole('button', { name: /cohort.*Nora/ }).click();
    await expect(page.getByText("Keep Nora's edited day")).toBeVisible();
    return page;
  }

  await capture(await openPreview(), 'apply-preview');
  const page = await openPreview();
  await page.getByRole('button', { name: 'Apply and notify' }).hover();
  await page.getByRole('switch').click();
  await capture(page, 'apply-overwrite');
  await page.getByRole('button', { name: 'Apply and notify' }).click();
  await expect(page.getByText(/^Applied to \d members?$/)).toBeVisible();
});

test('a move during an edit', async ({ openDemo, capture }) => {
  const { lead, member, today, workout } = await createProgramMember();
  const page = await openDemo(lead, `/members/${member.id}/program`);
  await page.getByRole('button', { name: 'Add, Today' }).click();
  await page.getByRole('button', { name: /Pilates core/ }).click();
  await callApi(member, 'POST', `/members/${member.id}/schedule/moves`, {
    contentId: workout.id,
    fromDate: today,
    toDate: addDaysToDate(today, 1),
  });
  await page.getByRole('button', { name: 'Save and notify Isla' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'editor-conflict');
  await page.getByRole('button', { name: 'Save and notify Isla' }).click();
  await expect(page.getByText("Isla's workouts are updated")).toBeVisible();
});

test('past days in the editor', async ({ openDemo, capture }) => {
  const { id: memberId } = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${memberId}/program`);
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('Done').first()).toBeVisible();
  await capture(page, 'editor-past');
});

test('a move out of a pause', async ({ openDemo, capture }) => {
  const { member, today, workout } = await createProgramMember();
  await callApi(member, 'POST', `/members/${member.id}/schedule/pauses`, {
    range: { from: today, to: addDaysToDate(today, 6) },
    reason: 'away',
  });
  const page = await openDemo(member, '/week');
  await page.getByRole('button', { name: `Move ${workout.title}, Today` }).click();
  await expect(page.getByRole('dialog').getByText('Rest day').first()).toBeVisible();
  await capture(page, 'move-from-pause');
});

test('a template changed during an edit', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const { id } = await findByTitle(lead, '/program-templates', 'Strong and steady');
  const page = await openDemo(lead, '/content/programs');
  await page.getByRole('button', { name: 'Edit Strong and steady' }).click();
  await page.getByLabel('Name').fill('Strong and steady II');
  const template = await callApi(lead, 'GET', `/program-templates/${id}`);
  const [firstDay, ...laterDays] = template.days.map((items: { id: string }[]) =>
    items.map((item) => item.id),
  );
  await callApi(lead, 'PUT', `/program-templates/${id}`, {
    ...template,
    days: [firstDay.slice(0, -1), ...laterDays],
  });
  await page.getByRole('button', { name: 'Save program' }).click();
  await expect(page.getByText('This changed while you were editing')).toBeVisible();
  await capture(page, 'template-conflict');
});
