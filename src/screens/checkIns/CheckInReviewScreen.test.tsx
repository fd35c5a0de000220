import { screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import {
  createCheckIn,
  createMemberOverview,
  createRosterMember,
  TARGET,
} from '../../../test/factories/coaching';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { CheckInReviewScreen } from './CheckInReviewScreen';

const PROPOSED_TARGET = { kcal: 1683, proteinG: 140, carbsG: 176, fatG: 47 };
const ADJUSTMENT = {
  currentTarget: TARGET,
  estimate: { expenditureKcal: 1980, meanIntakeKcal: 1650, weeklyRateKg: -0.3, confirmedDayCount: 13 },
  missing: null,
  proposal: { target: PROPOSED_TARGET, goalFactor: 0.85, isStepLimited: false, cautions: [] },
};

async function renderReview({ adjustment = ADJUSTMENT, roster = [], replyResponse = createCheckIn() } = {}) {
  const rosterRequests = mockApi('get', '/roster', [createRosterMember(), ...roster]);
  mockApi('get', '/members/:memberId/overview', createMemberOverview());
  mockApi('get', '/members/:memberId/check-ins/:checkInId', createCheckIn());
  mockApi('get', '/members/:memberId/weekly-adjustment', adjustment);
  mockApi('post', '/members/:memberId/weekly-adjustment/meal-draft', {
    from: '2027-01-12',
    to: '2027-01-18',
    days: [],
  });
  const requests = mockApi('post', '/members/:memberId/check-ins/:checkInId/reply', replyResponse);
  const route = { params: { memberId: MEMBER_ID, checkInId: 'check-in-1' } };
  const { user, onNavigate } = await renderWithProviders(<CheckInReviewScreen route={route} />, {
    account: createStaff(),
  });
  await screen.findByText('Adjustment');
  await waitFor(() => expect(rosterRequests).toHaveLength(1));

  async function sendReply() {
    await user.paste(screen.getByLabelText('Your reply'), 'Great week!');
    await user.press(screen.getByLabelText(/^Send /));
    await screen.findByText(/Sent to Maya|offline/);
    return requests[0].body;
  }
  return { user, onNavigate, sendReply };
}

test('keeping her target sends no new one', async () => {
  const { user, sendReply } = await renderReview();

  await user.press(screen.getByText('Keep 1,659'));

  expect(await sendReply()).toEqual({ reply: 'Great week!', target: null, mealPlanFrom: null });
});

test('meals drafted before the targets were edited are not published', async () => {
  const { user, sendReply } = await renderReview();
  await user.press(screen.getByLabelText('Draft meals'));
  await screen.findByText('Meals · Jan 12–18');

  await user.paste(screen.getByLabelText('Calories'), '1750');

  expect(screen.getByText("The targets changed, so the last draft won't be sent.")).toBeOnTheScreen();
  expect(await sendReply()).toMatchObject({ target: { kcal: 1750 }, mealPlanFrom: null });
  await waitFor(() => expect(screen.getByLabelText('Draft meals')).toBeEnabled());
});

test('a draft that is left out of the reply is discarded', async () => {
  const requests = mockApi('delete', '/members/:memberId/meal-plan/draft');
  const { user } = await renderReview();
  await user.press(screen.getByLabelText('Draft meals'));

  await user.press(await screen.findByLabelText('Reply without these meals'));

  await waitFor(() => expect(requests.map(({ query }) => query)).toEqual([{ from: '2027-01-12' }]));
  await waitFor(() => expect(screen.getByLabelText('Draft meals')).toBeEnabled());
});

test('without enough data it says what is missing', async () => {
  const missing = { confirmedDayCount: 5, weighInCount: 1, spanDays: 0 };
  await renderReview({ adjustment: { ...ADJUSTMENT, estimate: null, proposal: null, missing } });

  expect(screen.getByText(/needs 5 more fully logged days, and 1 more weigh-in\./)).toBeOnTheScreen();
});

test('sending opens the next waiting check-in', async () => {
  const needs = [{ reason: 'check_in_waiting', since: '2027-01-11T08:00:00Z', checkInId: 'check-in-2' }];
  const { onNavigate, sendReply } = await renderReview({
    roster: [createRosterMember({ id: 'priya', needs })],
  });
  await screen.findByText('Send and open next');

  await sendReply();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('CheckInReview', { memberId: 'priya', checkInId: 'check-in-2' }),
  );
});

test('a failed send keeps the reply', async () => {
  const { sendReply } = await renderReview({ replyResponse: createNetworkError() });

  await sendReply();

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Great week!');
});
