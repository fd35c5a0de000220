import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FormulaSources } from './FormulaSources';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('opens the publication of a formula', async () => {
  const { user } = await renderWithProviders(<FormulaSources />);

  await user.press(screen.getByRole('button', { name: /Calories/ }));

  expect(openURL).toHaveBeenCalledWith('https://doi.org/10.1093/ajcn/51.2.241');
});
