import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';

import type { Media, UploadFields } from '../../api/generated';
import { uploadFile } from '../../api/uploads';

/** An upload that lasts only as long as its screen. Members' submissions use the durable queue instead. */
export function useUpload(onUploaded: (media: Media) => unknown) {
  const abortControllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(0);
  const { mutate, variables, isPending, error } = useMutation({
    meta: { skipsInvalidation: true },
    mutationFn: ({ uri, fields }: { uri: string; fields: UploadFields }) => {
      abortControllerRef.current = new AbortController();
      setProgress(0);
      return uploadFile(uri, fields, { signal: abortControllerRef.current.signal, onProgress: setProgress });
    },
    onSuccess: (media) => onUploaded(media),
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    isUploading: isPending,
    progress,
    error: isCancel(error) ? null : error,
    start: mutate,
    retry: () => variables && mutate(variables),
    cancel: () => abortControllerRef.current?.abort(),
  };
}
