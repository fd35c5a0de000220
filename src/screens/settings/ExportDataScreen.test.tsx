import { screen, waitFor } from '@testing-library/react-native';

import { API_URL, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ExportDataScreen } from './ExportDataScreen';

async function exportData(waitSeconds: number, shareDownload = jest.fn()) {
  mockApi('get', '/me/export/availability', { maxExportsPerHour: 10, waitSeconds });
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

test('shows receivedBytes during the download', async () => {
  const shareDownload = jest.fn(({ onProgress }) => new Promise(() => onProgress(42e6)));

  await exportData(0, shareDownload);

  expect(await screen.findByRole('button', { name: '42 MB downloaded' })).toBeOnTheScreen();
});

test('names the hourly limit and the wait instead of downloading', async () => {
  const shareDownload = await exportData(1350);

  expect(
    await screen.findByText('You can export 10 times an hour. Try again in 23 minutes.'),
  ).toBeOnTheScreen();
  expect(shareDownload).not.toHaveBeenCalled();
});
