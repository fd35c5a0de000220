import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerControllerQualityType,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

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
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' };

export interface MediaPicker {
  pick(request: PickRequest): Promise<PickResult>;
}

async function requestAccess({ type, source }: PickRequest): Promise<boolean> {
  if (source === 'camera') return (await requestCameraPermissionsAsync()).granted;
  // The system's picker hands over a photo without a permission; iOS needs one for an original video.
  return type === 'image' || (await requestMediaLibraryPermissionsAsync()).granted;
}

export function createMediaPicker(): MediaPicker {
  return {
    async pick(request) {
      if (!(await requestAccess(request))) return { status: 'denied' };
      const options: ImagePickerOptions = {
        mediaTypes: request.type === 'image' ? 'images' : 'videos',
        quality: 0.85,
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
      const durationSeconds = asset.duration ? asset.duration / 1000 : null;
      return {
        status: 'picked',
        file: { uri: asset.uri, sizeBytes: asset.fileSize ?? null, durationSeconds },
      };
    },
  };
}
