import type { StoredVideo, VideoStorage } from '../../src/services/videoStorage';

const openCache = () => caches.open('preview:videos');

async function listVideoIds(): Promise<string[]> {
  return (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1));
}

/** Stores videos in the browser's Cache API, in place of the file system. */
export function createPreviewVideoStorage(): VideoStorage {
  // An object URL must stay the same between calls, or the player would reload.
  const openedVideos: Record<string, StoredVideo> = {};

  return {
    async downloadVideo({ videoId, url, signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      let receivedBytes = 0;
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          onProgress((receivedBytes += chunk.length));
          controller.enqueue(chunk);
        },
      });
      const blob = await new Response(response.body?.pipeThrough(byteCounter), response).blob();
      await (await openCache()).put(`/${videoId}`, new Response(blob));
    },
    async listVideos() {
      const videos: Record<string, StoredVideo> = {};
      for (const videoId of await listVideoIds()) {
        const blob = await (await (await openCache()).match(`/${videoId}`))?.blob();
        if (!blob) continue;
        videos[videoId] = openedVideos[videoId] ??= { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
      }
      return videos;
    },
    async deleteVideosExcept(keptVideoIds) {
      for (const videoId of await listVideoIds())
        if (!keptVideoIds.includes(videoId)) await (await openCache()).delete(`/${videoId}`);
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
