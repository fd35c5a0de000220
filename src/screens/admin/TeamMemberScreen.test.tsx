import { screen } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TeamMemberScreen } from './TeamMemberScreen';

const noLoad = {
  activeCount: 0,
  onboardingCount: 0,
  suspendedCount: 0,
  lapsedCount: 0,
  upcomingCohortCount: 0,
  weeklySessionCount: 0,
};
const avery = { id: 'avery', displayName: 'Avery', email: 'avery@example.com', role: 'admin', ...noLoad };
const dana = {
  id: 'dana',
  displayName: 'Dana',
  email: 'dana@example.com',
  role: 'coach',
  ...noLoad,
  version: 'v1',
};

function renderTeamMember(staffId) {
  mockApi('get', '/team/avery', { ...avery, isLastAdmin: true });
  mockApi('get', '/team/dana', { ...dana, suspendedCount: 2 });
  mockApi('get', '/team/imani', () => createProblemResponse(404, 'not_found'));
  mockApi('get', '/memberships', { items: [], nextCursor: null });
  return renderWithProviders(<TeamMemberScreen route={{ params: { staffId } }} />, {
    account: createStaff({ role: 'admin' }),
  });
}

test('explains why the last admin cannot be demoted', async () => {
  await renderTeamMember('avery');

  expect(await screen.findByText(/The only admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Role|Remove from the team)/ })).toBeNull();
});

test('shows suspendedCount in its own tile', async () => {
  await renderTeamMember('dana');

  expect(await screen.findByText('paused or on hold')).toBeOnTheScreen();
});

async function submitStaleRoleChange() {
  const { user } = await renderTeamMember('dana');
  await user.press(await screen.findByRole('button', { name: /^Role/ }));
  await user.press(screen.getByRole('radio', { name: /Program lead/ }));
  mockApi('get', '/team/dana', { ...dana, role: 'admin', version: 'v2' });
  mockApi('put', '/team/dana/role', () => createProblemResponse(409, 'edit_conflict'));
  await user.press(screen.getByRole('button', { name: 'Change role' }));
  return { user };
}

test('shows the stored role after a conflict', async () => {
  await submitStaleRoleChange();

  expect(await screen.findByText('Role: Admin')).toBeOnTheScreen();
});

test('the retry after a conflict sends the chosen role with the latest version', async () => {
  const { user } = await submitStaleRoleChange();

  await screen.findByText('Role: Admin');
  const requests = mockApi('put', '/team/dana/role');
  await user.press(screen.getByRole('button', { name: 'Change role' }));

  await screen.findByText('Role changed');
  expect(requests).toMatchObject([{ body: { role: 'lead', version: 'v2' } }]);
});

test('shows the empty state for a removed staff user', async () => {
  await renderTeamMember('imani');

  expect(await screen.findByText('She is no longer on the team')).toBeOnTheScreen();
});
