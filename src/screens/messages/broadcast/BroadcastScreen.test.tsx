import { fireEvent, screen } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { MEMBER } from '../../../../test/factories/messages';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { BroadcastScreen } from './BroadcastScreen';

const BROADCAST_PATH = '/broadcasts/:broadcastId';
const members = [MEMBER, { id: '00000000-0000-4000-8000-0000000000ab', displayName: 'Ana Lima' }];

async function renderDraft() {
  mockApi('get', '/me/saved-replies', []);
  const { user } = await renderWithProviders(<BroadcastScreen route={{ params: { members } }} />, {
    account: createStaff(),
  });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hi {name}!');
  return user;
}

async function sendDraft(user) {
  await user.press(screen.getByRole('button', { name: /^Send to/ }));
  await user.press(await screen.findByRole('button', { name: 'Send' }));
}

test("previews the message with the first recipient's name", async () => {
  await renderDraft();

  expect(await screen.findByText('Hi Maya!')).toBeOnTheScreen();
});

test('names a mistyped placeholder instead of sending it', async () => {
  const user = await renderDraft();
  await user.paste(screen.getByLabelText('Message'), 'Hi {nmae}!');

  await user.press(screen.getByRole('button', { name: /^Send to/ }));

  expect(await screen.findByText(/^{nmae} won't be filled in/)).toBeOnTheScreen();
});

test('omits a deselected member', async () => {
  const requests = mockApi('put', BROADCAST_PATH, { recipientCount: 1 });
  const user = await renderDraft();
  await user.press(screen.getByText('To 2 members'));
  await user.press(await screen.findByRole('checkbox', { name: 'Ana Lima' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await sendDraft(user);

  await screen.findByText('On its way to 1 member');
  expect(requests[0].body).toEqual({ body: 'Hi {name}!', memberIds: [MEMBER.id] });
});

test('retries a failed request under the same id', async () => {
  const failedRequests = mockApi('put', BROADCAST_PATH, createProblemResponse(500, 'internal_error'));
  const user = await renderDraft();
  await sendDraft(user);
  await screen.findByText(/try again/i);
  const requests = mockApi('put', BROADCAST_PATH, { recipientCount: 2 });

  await sendDraft(user);

  await screen.findByText('On its way to 2 members');
  expect(requests[0].params.broadcastId).toBe(failedRequests[0].params.broadcastId);
});
