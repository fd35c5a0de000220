import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { createFakeFileUploader, createFakeMediaPicker } from '../../../../test/fakeMedia';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FormCheckScreen } from './FormCheckScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const renderScreen = (services) =>
  renderWithProviders(<FormCheckScreen route={{ params: undefined }} />, { services });

const DENYING_PICKER = { pick: async () => ({ status: 'denied' }) };
const OVERSIZED_VIDEO = { sizeBytes: 150_000_000, durationSeconds: 60 };

async function recordVideo(video, shrinkVideo) {
  const { user } = await renderScreen({
    mediaPicker: createFakeMediaPicker(video),
    mediaShrinker: { shrinkVideo },
  });
  await user.press(screen.getByRole('button', { name: 'Record a video' }));
}

test('recording without permission shows an explanation', async () => {
  const { user } = await renderScreen({ mediaPicker: DENYING_PICKER });

  await user.press(screen.getByRole('button', { name: 'Record a video' }));

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

test('recording without permission links to the settings', async () => {
  const { user } = await renderScreen({ mediaPicker: DENYING_PICKER });
  await user.press(screen.getByRole('button', { name: 'Record a video' }));

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('accepts an oversized recording after shrinking it', async () => {
  await recordVideo(OVERSIZED_VIDEO, async (video) => ({ ...video, sizeBytes: 30_000_000 }));

  expect(await screen.findByRole('button', { name: 'Send to my coach' })).toBeOnTheScreen();
});

test('shows the progress of shrinking', async () => {
  await recordVideo(OVERSIZED_VIDEO, (_video, _maxBytes, onProgress) => new Promise(() => onProgress(0.4)));

  expect(await screen.findByText('Preparing your video')).toBeOnTheScreen();
});

test('explains a failure to shrink', async () => {
  await recordVideo(OVERSIZED_VIDEO, () => Promise.reject(new Error('ENOSPC')));

  expect(await screen.findByText(/We couldn't prepare that video/)).toBeOnTheScreen();
});

test('refuses a video that is too long before shrinking it', async () => {
  const shrinkVideo = jest.fn();

  await recordVideo({ ...OVERSIZED_VIDEO, durationSeconds: 90 }, shrinkVideo);

  expect(await screen.findByText(/That video is 1:30 long/)).toBeOnTheScreen();
  expect(shrinkVideo).not.toHaveBeenCalled();
});

test('opens with recoveredVideo ready to send', async () => {
  const recoveredVideo = { uri: 'file:///a.mp4', sizeBytes: 1000, durationSeconds: 45, pixelCount: null };

  await renderWithProviders(<FormCheckScreen route={{ params: { recoveredVideo } }} />);

  expect(await screen.findByRole('button', { name: 'Send to my coach' })).toBeOnTheScreen();
});

test('keeps the video and note when the phone cannot store a copy', async () => {
  const fileUploader = { ...createFakeFileUploader(), saveCopy: () => Promise.reject(new Error('ENOSPC')) };
  const { user } = await renderScreen({ fileUploader });
  await user.press(screen.getByRole('button', { name: 'Choose from library' }));
  await user.paste(await screen.findByLabelText('Note for your coach (optional)'), 'Too deep?');

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  expect(await screen.findByText(/Check that your phone has free space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too deep?')).toBeOnTheScreen();
});
