import type { MediaShrinker } from '../src/services/mediaShrinker';

/** Returns each file unchanged, so that an oversized one is refused by its limit. */
export const fakeMediaShrinker: MediaShrinker = {
  shrinkPhoto: async (photo) => photo,
  shrinkVideo: async (video) => video,
};
