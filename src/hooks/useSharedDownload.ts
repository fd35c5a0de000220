import { useState } from 'react';

import { getCredentials } from '../api/authSession';
import type { Download } from '../services/fileSharer';
import { useServices } from '../services/services';

/**
 * Downloads a response natively with the current access token, and opens the share sheet for it.
 * `receivedBytes` is 0 outside a download. A streamed response has no known total.
 */
export function useSharedDownload() {
  const { fileSharer } = useServices();
  const [receivedBytes, setReceivedBytes] = useState(0);

  async function shareDownload(download: Pick<Download, 'url' | 'fileName' | 'mimeType'>): Promise<void> {
    try {
      await fileSharer.shareDownload({
        ...download,
        headers: { Authorization: `Bearer ${getCredentials()?.accessToken}` },
        onProgress: setReceivedBytes,
      });
    } finally {
      setReceivedBytes(0);
    }
  }

  return { shareDownload, receivedBytes };
}
