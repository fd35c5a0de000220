import { screen, waitFor } from '@testing-library/react-native';

import { createPost, WINS_TOPIC } from '../../../../test/factories/community';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { PostScreen } from './PostScreen';

const POST_PATH = '/forum/posts/:postId';
const post = createPost();

async function renderScreen() {
  mockApi('get', '/forum', { topics: [WINS_TOPIC], suspension: null });
  mockApi('get', POST_PATH, post);
  mockApi('get', `${POST_PATH}/replies`, { items: [], nextCursor: null });
  const { user } = await renderWithProviders(<PostScreen route={{ params: { postId: post.id } }} />);
  await screen.findByText(post.body);
  return user;
}

test('sends a failed reply again under the same id', async () => {
  const requests = mockApi('put', POST_PATH, createNetworkError());
  const user = await renderScreen();
  await user.paste(screen.getByLabelText('Your reply'), 'Well done!');
  await user.press(screen.getByRole('button', { name: 'Send reply' }));
  await screen.findByText("You're offline.");

  await user.press(screen.getByRole('button', { name: 'Send reply' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]).toMatchObject({ params: requests[0].params, body: { body: 'Well done!' } });
});

test('says when a reply is held for review', async () => {
  mockApi('put', POST_PATH, createPost({ state: 'held' }));
  const user = await renderScreen();
  await user.paste(screen.getByLabelText('Your reply'), 'Try detox tea.');

  await user.press(screen.getByRole('button', { name: 'Send reply' }));

  expect(await screen.findByText(/once the program lead has had a look/)).toBeOnTheScreen();
});

test('stops showing a post that is hidden while it is open', async () => {
  await renderScreen();
  mockApi('get', POST_PATH, createProblemResponse(404, 'not_found'));

  await emitServerEvent('account:changed', {});

  expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
  expect(screen.queryByText(post.body)).toBeNull();
});

test('asks before discarding the details of a report', async () => {
  const user = await renderScreen();
  await user.press(screen.getByRole('button', { name: "Options for Ana Lima's post" }));
  await user.press(await screen.findByText('Report'));
  await user.paste(await screen.findByLabelText(/Anything to add/), 'She shared my address.');

  await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
