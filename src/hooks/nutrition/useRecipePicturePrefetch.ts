import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { listUpcomingRecipesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../services/services';
import { getRecipePictureUrls } from '../../utils/recipePictures';
import { useAccount } from '../useAccount';

/** Downloads both sizes of the upcoming recipes' pictures after each response, which also retries failures. */
export function useRecipePicturePrefetch(): void {
  const { apiUrl } = useServices();
  const { id: memberId } = useAccount();
  const { data: recipes, dataUpdatedAt } = useQuery({
    ...listUpcomingRecipesOptions({ path: { memberId } }),
    enabled: false,
  });

  useEffect(() => {
    for (const { pictureId } of recipes ?? []) {
      if (!pictureId) continue;
      const { thumbnailUrl, fullUrl } = getRecipePictureUrls(apiUrl, pictureId);
      void Image.prefetch([thumbnailUrl, fullUrl], 'disk');
    }
  }, [apiUrl, recipes, dataUpdatedAt]);
}
