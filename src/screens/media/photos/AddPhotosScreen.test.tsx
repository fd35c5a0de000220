import { screen, waitFor } from '@testing-library/react-native';

import { createMedia } from '../../../../test/factories/media';
import { createFakeMediaPicker } from '../../../../test/fakeMedia';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { AddPhotosScreen } from './AddPhotosScreen';

test.each([
  ['2026-06-15', '2026-06-15'],
  [null, '2027-01-11'],
  ['1970-01-01', '2027-01-11'],
  ['2031-03-01', '2027-01-11'],
])('a photo with takenDate %j is sent with date %j', async (takenDate, expectedDate) => {
  const requests = mockApi('post', '/media', createMedia());
  const { user } = await renderWithProviders(<AddPhotosScreen />, {
    services: { mediaPicker: createFakeMediaPicker({ takenDate }) },
  });
  await user.press(screen.getByRole('button', { name: 'Add front photo' }));
  await user.press(await screen.findByText('Choose from library'));
  await screen.findByRole('button', { name: 'Change front photo' });

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  await waitFor(() => expect(requests).toMatchObject([{ body: { date: expectedDate } }]));
});
