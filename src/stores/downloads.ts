import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ContentItem } from '../api/generated';
import type { StoredVideo, VideoStorage } from '../services/videoStorage';

export type VideoItem = ContentItem & { videoId: string };
export type DownloadFailure = 'interrupted' | 'storageFull';

/** Holds whole items, so that a download opens without the query cache. */
interface DownloadSelection {
  /** Chosen one by one. They download on any network. */
  savedItems: VideoItem[];
  isWeekEnabled: boolean;
  /** Scheduled in the next 7 days. They download only on an unmetered network. */
  weekItems: VideoItem[];
}

interface TransferState {
  /** By `videoId`. Null until the storage has been read. */
  videos: Record<string, StoredVideo> | null;
  failures: Record<string, DownloadFailure | undefined>;
  activeTransfer: { videoId: string; progress: number } | null;
}

export const useDownloadSelection = create(
  persist((): DownloadSelection => ({ savedItems: [], isWeekEnabled: false, weekItems: [] }), {
    name: 'downloads',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const useTransferStore = create<TransferState>(() => ({
  videos: null,
  failures: {},
  activeTransfer: null,
}));

export function hasVideo<Item extends ContentItem>(item: Item): item is Item & VideoItem {
  return item.videoId !== null;
}

/** One item per video. */
export function listSelectedItems({ savedItems, weekItems }: DownloadSelection): VideoItem[] {
  return [...new Map([...savedItems, ...weekItems].map((item) => [item.videoId, item])).values()];
}

export function setFailure(videoId: string, failure: DownloadFailure | undefined): void {
  useTransferStore.setState(({ failures }) => ({ failures: { ...failures, [videoId]: failure } }));
}

export function removeSavedItem(contentId: string): void {
  useDownloadSelection.setState(({ savedItems }) => ({
    savedItems: savedItems.filter(({ id }) => id !== contentId),
  }));
}

export function saveItem(item: VideoItem): void {
  useDownloadSelection.setState(({ savedItems }) => ({
    savedItems: [...savedItems.filter(({ id }) => id !== item.id), item],
  }));
  setFailure(item.videoId, undefined);
}

export function setWeekEnabled(isWeekEnabled: boolean): void {
  useDownloadSelection.setState({ isWeekEnabled, weekItems: [] });
}

export function clearSelection(): void {
  useDownloadSelection.setState(useDownloadSelection.getInitialState());
}

async function loadSelection(): Promise<DownloadSelection> {
  if (!useDownloadSelection.persist.hasHydrated()) await useDownloadSelection.persist.rehydrate();
  return useDownloadSelection.getState();
}

/** Deletes the videos that are not selected, and reads the others into `videos`. */
export async function reconcileVideos(videoStorage: VideoStorage): Promise<void> {
  await videoStorage.deleteVideosExcept(
    listSelectedItems(await loadSelection()).map(({ videoId }) => videoId),
  );
  useTransferStore.setState({ videos: await videoStorage.listVideos() });
}

export async function deleteDownloads(videoStorage: VideoStorage): Promise<void> {
  // A hydration that finished later would restore the selection.
  await loadSelection();
  clearSelection();
  useDownloadSelection.persist.clearStorage();
  await reconcileVideos(videoStorage);
}
