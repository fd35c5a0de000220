import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Media } from '../../api/generated';
import { getMediaOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../stores/connectivity';

/** A `Media` from a response, or the id of one. */
export type MediaReference = Media | string;
export type MediaVariant = 'full' | 'thumbnail';

/** A URL that fails sooner than this after it was issued has not expired, so renewing it would loop. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

export function getMediaId(reference: MediaReference): string {
  return typeof reference === 'string' ? reference : reference.id;
}

/** Keeps one signed URL for as long as it works, so that a refetched list reloads no image or video. */
export function useSignedMedia(reference: MediaReference, variant: MediaVariant = 'full') {
  const { apiUrl } = useServices();
  const isOffline = useIsOffline();
  const query = useQuery({
    ...getMediaOptions({ path: { mediaId: getMediaId(reference) } }),
    initialData: typeof reference === 'string' ? undefined : reference,
    staleTime: 'static',
  });
  const [failedUri, setFailedUri] = useState<string | null>(null);

  const media = query.data;
  const path = (variant === 'thumbnail' && media?.thumbnailUrl) || media?.url;
  const uri = path ? apiUrl + path : null;
  // The signature in `uri` changes with each response, so `uri` cannot key the image cache.
  const cacheKey = `${getMediaId(reference)}:${variant}`;
  const hasFailed = !query.isFetching && (uri ? uri === failedUri : query.isError);
  // A renewal can return the URL that failed, which then is loaded again.
  const renewUrl = () => void query.refetch().then(({ isSuccess }) => isSuccess && setFailedUri(null));

  const renewAfterFailure = useEffectEvent(() => hasFailed && renewUrl());
  useEffect(() => {
    if (!isOffline) renewAfterFailure();
  }, [isOffline]);

  function reportLoadError(): void {
    setFailedUri(uri);
    if (!query.isFetched || Date.now() - query.dataUpdatedAt > MIN_RENEWAL_INTERVAL_MS) renewUrl();
  }

  return { media, uri, cacheKey, hasFailed, renewUrl, reportLoadError };
}
