import { Image } from 'expo-image';
import { memo, useState } from 'react';

import { useServices } from '../services/services';
import { getRecipePictureUrls } from '../utils/recipePictures';

/** The largest `size` at which the 240 px thumbnail is sharp on a 3x screen. */
const MAX_THUMBNAIL_SIZE = 80;

/** In both sizes, because expo-image does not downscale a placeholder. */
const EMPTY_PLATES = {
  thumbnail: require('../../assets/empty-plate-thumbnail.png'),
  full: require('../../assets/empty-plate.png'),
};

interface RecipePictureProps {
  /** The `pictureId` of a recipe, planned meal, meal option or food log. Missing until the server renders it. */
  pictureId: string | null | undefined;
  /** The width and height. The image is sharp up to 240. */
  size: number;
}

/** The variant that fits `size`. After a failure it is the other one, which may be cached while offline. */
function selectUrl(apiUrl: string, pictureId: string, size: number, hasFailed: boolean): string {
  const { thumbnailUrl, fullUrl } = getRecipePictureUrls(apiUrl, pictureId);
  if (size <= MAX_THUMBNAIL_SIZE) return hasFailed ? fullUrl : thumbnailUrl;
  return hasFailed ? thumbnailUrl : fullUrl;
}

/**
 * A recipe's photo or illustration, cached on disk. Decorative. The native view shows an empty plate until
 * the picture has loaded, so a load causes no React render.
 */
export const RecipePicture = memo(function RecipePicture({ pictureId, size }: RecipePictureProps) {
  const { apiUrl } = useServices();
  const [failedId, setFailedId] = useState<typeof pictureId>();
  const emptyPlate = size <= MAX_THUMBNAIL_SIZE ? EMPTY_PLATES.thumbnail : EMPTY_PLATES.full;

  return (
    <Image
      aria-hidden
      testID="recipe-picture"
      // With a null source, iOS would finish a recycled row's pending load and show the previous recipe.
      source={pictureId ? selectUrl(apiUrl, pictureId, size, failedId === pictureId) : emptyPlate}
      placeholder={emptyPlate}
      placeholderContentFit="contain"
      recyclingKey={pictureId ?? 'empty-plate'}
      cachePolicy="memory-disk"
      onError={() => setFailedId(pictureId)}
      style={{ width: size, height: size }}
    />
  );
});
