import { screen, waitFor } from '@testing-library/react-native';

import { createCheckIn, WEEK_FIGURES } from '../../../../test/factories/coaching';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CheckInScreen } from './CheckInScreen';

function mockForm(overrides) {
  mockApi('get', '/members/:memberId/check-in-form', {
    date: '2027-01-11',
    dueDate: '2027-01-11',
    isDue: true,
    latestCheckIn: null,
    figures: WEEK_FIGURES,
    foodDays: [
      { date: '2027-01-08', kcal: 1600, proteinG: 130, isPreselected: true },
      { date: '2027-01-09', kcal: 1500, proteinG: 120, isPreselected: true },
      { date: '2027-01-10', kcal: 700, proteinG: 50, isPreselected: false },
    ],
    ...overrides,
  });
}

async function renderCheckIn(overrides = {}) {
  mockForm(overrides);
  const requests = mockApi('post', '/members/:memberId/check-ins', createCheckIn());
  return { ...(await renderWithProviders(<CheckInScreen />)), requests };
}

async function chooseRatings(user) {
  for (const name of [/^Energy 4/, /^Hunger 2/, /^Stress 3/])
    await user.press(await screen.findByLabelText(name));
}

test('sends the ratings and the ticked days', async () => {
  const { user, requests } = await renderCheckIn();
  await chooseRatings(user);
  await user.press(screen.getByLabelText(/January 9/));

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        energy: 4,
        hunger: 2,
        stress: 3,
        win: '',
        question: '',
        confirmedDates: ['2027-01-08'],
      },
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

test('calculates the mean kcal from the checked days', async () => {
  const { user } = await renderCheckIn();
  await screen.findByText('1,550');

  await user.press(screen.getByLabelText(/January 10/));

  expect(screen.getByText('1,267')).toBeOnTheScreen();
});

test('a retry after a lost response sends the same id', async () => {
  const { user } = await renderCheckIn();
  const requests = mockApi('post', '/members/:memberId/check-ins', createNetworkError());
  await chooseRatings(user);
  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));
  await screen.findByText(/offline/);

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.id).toBe(requests[0].body.id);
});

describe('after a check-in from another device', () => {
  async function sendRefusedCheckIn(repliedAt) {
    const { user } = await renderCheckIn();
    await chooseRatings(user);
    mockForm({ isDue: false, latestCheckIn: { id: 'other-check-in', repliedAt } });
    mockApi('post', '/members/:memberId/check-ins', createProblemResponse(409, 'check_in_not_due'));
    await user.press(screen.getByRole('button', { name: 'Send to my coach' }));
    return user;
  }

  test('the typed answers can replace the stored ones', async () => {
    const user = await sendRefusedCheckIn(null);
    await screen.findByText(/already checked in from another device/);
    const requests = mockApi('post', '/members/:memberId/check-ins', createCheckIn());

    await user.press(screen.getByRole('button', { name: 'Send these instead' }));

    await waitFor(() => expect(requests).toMatchObject([{ body: { id: 'other-check-in', energy: 4 } }]));
  });

  test('links to the reply when the stored check-in has one', async () => {
    await sendRefusedCheckIn('2027-01-11T09:00:00Z');

    expect(await screen.findByRole('button', { name: 'Read her reply' })).toBeOnTheScreen();
  });
});
