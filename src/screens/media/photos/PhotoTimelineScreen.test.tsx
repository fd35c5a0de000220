import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createStaff, MEMBER_ID } from '../../../../test/factories/accounts';
import { createMedia, createSetWithRefusedPhoto } from '../../../../test/factories/media';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { enqueuePhotoSet } from '../../../hooks/media/useSubmissionUpload';
import { uploadQueue } from '../../../offline/uploadQueue';
import { POSES } from '../submissions/submissionText';
import { PhotoTimelineScreen } from './PhotoTimelineScreen';

function renderScreen({ items = [], account = undefined } = {}) {
  mockApi('get', '/members/:memberId/submissions', { items, nextCursor: null });
  return renderWithProviders(<PhotoTimelineScreen route={{ params: { memberId: MEMBER_ID } }} />, {
    account,
  });
}

const refuseSidePhoto = () =>
  mockApi('post', '/media', ({ body }) =>
    body.pose === 'side' ? createProblemResponse(415, 'media_unsupported') : createMedia(),
  );
const waitForEmptyQueue = () => waitFor(() => expect(uploadQueue.store.getState()).toEqual([]));

test('sends the rest of a set after one photo is refused', async () => {
  const requests = refuseSidePhoto();
  await renderScreen();
  const photos = POSES.map((pose) => ({ pose, uri: `file:///cache/${pose}` }));

  await act(() => enqueuePhotoSet(photos, { date: '2027-01-11', note: '', isPrivate: false }));

  await waitForEmptyQueue();
  expect(requests.map(({ body }) => body.pose)).toEqual(['front', 'side', 'back']);
});

test('sends a version 1 queue entry that an unsupported photo had blocked', async () => {
  const fields = {
    submissionId: 'set',
    kind: 'progress_photo',
    note: '',
    date: '2027-01-09',
    photoCount: '2',
    isPrivate: 'false',
  };
  const files = ['side', 'back'].map((pose) => ({ ...fields, pose, id: pose }));
  await AsyncStorage.setItem(
    `queue:uploads:${MEMBER_ID}:1`,
    JSON.stringify({
      id: 1,
      payload: { submissionId: 'set', kind: 'progress_photo', title: 'Progress photos', files },
      createdAt: '2027-01-09T12:00:00.000Z',
      failureCount: 1,
      problem: { kind: 'refused', status: 415, code: 'media_unsupported' },
    }),
  );
  const requests = refuseSidePhoto();
  const { user } = await renderScreen();

  await user.press(await screen.findByRole('button', { name: 'Retry upload' }));

  await waitForEmptyQueue();
  expect(requests.map(({ body }) => body)).toMatchObject(files);
});

test('names the pose of a refused photo', async () => {
  await renderScreen({ items: [createSetWithRefusedPhoto()] });

  expect(await screen.findByText(/Your side photo wasn't added/)).toBeOnTheScreen();
});

test('does not mention a refused photo to staff', async () => {
  await renderScreen({ items: [createSetWithRefusedPhoto()], account: createStaff() });

  await screen.findByText('Jan 11, 2027');

  expect(screen.queryByText(/wasn't added/)).toBeNull();
});
