import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { formatIsoDate } from '../utils/dates';

export type PickSource = 'camera' | 'library';

export interface PickRequest {
  type: 'image' | 'video';
  source: PickSource;
  /** Stops a recording. It does not limit a video from the library. */
  maxDurationSeconds?: number;
}

export interface PickedFile {
  /** Points into a cache that the system can purge. */
  uri: string;
  /** Android reports the size of the library's original. `MediaShrinker` measures the file at `uri`. */
  sizeBytes: number | null;
  durationSeconds: number | null;
  pixelCount: number | null;
  /** The local date in a photo's EXIF data. */
  takenDate: string | null;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' };

export interface MediaPicker {
  pick(request: PickRequest): Promise<PickResult>;
  /** Returns, once, a video that arrived after Android destroyed the activity that requested it. */
  recoverVideo(): Promise<PickedFile | null>;
}

/** `dateTimeOriginal` is the camera's local time, such as `2026:06:15 08:30:00`. */
function parseExifDate(dateTimeOriginal: unknown): string | null {
  const date = parse(String(dateTimeOriginal).slice(0, 10), 'yyyy:MM:dd', new Date());
  return isValid(date) ? formatIsoDate(date) : null;
}

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  return {
    uri: asset.uri,
    sizeBytes: asset.fileSize ?? null,
    durationSeconds: asset.duration ? asset.duration / 1000 : null,
    pixelCount: asset.width * asset.height || null,
    takenDate: parseExifDate(asset.exif?.DateTimeOriginal),
  };
}

export function createMediaPicker(): MediaPicker {
  return {
    async pick({ type, source, maxDurationSeconds }) {
      // The system's library picker runs in its own process, and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
        return { status: 'denied' };
      const options: ImagePickerOptions = {
        mediaTypes: type === 'image' ? 'images' : 'videos',
        exif: type === 'image',
        // A video keeps its HEVC encoding, which avoids a slow transcode.
        preferredAssetRepresentationMode:
          type === 'image' ? RepresentationMode.Compatible : RepresentationMode.Current,
        // Without it, a video that iOS has offloaded to iCloud fails to open.
        shouldDownloadFromNetwork: true,
        videoMaxDuration: maxDurationSeconds,
        // iOS only. Android records at the camera app's quality, and `MediaShrinker` re-encodes the result.
        videoQuality: UIImagePickerControllerQualityType.VGA640x480,
      };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(options)).assets?.[0];
      return asset ? { status: 'picked', file: toPickedFile(asset) } : { status: 'cancelled' };
    },
    async recoverVideo() {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset?.type === 'video' ? toPickedFile(asset) : null;
    },
  };
}
