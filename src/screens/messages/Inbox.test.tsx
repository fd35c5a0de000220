import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { createStaff } from '../../../test/factories/accounts';
import { createInboxThread } from '../../../test/factories/messages';
import { mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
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

test('a row opens her thread', async () => {
  const { user, onNavigate } = await renderInbox();

  await user.press(await screen.findByRole('button', { name: /^Priya Nair/ }));

  expect(onNavigate).toHaveBeenCalledWith('Thread', { memberId: waitingThread.member.id });
});
