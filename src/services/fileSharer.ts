import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_DIRECTORY_NAME } from './cachedFiles';

interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileSharer {
  /** Streams `url` to the cache directory, then opens the share sheet for the file. */
  shareDownload(download: Download): Promise<void>;
}

export function createDeviceFileSharer(): FileSharer {
  return {
    async shareDownload({ url, headers, fileName, mimeType }) {
      // The file outlasts the share sheet, because on Android the receiving app reads it afterwards.
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        idempotent: true,
      });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
