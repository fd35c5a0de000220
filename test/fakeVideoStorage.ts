import type { StoredVideo, VideoStorage } from '../src/services/videoStorage';

export function createFakeVideoStorage(): VideoStorage {
  const videos = new Map<string, StoredVideo>();
  return {
    downloadVideo: jest.fn(async ({ videoId }) => {
      videos.set(videoId, { uri: `file:///${videoId}.mp4`, sizeBytes: 42e6 });
    }),
    listVideos: async () => Object.fromEntries(videos),
    async deleteVideosExcept(keptVideoIds) {
      for (const videoId of videos.keys()) if (!keptVideoIds.includes(videoId)) videos.delete(videoId);
    },
    getFreeBytes: jest.fn().mockResolvedValue(10e9),
  };
}
