import { screen, waitFor, within } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { HandoverScreen } from './HandoverScreen';

const noLoad = {
  activeCount: 0,
  onboardingCount: 0,
  suspendedCount: 0,
  lapsedCount: 0,
  upcomingCohortCount: 0,
  weeklySessionCount: 0,
};
const avery = { ...noLoad, id: 'avery', displayName: 'Avery', role: 'admin' };
const rosa = {
  ...noLoad,
  id: 'rosa',
  displayName: 'Rosa',
  role: 'lead',
  version: 'v1',
  suspendedCount: 1,
  lapsedCount: 1,
  upcomingCohortCount: 1,
  weeklySessionCount: 1,
};

function mockTeam(staff) {
  mockApi('get', '/team', { staff: [avery, staff], nextCursor: null, invitations: [] });
  mockApi('get', '/team/rosa', staff);
}

async function renderHandover(role?, staff = rosa) {
  mockTeam(staff);
  const { user } = await renderWithProviders(
    <HandoverScreen route={{ params: { staffId: 'rosa', role } }} />,
    {
      account: createStaff({ role: 'admin' }),
    },
  );
  const chooseAvery = async (label) =>
    user.press(within(await screen.findByLabelText(label)).getByRole('radio', { name: /Avery/ }));
  return { user, chooseAvery };
}

test('counts suspended and lapsed members among those to hand over', async () => {
  await renderHandover('member');

  expect(await screen.findByText('2 members and 1 upcoming cohort')).toBeOnTheScreen();
});

test('a removal needs both successors', async () => {
  const { chooseAvery } = await renderHandover('member');

  await chooseAvery('New coach');

  expect(screen.getByRole('button', { name: 'Hand over and remove' })).toBeDisabled();
  expect(screen.getByText('Choose a host for her weekly sessions too.')).toBeOnTheScreen();
});

test('a demotion sends the role and the new host in one request', async () => {
  const requests = mockApi('put', '/team/rosa/role');
  const { user, chooseAvery } = await renderHandover('coach');
  await chooseAvery('New host');

  await user.press(screen.getByRole('button', { name: 'Hand over and change role' }));

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([
      { role: 'coach', version: 'v1', handover: { hostId: 'avery' } },
    ]),
  );
});

test('without a role change, only one successor is required', async () => {
  const requests = mockApi('post', '/team/rosa/member-transfer');
  const { user, chooseAvery } = await renderHandover();
  await chooseAvery('New coach');

  await user.press(screen.getByRole('button', { name: 'Hand over' }));

  await screen.findByText('Handed over');
  expect(requests.map(({ body }) => body)).toEqual([{ coachId: 'avery' }]);
});

test('asks for a host after a refusal caused by a concurrently scheduled group session', async () => {
  mockApi('put', '/team/rosa/role', () => createProblemResponse(409, 'staff_hosts_sessions'));
  const { user, chooseAvery } = await renderHandover('member', { ...rosa, weeklySessionCount: 0 });
  await chooseAvery('New coach');
  mockTeam(rosa);

  await user.press(screen.getByRole('button', { name: 'Hand over and remove' }));

  expect(await screen.findByText('1 weekly session')).toBeOnTheScreen();
});
