import { screen, waitFor } from '@testing-library/react-native';

import { API_URL, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ExportDataScreen } from './ExportDataScreen';

async function exportData(waitSeconds: number) {
  mockApi('get', '/me/export/availability', { maxExportsPerHour: 10, waitSeconds });
  const shareDownload = jest.fn();
  const { user } = await renderWithProviders(<ExportDataScreen />, {
    services: { fileSharer: { shareDownload } },
  });
  await user.press(screen.getByRole('button', { name: 'Export my data' }));
  return shareDownload;
}

test('shares the authenticated download', async () => {
  const shareDownload = await exportData(0);

  await waitFor(() =>
    expect(shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({ url: `${API_URL}/me/export`, headers: { Authorization: 'Bearer access-1' } }),
    ),
  );
});

test('names the hourly limit and the wait instead of downloading', async () => {
  const shareDownload = await exportData(1350);

  expect(
    await screen.findByText('You can export 10 times an hour. Try again in 23 minutes.'),
  ).toBeOnTheScreen();
  expect(shareDownload).not.toHaveBeenCalled();
});
