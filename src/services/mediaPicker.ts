import { isValid, parse } from 'date-fns';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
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
  sizeBytes: number | null;
  durationSeconds: number | null;
  pixelCount: number | null;
  /** The local date in a photo's EXIF data. */
  takenDate: string | null;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' };

export interface MediaPicker {
  pick(request: PickRequest): Promise<PickResult>;
}

async function requestAccess({ type, source }: PickRequest): Promise<boolean> {
  if (source === 'camera') return (await requestCameraPermissionsAsync()).granted;
  // The system's picker returns a photo without a permission; iOS needs one for an original video.
  return type === 'image' || (await requestMediaLibraryPermissionsAsync()).granted;
}

/** `dateTimeOriginal` is the camera's local time, such as `2026:06:15 08:30:00`. */
function parseExifDate(dateTimeOriginal: unknown): string | null {
  const date = parse(String(dateTimeOriginal).slice(0, 10), 'yyyy:MM:dd', new Date());
  return isValid(date) ? formatIsoDate(date) : null;
}

export function createMediaPicker(): MediaPicker {
  return {
    async pick(request) {
      if (!(await requestAccess(request))) return { status: 'denied' };
      const options: ImagePickerOptions = {
        mediaTypes: request.type === 'image' ? 'images' : 'videos',
        quality: 0.85,
        exif: request.type === 'image',
        // Converts HEIC, which the server cannot decode, to JPEG. A video keeps its smaller HEVC encoding.
        preferredAssetRepresentationMode:
          request.type === 'image' ? RepresentationMode.Compatible : RepresentationMode.Current,
        videoMaxDuration: request.maxDurationSeconds,
        // A minute at the default quality can exceed the size limit of a form check.
        videoQuality: UIImagePickerControllerQualityType.VGA640x480,
      };
      const launchPicker = request.source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(options)).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      return {
        status: 'picked',
        file: {
          uri: asset.uri,
          sizeBytes: asset.fileSize ?? null,
          durationSeconds: asset.duration ? asset.duration / 1000 : null,
          pixelCount: asset.width * asset.height || null,
          takenDate: parseExifDate(asset.exif?.DateTimeOriginal),
        },
      };
    },
  };
}
