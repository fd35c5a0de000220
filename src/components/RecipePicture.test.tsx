import { fireEvent, screen } from '@testing-library/react-native';

import { API_URL } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RecipePicture } from './RecipePicture';

const HIDDEN = { includeHiddenElements: true };
const FULL_URL = `${API_URL}/recipe-pictures/picture-1`;
const THUMBNAIL_URL = `${FULL_URL}?variant=thumbnail`;

test('shows an empty plate without a pictureId', async () => {
  await renderWithProviders(<RecipePicture pictureId={null} size={56} />);

  expect(screen.getByTestId('empty-plate', HIDDEN)).toHaveStyle({ opacity: 1 });
});

test('hides the empty plate once the image has loaded', async () => {
  await renderWithProviders(<RecipePicture pictureId="picture-1" size={56} />);

  fireEvent(screen.getByTestId('recipe-picture', HIDDEN), 'load', { nativeEvent: {} });

  expect(screen.getByTestId('empty-plate', HIDDEN)).toHaveStyle({ opacity: 0 });
});

test.each([
  [80, THUMBNAIL_URL],
  [81, FULL_URL],
])('at size %d, loads %s', async (size, expectedUrl) => {
  await renderWithProviders(<RecipePicture pictureId="picture-1" size={size} />);

  expect(screen.getByTestId('recipe-picture', HIDDEN)).toHaveProp('source', [{ uri: expectedUrl }]);
});

test.each([
  [56, FULL_URL],
  [220, THUMBNAIL_URL],
])('at size %d, falls back to %s after a load error', async (size, expectedUrl) => {
  await renderWithProviders(<RecipePicture pictureId="picture-1" size={size} />);

  fireEvent(screen.getByTestId('recipe-picture', HIDDEN), 'error', { nativeEvent: {} });

  expect(screen.getByTestId('recipe-picture', HIDDEN)).toHaveProp('source', [{ uri: expectedUrl }]);
});
