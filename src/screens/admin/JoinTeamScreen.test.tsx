import { fireEvent, screen } from '@testing-library/react-native';

import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { JoinTeamScreen } from './JoinTeamScreen';

test('keeps the form and names the cause when the code is refused', async () => {
  mockApi('post', '/auth/invitation', createProblemResponse(400, 'invalid_invitation_code'));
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

  expect(await screen.findByText(/doesn't match this email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('ABCDE-12345');
});
