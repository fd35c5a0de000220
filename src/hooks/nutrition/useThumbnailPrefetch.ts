import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import type { Recipe } from '../../api/generated';
import { useServices } from '../../services/services';
import { getRecipePictureUrls } from '../../utils/recipePictures';

/**
 * Downloads each thumbnail of `recipes` once, before its row scrolls into view. It requests one at a time,
 * so that a new page delays neither the visible rows' pictures nor the scroll. A row retries a failure.
 */
export function useThumbnailPrefetch(recipes: Pick<Recipe, 'pictureId'>[] | undefined): void {
  const { apiUrl } = useServices();
  const requestedIds = useRef(new Set<string>());

  useEffect(() => {
    let isCancelled = false;
    async function prefetchThumbnails(): Promise<void> {
      for (const { pictureId } of recipes ?? []) {
        if (isCancelled) return;
        if (!pictureId || requestedIds.current.has(pictureId)) continue;
        requestedIds.current.add(pictureId);
        await Image.prefetch(getRecipePictureUrls(apiUrl, pictureId).thumbnailUrl);
      }
    }
    void prefetchThumbnails();
    return () => {
      isCancelled = true;
    };
  }, [apiUrl, recipes]);
}
