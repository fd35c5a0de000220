import { screen } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TeamMemberScreen } from './TeamMemberScreen';

const noLoad = { activeCount: 0, onboardingCount: 0, lapsedCount: 0 };
const avery = { id: 'avery', displayName: 'Avery', email: 'avery@example.com', role: 'admin', ...noLoad };
const dana = {
  id: 'dana',
  displayName: 'Dana',
  email: 'dana@example.com',
  role: 'coach',
  ...noLoad,
  lapsedCount: 2,
};

function renderTeamMember(staffId) {
  mockApi('get', '/team', { staff: [avery, dana], invitations: [] });
  mockApi('get', '/memberships', { items: [], nextCursor: null });
  return renderWithProviders(<TeamMemberScreen route={{ params: { staffId } }} />, {
    account: createStaff({ role: 'admin' }),
  });
}

test('explains why the last admin cannot step down', async () => {
  await renderTeamMember('avery');

  expect(await screen.findByText(/The only admin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Role|Remove from the team)/ })).toBeNull();
});

test('does not offer to remove a coach whose only members are lapsed', async () => {
  await renderTeamMember('dana');

  await screen.findByRole('button', { name: /Move all her members/ });
  expect(screen.queryByRole('button', { name: 'Remove from the team' })).toBeNull();
});

test('moves all her members to the chosen coach', async () => {
  const requests = mockApi('post', '/team/dana/member-transfer');
  const { user } = await renderTeamMember('dana');
  await user.press(await screen.findByRole('button', { name: /Move all her members/ }));

  await user.press(await screen.findByRole('radio', { name: /Avery/ }));
  await user.press(screen.getByRole('button', { name: 'Assign coach' }));

  expect(await screen.findByText('2 members moved to Avery')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([{ coachId: 'avery' }]);
});

test('says when a link leads to someone who has left', async () => {
  await renderTeamMember('imani');

  expect(await screen.findByText('She is no longer on the team')).toBeOnTheScreen();
});
