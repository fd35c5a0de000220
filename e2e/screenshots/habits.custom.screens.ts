import { FAKE_NOTIFIER_STORAGE_KEY } from '../../dev/fakeNotifier';
import { expect, signInAccount, test } from './fixtures';

test('custom habit tiles', async ({ openDemo, capture }) => {
  const page = await openDemo('maya');
  await capture(page, 'custom-tiles', { subject: page.getByRole('button', { name: /^Vegetables/ }) });
});

test('custom habit editing', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/habits');
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const showChart = () =>
    page
      .getByRole('img', { name: /planned day/ })
      .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));

  await pressButton(/Pelvic floor/);
  await showChart();
  await capture(page, 'custom-yes-no');
  await pressButton(/Vegetables/);
  await showChart();
  await capture(page, 'custom-count');
  await pressButton(/change habit$/);
  await capture(page, 'custom-edit');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await pressButton('Add a habit');
  await capture(page, 'custom-suggestions');
  await pressButton('Write your own');
  await page.getByRole('radio', { name: 'A count' }).click();
  await pressButton('Save habit');
  await capture(page, 'custom-form-errors');
});

test('custom habit reminder', async ({ openDemo, capture }) => {
  const page = await openDemo('maya', '/reminders', {
    storage: { [FAKE_NOTIFIER_STORAGE_KEY]: JSON.stringify({ permission: 'granted' }) },
  });
  await page.getByRole('switch', { name: 'Pelvic floor', exact: true }).check();
  await capture(page, 'custom-reminder', { subject: page.getByText('Show its name') });
});

test('custom habits for the coach', async ({ openDemo, capture }) => {
  const maya = await signInAccount('maya@example.com');
  const page = await openDemo('dana', `/members/${maya.id}`);

  await page.getByRole('tab', { name: 'Logs' }).click();
  await page.getByRole('radio', { name: 'Vegetables' }).click();
  await expect(page.getByText('Assigned by a coach')).toBeVisible();
  await page.getByRole('heading', { name: /^Habits/ }).evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'custom-coach');
});
