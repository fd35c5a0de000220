import { act } from '@testing-library/react-native';
import axios from 'axios';
import { useMemo, useState } from 'react';

import type { FileUploader } from '../src/services/fileUploader';
import type { MediaPicker, PickedFile } from '../src/services/mediaPicker';

export function createFakeMediaPicker(file: Partial<PickedFile> = {}): MediaPicker {
  return {
    recoverVideo: async () => null,
    pick: async () => ({
      status: 'picked',
      file: {
        uri: 'file:///cache/picked',
        sizeBytes: 1000,
        durationSeconds: null,
        pixelCount: null,
        takenDate: null,
        ...file,
      },
    }),
  };
}

/** Sends the text parts and `fileUri` as JSON, so that `mockApi` records them as the request's body. */
export function createFakeFileUploader(): FileUploader & { copiedIds: Set<string> } {
  const copiedIds = new Set<string>();
  return {
    copiedIds,
    saveCopy: async (fileId) => void copiedIds.add(fileId),
    getCopyUri: async (fileId) => `file:///uploads/${fileId}`,
    deleteCopy: async (fileId) => void copiedIds.delete(fileId),
    async send(fileUri, { url, headers, fields, signal, onProgress }) {
      onProgress?.(0.5);
      const { status, data } = await axios.post(
        url,
        { ...fields, fileUri },
        { headers, signal, responseType: 'text', validateStatus: null },
      );
      return { status, body: data };
    },
  };
}

function createFakeVideoPlayer(uri: string | null) {
  const listeners = new Set<{ name: string; listener: (event: unknown) => void }>();
  return {
    uri,
    status: 'loading',
    duration: 42,
    currentTime: 0,
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(name: string, event?: any) {
      if (name === 'statusChange') this.status = event.status;
      act(() => listeners.forEach((entry) => entry.name === name && entry.listener(event)));
    },
  };
}

let lastVideoPlayer: ReturnType<typeof createFakeVideoPlayer>;

/** The player that expo-video's mock created last. */
export const getVideoPlayer = () => lastVideoPlayer;

function registerVideoPlayer(uri: string | null, setUp: (player: unknown) => void) {
  lastVideoPlayer = createFakeVideoPlayer(uri);
  setUp(lastVideoPlayer);
  return lastVideoPlayer;
}

export function useFakeVideoPlayer(source: { uri: string } | null, setUp: (player: unknown) => void) {
  const uri = source?.uri ?? null;
  const [initialSetUp] = useState(() => setUp);
  return useMemo(() => registerVideoPlayer(uri, initialSetUp), [uri, initialSetUp]);
}
