import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { JoinTeamScreen } from './JoinTeamScreen';

async function submitForm() {
  const { user } = await renderWithProviders(<JoinTeamScreen />, { account: null });
  const values = {
    Email: 'imani@example.com',
    'Invitation code': 'ABCDE-12345',
    Name: 'Imani',
    Password: 'a long password',
  };
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), value);

  await user.press(screen.getByRole('button', { name: 'Create team account' }));
  return user;
}

test('keeps the form and names the cause when the code is refused', async () => {
  mockApi('post', '/auth/invitation', createProblemResponse(400, 'invalid_invitation_code'));

  await submitForm();

  expect(await screen.findByText(/doesn't match this email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('ABCDE-12345');
});

test('sends canHideHistory only after the warning is accepted', async () => {
  const requests = mockApi('post', '/auth/invitation', ({ body }) =>
    createProblemResponse(409, body.canHideHistory ? 'already_staff' : 'invitee_has_history'),
  );
  const user = await submitForm();

  await user.press(await screen.findByRole('button', { name: 'Join the team anyway' }));

  await waitFor(() => expect(requests.map(({ body }) => body.canHideHistory)).toEqual([false, true]));
  await screen.findByText(/already uses this email/);
});
