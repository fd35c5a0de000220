import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMedia } from '../../../../test/factories/media';
import { createContentItem } from '../../../../test/factories/training';
import { API_URL } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ContentCover } from './ContentCover';

const cover = createMedia({ id: 'cover-1', kind: 'content_cover', url: '/full', thumbnailUrl: '/thumbnail' });
const item = { ...createContentItem(), cover };

test('a shelf tile loads the thumbnail, cached by media id', async () => {
  await renderWithProviders(<ContentCover item={item} height={128} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${API_URL}/thumbnail`,
    cacheKey: 'cover-1:thumbnail',
  });
});

test('the full variant loads the full image', async () => {
  await renderWithProviders(<ContentCover item={item} variant="full" height={156} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${API_URL}/full`,
    cacheKey: 'cover-1:full',
  });
});
