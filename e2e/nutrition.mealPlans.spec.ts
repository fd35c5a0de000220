import { callApi, createMemberWithTarget, expect, test } from './support/fixtures';

test('a household of four shops, cooks a batch, eats its leftovers and eats out', async ({ openApp }) => {
  const { coach, member } = await createMemberWithTarget('lead');
  await callApi(coach, 'POST', '/starter-recipes');
  const page = await openApp(member, '/cooking/preferences');
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const memberPath = `/members/${member.id}`;

  await test.step('set the household', async () => {
    for (let count = 1; count < 4; count++) await clickButton('Increase people at dinner');
    await expect
      .poll(() => callApi(member, 'GET', `${memberPath}/cooking-preferences`))
      .toMatchObject({ householdSize: 4 });
  });

  await test.step('draft and publish', async () => {
    const coachPage = await openApp(coach, `${memberPath}?tab=plan`);
    await coachPage.getByRole('button', { name: 'Draft 7 days' }).click();
    await expect(coachPage.getByText(/^Dinner for 4/)).toBeVisible();
    await coachPage.getByRole('button', { name: 'Publish and notify Maya' }).click();
    await expect(coachPage.getByText('Published. Maya has been notified.')).toBeVisible();
  });
  const { days } = await callApi(coach, 'GET', `${memberPath}/meal-plan`);
  const getTotalQuantity = async () => {
    const { generatedItems } = await callApi(member, 'GET', `${memberPath}/grocery-list`);
    return generatedItems.reduce((total: number, { quantity }: { quantity: number }) => total + quantity, 0);
  };

  await test.step('shop', async () => {
    await page.goto('/meals/groceries');
    await clickButton('Generate list');
    await page.getByRole('checkbox').first().click();
    await expect(page.getByText(/^1 of \d+ in your basket/)).toBeVisible();
  });

  await test.step('cook a batch', async () => {
    await page.getByRole('tab', { name: 'Plan' }).click();
    await clickButton(/^Dinner ·.*Cook 9 portions/);
    await expect(page.getByText(/^4 tonight, your lunch tomorrow and 4 for dinner/)).toBeVisible();
    await clickButton('Mark as eaten');
    await expect(page.getByRole('button', { name: 'Mark as not eaten' })).toBeVisible();
  });

  await test.step('eat its leftovers on the next day', async () => {
    await page.clock.setSystemTime(Date.now() + 24 * 60 * 60_000);
    await page.goto('/meals/plan');
    await expect(page.getByRole('button', { name: /^Lunch ·.*Leftovers from/ })).toContainText(
      days[0].meals[2].title,
    );
    await page.getByRole('checkbox', { name: 'Lunch eaten' }).click();
    await expect
      .poll(() => callApi(member, 'GET', `${memberPath}/days?from=${days[1].date}&to=${days[1].date}`))
      .toMatchObject([{ foodLogs: [{ plannedSlot: 'lunch', servings: days[1].meals[1].servings }] }]);
  });

  await test.step('eat out', async () => {
    const previousQuantity = await getTotalQuantity();
    await clickButton('Eating out');
    await page.getByRole('dialog').getByText('Dinner', { exact: true }).click();
    await expect(page.getByRole('button', { name: /^Dinner.*Eating out.*kcal set aside/ })).toBeVisible();
    await expect.poll(getTotalQuantity).toBeLessThan(previousQuantity);
  });
});
