import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createPost, WINS_TOPIC } from '../../../../test/factories/community';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ModerationSegment } from './ModerationSegment';

const DECISION_PATH = '/forum/posts/:postId/decision';
const REPORTED_BODY = 'Just skip dinner all week.';

const reportedPost = createPost({ body: REPORTED_BODY, moderationVersion: 'decision-1' });

function mockQueue(posts) {
  const reports = [
    {
      reporter: { id: 'priya', displayName: 'Priya Nair' },
      reason: 'harmful_advice',
      details: '',
      reportedBody: REPORTED_BODY,
    },
  ];
  const items = posts.map((post) => ({
    id: post.id,
    post,
    flaggedAt: post.createdAt,
    heldTerms: [],
    reports,
  }));
  mockApi('get', '/forum/moderation-queue', { items, nextCursor: null, totalCount: items.length });
}

async function renderQueue(post) {
  mockApi('get', '/forum', { topics: [WINS_TOPIC], suspension: null });
  mockQueue([post]);
  const { user } = await renderWithProviders(<ModerationSegment />, {
    account: createStaff({ role: 'lead' }),
  });
  await screen.findByText(REPORTED_BODY);
  return user;
}

test('shows the reported text beside the edited text', async () => {
  await renderQueue({ ...reportedPost, body: 'Eat well!' });

  expect(screen.getByText('What was reported')).toBeOnTheScreen();
  expect(screen.getByText('Eat well!')).toBeOnTheScreen();
});

test('offers only "Mark as reviewed" for a deleted post', async () => {
  await renderQueue({ ...reportedPost, body: null });

  expect(screen.getByRole('button', { name: 'Mark as reviewed' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
});

test('offers Restore and Keep hidden for a post that reports have hidden', async () => {
  await renderQueue({ ...reportedPost, state: 'reported' });

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Keep hidden' })).toBeOnTheScreen();
});

test('explains a stale Dismiss and reloads the queue', async () => {
  const user = await renderQueue(reportedPost);
  mockApi('put', DECISION_PATH, createProblemResponse(409, 'edit_conflict'));
  mockApi('get', '/forum/posts/:postId', { ...reportedPost, state: 'hidden' });
  mockQueue([]);

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText('Someone else has already hidden this post.')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('Undo sends the version that Hide returned', async () => {
  const user = await renderQueue(reportedPost);
  const requests = mockApi('put', DECISION_PATH, {
    ...reportedPost,
    state: 'hidden',
    moderationVersion: 'decision-2',
  });
  await user.press(screen.getByRole('button', { name: 'Hide' }));

  await user.press(await screen.findByText('Undo'));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests.map(({ body }) => body)).toEqual([
    { decision: 'hide', version: 'decision-1' },
    { decision: 'dismiss', version: 'decision-2' },
  ]);
});
