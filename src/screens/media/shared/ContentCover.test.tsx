import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMedia } from '../../../../test/factories/media';
import { createContentItem, createExercise } from '../../../../test/factories/training';
import { API_URL } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ContentCover, getCoverType } from './ContentCover';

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

describe('getCoverType', () => {
  const createWorkout = (demonstration: string | null) =>
    createContentItem({ exercises: [createExercise({ demonstration })] });

  test('is the same for workouts with different figures', () => {
    expect(getCoverType(createWorkout('push_up'))).toBe(getCoverType(createWorkout('plank')));
  });

  test.each([
    ['a workout without a figure', createWorkout(null)],
    ['a workout with an uploaded cover', { ...createWorkout('plank'), coverId: 'cover-1' }],
    ['a meditation', createContentItem({ type: 'meditation', exercises: [] })],
  ])('differs between a workout with a figure and %s', (_description, otherItem) => {
    expect(getCoverType(otherItem)).not.toBe(getCoverType(createWorkout('plank')));
  });
});
