import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMedia } from '../../api/generated';
import { reportError } from '../../services/errorReporting';
import { useServices, type Services } from '../../services/services';
import { useConnectivityStore, useIsOffline } from '../../stores/connectivity';
import {
  deleteDownloads,
  hasVideo,
  reconcileVideos,
  setFailure,
  useDownloadSelection,
  useTransferStore,
} from '../../stores/downloads';
import { useAccount, useIsEnrolledMember } from '../useAccount';
import { useLocalToday } from '../useLocalToday';
import { useOnForeground } from '../useOnForeground';
import { fetchContentItem } from './useContentItems';
import { createScheduleOptions } from './useSchedule';

/** Left free for unsent logs and the rest of the phone. */
const RESERVED_BYTES = 200e6;

const reportDownloadError = (error: unknown) => reportError('downloads', error);

async function transferVideo({ apiUrl, videoStorage }: Services, videoId: string, signal: AbortSignal) {
  function setProgress(progress: number) {
    if (!signal.aborted) useTransferStore.setState({ activeTransfer: { videoId, progress } });
  }

  setProgress(0);
  try {
    // A signed URL expires, so each attempt requests its own.
    const { data: media } = await getMedia({ path: { mediaId: videoId }, signal, throwOnError: true });
    if ((await videoStorage.getFreeBytes()) < (media.sizeBytes ?? 0) + RESERVED_BYTES)
      return setFailure(videoId, 'storageFull');
    await videoStorage.downloadVideo({
      videoId,
      url: apiUrl + media.url,
      signal,
      onProgress: (receivedBytes) => setProgress(media.sizeBytes ? receivedBytes / media.sizeBytes : 0),
    });
    await reconcileVideos(videoStorage);
  } catch (error) {
    if (signal.aborted) return;
    setFailure(videoId, 'interrupted');
    reportDownloadError(error);
  }
}

/** Downloads one video at a time, and aborts a transfer whose item or network no longer qualifies. */
function useTransferQueue(): void {
  const services = useServices();
  const { savedItems, weekItems } = useDownloadSelection();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const isMetered = useConnectivityStore((state) => state.isMetered);
  const videoId = useTransferStore(({ videos, failures, activeTransfer }) => {
    if (!videos || !hasNetwork) return undefined;
    const pendingIds = [...savedItems, ...(isMetered ? [] : weekItems)]
      .map((item) => item.videoId)
      .filter((id) => !videos[id] && !failures[id]);
    return pendingIds.find((id) => id === activeTransfer?.videoId) ?? pendingIds[0];
  });

  useEffect(() => {
    if (!videoId) return;
    const controller = new AbortController();
    void transferVideo(services, videoId, controller.signal);
    return () => {
      controller.abort();
      useTransferStore.setState({ activeTransfer: null });
    };
  }, [services, videoId]);
}

function useWeekItemSync(): void {
  const isWeekEnabled = useDownloadSelection((state) => state.isWeekEnabled);
  const { data: days } = useQuery({
    ...createScheduleOptions(useAccount().id, useLocalToday()),
    enabled: isWeekEnabled,
  });

  useEffect(() => {
    if (!isWeekEnabled || !days) return;
    const weekItems = days.flatMap(({ isPaused, items }) => (isPaused ? [] : items.filter(hasVideo)));
    useDownloadSelection.setState({ weekItems });
  }, [days, isWeekEnabled]);
}

/** Picks up staff's edits of the saved items, including a replaced or removed video. */
async function refreshSavedItems(): Promise<void> {
  for (const savedItem of useDownloadSelection.getState().savedItems) {
    const item = await fetchContentItem(savedItem.id).catch(reportDownloadError);
    if (!item) continue;
    useDownloadSelection.setState(({ savedItems }) => ({
      savedItems: savedItems.map((other) => (other.id === item.id ? item : other)).filter(hasVideo),
    }));
  }
}

/** Keeps the videos on the phone equal to the selection. */
export function useDownloadSync(): void {
  const { videoStorage } = useServices();
  const selection = useDownloadSelection();
  useWeekItemSync();
  useTransferQueue();

  useEffect(() => void reconcileVideos(videoStorage).catch(reportDownloadError), [selection, videoStorage]);

  // iOS can evict a video while the app is in the background.
  useOnForeground(() => reconcileVideos(videoStorage).catch(reportDownloadError));

  useOnForeground(() => {
    useTransferStore.setState({ failures: {} });
    void refreshSavedItems();
  }, !useIsOffline());
}

/** Deletes the downloads of an account without access. */
export function useDownloadCleanup(): void {
  const { videoStorage } = useServices();
  const isEnrolled = useIsEnrolledMember();
  useEffect(() => {
    if (!isEnrolled) deleteDownloads(videoStorage).catch(reportDownloadError);
  }, [isEnrolled, videoStorage]);
}
