import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createPost, WINS_TOPIC } from '../../../../test/factories/community';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { EditPostScreen } from './PostEditorScreens';
import { PostForm } from './PostForm';

const POST_PATH = '/forum/posts/:postId';
const post = createPost();
const latestPost = { ...post, body: 'From the tablet.', version: 'text-2' };

async function saveStaleEdit() {
  mockApi('get', POST_PATH, latestPost);
  const requests = mockApi('put', POST_PATH, ({ body }) =>
    body.version === latestPost.version ? latestPost : createProblemResponse(409, 'edit_conflict'),
  );
  const { user } = await renderWithProviders(<PostForm post={post} />);
  await user.paste(screen.getByLabelText('Your post'), 'From the phone.');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('This changed while you were editing');
  return { user, requests };
}

test('a stale edit shows the stored text and keeps the typed text', async () => {
  await saveStaleEdit();

  expect(screen.getByText('It now says: From the tablet.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('From the phone.')).toBeOnTheScreen();
});

test('the save after a conflict sends the latest version', async () => {
  const { user, requests } = await saveStaleEdit();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body).toMatchObject({ body: 'From the phone.', version: 'text-2' });
});

test('the editor keeps the typed text when the post is hidden', async () => {
  mockApi('get', POST_PATH, post);
  mockApi('put', POST_PATH, createProblemResponse(404, 'not_found'));
  const { user } = await renderWithProviders(<EditPostScreen route={{ params: { postId: post.id } }} />);
  await user.paste(await screen.findByLabelText('Your post'), 'A long rewrite.');
  const refetches = mockApi('get', POST_PATH, createProblemResponse(404, 'not_found'));

  await emitServerEvent('account:changed', {});
  await waitFor(() => expect(refetches).toHaveLength(1));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A long rewrite.')).toBeOnTheScreen();
});

test.each([
  { role: 'lead', label: 'Post and notify everyone', isAnnouncement: true },
  { role: 'coach', label: 'Post', isAnnouncement: undefined },
])(
  "a $role's post in a staff-only topic has isAnnouncement $isAnnouncement",
  async ({ role, label, isAnnouncement }) => {
    const requests = mockApi('put', POST_PATH, post);
    const topic = { ...WINS_TOPIC, isStaffOnly: true };
    const { user } = await renderWithProviders(<PostForm topics={[topic]} topicId={topic.id} />, {
      account: createStaff({ role }),
    });
    await user.paste(screen.getByLabelText('Your post'), 'A new class starts on Monday.');

    await user.press(screen.getByRole('button', { name: label }));

    await screen.findByText('Posted');
    expect(requests[0].body.isAnnouncement).toBe(isAnnouncement);
  },
);
