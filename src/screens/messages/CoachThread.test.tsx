import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, MEMBER_ID } from '../../../test/factories/accounts';
import { COACH, createMessage, MEMBER } from '../../../test/factories/messages';
import { emitServerEvent, fakeSocket } from '../../../test/fakeSocket';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useMessageEvents } from '../../hooks/messages/useInbox';
import { CoachThread } from './CoachThread';

const COUNTS = { memberUnreadCount: 0, staffUnreadCount: 0 };

function LiveThread() {
  useMessageEvents();
  return <CoachThread />;
}

const acceptMessage = ({ id, body }) => ({
  result: createMessage({ id, body, isFromMember: true, readAt: null }),
});

function mockSocket(replyToSend: (payload) => object = acceptMessage) {
  fakeSocket.emitWithAck.mockImplementation(async (eventName, payload) =>
    eventName === 'message:send' ? replyToSend(payload) : { result: { items: [], nextCursor: null } },
  );
}

function renderThread(messages, options = {}) {
  mockApi('get', '/members/:memberId/thread', {
    member: MEMBER,
    memberStatus: 'active',
    hasCoach: true,
    contact: COACH,
  });
  mockApi(
    'get',
    '/members/:memberId/messages',
    Array.isArray(messages) ? { items: messages, nextCursor: null } : messages,
  );
  mockSocket();
  return renderWithProviders(<LiveThread />, options);
}

async function sendMessage(user, text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

test('an empty thread shows the greeting prompt', async () => {
  await renderThread([]);

  expect(await screen.findByText('Say hello to Dana')).toBeOnTheScreen();
});

test('an empty thread shows the emergency notice', async () => {
  await renderThread([]);

  await screen.findByText('Say hello to Dana');
  expect(screen.getByText(/not for emergencies/)).toBeOnTheScreen();
});

test('keeps the composer in the offline state', async () => {
  await renderThread(createNetworkError);

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Message Dana')).toBeOnTheScreen();
});

test('a message stays pending until the socket connects and acknowledges it', async () => {
  const { user } = await renderThread([createMessage()]);
  await screen.findByText('Protein first.');

  await sendMessage(user, 'Will do');
  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  await emitServerEvent('connect');

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
  expect(screen.getAllByText('Will do')).toHaveLength(1);
});

test('a refused message is sent again on Retry', async () => {
  const { user } = await renderThread([createMessage()]);
  mockSocket(() => ({ problem: { status: 403, code: 'status_forbidden', detail: '' } }));
  await emitServerEvent('connect');

  await sendMessage(user, 'Will do');
  await screen.findByText('Not sent. That needs an active subscription.');
  mockSocket();
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
});

test('a message that arrives in the open thread is marked read', async () => {
  await renderThread([createMessage()]);
  await emitServerEvent('connect');
  const message = createMessage({ body: 'And enjoy it.', readAt: null });

  await emitServerEvent('message:new', { message, counts: COUNTS });

  expect(await screen.findByText('And enjoy it.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:read', {
      memberId: MEMBER_ID,
      messageId: message.id,
    }),
  );
});

test('the draft is restored after a restart', async () => {
  const { unmount } = await renderThread([]);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await screen.findByText('Say hello to Dana');
  unmount();

  await renderThread([]);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('an overlong message disables Send with a length error', async () => {
  await renderThread([]);

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4002));

  expect(await screen.findByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('is read-only for a lapsed member', async () => {
  await renderThread([createMessage()], { account: createMember({ member: { status: 'lapsed' } }) });

  expect(await screen.findByText('Protein first.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
