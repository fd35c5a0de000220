import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { SavedRepliesScreen } from './SavedRepliesScreen';

async function openNewReply() {
  mockApi('get', '/me/saved-replies', []);
  const { user } = await renderWithProviders(<SavedRepliesScreen />, { account: createStaff() });
  await user.press(await screen.findByRole('button', { name: 'Write your first' }));
  return user;
}

test('saves a reply with the placeholder at the cursor', async () => {
  const requests = mockApi('put', '/me/saved-replies/:savedReplyId', ({ body }) => body);
  const user = await openNewReply();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Hello');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hi !');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection: { end: 3 } } });

  await user.press(screen.getByRole('button', { name: 'First name' }));
  await user.press(screen.getByRole('button', { name: 'Save reply' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ title: 'Hello', body: 'Hi {name}!' }));
});

test('names the missing title beside its field', async () => {
  const user = await openNewReply();

  await user.press(await screen.findByRole('button', { name: 'Save reply' }));

  expect(await screen.findByText('Give it a short title.')).toBeOnTheScreen();
});
