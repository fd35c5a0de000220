import { renderHook } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL } from '../../../test/mockApi';
import { createTestServices } from '../../../test/testServices';
import { ServicesContext } from '../../services/services';
import { useThumbnailPrefetch } from './useThumbnailPrefetch';

test('downloads each rendered thumbnail once while pages are added', () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const services = createTestServices();
  const firstPage = [{ pictureId: 'picture-1' }, { pictureId: null }];
  const { rerender } = renderHook(useThumbnailPrefetch, {
    initialProps: firstPage,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  rerender([...firstPage, { pictureId: 'picture-2' }]);

  expect(prefetch.mock.calls).toEqual([
    [`${API_URL}/recipe-pictures/picture-1?variant=thumbnail`],
    [`${API_URL}/recipe-pictures/picture-2?variant=thumbnail`],
  ]);
});
