import { screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../../test/factories/accounts';
import { createMedia, createSubmission } from '../../../../test/factories/media';
import { emitServerEvent } from '../../../../test/fakeSocket';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ReviewScreen } from './ReviewScreen';

const FEEDBACK_PATH = '/submissions/:submissionId/feedback';
const [submission, nextSubmission] = [createSubmission(), createSubmission()];

async function renderScreen() {
  mockApi('get', '/submissions/:submissionId', { submission, previousSet: null });
  mockApi('get', '/review-queue', { items: [submission, nextSubmission], nextCursor: null, totalCount: 2 });
  const { user, onNavigate } = await renderWithProviders(
    <ReviewScreen route={{ params: { submissionId: submission.id } }} />,
    {
      account: createStaff(),
    },
  );
  const sendButton = await screen.findByRole('button', { name: 'Send and open next' });
  return { user, onNavigate, sendButton };
}

async function submitTwoComments() {
  const requests = mockApi('post', FEEDBACK_PATH);
  const { user, onNavigate, sendButton } = await renderScreen();
  await user.paste(screen.getByLabelText('Your feedback'), 'Good depth.');
  await user.press(screen.getByRole('button', { name: 'Add another comment' }));
  await user.paste(screen.getByLabelText('Comment 2'), 'Knees out.');

  await user.press(sendButton);

  return { onNavigate, requests };
}

test('sends every comment in one request', async () => {
  const { onNavigate, requests } = await submitTwoComments();

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(requests).toMatchObject([{ body: { comments: [{ text: 'Good depth.' }, { text: 'Knees out.' }] } }]);
});

test('opens the next submission after sending', async () => {
  const { onNavigate } = await submitTwoComments();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Review', { submissionId: nextSubmission.id }));
});

test('asks for a comment instead of sending none', async () => {
  const requests = mockApi('post', FEEDBACK_PATH);
  const { user, sendButton } = await renderScreen();

  await user.press(sendButton);

  expect(screen.getByText('Write a comment first.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('keeps the comment when sending fails', async () => {
  mockApi('post', FEEDBACK_PATH, createNetworkError());
  const { user, sendButton } = await renderScreen();
  await user.paste(screen.getByLabelText('Your feedback'), 'Good depth.');

  await user.press(sendButton);

  await waitFor(() => expect(screen.getAllByText("You're offline.")).not.toEqual([]));
  expect(screen.getByDisplayValue('Good depth.')).toBeOnTheScreen();
});

test('a retry sends edited and cleared comments under their original ids', async () => {
  const requests = mockApi('post', FEEDBACK_PATH, createNetworkError());
  const { user, sendButton } = await renderScreen();
  await user.paste(screen.getByLabelText('Your feedback'), 'Knees in.');
  await user.press(screen.getByRole('button', { name: 'Add another comment' }));
  await user.paste(screen.getByLabelText('Comment 2'), 'Go deeper.');
  await user.press(sendButton);
  await screen.findAllByText("You're offline.");
  await user.paste(screen.getByLabelText('Your feedback'), 'Knees out.');
  await user.clear(screen.getByLabelText('Comment 2'));

  await user.press(sendButton);

  const [firstComment, secondComment] = requests[0].body.comments;
  await waitFor(() =>
    expect(requests[1]?.body).toEqual({
      comments: [{ ...firstComment, text: 'Knees out.' }],
      removedCommentIds: [secondComment.id],
    }),
  );
});

test('closes the open photo of the earlier set when that set is made private', async () => {
  const [previousSet, photoSet] = ['2026-12-01', '2027-01-11'].map((date) =>
    createSubmission({
      kind: 'progress_photo',
      date,
      files: [createMedia({ kind: 'progress_photo', pose: 'front' })],
    }),
  );
  mockApi('get', '/submissions/:submissionId', { submission: photoSet, previousSet });
  mockApi('get', '/review-queue', { items: [photoSet], nextCursor: null, totalCount: 1 });
  const { user } = await renderWithProviders(
    <ReviewScreen route={{ params: { submissionId: photoSet.id } }} />,
    {
      account: createStaff(),
    },
  );
  await user.press(await screen.findByRole('button', { name: /^Front photo, Dec 1/ }));
  await screen.findByRole('button', { name: 'Close' });

  mockApi('get', '/submissions/:submissionId', { submission: photoSet, previousSet: null });
  await emitServerEvent('data:changed', { topic: 'submissions', memberId: photoSet.member.id });

  expect(await screen.findByText('No earlier set')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
