import { useEffect, useState } from 'react';

import { useServices } from '../../services/services';

/** The URI of a queued file's local copy, or null while it resolves or if the copy is missing. */
export function useLocalCopyUri(fileId: string): string | null {
  const { fileUploader } = useServices();
  const [copy, setCopy] = useState<{ fileId: string; uri: string } | null>(null);
  useEffect(() => {
    fileUploader.getCopyUri(fileId).then(
      (uri) => setCopy({ fileId, uri }),
      () => setCopy(null),
    );
  }, [fileId, fileUploader]);
  return copy?.fileId === fileId ? copy.uri : null;
}
