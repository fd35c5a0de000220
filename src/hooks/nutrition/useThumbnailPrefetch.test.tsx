import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL } from '../../../test/mockApi';
import { createTestServices } from '../../../test/testServices';
import { ServicesContext } from '../../services/services';
import { useThumbnailPrefetch } from './useThumbnailPrefetch';

const getUrl = (pictureId) => `${API_URL}/recipe-pictures/${pictureId}?variant=thumbnail`;
const toRecipes = (...pictureIds) => pictureIds.map((pictureId) => ({ pictureId }));

function renderPrefetch(recipes) {
  const services = createTestServices();
  return renderHook(useThumbnailPrefetch, {
    initialProps: recipes,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

afterEach(() => jest.restoreAllMocks());

test('downloads each rendered thumbnail once while pages are added', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const { rerender } = renderPrefetch(toRecipes('first', null, 'second'));

  rerender(toRecipes('first', null, 'second', 'third'));

  await waitFor(() => expect(prefetch.mock.calls.flat()).toEqual(['first', 'second', 'third'].map(getUrl)));
});

test('starts no further download after an unmount', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const { unmount } = renderPrefetch(toRecipes('first', 'second'));

  unmount();
  await act(() => prefetch.mock.results[0].value);

  expect(prefetch.mock.calls.flat()).toEqual([getUrl('first')]);
});
