import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { VideoFrame, type VideoFrameProps } from '../../../components/media/VideoFrame';
import { Stack } from '../../../components/Stack';
import { getMediaId, useSignedMedia, type MediaReference } from '../../../hooks/media/useSignedMedia';
import { useIsOffline } from '../../../stores/connectivity';
import { useTransferStore } from '../../../stores/downloads';

interface VideoPlayerProps extends Omit<
  VideoFrameProps,
  'uri' | 'durationSeconds' | 'renderProblem' | 'onError'
> {
  media: MediaReference;
}

/** Plays a video from its download, or else from the server. It renews an expired URL and continues from the same position. */
export function VideoPlayer({ media: reference, ...frameProps }: VideoPlayerProps) {
  const { media, uri, hasFailed, renewUrl, reportLoadError } = useSignedMedia(reference);
  const isOffline = useIsOffline();
  const storedUri = useTransferStore(({ videos }) => videos?.[getMediaId(reference)]?.uri);
  const [failedStoredUri, setFailedStoredUri] = useState<string>();
  const localUri = storedUri === failedStoredUri ? undefined : storedUri;

  function renderProblem(isStalled: boolean) {
    if (localUri) return null;
    if (isOffline && (isStalled || hasFailed)) {
      return (
        <Stack gap="xs" align="center">
          <Icon name="cloud-offline" size={28} tone="amber" />
          <AppText variant="bodyStrong">Video needs a connection</AppText>
          <AppText variant="caption" tone="muted" align="center">
            It will be back when you are.
          </AppText>
        </Stack>
      );
    }
    if (!hasFailed) return null;
    return (
      <Stack align="center">
        <AppText variant="bodyStrong" role="alert">
          {"We couldn't play this video."}
        </AppText>
        <Button label="Retry" variant="secondary" size="small" icon="refresh" onPress={renewUrl} />
      </Stack>
    );
  }

  return (
    <VideoFrame
      key={getMediaId(reference)}
      {...frameProps}
      uri={localUri ?? uri}
      durationSeconds={media?.durationSeconds}
      renderProblem={renderProblem}
      onError={localUri ? () => setFailedStoredUri(localUri) : reportLoadError}
    />
  );
}
