import { screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { SuspendForm } from './SuspendForm';

const member = { id: 'maya', displayName: 'Maya' };

async function submitStaleSuspension() {
  mockApi('get', '/forum/suspensions', [{ member, endsAt: null, version: 'v2' }]);
  mockApi('put', '/members/maya/forum-suspension', () => createProblemResponse(409, 'edit_conflict'));
  const { user } = await renderWithProviders(<SuspendForm member={member} onDone={jest.fn()} />);
  await user.press(screen.getByRole('button', { name: 'Suspend' }));
  return { user };
}

test("shows another moderator's suspension after a conflict", async () => {
  await submitStaleSuspension();

  expect(await screen.findByText('Suspended: Until it is lifted')).toBeOnTheScreen();
});

test('the retry after a conflict sends the latest version', async () => {
  const { user } = await submitStaleSuspension();

  await screen.findByText('Suspended: Until it is lifted');
  const requests = mockApi('put', '/members/maya/forum-suspension');
  await user.press(screen.getByRole('button', { name: 'Suspend' }));

  await screen.findByText("Maya can't post for now");
  expect(requests).toMatchObject([{ body: { dayCount: 7, version: 'v2' } }]);
});
