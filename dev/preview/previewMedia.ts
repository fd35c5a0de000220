import axios from 'axios';

import type { FileUploader } from '../../src/services/fileUploader';
import { createMediaPicker, type MediaPicker } from '../../src/services/mediaPicker';
import type { MediaShrinker } from '../../src/services/mediaShrinker';
import { fakeMediaShrinker } from '../fakeMediaShrinker';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

/** Opens the browser's file chooser, or reports a denied permission if one is set in localStorage. */
export function createPreviewMediaPicker(): MediaPicker {
  const picker = createMediaPicker();
  return {
    ...picker,
    async pick(request) {
      if (localStorage.getItem(PREVIEW_STORAGE_KEYS.isMediaAccessDenied)) return { status: 'denied' };
      const result = await picker.pick(request);
      // expo-image-picker reports seconds in a browser, and the adapter expects milliseconds.
      if (result.status === 'picked' && result.file.durationSeconds) result.file.durationSeconds *= 1000;
      return result;
    },
  };
}

/** Leaves files unchanged. With `isShrinkingStalled` in localStorage, a video stays at 40% progress. */
export function createPreviewMediaShrinker(): MediaShrinker {
  if (!localStorage.getItem(PREVIEW_STORAGE_KEYS.isShrinkingStalled)) return fakeMediaShrinker;
  return {
    ...fakeMediaShrinker,
    shrinkVideo: (_video, _maxBytes, onProgress) => new Promise(() => onProgress(0.4)),
  };
}

/** Keeps copies in Cache Storage, so that they survive a reload. */
export function createPreviewFileUploader(): FileUploader {
  const openCache = () => caches.open('uploads');
  return {
    saveCopy: async (fileId, sourceUri) => (await openCache()).put(`/${fileId}`, await fetch(sourceUri)),
    async getCopyUri(fileId) {
      const response = await (await openCache()).match(`/${fileId}`);
      if (!response) throw new Error(`no copy of fileId ${fileId}`);
      return URL.createObjectURL(await response.blob());
    },
    deleteCopy: async (fileId) => void (await (await openCache()).delete(`/${fileId}`)),
    async send(uri, { url, headers, fields, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await (await fetch(uri)).blob());
      const { status, data } = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return { status, body: data };
    },
  };
}
