import { useMutation } from '@tanstack/react-query';

import { getCurrentUser, type ExportAccountDataData } from '../api/generated';
import { getCredentials } from '../api/session';
import { useServices } from '../services/services';

const EXPORT_PATH: ExportAccountDataData['url'] = '/me/export';

/** The archive can hold many videos, so it is downloaded to disk natively instead of through the API client. */
export function useExportAccountData() {
  const { apiUrl, fileSharer } = useServices();
  return useMutation({
    async mutationFn() {
      // This request refreshes an expired access token, and fails with the offline error when offline.
      await getCurrentUser();
      await fileSharer.shareDownload({
        url: apiUrl + EXPORT_PATH,
        headers: { Authorization: `Bearer ${getCredentials()?.accessToken}` },
        fileName: 'sorrel-data.zip',
        mimeType: 'application/zip',
      });
    },
  });
}
