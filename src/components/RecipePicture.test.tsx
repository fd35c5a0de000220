import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { API_URL } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RecipePicture } from './RecipePicture';

const HIDDEN = { includeHiddenElements: true };
const FULL_URL = `${API_URL}/recipe-pictures/picture-1`;
const THUMBNAIL_URL = `${FULL_URL}?variant=thumbnail`;

test('loads the empty plate as its source without a pictureId', async () => {
  await renderWithProviders(<RecipePicture pictureId={null} size={56} />);

  const { source, placeholder } = screen.getByTestId('recipe-picture', HIDDEN).props;
  expect(source).toHaveLength(1);
  expect(source).toEqual(placeholder);
});

test('does not render again when the image loads', async () => {
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="picture" onRender={onRender}>
      <RecipePicture pictureId="picture-1" size={56} />
    </Profiler>,
  );
  onRender.mockClear();

  fireEvent(screen.getByTestId('recipe-picture', HIDDEN), 'load', { nativeEvent: {} });

  expect(onRender).not.toHaveBeenCalled();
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
