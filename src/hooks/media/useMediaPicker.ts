import { useState } from 'react';

import type { Media } from '../../api/generated';
import { showToast } from '../../components';
import { reportError } from '../../services/errorReporting';
import type { PickedFile, PickSource } from '../../services/mediaPicker';
import { useServices } from '../../services/services';
import { findLimitViolation, MEDIA_LIMITS } from '../../utils/mediaLimits';
import { explainDeniedPermission } from '../explainDeniedPermission';

const CAMERA_DENIAL_TEXT = {
  title: 'Camera access is off',
  message:
    "Sorrel uses the camera only when you take a photo or video. You can allow it in your phone's settings.",
};

const showRejectionToast = (message: string) => showToast(message, { isError: true });

/**
 * `pickFile` opens the camera or the library, and `prepareFile` takes a file that was picked earlier. Both
 * resolve to a file within the limits of `kind`, or to null after they pass the reason to `onRejected`.
 * `shrinkProgress` runs from 0 to 1 while a video is re-encoded, and is null otherwise.
 */
export function useMediaPicker(
  kind: Media['kind'],
  onRejected: (message: string) => void = showRejectionToast,
) {
  const { mediaPicker, mediaShrinker } = useServices();
  const [shrinkProgress, setShrinkProgress] = useState<number | null>(null);
  const limits = MEDIA_LIMITS[kind];
  const { type, maxBytes, maxDurationSeconds } = limits;

  function rejectFile(message: string): null {
    onRejected(message);
    return null;
  }

  function shrinkFile(file: PickedFile): Promise<PickedFile> {
    if (type === 'image') return mediaShrinker.shrinkPhoto(file);
    return mediaShrinker
      .shrinkVideo(file, maxBytes, setShrinkProgress)
      .finally(() => setShrinkProgress(null));
  }

  async function prepareFile(original: PickedFile): Promise<PickedFile | null> {
    const durationViolation = findLimitViolation({ ...original, sizeBytes: null, pixelCount: null }, limits);
    if (durationViolation) return rejectFile(durationViolation);
    const file = await shrinkFile(original).catch((error) => reportError('shrinkMedia', error));
    if (!file) {
      const noun = type === 'image' ? 'photo' : 'video';
      return rejectFile(`We couldn't prepare that ${noun}. Check your phone's free space, or try another.`);
    }
    const violation = findLimitViolation(file, limits);
    return violation ? rejectFile(violation) : file;
  }

  async function pickFile(source: PickSource): Promise<PickedFile | null> {
    const result = await mediaPicker
      .pick({ type, source, maxDurationSeconds })
      .catch((error) => reportError('pickMedia', error));
    if (!result)
      return rejectFile(
        `We couldn't open ${source === 'camera' ? 'the camera' : 'that file'}. Please try again.`,
      );
    if (result.status === 'denied') void explainDeniedPermission(CAMERA_DENIAL_TEXT);
    return result.status === 'picked' ? prepareFile(result.file) : null;
  }

  return { pickFile, prepareFile, shrinkProgress };
}
