import { screen, within } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createRosterMember } from '../../../../test/factories/coaching';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import type { RosterMember } from '../../../api/generated';
import { RosterScreen } from './RosterScreen';

const PRIYA = createRosterMember({
  id: 'priya',
  displayName: 'Priya Nair',
  needs: [
    { reason: 'check_in_waiting', since: '2020-01-01T00:00:00Z', checkInId: 'check-in-1' },
    { reason: 'no_logs', dayCount: 4 },
  ],
});
const ZOE = createRosterMember({
  id: 'zoe',
  displayName: 'Zoë Park',
  latestLog: { kind: 'habit', daysAgo: 0, habitKey: 'water_ml', value: 500 },
});

function renderRoster(response = [PRIYA, ZOE]) {
  mockApi('get', '/roster', response);
  return renderWithProviders(<RosterScreen />, { account: createStaff() });
}

test("a row shows the member's needs, or else the latest log", async () => {
  await renderRoster();

  expect(
    await screen.findByLabelText(
      'Priya Nair, Check-in to answer, No logs for 4 days, food logged on 5 days of 7, protein met on 3, 82% adherence',
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Zoë Park, Logged today · Water 500 ml, food logged on 5 days of 7, protein met on 3, 82% adherence',
    ),
  ).toBeOnTheScreen();
});

test('a row omits the latest log when its top need is no_logs', async () => {
  await renderRoster([
    createRosterMember({
      needs: [{ reason: 'no_logs', dayCount: 4 }],
      latestLog: { kind: 'habit', daysAgo: 4, habitKey: 'water_ml', value: 500 },
    }),
  ]);

  expect(await screen.findByText('No logs for 4 days')).toBeOnTheScreen();
  expect(screen.queryByText(/^Logged 4 days ago/)).toBeNull();
});

test('a search ignores case, accents and word order', async () => {
  const { user } = await renderRoster();

  await user.paste(await screen.findByLabelText('Search 2 members'), ' PARK zoe');

  expect(screen.getByText('Zoë Park')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('under the check-ins filter, a row opens the pending check-in', async () => {
  const { user, onNavigate } = await renderRoster();
  await user.press(await screen.findByRole('radio', { name: 'Check-ins 1' }));

  await user.press(screen.getByText('Priya Nair'));

  expect(onNavigate).toHaveBeenCalledWith('CheckInReview', { memberId: 'priya', checkInId: 'check-in-1' });
});

test('under the messages filter, a row opens the thread', async () => {
  const needs = [{ reason: 'unanswered_message', since: '2020-01-01T00:00:00Z' }];
  const { user, onNavigate } = await renderRoster([{ ...PRIYA, needs }]);
  await user.press(await screen.findByRole('radio', { name: 'Messages 1' }));

  await user.press(screen.getByText('Priya Nair'));

  expect(onNavigate).toHaveBeenCalledWith('Thread', { memberId: 'priya' });
});

test("opens next week's plans", async () => {
  const { user, onNavigate } = await renderRoster();

  await user.press(await screen.findByRole('button', { name: "Next week's plans" }));

  expect(onNavigate).toHaveBeenCalledWith('WeeklyPlans', { coachId: undefined });
});

test('shows the empty state to a coach without members', async () => {
  await renderRoster([]);

  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});

test('an unreachable server shows the offline state', async () => {
  await renderRoster(createNetworkError());

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('a row shows the pending review count beside a more urgent need', async () => {
  await renderRoster([{ ...PRIYA, pendingReviewCount: 4 }]);

  expect(within(await screen.findByLabelText(/^Priya Nair/)).getByText('4')).toBeOnTheScreen();
});

describe('for a lead without members', () => {
  function renderTeamRoster(unassignedMembers: RosterMember[] = []) {
    mockApi('get', '/roster', unassignedMembers);
    mockApi('get', '/roster/coaches', {
      items: [
        {
          id: 'imani',
          displayName: 'Imani Cole',
          memberCount: 60,
          waitingThreadCount: 2,
          coveringCoach: null,
        },
      ],
      nextCursor: null,
    });
    mockApi('get', '/roster/search', { items: [ZOE], nextCursor: null });
    return renderWithProviders(<RosterScreen />, { account: createStaff({ role: 'lead' }) });
  }

  test('opens on the team while no unassigned member has a need', async () => {
    await renderTeamRoster([createRosterMember({ coach: null, needs: [] })]);

    expect(await screen.findByText('Imani Cole')).toBeOnTheScreen();
  });

  test('opens on an unassigned member who has a need', async () => {
    await renderTeamRoster([createRosterMember({ coach: null, needs: [{ reason: 'plan_to_confirm' }] })]);

    expect(await screen.findByText('Needs you')).toBeOnTheScreen();
  });

  test("a coach's row opens that coach's roster", async () => {
    const { user, onNavigate } = await renderTeamRoster();

    await user.press(await screen.findByText('Imani Cole'));

    expect(onNavigate).toHaveBeenCalledWith('CoachRoster', { coachId: 'imani' });
  });

  test('a search lists the members that the server finds', async () => {
    const { user } = await renderTeamRoster();

    await user.paste(await screen.findByLabelText('Search all members'), 'zoe');

    expect(await screen.findByText('Zoë Park')).toBeOnTheScreen();
  });
});

test('a member on hold is listed apart from lapsed members', async () => {
  const { user } = await renderRoster([
    PRIYA,
    createRosterMember({ id: 'bea', displayName: 'Bea Cole', status: 'lapsed', suspension: 'on_hold' }),
    createRosterMember({ id: 'lena', displayName: 'Lena Berg', status: 'lapsed' }),
  ]);

  await user.press(await screen.findByText('Paused or on hold 1'));

  expect(screen.getByLabelText(/^Bea Cole, Payment on hold/)).toBeOnTheScreen();
  expect(screen.getByText('Lapsed 1')).toBeOnTheScreen();
});

test('lists and counts a member on hold when there is no other', async () => {
  await renderRoster([
    createRosterMember({ displayName: 'Bea Cole', status: 'lapsed', suspension: 'on_hold' }),
  ]);

  expect(await screen.findByText('Bea Cole')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search 1 member')).toBeOnTheScreen();
});
