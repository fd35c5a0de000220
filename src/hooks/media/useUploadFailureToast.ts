import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { showToast } from '../../components';
import { uploadQueue } from '../../offline/uploadQueue';

/**
 * Announces a failed upload on whatever screen is open, and again at each start until it is retried or
 * discarded.
 */
export function useUploadFailureToast(): void {
  const failedCount = useStore(
    uploadQueue.store,
    (entries) => entries.filter(({ problem }) => problem).length,
  );
  const previousCountRef = useRef(0);
  useEffect(() => {
    if (failedCount > previousCountRef.current)
      showToast("An upload didn't finish. You can retry it in Progress.", { isError: true });
    previousCountRef.current = failedCount;
  }, [failedCount]);
}
