import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import {
  createCheckIn,
  createMacroTarget,
  createMemberOverview,
  createRosterMember,
} from '../../../../test/factories/coaching';
import { createMealPlanWeek } from '../../../../test/factories/nutrition';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CheckInReviewScreen } from './CheckInReviewScreen';

const PROPOSED_TARGET = { kcal: 1683, proteinG: 140, carbsG: 176, fatG: 47 };
const ADJUSTMENT = {
  currentTarget: createMacroTarget(),
  estimate: {
    expenditureKcal: 1980,
    meanIntakeKcal: 1650,
    weeklyRateKg: -0.3,
    confirmedDayCount: 13,
    dayCount: 21,
  },
  missing: null,
  implausibility: null,
  proposal: { target: PROPOSED_TARGET, goalFactor: 0.85, goalKcal: 1683, limit: null, cautions: [] },
};

async function renderReview({
  adjustment = ADJUSTMENT,
  roster = [],
  replyResponse = createCheckIn(),
  isWeightHidden = false,
} = {}) {
  const rosterRequests = mockApi('get', '/roster', [createRosterMember(), ...roster]);
  mockApi('get', '/members/:memberId/overview', createMemberOverview({ isWeightHidden }));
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

test('tells staff that the member hides weight', async () => {
  await renderReview({ isWeightHidden: true });

  expect(await screen.findByText(/She hides her weight/)).toBeOnTheScreen();
});

test('keeping the current target sends no target', async () => {
  const { user, sendReply } = await renderReview();

  await user.press(screen.getByText('Keep 1,659'));

  expect(await sendReply()).toMatchObject({ reply: 'Great week!', target: null, mealPlanFrom: null });
});

test('lists a meal that another coach changed in the draft', async () => {
  const { user } = await renderReview();
  const meal = {
    date: '2027-01-12',
    slot: 'lunch',
    title: 'Lentil soup',
    servings: 1,
    proteinG: 20,
    carbsG: 50,
    fatG: 10,
  };
  mockApi(
    'post',
    '/members/:memberId/check-ins/:checkInId/reply',
    createProblemResponse(409, 'edit_conflict'),
  );
  mockApi('get', '/members/:memberId/meal-plan', createMealPlanWeek({ meals: [meal] }));
  await user.press(screen.getByLabelText('Draft meals'));
  await screen.findByText('Meals · Jan 12–18');
  await user.paste(screen.getByLabelText('Your reply'), 'Great week!');

  await user.press(screen.getByLabelText(/^Send /));

  expect(await screen.findByText(/^Tue lunch: Lentil soup/)).toBeOnTheScreen();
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

test('replacing the planned meals is a choice that shows the grocery items that change', async () => {
  const { user } = await renderReview();
  const week = createMealPlanWeek();
  week.draft.groceryImpact = { replacedMealCount: 23, addedItemCount: 18, removedItemCount: 15 };
  const requests = mockApi('post', '/members/:memberId/weekly-adjustment/meal-draft', week);
  await fireEvent(screen.getByLabelText('Replace her planned meals'), 'valueChange', true);

  await user.press(screen.getByLabelText('Draft meals'));

  expect(await screen.findByText(/23 meals on her grocery list: 18 items to add, and 15/)).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { replacesPlannedMeals: true } }]);
});

test('a reply that is refused for the grocery list is sent again with the replacements that it then shows', async () => {
  const { user } = await renderReview();
  const week = createMealPlanWeek();
  week.draft.groceryImpact = { replacedMealCount: 23, addedItemCount: 18, removedItemCount: 15 };
  mockApi('get', '/members/:memberId/meal-plan', week);
  const requests = mockApi(
    'post',
    '/members/:memberId/check-ins/:checkInId/reply',
    createProblemResponse(409, 'meal_plan_replaces_groceries'),
  );
  await user.press(screen.getByLabelText('Draft meals'));
  await screen.findByText('Meals · Jan 12–18');
  await user.paste(screen.getByLabelText('Your reply'), 'Great week!');
  await user.press(screen.getByLabelText(/^Send /));
  await screen.findByText(/23 meals on her grocery list/);

  await user.press(screen.getByLabelText(/^Send /));

  await screen.findByText(/now on her grocery list/);
  expect(requests.map(({ body }) => body.confirmedReplacementCount)).toEqual([undefined, 23]);
});

test('a draft that is omitted from the reply is discarded', async () => {
  const requests = mockApi('delete', '/members/:memberId/meal-plan/draft');
  const { user } = await renderReview();
  await user.press(screen.getByLabelText('Draft meals'));

  await user.press(await screen.findByLabelText('Reply without these meals'));

  await waitFor(() => expect(requests.map(({ query }) => query)).toEqual([{ from: '2027-01-12' }]));
  await waitFor(() => expect(screen.getByLabelText('Draft meals')).toBeEnabled());
});

test('lists the missing data when no estimate is possible', async () => {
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

test('explains a proposal that is clamped to the minimum', async () => {
  const target = { kcal: 1200, proteinG: 96, carbsG: 129, fatG: 33 };
  const proposal = { ...ADJUSTMENT.proposal, target, goalKcal: 1105, limit: 'minimum' };
  await renderReview({ adjustment: { ...ADJUSTMENT, proposal } });

  expect(
    screen.getByText(/deficit gives 1,105 kcal\. That is under the minimum, so the proposal is 1,200\./),
  ).toBeOnTheScreen();
});

test('an implausible estimate shows the reason instead of its figure', async () => {
  const estimate = { ...ADJUSTMENT.estimate, expenditureKcal: -399 };
  await renderReview({ adjustment: { ...ADJUSTMENT, estimate, implausibility: 'too_low', proposal: null } });

  expect(screen.getByText(/far less than is likely, so there is no proposal/)).toBeOnTheScreen();
  expect(screen.queryByText(/399/)).toBeNull();
});

describe('after the member changes the target', () => {
  async function changeTarget() {
    const target = { ...PROPOSED_TARGET, kcal: 1850, carbsG: 217 };
    mockApi('get', '/members/:memberId/weekly-adjustment', {
      ...ADJUSTMENT,
      currentTarget: createMacroTarget({ kcal: 2000, version: 'version-2' }),
      proposal: { ...ADJUSTMENT.proposal, target, limit: 'step' },
    });
    await emitServerEvent('account:changed', { userId: createStaff().id });
    await screen.findByText(/this week's step is 1,850/);
  }

  test('unedited fields follow the new proposal and version', async () => {
    const { sendReply } = await renderReview();

    await changeTarget();

    expect(await sendReply()).toMatchObject({ target: { kcal: 1850, version: 'version-2' } });
  });

  test('edited fields keep their values and version', async () => {
    const { user, sendReply } = await renderReview();
    await user.paste(screen.getByLabelText('Calories'), '1750');

    await changeTarget();

    expect(await sendReply()).toMatchObject({ target: { kcal: 1750, version: 'version-1' } });
  });
});

test("typed text stays visible when another user's reply arrives", async () => {
  const { user } = await renderReview();
  await user.paste(screen.getByLabelText('Your reply'), 'Great week!');
  const repliedCheckIn = createCheckIn({ reply: 'Well done', repliedAt: '2027-01-11T09:00:00Z' });
  mockApi('get', '/members/:memberId/check-ins/:checkInId', repliedCheckIn);

  await emitServerEvent('account:changed', { userId: createStaff().id });

  expect(await screen.findByText(/yours wasn't sent/)).toBeOnTheScreen();
  expect(screen.getByText('Great week!')).toBeOnTheScreen();
});
