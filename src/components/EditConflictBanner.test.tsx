import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderWithProviders } from '../../test/renderWithProviders';
import { EditConflictBanner } from './EditConflictBanner';

async function renderBanner({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible: isKeyboardVisible, height: 0 }));
  await renderWithProviders(<EditConflictBanner changes={[{ label: 'Length', text: '45 min' }]} />, {
    account: null,
  });
}

test('dismisses the keyboard when it mounts', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderBanner({ isKeyboardVisible: true });

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('lists the changes while the keyboard is closed', async () => {
  await renderBanner({ isKeyboardVisible: false });

  expect(screen.getByText('Length: 45 min')).toBeOnTheScreen();
});

test('shows only its title while the keyboard is open', async () => {
  await renderBanner({ isKeyboardVisible: true });

  expect(screen.getByText('This changed while you were editing')).toBeOnTheScreen();
  expect(screen.queryByText('Length: 45 min')).not.toBeOnTheScreen();
});
