import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createMedia, createSubmission } from '../../../../test/factories/media';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { enqueueFormCheck } from '../../../hooks/media/useSubmissionUpload';
import { FormChecksScreen } from './FormChecksScreen';

function renderScreen({ items = [], account = undefined } = {}) {
  mockApi('get', '/members/:memberId/submissions', { items, nextCursor: null });
  return renderWithProviders(<FormChecksScreen route={{ params: undefined }} />, { account });
}

async function renderWithUpload(uploadReply) {
  const requests = mockApi('post', '/media', uploadReply);
  const { user, services } = await renderScreen();
  await act(() => enqueueFormCheck('file:///cache/squat.mov', { note: '' }));
  return { user, requests, copiedIds: services.fileUploader.copiedIds };
}

test('deletes the local copy after the upload', async () => {
  const { requests, copiedIds } = await renderWithUpload(createMedia());

  await waitFor(() => expect(copiedIds.size).toBe(0));

  expect(requests).toMatchObject([
    { body: { kind: 'form_check', fileUri: expect.stringContaining('/uploads/') } },
  ]);
});

test("explains the server's refusal and keeps the local copy", async () => {
  const { copiedIds } = await renderWithUpload(createProblemResponse(422, 'video_too_long'));

  expect(
    await screen.findByText('That video is too long. Form checks can be up to 60 seconds.'),
  ).toBeOnTheScreen();
  expect(copiedIds.size).toBe(1);
});

test('retries a failed upload under the same id', async () => {
  const { user, requests } = await renderWithUpload(createProblemResponse(409, 'media_conflict'));
  const retryButton = await screen.findByRole('button', { name: 'Retry upload' });
  mockApi('get', '/media/:mediaId', createMedia({ status: 'failed' }));
  const retries = mockApi('post', '/media/:mediaId/retry', createMedia());

  await user.press(retryButton);

  await waitFor(() => expect(retries).toMatchObject([{ params: { mediaId: requests[0].body.id } }]));
});

test('does not send a file again when only the response was lost', async () => {
  const { requests, copiedIds } = await renderWithUpload(() => {
    mockApi('get', '/media/:mediaId', createMedia());
    return createNetworkError();
  });

  await waitFor(() => expect(copiedIds.size).toBe(0));

  expect(requests).toHaveLength(1);
});

test('cancelling an upload deletes the local copy and the submission', async () => {
  const deletions = mockApi('delete', '/submissions/:submissionId');
  const { user, requests, copiedIds } = await renderWithUpload(() => new Promise(() => {}));
  await screen.findByText('Uploading 50%');

  await user.press(screen.getByRole('button', { name: 'Cancel upload' }));
  await user.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() =>
    expect(deletions).toMatchObject([{ params: { submissionId: requests[0].body.submissionId } }]),
  );
  expect(copiedIds.size).toBe(0);
});

test('is read-only for a lapsed member', async () => {
  await renderScreen({
    items: [createSubmission({ status: 'reviewed' })],
    account: createMember({ member: { status: 'lapsed' } }),
  });

  expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New form check' })).toBeNull();
});
