import type { Media } from '../../api/generated';
import { showToast } from '../../components';
import { reportError } from '../../services/errorReporting';
import type { PickedFile, PickSource } from '../../services/mediaPicker';
import { useServices } from '../../services/services';
import { findLimitViolation, MEDIA_LIMITS } from '../../utils/mediaLimits';
import { explainDeniedPermission } from '../explainDeniedPermission';

const DENIAL_TEXTS: Record<PickSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      "Sorrel uses the camera only when you take a photo or video. You can allow it in your phone's settings.",
  },
  library: {
    title: 'Photo access is off',
    message:
      "Sorrel sends only what you choose from your library. You can allow it in your phone's settings.",
  },
};

const showRejectionToast = (message: string) => showToast(message, { isError: true });

/**
 * Returns a function that opens the camera or the library, and resolves to a file within the limits of
 * `kind`, or to null. It explains a denied permission itself, and passes any other problem to `onRejected`.
 */
export function useMediaPicker(
  kind: Media['kind'],
  onRejected: (message: string) => void = showRejectionToast,
) {
  const { mediaPicker } = useServices();
  const limits = MEDIA_LIMITS[kind];

  return async function pickFile(source: PickSource): Promise<PickedFile | null> {
    const { type, maxDurationSeconds } = limits;
    const result = await mediaPicker
      .pick({ type, source, maxDurationSeconds })
      .catch((error) => reportError('pickMedia', error));
    if (!result)
      onRejected(`We couldn't open ${source === 'camera' ? 'the camera' : 'that file'}. Please try again.`);
    if (result?.status === 'denied') void explainDeniedPermission(DENIAL_TEXTS[source]);
    if (result?.status !== 'picked') return null;

    const violation = findLimitViolation(result.file, limits);
    if (violation) onRejected(violation);
    return violation ? null : result.file;
  };
}
