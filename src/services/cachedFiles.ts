import { Directory, Paths } from 'expo-file-system';

export const SHARED_DIRECTORY_NAME = 'shared';
export const SHRUNK_VIDEO_DIRECTORY_NAME = 'shrunkVideos';

/** Besides exports: picked and shrunk media, and the multipart bodies of interrupted iOS uploads. */
const PERSONAL_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  SHRUNK_VIDEO_DIRECTORY_NAME,
  'ImagePicker',
  'ImageManipulator',
  'uploads',
];

/** Deletes an account's exports, photos and videos from the cache directory. */
export async function deleteCachedFiles(): Promise<void> {
  for (const name of PERSONAL_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
