import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { createFakeFileUploader } from '../../../../test/fakeMedia';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FormCheckScreen } from './FormCheckScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const renderScreen = (services) =>
  renderWithProviders(<FormCheckScreen route={{ params: undefined }} />, { services });

test.each([
  ['Record a video', 'Camera access is off'],
  ['Choose from library', 'Photo access is off'],
])('%s without permission shows an explanation', async (buttonName, expectedTitle) => {
  const { user } = await renderScreen({ mediaPicker: { pick: async () => ({ status: 'denied' }) } });

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each(['Record a video', 'Choose from library'])(
  '%s without permission links to the settings',
  async (buttonName) => {
    jest.mocked(openSettings).mockClear();
    const { user } = await renderScreen({ mediaPicker: { pick: async () => ({ status: 'denied' }) } });
    await user.press(screen.getByRole('button', { name: buttonName }));

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test('keeps the video and note when the phone cannot store a copy', async () => {
  const fileUploader = { ...createFakeFileUploader(), saveCopy: () => Promise.reject(new Error('ENOSPC')) };
  const { user } = await renderScreen({ fileUploader });
  await user.press(screen.getByRole('button', { name: 'Choose from library' }));
  await user.paste(await screen.findByLabelText('Note for your coach (optional)'), 'Too deep?');

  await user.press(screen.getByRole('button', { name: 'Send to my coach' }));

  expect(await screen.findByText(/Check that your phone has free space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too deep?')).toBeOnTheScreen();
});
