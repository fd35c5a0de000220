import { useConnectivityStore } from '../../../stores/connectivity';
import { useDownloadSelection, useTransferStore, type VideoItem } from '../../../stores/downloads';
import { formatCount, formatFileSize } from '../../../utils/numbers';

const FAILURE_LABELS = {
  interrupted: 'The download was interrupted',
  storageFull: 'Not enough space on this phone',
};

/** `1 video · 42 MB`, or undefined without a stored video. */
export function useStorageSummary(): string | undefined {
  const videos = Object.values(useTransferStore((state) => state.videos) ?? {});
  if (videos.length === 0) return undefined;
  const totalBytes = videos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return `${formatCount(videos.length, 'video')} · ${formatFileSize(totalBytes)}`;
}

export function useDownloadStatus({ videoId }: VideoItem) {
  const isSaved = useDownloadSelection(({ savedItems }) =>
    savedItems.some((item) => item.videoId === videoId),
  );
  const isInWeek = useDownloadSelection(({ weekItems }) =>
    weekItems.some((item) => item.videoId === videoId),
  );
  const video = useTransferStore(({ videos }) => videos?.[videoId]);
  const failure = useTransferStore(({ failures }) => failures[videoId]);
  const progress = useTransferStore(({ activeTransfer }) =>
    activeTransfer?.videoId === videoId ? activeTransfer.progress : undefined,
  );
  const { hasNetwork, isMetered } = useConnectivityStore();

  function describeStatus(): string {
    if (video) return `Downloaded · ${formatFileSize(video.sizeBytes)}`;
    if (progress !== undefined) return `Downloading · ${Math.floor(progress * 100)}%`;
    if (!hasNetwork) return 'Waiting for a connection';
    if (failure) return FAILURE_LABELS[failure];
    return isMetered && !isSaved ? 'Waiting for Wi-Fi' : 'Waiting to download';
  }

  return {
    isSaved,
    isInWeek,
    isStored: video !== undefined,
    hasFailed: !video && hasNetwork && failure !== undefined,
    progress,
    label: describeStatus(),
  };
}
