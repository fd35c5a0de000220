import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import type { Recipe } from '../../api/generated';
import { useServices } from '../../services/services';
import { getRecipePictureUrls } from '../../utils/recipePictures';

/** Downloads each thumbnail of `recipes` once, before its row scrolls into view. A row retries a failure. */
export function useThumbnailPrefetch(recipes: Pick<Recipe, 'pictureId'>[] | undefined): void {
  const { apiUrl } = useServices();
  const requestedIds = useRef(new Set<string>());

  useEffect(() => {
    for (const { pictureId } of recipes ?? []) {
      if (!pictureId || requestedIds.current.has(pictureId)) continue;
      requestedIds.current.add(pictureId);
      void Image.prefetch(getRecipePictureUrls(apiUrl, pictureId).thumbnailUrl);
    }
  }, [apiUrl, recipes]);
}
