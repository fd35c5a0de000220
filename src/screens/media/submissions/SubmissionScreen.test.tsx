import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../test/factories/accounts';
import { createMedia, createSetWithRefusedPhoto } from '../../../../test/factories/media';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { SubmissionScreen } from './SubmissionScreen';

const submission = createSetWithRefusedPhoto();
const [{ id: mediaId }] = submission.refusedPhotos;

async function renderScreen(account = undefined) {
  mockApi('get', '/submissions/:submissionId', { submission, previousSet: null });
  const { user } = await renderWithProviders(
    <SubmissionScreen route={{ params: { submissionId: submission.id } }} />,
    { account },
  );
  await screen.findByText("Side photo wasn't added");
  return user;
}

async function replacePhoto(reply) {
  mockApi('get', '/media/:mediaId', createMedia({ status: 'failed' }));
  const requests = mockApi('post', '/media/:mediaId/retry', reply);
  const user = await renderScreen();
  await user.press(screen.getByRole('button', { name: 'Replace side photo' }));
  await user.press(await screen.findByText('Choose from library'));
  return requests;
}

describe('a refused photo', () => {
  test('is replaced under its own id', async () => {
    const requests = await replacePhoto(createMedia());

    await waitFor(() => expect(requests).toMatchObject([{ params: { mediaId } }]));
  });

  test('says why its replacement was refused', async () => {
    await replacePhoto(createProblemResponse(422, 'image_too_many_pixels'));

    expect(await screen.findByText(/Not replaced.*up to 65 megapixels/)).toBeOnTheScreen();
  });

  test('can be omitted from the set', async () => {
    const requests = mockApi('delete', '/media/:mediaId');
    const user = await renderScreen();

    await user.press(screen.getByRole('button', { name: 'Leave out side photo' }));

    await waitFor(() => expect(requests).toMatchObject([{ params: { mediaId } }]));
  });

  test('offers a lapsed member no replacement', async () => {
    await renderScreen(createMember({ member: { status: 'lapsed' } }));

    expect(screen.queryByRole('button', { name: 'Replace side photo' })).toBeNull();
  });
});
