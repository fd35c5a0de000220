import { waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { useRecordingRecovery } from './useRecordingRecovery';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

function RecordingRecovery() {
  useRecordingRecovery();
  return null;
}

test('opens FormCheck with the recovered video', async () => {
  const recoveredVideo = { uri: 'file:///a.mp4' };

  await renderWithProviders(<RecordingRecovery />, {
    services: { mediaPicker: { recoverVideo: async () => recoveredVideo } },
  });

  await waitFor(() => expect(mockNavigate).toHaveBeenCalledWith('FormCheck', { recoveredVideo }));
});
