import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { COACH_ID, createStaff, MEMBER_ID } from '../../../test/factories/accounts';
import { createInboxThread } from '../../../test/factories/messages';
import { emitServerEvent, fakeSocket } from '../../../test/fakeSocket';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { messageQueue } from '../../offline/messageQueue';
import { Inbox } from './Inbox';

const waitingThread = createInboxThread('Priya Nair', {
  waitingSince: subHours(new Date(), 19).toISOString(),
  unreadCount: 2,
});

function renderInbox() {
  const threads = { waiting: [waitingThread], answered: [createInboxThread('Ana Lima')] };
  mockApi('get', '/inbox/threads', ({ query }) => ({ items: threads[query.state], nextCursor: null }));
  return renderWithProviders(<Inbox />, { account: createStaff() });
}

test('lists waiting threads, with their wait, above answered ones', async () => {
  await renderInbox();

  const rows = await screen.findAllByRole('button');

  expect(rows[0]).toHaveAccessibleName(/^Priya Nair, Waiting 19 h, 2 unread/);
  expect(rows[1]).toHaveAccessibleName(/^Ana Lima, just now, You: Protein first/);
});

test('a row opens its thread', async () => {
  const { user, onNavigate } = await renderInbox();

  await user.press(await screen.findByRole('button', { name: /^Priya Nair/ }));

  expect(onNavigate).toHaveBeenCalledWith('Thread', { memberId: waitingThread.member.id });
});

describe('a message that version 1 queued', () => {
  const payload = { id: '00000000-0000-4000-8000-0000000000bb', memberId: MEMBER_ID, body: 'Rest that knee' };

  /** Restores the entry, and sends it to a server that responds with `not_found`. */
  async function renderWithRefusedMessage() {
    const entry = { id: 1, payload, createdAt: new Date().toISOString(), failureCount: 0, problem: null };
    await AsyncStorage.setItem(`queue:messages:${COACH_ID}:1`, JSON.stringify(entry));
    fakeSocket.emitWithAck.mockResolvedValue({ problem: { status: 404, code: 'not_found' } });
    const result = await renderInbox();
    await emitServerEvent('connect');
    await act(messageQueue.flush);
    await screen.findByText(payload.body);
    return result;
  }

  test('is sent unchanged', async () => {
    await renderWithRefusedMessage();

    expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:send', payload);
  });

  test('is listed with the reason when its member has been reassigned', async () => {
    await renderWithRefusedMessage();

    expect(screen.getByText('She has another coach now, or has left Sorrel.')).toBeOnTheScreen();
  });

  test('can be deleted after a refusal', async () => {
    const { user } = await renderWithRefusedMessage();

    await user.press(screen.getByRole('button', { name: 'Delete the message to a member' }));
    await user.press(await screen.findByLabelText('Delete'));

    await waitFor(() => expect(screen.queryByText(payload.body)).not.toBeOnTheScreen());
  });
});
