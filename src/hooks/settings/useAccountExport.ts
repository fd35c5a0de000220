import { useMutation } from '@tanstack/react-query';

import { getExportAvailability, type ExportAccountDataData } from '../../api/generated';
import { useServices } from '../../services/services';
import { useSharedDownload } from '../useSharedDownload';

const EXPORT_PATH: ExportAccountDataData['url'] = '/me/export';

/**
 * The archive can hold many videos, so it is downloaded to disk natively instead of through the API client.
 * Resolves to the export's availability; nothing was downloaded if its `waitSeconds` is above 0.
 */
export function useExportAccountData() {
  const { apiUrl } = useServices();
  const { shareDownload, receivedBytes } = useSharedDownload();
  const mutation = useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      // A native download exposes no problem code. This request also refreshes an expired access token.
      const { data: availability } = await getExportAvailability();
      if (availability.waitSeconds > 0) return availability;
      await shareDownload({
        url: apiUrl + EXPORT_PATH,
        fileName: 'sorrel-data.zip',
        mimeType: 'application/zip',
      });
      return availability;
    },
  });
  return { ...mutation, receivedBytes };
}
