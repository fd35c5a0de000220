import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMember } from '../../../test/factories/accounts';
import { API_URL, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useUpcomingRecipes } from './useMeals';
import { useRecipePicturePrefetch } from './useRecipePicturePrefetch';

function Prefetcher() {
  useUpcomingRecipes();
  useRecipePicturePrefetch();
  return null;
}

test('caches both sizes of the rendered pictures of the upcoming recipes on disk', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  mockApi('get', '/members/:memberId/recipes', [{ pictureId: 'picture-1' }, { pictureId: null }]);

  await renderWithProviders(<Prefetcher />, { account: createMember() });

  const fullUrl = `${API_URL}/recipe-pictures/picture-1`;
  await waitFor(() =>
    expect(prefetch.mock.calls).toEqual([[[`${fullUrl}?variant=thumbnail`, fullUrl], 'disk']]),
  );
});
