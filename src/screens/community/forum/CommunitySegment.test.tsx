import { screen } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createPost, WINS_TOPIC } from '../../../../test/factories/community';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CommunitySegment } from './CommunitySegment';

function renderFeed(posts, suspension = null) {
  mockApi('get', '/forum', { topics: [WINS_TOPIC], suspension });
  mockApi('get', '/forum/posts', { items: posts, nextCursor: null });
  return renderWithProviders(<CommunitySegment />);
}

test('applies a like optimistically', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  mockApi('put', '/forum/posts/:postId/like', () => response);
  const { user } = await renderFeed([createPost()]);

  await user.press(await screen.findByRole('button', { name: 'Like, 2 likes' }));

  expect(await screen.findByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
  sendResponse();
});

test('reverts a like when the server refuses it', async () => {
  mockApi('put', '/forum/posts/:postId/like', createProblemResponse(404, 'not_found'));
  const { user } = await renderFeed([createPost()]);

  await user.press(await screen.findByRole('button', { name: 'Like, 2 likes' }));

  await screen.findByText("We couldn't find that. It may have been removed.");
  expect(await screen.findByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
});

test('attributes the post of a deleted account to "Deleted member"', async () => {
  await renderFeed([createPost({ author: null })]);

  expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
});

test('tells a suspended member why posting is unavailable', async () => {
  await renderFeed([createPost()], { endsAt: null });

  expect(await screen.findByText('Your posting is paused.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write a post' })).toBeNull();
});

test('offers a suspended author Delete but not Edit', async () => {
  const author = { id: MEMBER_ID, displayName: 'Maya Torres', role: 'member' } as const;
  const { user } = await renderFeed([createPost({ author })], { endsAt: null });
  await screen.findByText('Your posting is paused.');

  await user.press(await screen.findByRole('button', { name: "Options for Maya Torres's post" }));

  expect(await screen.findByText('Delete')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});

describe('without topics', () => {
  beforeEach(() => {
    mockApi('get', '/forum', { topics: [], suspension: null });
    mockApi('get', '/forum/posts', { items: [], nextCursor: null });
  });

  test('offers a lead the topic list', async () => {
    const account = createStaff({ role: 'lead' });
    const { user, onNavigate } = await renderWithProviders(<CommunitySegment />, { account });

    await user.press(await screen.findByRole('button', { name: 'Add a topic' }));

    expect(onNavigate).toHaveBeenCalledWith('ForumTopics', undefined);
  });

  test('offers a member the coach thread', async () => {
    const { user, onNavigate } = await renderWithProviders(<CommunitySegment />);

    await user.press(await screen.findByRole('button', { name: 'Message your coach' }));

    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Connect', params: { section: 'messages' } });
  });
});

test('shows the offline state', async () => {
  mockApi('get', '/forum*', createNetworkError());

  await renderWithProviders(<CommunitySegment />);

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});
