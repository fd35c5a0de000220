import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface StoredVideo {
  uri: string;
  sizeBytes: number;
}

interface VideoRequest {
  videoId: string;
  url: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface VideoStorage {
  /** Stores nothing unless the transfer completes. */
  downloadVideo(request: VideoRequest): Promise<void>;
  /** The complete videos, by `videoId`. */
  listVideos(): Promise<Record<string, StoredVideo>>;
  /** Deletes every complete or partial video whose id is not in `keptVideoIds`. */
  deleteVideosExcept(keptVideoIds: string[]): Promise<void>;
  getFreeBytes(): Promise<number>;
}

const VIDEO_EXTENSION = '.mp4';

const getVideoId = ({ name }: File | Directory) => name.replace(/\..*/, '');

export function createDeviceVideoStorage(): VideoStorage {
  // Neither directory is backed up: iOS omits Caches, and app.json turns off `allowBackup` on Android.
  const getDirectory = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'videos');
  const listEntries = () => (getDirectory().exists ? getDirectory().list() : []);

  return {
    async downloadVideo({ videoId, url, signal, onProgress }) {
      const directory = getDirectory();
      directory.create({ idempotent: true });
      // Android writes to the destination during the transfer, so only a complete file gets VIDEO_EXTENSION.
      const partialFile = new File(directory, `${videoId}.partial`);
      if (partialFile.exists) partialFile.delete();
      try {
        await File.createDownloadTask(url, partialFile, {
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        }).downloadAsync();
        partialFile.rename(videoId + VIDEO_EXTENSION);
      } catch (error) {
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
    },
    async listVideos() {
      const files = listEntries().filter(({ name }) => name.endsWith(VIDEO_EXTENSION));
      return Object.fromEntries(
        files.map((file) => [getVideoId(file), { uri: file.uri, sizeBytes: file.size ?? 0 }]),
      );
    },
    async deleteVideosExcept(keptVideoIds) {
      for (const entry of listEntries()) if (!keptVideoIds.includes(getVideoId(entry))) entry.delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
