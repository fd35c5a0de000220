import { screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { createStaff } from '../../../test/factories/accounts';
import { createGroupSession, MEMBER } from '../../../test/factories/messages';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { GroupSessionScreen } from './GroupSessionScreen';
import { GroupSessionsSegment } from './GroupSessionsSegment';

const asLead = { account: createStaff({ role: 'lead' }) };

function renderGroupSession(overrides, options = {}) {
  const session = createGroupSession(overrides);
  mockApi('get', '/group-sessions/:sessionId', session);
  return renderWithProviders(<GroupSessionScreen route={{ params: { sessionId: session.id } }} />, options);
}

describe('the list', () => {
  test('offers Join for a group session in progress', async () => {
    const session = createGroupSession({ startsAt: subMinutes(new Date(), 5).toISOString() });
    mockApi('get', '/group-sessions', { items: [session], nextCursor: null });

    await renderWithProviders(<GroupSessionsSegment />);

    expect(await screen.findByText('Live now')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });

  test('when empty, offers a member no scheduling', async () => {
    mockApi('get', '/group-sessions', { items: [], nextCursor: null });

    await renderWithProviders(<GroupSessionsSegment />);

    expect(await screen.findByText('Nothing scheduled yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Schedule/ })).toBeNull();
  });
});

describe('GroupSessionScreen', () => {
  test('shows a cancellation notice instead of Join', async () => {
    await renderGroupSession({ isCancelled: true, joinUrl: null });

    expect(await screen.findByText('This session is cancelled.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('explains a denied calendar permission', async () => {
    const calendar = { openEventEditor: async () => 'denied' };
    const { user } = await renderGroupSession({}, { services: { calendar } });

    await user.press(await screen.findByRole('button', { name: 'Add to calendar' }));

    expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  });

  test("shows a cohort's members to its coach, without Edit", async () => {
    const cohort = { id: 'cohort-1', capacity: 8, seatedCount: 1, members: [MEMBER] };

    await renderGroupSession({ kind: 'onboarding', cohort }, { account: createStaff() });

    expect(await screen.findByText('Maya Thompson')).toBeOnTheScreen();
    expect(screen.queryByText('Edit cohort')).toBeNull();
  });

  test('cancels the later group sessions of a series after a confirmation', async () => {
    const requests = mockApi('post', '/group-sessions/:sessionId/cancellation');
    const { user } = await renderGroupSession({ isRepeating: true }, asLead);

    await user.press(await screen.findByText('Cancel session'));
    await user.press(await screen.findByText('This and all later ones'));
    await user.press(await screen.findByRole('button', { name: 'Cancel and notify' }));

    await waitFor(() =>
      expect(requests).toMatchObject([{ body: { scope: 'following', version: 'version-1' } }]),
    );
  });

  test('shows the changed fields when a cancellation is stale', async () => {
    const { user } = await renderGroupSession({}, asLead);
    await user.press(await screen.findByText('Cancel session'));
    mockApi('post', '/group-sessions/:sessionId/cancellation', createProblemResponse(409, 'edit_conflict'));
    mockApi('get', '/group-sessions/:sessionId', createGroupSession({ title: 'Guest night' }));

    await user.press(await screen.findByRole('button', { name: 'Cancel and notify' }));

    expect(await screen.findByText(/This changed in the meantime/)).toBeOnTheScreen();
    expect(await screen.findByText('Guest night')).toBeOnTheScreen();
  });
});
