import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createMemberOverview } from '../../../test/factories/coaching';
import { createMedia } from '../../../test/factories/media';
import { COACH, createMessage, MEMBER } from '../../../test/factories/messages';
import { emitServerEvent, fakeSocket } from '../../../test/fakeSocket';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ThreadScreen } from './ThreadScreen';

const LEAD = { id: '00000000-0000-4000-8000-0000000000aa', displayName: 'Rosa Marquez' };
const question = createMessage({
  isFromMember: true,
  body: 'Can I swap rice?',
  sentAt: '2027-01-10T09:00:00.000Z',
});
const leadMessage = createMessage({ sender: LEAD, body: 'Well done!', sentAt: '2027-01-10T10:00:00.000Z' });

const mockMessages = (items) => mockApi('get', '/members/:memberId/messages', { items, nextCursor: null });
const listSocketPayloads = (eventName: string) =>
  fakeSocket.emitWithAck.mock.calls.filter(([name]) => name === eventName).map(([, payload]) => payload);

async function renderWaitingThread(messages, account = createStaff(), isWeightHidden = false) {
  mockApi('get', '/members/:memberId/thread', {
    member: MEMBER,
    memberStatus: 'active',
    hasCoach: true,
    contact: COACH,
    waitingSince: question.sentAt,
    isWeightHidden,
  });
  mockMessages(messages);
  mockApi('get', '/members/:memberId/overview', createMemberOverview());
  mockApi('get', '/me/saved-replies', []);
  fakeSocket.emitWithAck.mockResolvedValue({ result: { items: [], nextCursor: null } });
  const result = await renderWithProviders(<ThreadScreen route={{ params: { memberId: MEMBER_ID } }} />, {
    account,
  });
  await screen.findByPlaceholderText('Message Maya');
  await screen.findByText(question.body);
  return result;
}

async function sendRefusedReply(user) {
  await emitServerEvent('connect');
  fakeSocket.emitWithAck.mockResolvedValue({ problem: { status: 404, code: 'not_found' } });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Yes, same amount');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/^Not sent/);
}

test('tells staff that the member hides weight', async () => {
  await renderWaitingThread([question], createStaff(), true);

  expect(screen.getByText(/She hides her weight/)).toBeOnTheScreen();
});

test('a lead marks the thread answered up to the newest message on screen', async () => {
  const requests = mockApi('post', '/members/:memberId/thread/answer');
  const { user } = await renderWaitingThread([leadMessage, question], createStaff({ ...LEAD, role: 'lead' }));

  await user.press(screen.getByRole('button', { name: 'Mark answered' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, answered' }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { seenUntil: leadMessage.sentAt } }]));
});

test("the coach is told that the thread still waits after a lead's message", async () => {
  await renderWaitingThread([leadMessage, question]);

  expect(screen.getByText('Still waiting for you.')).toBeOnTheScreen();
});

test("the coach gets no notice while the member's message is the last", async () => {
  await renderWaitingThread([question]);

  expect(screen.queryByRole('button', { name: 'Mark answered' })).not.toBeOnTheScreen();
});

test('a lead reports reading a message that the coach has already read', async () => {
  await renderWaitingThread([question], createStaff({ ...LEAD, role: 'lead' }));

  await emitServerEvent('connect');

  expect(listSocketPayloads('message:read')).toEqual([{ memberId: MEMBER_ID, messageId: question.id }]);
});

test('a reply carries the sentAt of the newest message on screen', async () => {
  const { user } = await renderWaitingThread([question]);

  await sendRefusedReply(user);

  expect(listSocketPayloads('message:send')).toMatchObject([{ seenUntil: question.sentAt }]);
});

test('a reassigned thread shows the refused reply instead of the history', async () => {
  const { user } = await renderWaitingThread([question]);
  await sendRefusedReply(user);

  mockApi('get', '/members/:memberId/thread', createProblemResponse(404, 'not_found'));
  await emitServerEvent('account:changed');

  expect(await screen.findByText('To Maya Thompson')).toBeOnTheScreen();
  expect(screen.getByText('Yes, same amount')).toBeOnTheScreen();
  expect(screen.queryByText(question.body)).not.toBeOnTheScreen();
});

test('a reassigned thread stays inaccessible while it is refetched', async () => {
  await renderWaitingThread([question]);
  mockApi('get', '/members/:memberId/thread', createProblemResponse(404, 'not_found'));
  await emitServerEvent('account:changed');
  await screen.findByText('This chat has moved');

  const requests = mockApi('get', '/members/:memberId/thread', () => new Promise(() => undefined));
  await emitServerEvent('account:changed');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(screen.getByText('This chat has moved')).toBeOnTheScreen();
});

test('an open photo closes when its sender deletes it', async () => {
  const photoMessage = createMessage({
    isFromMember: true,
    body: '',
    image: createMedia({ kind: 'message_image' }),
  });
  const { user } = await renderWaitingThread([photoMessage, question]);
  await user.press(screen.getByRole('button', { name: 'Open photo' }));
  await screen.findByRole('button', { name: 'Close' });

  mockMessages([{ ...photoMessage, image: null }, question]);
  await emitServerEvent('data:changed', { topic: 'messages', memberId: MEMBER_ID });

  expect(await screen.findByText('Photo deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
