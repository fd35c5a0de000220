import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
      const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
        headers,
        idempotent: true,
      });
      await shareAsync(file.uri, { mimeType });
    },
  };
}
