import { screen, waitFor } from '@testing-library/react-native';

import { createCheckIn, WEEK_FIGURES } from '../../../test/factories/coaching';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { CheckInScreen } from './CheckInScreen';

async function renderCheckIn(overrides = {}) {
  mockApi('get', '/members/:memberId/check-in-form', {
    date: '2027-01-11',
    dueDate: '2027-01-11',
    isDue: true,
    figures: WEEK_FIGURES,
    foodDays: [
      { date: '2027-01-08', kcal: 1600, isPreselected: true },
      { date: '2027-01-09', kcal: 1500, isPreselected: true },
      { date: '2027-01-10', kcal: 700, isPreselected: false },
    ],
    ...overrides,
  });
  const requests = mockApi('post', '/members/:memberId/check-ins', createCheckIn());
  return { ...(await renderWithProviders(<CheckInScreen />)), requests };
}

test('sends her ratings and the days that she left ticked', async () => {
  const { user, requests } = await renderCheckIn();
  for (const name of [/^Energy 4/, /^Hunger 2/, /^Stress 3/])
    await user.press(await screen.findByLabelText(name));
  await user.press(screen.getByLabelText(/January 9/));

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([
      { energy: 4, hunger: 2, stress: 3, win: '', question: '', confirmedDates: ['2027-01-08'] },
    ]),
  );
});

test('asks for the missing ratings instead of sending', async () => {
  const { user, requests } = await renderCheckIn();

  await user.press(await screen.findByRole('button', { name: 'Send to my coach' }));

  expect(await screen.findAllByText('Choose one.')).toHaveLength(3);
  expect(requests).toEqual([]);
});

test('says when the next check-in opens', async () => {
  await renderCheckIn({ isDue: false, dueDate: '2027-01-18' });

  expect(await screen.findByText('Your next check-in opens on Jan 18.')).toBeOnTheScreen();
});
