import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';

import { SHARED_DIRECTORY_NAME } from './cachedFiles';
import { reportError } from './errorReporting';

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  onProgress: (receivedBytes: number) => void;
}

export interface FileSharer {
  /** Streams `url` to the cache directory, then opens the share sheet for the file. */
  shareDownload(download: Download): Promise<void>;
}

const reportKeepAwakeError = (error: unknown) => reportError('keepAwake', error);

export function createDeviceFileSharer(): FileSharer {
  return {
    async shareDownload({ url, headers, fileName, mimeType, onProgress }) {
      // The file outlasts the share sheet, because on Android the receiving app reads it afterwards.
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      // The screen lock would suspend the app, and with it a long download.
      await activateKeepAwakeAsync(file.uri).catch(reportKeepAwakeError);
      try {
        await File.downloadFileAsync(url, file, {
          headers,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
      } finally {
        await deactivateKeepAwake(file.uri).catch(reportKeepAwakeError);
      }
      await shareAsync(file.uri, { mimeType });
    },
  };
}
