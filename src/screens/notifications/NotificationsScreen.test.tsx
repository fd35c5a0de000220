import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { emitServerEvent } from '../../../test/fakeSocket';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { HasRouteContext } from '../../hooks/useOpenTarget';
import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

const NOTIFICATION = {
  id: 'notification-1',
  category: 'review',
  title: 'New form check',
  body: 'Maya sent a video.',
  target: { kind: 'reviews' },
  createdAt: '2027-01-01T12:00:00Z',
  readAt: null,
};

/** Serves `notifications`, which the caller may mutate. Returns the mark-read requests. */
function mockInbox(notifications) {
  mockApi('get', '/me/notifications', () => ({ items: notifications, nextCursor: null }));
  mockApi('get', '/me/notifications/unread-count', () => ({
    unreadCount: notifications.filter(({ readAt }) => !readAt).length,
  }));
  return mockApi('post', '/me/notifications/read', () => {
    for (const notification of notifications) notification.readAt = '2027-01-02T12:00:00Z';
  });
}

const renderAsCoach = (element) => renderWithProviders(element, { account: createStaff() });

async function openUnreadNotification() {
  const readRequests = mockInbox([{ ...NOTIFICATION }]);
  const { user, onNavigate } = await renderAsCoach(<NotificationsScreen />);

  await user.press(await screen.findByRole('button', { name: /^Unread. New form check/ }));

  await screen.findByText('All caught up');
  return { onNavigate, readRequests };
}

test('marks a pressed notification as read', async () => {
  const { readRequests } = await openUnreadNotification();

  expect(readRequests[0].body).toEqual({ notificationId: NOTIFICATION.id });
});

test('opens the subject of a pressed notification', async () => {
  const { onNavigate } = await openUnreadNotification();

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Reviews' });
});

test.each([
  ['that the audience has no route for', { kind: 'today' }],
  ['of an unknown kind', { kind: 'added_by_newer_server' }],
])('shows a message for a target %s', async (_description, target) => {
  mockInbox([{ ...NOTIFICATION, target }]);
  const { user, onNavigate } = await renderAsCoach(
    <HasRouteContext value={(name) => name !== 'Today'}>
      <NotificationsScreen />
    </HasRouteContext>,
  );

  await user.press(await screen.findByRole('button', { name: /^Unread. New form check/ }));

  await screen.findByText('All caught up');
  expect(screen.getByText("That isn't open to your account right now.")).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('marks all notifications as read', async () => {
  mockInbox([{ ...NOTIFICATION }, { ...NOTIFICATION, id: 'notification-2' }]);
  const { user } = await renderAsCoach(<NotificationsScreen />);

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await screen.findByText('All caught up');
  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

test.each([
  ['Nothing new yet', () => ({ items: [], nextCursor: null })],
  ["You're offline.", createNetworkError],
  ["We couldn't load this", () => createProblemResponse(400, 'invalid_request')],
])('shows the state "%s"', async (expectedTitle, createResponse) => {
  mockApi('get', '/me/notifications', createResponse);

  await renderAsCoach(<NotificationsScreen />);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('increments the unread count when a notification arrives over the socket', async () => {
  const notifications = [{ ...NOTIFICATION }];
  mockInbox(notifications);
  await renderAsCoach(<NotificationBell />);
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  notifications.push({ ...NOTIFICATION, id: 'notification-2' });
  await emitServerEvent('notification:new', notifications[1]);

  await waitFor(() => expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, 2 unread'));
});
