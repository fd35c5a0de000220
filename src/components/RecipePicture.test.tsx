import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { RecipePicture } from './RecipePicture';

const HIDDEN = { includeHiddenElements: true };

test('shows an empty plate without a pictureId', async () => {
  await renderWithProviders(<RecipePicture pictureId={null} size={56} />);

  expect(screen.getByTestId('empty-plate', HIDDEN)).toHaveStyle({ opacity: 1 });
});

test('hides the empty plate once the image has loaded', async () => {
  await renderWithProviders(<RecipePicture pictureId="picture-1" size={56} />);

  fireEvent(screen.getByTestId('recipe-picture', HIDDEN), 'load', { nativeEvent: {} });

  expect(screen.getByTestId('empty-plate', HIDDEN)).toHaveStyle({ opacity: 0 });
});
